import { movedBy, SECOND_MS, type LatLon } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { callDevServer } from '../../protocol';
import { travel, type Waypoint } from '../../waypoints';
import { serverUrl } from '../serverUrl';
import { clock } from './clock';
import { gps } from './locationState';
import { deliver, isMoving } from './locationUpdates';

const TICK_MS = SECOND_MS / 4;
const EASY_PACE_S_PER_KM = 330;

/** `speed` is in times real speed, and `progress` a fraction of the way. */
export const playback = createStore(() => ({ speed: 100, progress: 0 }));

/** Lets one tick of real time pass, and as much more on the shared clock as the speed asks for. */
async function tick(speed: number, until: number): Promise<void> {
  const before = clock.now();
  if (speed !== Infinity) await new Promise((resolve) => setTimeout(resolve, TICK_MS));
  const due = Math.min(until, before + Math.max(1, clock.now() - before) * speed);
  clock.advance(Math.max(0, due - clock.now()));
}

/** Takes the runner along the points, from now on. Resolves to false if they were stopped. */
export async function play(points: Waypoint[], speed?: number): Promise<boolean> {
  const shiftMs = clock.now() + 1 - (points[0]?.t ?? 0);
  const ahead = points.map((point) => ({ ...point, t: point.t + shiftMs }));
  isMoving.setState(true);
  try {
    while (ahead.length > 0 && isMoving.getState()) {
      await tick(speed ?? playback.getState().speed, ahead.at(-1)?.t ?? 0);
      const now = clock.now();
      const passed = ahead.splice(0, ahead.findLastIndex(({ t }) => t <= now) + 1);
      const { lat, lon } = passed.at(-1) ?? gps.getState().position;
      gps.setState({ position: { lat, lon } });
      playback.setState({ progress: 1 - ahead.length / points.length });
      await deliver(passed);
    }
  } finally {
    isMoving.setState(false);
  }
  return ahead.length === 0;
}

export function stop(): void {
  isMoving.setState(false);
}

export async function runLoop(distanceM: number, speed?: number): Promise<void> {
  const start = gps.getState().position;
  const seed = Math.floor(Math.random() * 1000);
  const loop = await callDevServer<LatLon[]>(serverUrl, '/streets', { start, distanceM, seed });
  await play(travel(loop, EASY_PACE_S_PER_KM), speed);
}

/** Goes due north in no real time at all. */
export async function dash(distanceM: number, paceSPerKm = EASY_PACE_S_PER_KM): Promise<void> {
  const start = gps.getState().position;
  await play(travel([start, movedBy(start, 0, distanceM)], paceSPerKm), Infinity);
}
