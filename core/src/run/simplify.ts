import type { LatLon } from '../geo';
import { metersFromWay } from './plane';
import type { RouteSegments } from './route';

const FINEST_TOLERANCE_M = 4;
/** Douglas-Peucker is quadratic on a zigzag, so longer lines are halved first. */
const MAX_SEARCHED_POINTS = 256;

function simplifyLine(line: LatLon[], toleranceM: number): LatLon[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || line.length < 3) return line;
  let corner = line.length >> 1;
  if (line.length <= MAX_SEARCHED_POINTS) {
    const strays = line.map((point) => metersFromWay(first, last, point));
    const farthestM = Math.max(...strays);
    if (farthestM <= toleranceM) return [first, last];
    corner = strays.indexOf(farthestM);
  }
  return [
    ...simplifyLine(line.slice(0, corner + 1), toleranceM),
    ...simplifyLine(line.slice(corner), toleranceM).slice(1),
  ];
}

/** The route's shape in at most so many points. Of very many segments, the largest stay. */
export function simplifyRoute(route: RouteSegments, maxPoints: number): RouteSegments {
  const largest = new Set([...route].sort((a, b) => b.length - a.length).slice(0, maxPoints / 8));
  let simple = route.filter((segment) => largest.has(segment));
  let toleranceM = FINEST_TOLERANCE_M;
  do {
    simple = simple.map((segment) => simplifyLine(segment, toleranceM));
    toleranceM *= 1.5;
  } while (simple.flat().length > maxPoints);
  return simple;
}
