import { SECOND_MS, type StationEvent } from '@lamppost/core';
import type { Unsubscribe } from '@/src/devices/observable';
import type { Realtime } from '../realtime';

const POLL_MS = 30 * SECOND_MS;

/** One save sends two events, and a club finishes together. */
const GATHER_MS = 150;

/** Calls back whenever what is shown of these stations may be out of date. */
export type WatchStations = (stationIds: string[], onStale: () => void) => Unsubscribe;

interface Watcher {
  stationIds: string[];
  notify: () => void;
}

export function createStationWatch({ socket }: Pick<Realtime, 'socket'>): WatchStations {
  const watchers = new Set<Watcher>();
  let joined = new Set<string>();

  function syncRooms(): void {
    if (!socket.connected) return;
    const wanted = new Set([...watchers].flatMap((watcher) => watcher.stationIds));
    for (const id of joined) if (!wanted.has(id)) socket.emit('station:leave', id);
    for (const id of wanted) if (!joined.has(id)) socket.emit('station:join', id);
    joined = wanted;
  }

  function relay({ stationId }: StationEvent): void {
    for (const watcher of watchers) if (watcher.stationIds.includes(stationId)) watcher.notify();
  }

  socket.on('leaderboard:update', relay);
  socket.on('runner:active', relay);
  // A new connection is in no room, and has missed whatever happened since the last one.
  socket.on('connect', () => {
    joined.clear();
    syncRooms();
    for (const watcher of watchers) watcher.notify();
  });

  return (stationIds, onStale) => {
    let gathering: ReturnType<typeof setTimeout> | undefined;
    function notify(): void {
      gathering ??= setTimeout(() => {
        gathering = undefined;
        onStale();
      }, GATHER_MS);
    }
    const polling = setInterval(() => {
      if (!socket.connected) notify();
    }, POLL_MS);

    const watcher = { stationIds, notify };
    watchers.add(watcher);
    syncRooms();
    return () => {
      clearTimeout(gathering);
      clearInterval(polling);
      watchers.delete(watcher);
      syncRooms();
    };
  };
}
