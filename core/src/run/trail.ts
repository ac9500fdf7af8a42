import { metersBetween } from '../geo';
import { interrupted, NO_CLIMB, withAltitude, type Climb } from './climb';
import { secondsBetween } from './motion';
import type { StopwatchReading } from './stopwatch';
import type { Fix } from './track';

export type TimedFix = Fix & Omit<StopwatchReading, 'paused'>;

/**
 * How a point follows the one before it: by an ordinary `step`, by a straight `bridge` over lost
 * GPS, or after a `break`, over which no distance is added.
 */
export type Link = 'step' | 'bridge' | 'break';

/**
 * A trusted fix with the run's totals up to it. Points never change and each holds the one before
 * it, so any point is the whole run as it then stood, and backdating is going on from an older one.
 */
export interface TrailPoint {
  previous: TrailPoint | null;
  fix: TimedFix;
  link: Link;
  /** Whether auto-pause leaves out the way to this point. */
  stopped: boolean;
  distanceM: number;
  movingS: number;
  /** The part of the moving time for which the distance is known. */
  measuredS: number;
  climb: Climb;
}

export function extend(
  previous: TrailPoint | null,
  { fix, link }: Pick<TrailPoint, 'fix' | 'link'>,
  stopped: boolean,
): TrailPoint {
  const { distanceM = 0, movingS = 0, measuredS = 0, climb = NO_CLIMB } = previous ?? {};
  const seconds = stopped ? 0 : fix.clockS - (previous?.fix.clockS ?? 0);
  const measured = previous !== null && link !== 'break' && !stopped;
  const climbed = link === 'break' ? interrupted(climb) : climb;
  return {
    previous,
    fix,
    link,
    stopped,
    distanceM: distanceM + (measured ? metersBetween(previous.fix, fix) : 0),
    movingS: movingS + seconds,
    measuredS: measuredS + (measured ? seconds : 0),
    // Steep stairs look like a stop from above, so a stop keeps its net rise and loses its noise.
    climb: stopped ? climbed : withAltitude(climbed, fix.altM),
  };
}

export type Stretch = [oldest: TrailPoint, ...TrailPoint[]];

/** The fewest points up to `last` that span so many seconds, or all of its leg if that is shorter. */
export function lookBack(last: TrailPoint, seconds: number): Stretch {
  const points: Stretch = [last];
  while (points[0].previous?.fix.leg === last.fix.leg) {
    if (secondsBetween(points[0].fix, last.fix) >= seconds) break;
    points.unshift(points[0].previous);
  }
  return points;
}

export function pointsUpTo(last: TrailPoint | null): TrailPoint[] {
  const points: TrailPoint[] = [];
  for (let point = last; point; point = point.previous) points.push(point);
  return points.reverse();
}
