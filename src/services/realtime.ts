import { SECOND_MS, type ClientEvents, type ServerEvents } from '@lamppost/core';
import { io, type Socket } from 'socket.io-client';
import type { Devices } from '@/src/devices';
import type { PushSource } from '@/src/devices/push';
import type { Departures } from './account/departures';
import type { Api } from './api';
import type { Session } from './session';

const RETRY_AFTER_REFUSAL_MS = 5 * SECOND_MS;

export interface Realtime {
  /** Connected while an active runner has the app open and the phone is online. */
  socket: Socket<ServerEvents, ClientEvents>;
  onPush: PushSource;
}

export function createRealtime(
  { serverUrl, online, foreground }: Pick<Devices, 'serverUrl' | 'online' | 'foreground'>,
  session: Session,
  api: Api,
  departure: Departures['state'],
): Realtime {
  const socket: Realtime['socket'] = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (send) =>
      void session.token().then(
        (token) => send({ token }),
        () => send({}),
      ),
  });

  function followConditions(): void {
    const wanted =
      session.state.getState().account?.standing === 'active' &&
      // The server would drop it, and the phone ask why, just before the answer arrives.
      !departure.getState().isAsking &&
      online.getState() &&
      foreground.getState();
    if (!wanted) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  // The server drops or refuses a socket when its account changes. Socket.IO does not retry those.
  function checkIfTurnedAway(): void {
    if (socket.active) return;
    api.refreshAccount().catch(() => undefined);
    setTimeout(followConditions, RETRY_AFTER_REFUSAL_MS);
  }

  socket.on('connect_error', checkIfTurnedAway);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') checkIfTurnedAway();
  });
  for (const condition of [session.state, departure, online, foreground])
    condition.subscribe(followConditions);

  return {
    socket,
    onPush(listener) {
      socket.on('push', listener);
      return () => void socket.off('push', listener);
    },
  };
}
