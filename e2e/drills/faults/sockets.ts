import { io } from 'socket.io-client';
import { stationSeenBy } from '../../../dev/testing/stations';
import { until, via } from '../support';

/** A phone with a station open. Like the app, it joins again whenever it has reconnected. */
export async function watchStation(server, runner, station) {
  const socket = io(server.url, {
    forceNew: true,
    transports: ['websocket'],
    auth: { token: runner.token },
    reconnectionAttempts: 10,
  });
  const heard = [];
  socket.onAny((event) => heard.push(event));
  socket.on('connect', () => {
    heard.push('connect');
    socket.emit('station:join', station.id);
  });
  await until('the socket is open', () => socket.connected);
  // Nothing confirms a join, but it is done by the time that a later request is answered.
  await stationSeenBy(via(server, runner), station);
  return { socket, count: (event) => heard.filter((name) => name === event).length };
}
