import { metersBetween, pointBetween } from '../geo';
import { secondsBetween, type Sighting } from './motion';
import type { TrailPoint } from './trail';

/** Between fixes that are farther apart, a runner can really have left the straight line. */
const STRAIGHT_FOR_S = 4;

/** The mean place and time of at least one point, in which their scatter largely cancels out. */
export function centerOf(points: readonly TrailPoint[]): Sighting {
  return points
    .map(({ fix }): Sighting => fix)
    .reduce((center, fix, index) => {
      const { lat, lon } = pointBetween(center, fix, 1 / (index + 1));
      return { lat, lon, t: center.t + (fix.t - center.t) / (index + 1) };
    });
}

/** How far a fix typically lies from where its neighbors put it. A median, so a corner adds none. */
export function scatterOf(points: readonly TrailPoint[]): number {
  const misses = points.flatMap(({ fix }, index) => {
    const [before, after] = [points[index - 1]?.fix, points[index + 1]?.fix];
    if (!before || !after || secondsBetween(before, after) > STRAIGHT_FOR_S) return [];
    const share = (fix.t - before.t) / (after.t - before.t);
    return metersBetween(fix, pointBetween(before, after, share));
  });
  return misses.sort((a, b) => a - b)[misses.length >> 1] ?? 0;
}
