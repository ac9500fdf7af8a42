import type { ClientEvents, ServerEvents } from '@lamppost/core';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

interface SocketData {
  userId: string;
}

export type Sockets = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type RunnerSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export const rooms = {
  runner: (userId: string): string => `runner:${userId}`,
  session: (tokenHash: Buffer): string => `session:${tokenHash.toString('hex')}`,
  station: (stationId: string): string => `station:${stationId}`,
};
