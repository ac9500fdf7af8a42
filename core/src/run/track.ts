import type { LatLon } from '../geo';

/** One position from the phone. Unknown altitude is null, never 0. */
export interface Fix extends LatLon {
  t: number;
  altM: number | null;
  accuracyM: number;
}

export interface Span {
  from: number;
  to: number;
}

export interface HeartRateSample {
  t: number;
  bpm: number;
}

/**
 * The steps counted from the start of the run until `t`. A total of 0 begins a new count, as after
 * a restart of the app: the steps since the sample before it are unknown.
 */
export interface StepSample {
  t: number;
  total: number;
}

/** All that the phone recorded. Every figure of a run is computed from this alone. */
export interface Track {
  startedAt: number;
  endedAt: number;
  autoPause: boolean;
  /** Manual pauses, and the time between a crash and resuming. */
  pauses: Span[];
  fixes: Fix[];
  heartRate: HeartRateSample[];
  steps: StepSample[];
}
