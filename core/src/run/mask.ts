import { metersBetween, movedBy, pointBetween, type LatLon } from '../geo';
import { passingOf } from './plane';
import type { RouteSegments } from './route';
import { simplifyRoute } from './simplify';
import { pairsOf } from './sorted';

const MIN_SHOWN_M = 200;
const SLACK_PER_TRIM = 1 / 8;
/** Leaves a little of the slack for the rounding of encoded coordinates. */
const MAX_OFFSET_PER_SLACK = 0.85;
/** Maps end here, and nearer to a pole the ground cannot be taken as flat. */
const MAX_LATITUDE = 85;
const SKETCH_POINTS = 120;

export interface PrivacyZone {
  trimM: number;
  /** A random UUID that is the runner's for good and never leaves the server. */
  seed: string;
}

interface Maskable {
  route: RouteSegments;
  trueEnds: LatLon[];
  distanceM: number;
}

/** The part of a straight way to leave out, in fractions that may reach beyond its ends. */
type Hidden = (from: LatLon, to: LatLon) => [start: number, end: number] | null;

function without(route: RouteSegments, hiddenOf: Hidden): RouteSegments {
  const kept: RouteSegments = [];
  const keep = (from: LatLon, to: LatLon): void => {
    const open = kept.at(-1);
    if (open?.at(-1) === from) open.push(to);
    else kept.push([from, to]);
  };
  for (const [from, to] of route.flatMap(pairsOf)) {
    const [start, end] = hiddenOf(from, to) ?? [1, 1];
    if (start >= 1 || end <= 0) keep(from, to);
    else {
      if (start > 0) keep(from, pointBetween(from, to, start));
      if (end < 1) keep(pointBetween(from, to, end), to);
    }
  }
  return kept;
}

function withoutStart(route: RouteSegments, trimM: number): RouteSegments {
  let leftM = trimM;
  return without(route, (from, to) => {
    if (leftM <= 0) return null;
    const lengthM = metersBetween(from, to);
    const end = leftM / lengthM;
    leftM -= lengthM;
    return [0, end];
  });
}

function withoutCircle(route: RouteSegments, center: LatLon, radiusM: number): RouteSegments {
  return without(route, (from, to) => {
    const { lengthM, alongM, asideM } = passingOf(from, to, center);
    if (asideM >= radiusM) return null;
    const halfChordM = Math.sqrt(radiusM ** 2 - asideM ** 2);
    return [(alongM - halfChordM) / lengthM, (alongM + halfChordM) / lengthM];
  });
}

/** Each circle is off center, so that the cuts around it do not point at the door. */
function withoutZones(route: RouteSegments, ends: LatLon[], zone: PrivacyZone): RouteSegments {
  const fractionOf = (hex: string): number => parseInt(hex, 16) / 16 ** hex.length;
  const slackM = zone.trimM * SLACK_PER_TRIM;
  const angle = 2 * Math.PI * fractionOf(zone.seed.slice(0, 8));
  const offsetM = slackM * MAX_OFFSET_PER_SLACK * Math.sqrt(fractionOf(zone.seed.slice(-8)));
  return ends
    .map((end) => movedBy(end, offsetM * Math.cos(angle), offsetM * Math.sin(angle)))
    .reduce((shown, center) => withoutCircle(shown, center, zone.trimM + slackM), route);
}

const reversed = (route: RouteSegments): RouteSegments =>
  route.map((segment) => [...segment].reverse()).reverse();

/** All that anyone but its owner may see of a route: in full, and in few points for a thumbnail. */
export function maskRoute(
  { route, trueEnds, distanceM }: Maskable,
  zone: PrivacyZone,
): { routePublic: RouteSegments; sketch: RouteSegments } {
  const { trimM } = zone;
  const polar = trueEnds.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE);
  if (distanceM < 2 * trimM + MIN_SHOWN_M || polar) return { routePublic: [], sketch: [] };

  const trimmed = reversed(withoutStart(reversed(withoutStart(route, trimM)), trimM));
  const routePublic = withoutZones(trimmed, trueEnds, zone);
  // A straightened bend can reach into a zone that the route itself went around.
  const sketch = withoutZones(simplifyRoute(routePublic, SKETCH_POINTS), trueEnds, zone);
  return { routePublic, sketch };
}
