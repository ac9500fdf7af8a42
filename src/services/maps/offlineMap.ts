import { metersBetween, type LatLon, type MapArea } from '@lamppost/core';
import type { Basics } from '../basics';
import { onOpportunity } from '../opportunities';
import { tilesWorthKeeping } from './tileEviction';
import { tileUrl } from './tilePaths';
import { planTiles } from './tilePlan';

const REPLAN_AFTER_M = 400;
/** Leaves the connection and the server to whatever the runner is waiting for. */
const PAUSE_PER_TILE_MS = 150;

export interface OfflineMap {
  /** Cheap enough to call at every fix. Without a position, it only keeps the store in bounds. */
  keepAround: (center: LatLon | null, area: MapArea) => void;
}

interface Goal {
  center: LatLon | null;
  area: MapArea;
}

function covers(goal: Goal | undefined, { center, area }: Goal): boolean {
  if (goal?.area.edition !== area.edition) return false;
  return !center || (goal.center !== null && metersBetween(goal.center, center) < REPLAN_AFTER_M);
}

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, PAUSE_PER_TILE_MS));

export function createOfflineMap({
  devices,
  session,
  storage,
}: Basics<'map' | 'serverUrl' | 'online' | 'foreground'>): OfflineMap {
  const { map, serverUrl, online, foreground } = devices;
  let goal: Goal | undefined;
  let current = new AbortController();
  let work = Promise.resolve();

  async function evict(plan: string[], edition: string): Promise<Set<string>> {
    const stored = await map.tileStore.list();
    const kept = tilesWorthKeeping(stored, plan, edition);
    for (const { path } of stored) if (!kept.has(path)) await map.tileStore.remove(path);
    return kept;
  }

  async function fill({ center, area }: Goal, signal: AbortSignal): Promise<void> {
    const mayGoOn = (): boolean => !signal.aborted && online.getState() && foreground.getState();
    if (!mayGoOn()) return;
    const plan = center ? planTiles(center, area) : [];
    const kept = await evict(plan, area.edition);
    const missing = plan.filter((path) => !kept.has(path));
    for (const path of missing) {
      await pause();
      if (!mayGoOn()) return;
      await map.tileStore.download(tileUrl(serverUrl, path), path, signal);
    }
    if (missing.length > 0) await evict(plan, area.edition);
  }

  function aimAt(next: Goal | undefined): void {
    goal = next;
    current.abort();
    current = new AbortController();
    const { signal } = current;
    // After a failure, the next opportunity carries on with what is still missing.
    if (next) work = work.then(() => fill(next, signal)).catch(() => undefined);
  }

  session.onAccountChange(() => aimAt(undefined));
  onOpportunity(devices, session, () => aimAt(goal));
  storage.onWipe(async () => {
    aimAt(undefined);
    await work;
    await map.tileStore.clear();
  });

  return {
    keepAround(center, area) {
      if (!covers(goal, { center, area })) aimAt({ center, area });
    },
  };
}
