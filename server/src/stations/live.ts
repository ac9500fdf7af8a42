import { idSchema, MAX_WATCHED_STATIONS, type StationEvent } from '@lamppost/core';
import type { Context } from '../platform/context';
import { rooms, type RunnerSocket } from '../platform/sockets';

export function announce(
  ctx: Context,
  event: 'leaderboard:update' | 'runner:active',
  { stationId, weekKey }: StationEvent,
): void {
  ctx.sockets.to(rooms.station(stationId)).emit(event, { stationId, weekKey });
}

/** Ignores whatever is not a station's id, and joins past the cap. */
export function serveStationRooms(socket: RunnerSocket): void {
  const watched = new Set<string>();

  socket.on('station:join', (given) => {
    const stationId = idSchema.safeParse(given).data;
    if (stationId === undefined || watched.size >= MAX_WATCHED_STATIONS) return;
    watched.add(stationId);
    void socket.join(rooms.station(stationId));
  });

  socket.on('station:leave', (given) => {
    const stationId = idSchema.safeParse(given).data;
    if (stationId === undefined) return;
    watched.delete(stationId);
    void socket.leave(rooms.station(stationId));
  });
}
