import { randomUUID } from 'node:crypto';
import {
  encodeTrack,
  metersFromWay,
  movedBy,
  pairsOf,
  runsApi,
  SECOND_MS,
  type Clock,
  type LatLon,
  type RouteSegments,
  type RunDetail,
  type RunUpload,
  type Span,
  type Track,
} from '@lamppost/core';
import { DEMO_HOME } from '../demo/people';
import type { Client } from '../server/client';

const FIX_INTERVAL_S = 5;

export interface TrackPlan {
  from?: LatLon;
  distanceM?: number;
  paceSPerKm?: number;
  /** Circles that each pass the start. Without any, the run goes straight north. */
  laps?: number;
}

export type RunPlan = TrackPlan &
  Partial<Omit<RunUpload, 'track'>> & { startedAt?: number; endedAt?: number; track?: Track };

const DEFAULTS = { from: DEMO_HOME, distanceM: 2000, paceSPerKm: 300, laps: 0 };

function durationMsOf(plan: TrackPlan): number {
  const { distanceM = DEFAULTS.distanceM, paceSPerKm = DEFAULTS.paceSPerKm } = plan;
  return Math.round((distanceM / 1000) * paceSPerKm * SECOND_MS);
}

/** A flat run at an even pace, with a faultless GPS. */
export function steadyTrack(startedAt: number, plan: TrackPlan = {}): Track {
  const { from = DEFAULTS.from, distanceM = DEFAULTS.distanceM, laps = DEFAULTS.laps } = plan;
  const durationMs = durationMsOf(plan);
  const steps = Math.max(2, Math.ceil(durationMs / SECOND_MS / FIX_INTERVAL_S));

  function placeAt(share: number): LatLon {
    if (laps === 0) return movedBy(from, 0, share * distanceM);
    const radiusM = distanceM / steps / (2 * Math.sin((Math.PI * laps) / steps));
    const angle = 2 * Math.PI * laps * share;
    return movedBy(from, radiusM * (1 - Math.cos(angle)), radiusM * Math.sin(angle));
  }

  const fixes = Array.from({ length: steps + 1 }, (_, step) => ({
    ...placeAt(step / steps),
    t: startedAt + Math.round((durationMs * step) / steps),
    altM: 455,
    accuracyM: 5,
  }));
  const endedAt = startedAt + durationMs;
  return { startedAt, endedAt, autoPause: true, pauses: [], fixes, heartRate: [], steps: [] };
}

export function uploadOf(track: Track, plan: RunPlan = {}): RunUpload {
  const { id = randomUUID(), title = 'Morning run', visibility = 'public' } = plan;
  return { id, title, visibility, track: encodeTrack(track) };
}

const savedSpans = new WeakMap<object, Span[]>();

function latestFreeEnd(taken: Span[], now: number, durationMs: number): number {
  return [...taken]
    .sort((a, b) => b.from - a.from)
    .reduce((end, { from, to }) => (from < end && to > end - durationMs ? from : end), now);
}

/**
 * Saves a run through the real route. Unless the plan gives a time, it ends now, or as shortly
 * before now as it can without overlapping another of the runner's.
 */
export function saveRun(
  { clock }: { clock: Clock },
  runner: Pick<Client, 'call'>,
  plan: RunPlan = {},
): Promise<RunDetail> {
  const taken = savedSpans.get(runner) ?? [];
  const durationMs = durationMsOf(plan);
  const endedAt = plan.endedAt ?? latestFreeEnd(taken, clock.now(), durationMs);
  const track = plan.track ?? steadyTrack(plan.startedAt ?? endedAt - durationMs, plan);
  savedSpans.set(runner, [...taken, { from: track.startedAt, to: track.endedAt }]);
  return runner.call(runsApi.save, { body: uploadOf(track, plan) });
}

/** How close any line of a route comes to a place. */
export function nearestApproachM(route: RouteSegments, place: LatLon): number {
  return Math.min(...route.flatMap(pairsOf).map(([from, to]) => metersFromWay(from, to, place)));
}
