import { metersBetween, type LatLon } from '@lamppost/core';

/** Any closer, and the GPS's wobble would read as turns into side streets. */
const LEG_M = 30;
/** About as far as GPS strays between houses. */
const MAX_PULL_M = 25;
const MAX_DETOUR_M = 30;
/** A path that the runner followed for less than this only happened to lie beside them. */
const MIN_STRETCH_M = 200;
const MAX_STRETCH_CHANGE = 0.15;

export interface Leg {
  from: LatLon;
  to: LatLon;
  /** What was recorded, both ends included. */
  raw: LatLon[];
  street?: LatLon[];
}

export function lengthOf(line: LatLon[]): number {
  return line.reduce((sum, to, index) => sum + metersBetween(line[index - 1] ?? to, to), 0);
}

export function toLegs(line: LatLon[]): Leg[] {
  const legs: Leg[] = [];
  let start = 0;
  line.forEach((to, index) => {
    const from = line[start] ?? to;
    if (index === 0 || (metersBetween(from, to) < LEG_M && index < line.length - 1)) return;
    legs.push({ from, to, raw: line.slice(start, index + 1) });
    start = index;
  });
  return legs;
}

function followsItsStreet({ from, to, raw, street = [] }: Leg): boolean {
  const [first, last] = [street[0], street.at(-1)];
  if (!first || !last) return false;
  return (
    metersBetween(from, first) <= MAX_PULL_M &&
    metersBetween(to, last) <= MAX_PULL_M &&
    lengthOf(street) <= lengthOf(raw) + MAX_DETOUR_M
  );
}

/** Consecutive legs that all follow their streets, or all do not. */
function stretchesOf(legs: Leg[]): { legs: Leg[]; onStreet: boolean }[] {
  const stretches: ReturnType<typeof stretchesOf> = [];
  for (const leg of legs) {
    const onStreet = followsItsStreet(leg);
    const latest = stretches.at(-1);
    if (latest?.onStreet === onStreet) latest.legs.push(leg);
    else stretches.push({ legs: [leg], onStreet });
  }
  return stretches;
}

/** The true length lies between the legs', which cut bends, and the recording's, which wobbles. */
function isConvincing(stretch: Leg[]): boolean {
  const atLeastM = lengthOf(stretch.flatMap(({ from, to }) => [from, to]));
  const atMostM = lengthOf(stretch.flatMap(({ raw }) => raw));
  const snappedM = lengthOf(stretch.flatMap(({ street = [] }) => street));
  return (
    atLeastM >= MIN_STRETCH_M &&
    snappedM >= atLeastM * (1 - MAX_STRETCH_CHANGE) &&
    snappedM <= atMostM * (1 + MAX_STRETCH_CHANGE)
  );
}

/** Valhalla finds a street for nearly anything, so the recording stands wherever that is in doubt. */
export function joinLegs(legs: Leg[]): LatLon[] {
  return stretchesOf(legs)
    .flatMap((stretch) => {
      const course = stretch.onStreet && isConvincing(stretch.legs) ? 'street' : 'raw';
      return stretch.legs.flatMap((leg) => leg[course] ?? []);
    })
    .filter(
      ({ lat, lon }, index, line) => lat !== line[index - 1]?.lat || lon !== line[index - 1]?.lon,
    );
}
