import { MINUTE_MS, movedBy, SECOND_MS } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import type { LocationReceiver, RawLocation } from '@/src/devices/location';
import type { Waypoint } from '../../waypoints';
import { clock } from './clock';
import { gps, sense } from './locationState';
import { feel } from './sensors';

/** While the runner moves, the way they take gives the fixes. */
export const isMoving = createStore<boolean>(() => false);

let receive: LocationReceiver = () => Promise.resolve();
let lastBatch: RawLocation[] = [];

export const hereAndNow = (): Waypoint => ({
  ...gps.getState().position,
  t: clock.now(),
  altM: null,
});

/** Delivers as the systems do: with fractional times, out of order, twice and side by side. */
export async function deliver(points: Waypoint[]): Promise<void> {
  feel(points);
  const batch = points.flatMap(sense).map((raw) => ({ ...raw, timestamp: raw.timestamp + 0.25 }));
  if (!gps.getState().isUpdating || batch.length === 0) return;
  const straggler = batch.length > 2 ? batch.splice(-2, 1) : [];
  const repeated = lastBatch.slice(-1);
  lastBatch = batch;
  await Promise.all([receive(batch), receive([...repeated, ...straggler])]);
}

export function defineLocationTask(receiver: LocationReceiver): void {
  receive = receiver;
  setInterval(() => {
    if (!isMoving.getState()) void deliver([hereAndNow()]);
  }, SECOND_MS);
}

export function startUpdates(): Promise<void> {
  if (gps.getState().isUpdating) return Promise.resolve();
  gps.setState({ isUpdating: true });
  const here = hereAndNow();
  const remembered = { ...movedBy(here, 400, -300), t: here.t - 20 * MINUTE_MS, altM: null };
  void deliver([remembered, here]);
  return Promise.resolve();
}

export async function stopUpdates(): Promise<void> {
  if (!gps.getState().isUpdating) return;
  gps.setState({ isUpdating: false });
  setTimeout(() => void receive(lastBatch.slice(-1)));
  // Unless the server's clock has caught up before the upload, a sped-up run ends in its future.
  await clock.sync();
}
