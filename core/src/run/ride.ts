import { metersBetween } from '../geo';
import { GPS_LOST_AFTER_S, MAX_SPEED_MPS, secondsBetween, speedBetween } from './motion';
import type { Fix } from './track';

const LONG_STRETCH_S = 30;
const MIN_STRAIGHTNESS = 0.9;

/** Watches the fixes that the meter drops as too fast, for a vehicle among the noise. */
export interface RideWatch {
  latest: readonly Fix[];
  /** Grows at speed and shrinks otherwise, so that a long run's odd jumps never add up. */
  fastS: number;
  seen: boolean;
}

export const NO_RIDE: RideWatch = { latest: [], fastS: 0, seen: false };

/** Noise jumps once, or there and back. A vehicle keeps going. */
function isDriving(first: Fix, second: Fix, third: Fix): boolean {
  return (
    speedBetween(first, second) > MAX_SPEED_MPS &&
    speedBetween(second, third) > MAX_SPEED_MPS &&
    metersBetween(first, third) >
      MIN_STRAIGHTNESS * (metersBetween(first, second) + metersBetween(second, third))
  );
}

export function watchForRide(watch: RideWatch, fix: Fix): RideWatch {
  const [first, second] = watch.latest;
  if (!first || !second) return { ...watch, latest: [...watch.latest, fix] };
  const seconds = Math.min(secondsBetween(second, fix), GPS_LOST_AFTER_S);
  const fastS = Math.max(0, watch.fastS + (isDriving(first, second, fix) ? seconds : -seconds));
  return { latest: [second, fix], fastS, seen: watch.seen || fastS > LONG_STRETCH_S };
}
