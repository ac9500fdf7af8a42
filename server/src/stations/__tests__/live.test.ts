import { randomUUID } from 'node:crypto';
import { MAX_WATCHED_STATIONS, runsApi } from '@lamppost/core';
import { foundStation, freshSite, skipToMidweek } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
skipToMidweek(server);

const eventually = (read) => expect.poll(read, { timeout: 10_000 });

async function connect() {
  const { token } = await server.signUp('Watcher');
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  const stationRooms = () =>
    [...(server.ctx.sockets.sockets.sockets.get(socket.id)?.rooms ?? [])].filter((room) =>
      room.startsWith('station:'),
    );
  return { socket, heard, stationRooms };
}

test('a station’s room hears of its counted runs, by station and week alone', async () => {
  const mia = await server.signUp('Mia');
  const station = await foundStation(mia, 'Corner', freshSite());
  const { socket, heard, stationRooms } = await connect();
  socket.emit('station:join', station.id);
  await eventually(stationRooms).toHaveLength(1);

  await saveRun(server, mia, { from: await foundStation(mia, 'Elsewhere', freshSite()) });
  await saveRun(server, mia, { from: station, distanceM: 400 });
  const { id } = await saveRun(server, mia, { from: station });
  await mia.call(runsApi.remove, { params: { id } });

  const event = { stationId: station.id, weekKey: station.thisWeek.weekKey };
  await eventually(() => [...heard].sort()).toEqual([
    ['leaderboard:update', event],
    ['leaderboard:update', event],
    ['runner:active', event],
  ]);
});

test('a socket joins only rooms with a valid id, up to the cap', async () => {
  const { socket, stationRooms } = await connect();
  const ids = Array.from({ length: MAX_WATCHED_STATIONS }, () => randomUUID());
  const [pastTheCap, afterLeaving] = [randomUUID(), randomUUID()];

  for (const given of [null, 7, 'x', { id: 1 }, [randomUUID()], ...ids, pastTheCap])
    socket.emit('station:join', given);
  socket.emit('station:leave', null);
  socket.emit('station:leave', ids[0]);
  socket.emit('station:join', afterLeaving.toUpperCase());

  await eventually(stationRooms).toEqual(
    [...ids.slice(1), afterLeaving].map((id) => `station:${id}`),
  );
});
