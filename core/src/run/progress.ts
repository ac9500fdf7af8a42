import { withAutoPause } from './autoPause';
import { GPS_LOST_AFTER_S, MAX_SPEED_MPS, secondsBetween, speedBetween } from './motion';
import { NO_RIDE, watchForRide, type RideWatch } from './ride';
import { extend, type Link, type TimedFix, type TrailPoint } from './trail';

const MAX_BRIDGE_S = 120;
const AGREEING_FIXES = 3;
/** Closer fixes add only jitter. Skipping them also bounds the points in any window of time. */
const MIN_INTERVAL_S = 0.5;

/** All that the fixes so far have shown. It never changes, so the meter can go back to any. */
export interface Progress {
  trail: TrailPoint | null;
  /** Fixes that agree with each other but don't carry on the trail, and are too few to trust. */
  doubted: readonly TimedFix[];
  ride: RideWatch;
}

export const NO_PROGRESS: Progress = { trail: null, doubted: [], ride: NO_RIDE };

function agree(earlier: TimedFix, later: TimedFix): boolean {
  return (
    earlier.leg === later.leg &&
    secondsBetween(earlier, later) <= MAX_BRIDGE_S &&
    speedBetween(earlier, later) <= MAX_SPEED_MPS
  );
}

function linkTo(trail: TrailPoint | null, fix: TimedFix): Link {
  if (!trail || !agree(trail.fix, fix)) return 'break';
  // A receiver that only ever reports twice a minute has not lost its signal.
  const usualS =
    trail.previous && trail.link !== 'break' ? secondsBetween(trail.previous.fix, trail.fix) : 0;
  return secondsBetween(trail.fix, fix) > Math.max(GPS_LOST_AFTER_S, 2 * usualS)
    ? 'bridge'
    : 'step';
}

/** Takes the next accurate, unpaused fix in order of time, at a cost that no run's length changes. */
export function advance(progress: Progress, fix: TimedFix, autoPause: boolean): Progress {
  const lastDoubted = progress.doubted.at(-1);
  const latest = lastDoubted ?? progress.trail?.fix;
  if (latest && secondsBetween(latest, fix) < MIN_INTERVAL_S) return progress;

  function trust(trail: TrailPoint | null, next: TimedFix): TrailPoint {
    const point = extend(trail, { fix: next, link: linkTo(trail, next) }, trail?.stopped ?? false);
    return autoPause ? withAutoPause(point) : point;
  }

  const { trail } = progress;
  const ride = watchForRide(progress.ride, fix);
  if (linkTo(trail, fix) === 'step') return { trail: trust(trail, fix), doubted: [], ride };

  const doubted = lastDoubted && agree(lastDoubted, fix) ? [...progress.doubted, fix] : [fix];
  if (doubted.length < AGREEING_FIXES) return { trail, doubted, ride };
  return { trail: doubted.reduce(trust, trail), doubted: [], ride };
}
