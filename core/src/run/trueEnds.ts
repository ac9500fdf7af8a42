import { metersBetween, type LatLon } from '../geo';
import { isAccurate, speedBetween } from './motion';
import { pairsOf } from './sorted';
import type { Fix } from './track';
import type { TrailPoint } from './trail';

/** How far into a run GPS may still be finding out where the runner is. */
const SETTLING_M = 200;
const SPRINT_MPS = 8;
const ROUGH_ACCURACY_M = 100;
const SAME_PLACE_M = 0.1;
const MAX_LEAPS = 8;

function isLeap(one: TrailPoint, other: TrailPoint): boolean {
  const { link } = one.fix.t > other.fix.t ? one : other;
  return link !== 'step' || speedBetween(one.fix, other.fix) > SPRINT_MPS;
}

/** Given a run backward, it finds where that may have ended. */
function possibleStarts(fixes: Fix[], points: TrailPoint[]): LatLon[] {
  const [first] = points;
  const landings = pairsOf(points)
    .filter(([from]) => Math.abs(from.distanceM - (first?.distanceM ?? 0)) < SETTLING_M)
    .flatMap(([from, to]) => (isLeap(from, to) ? to.fix : []));
  return [
    fixes[0],
    fixes.find(({ accuracyM }) => accuracyM > 0 && accuracyM <= ROUGH_ACCURACY_M),
    fixes.find(isAccurate),
    first?.fix,
    ...landings.slice(0, MAX_LEAPS),
    ...landings.slice(-MAX_LEAPS),
  ].flatMap((fix) => (fix ? { lat: fix.lat, lon: fix.lon } : []));
}

/**
 * Every place where the run may really have begun or ended. That is two for a clean track. Where
 * the fixes at an end are vague, paused or leap about, any of them may be the runner's door.
 */
export function trueEndsOf(fixes: Fix[], points: TrailPoint[]): LatLon[] {
  const places = [
    ...possibleStarts(fixes, points),
    ...possibleStarts([...fixes].reverse(), [...points].reverse()),
  ];
  return places.filter(
    (place, index) =>
      places.findIndex((other) => metersBetween(place, other) < SAME_PLACE_M) === index,
  );
}
