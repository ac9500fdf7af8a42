import type { Cadence } from './cadence';
import { METERS_PER_KM, paceOf, type RunCharts, type Split } from './figures';
import type { HeartRates } from './heartRate';
import { countWhile, pairsOf } from './sorted';
import type { TrailPoint } from './trail';

const MAX_CHART_POINTS = 100;
const MIN_CHART_STEP_M = 50;

/** A measured run, ready to be cut by distance. */
export interface Course {
  points: readonly TrailPoint[];
  distanceM: number;
  movingTimeS: number;
  heartRates: HeartRates;
  cadence: Cadence;
}

/** The run's totals at the moment that it reached a distance. */
interface Mark {
  distanceM: number;
  movingS: number;
  measuredS: number;
  heightM: number;
  /** The first point at or past the mark. */
  index: number;
}

function markAt(course: Course, distanceM: number): Mark {
  const { points } = course;
  const isFinish = distanceM >= course.distanceM;
  const index = isFinish ? points.length - 1 : countWhile(points, (p) => p.distanceM < distanceM);
  const [before, after] = [points[index - 1], points[index]];
  if (!before || !after) return { distanceM, movingS: 0, measuredS: 0, heightM: 0, index: 0 };

  const share = isFinish
    ? 1
    : (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
  const between = (from: number, to: number): number => from + (to - from) * share;
  return {
    distanceM,
    movingS: isFinish ? course.movingTimeS : between(before.movingS, after.movingS),
    measuredS: between(before.measuredS, after.measuredS),
    heightM: between(before.climb.heightM, after.climb.heightM),
    index,
  };
}

/** The last section ends at the finish, so sections always add up to the run. */
function sectionsOf(course: Course, count: number, lengthM: number): [Mark, Mark][] {
  const starts = Array.from({ length: count }, (_, index) => index * lengthM);
  return pairsOf([...starts, course.distanceM].map((distanceM) => markAt(course, distanceM)));
}

function meanAltitude({ points }: Course, from: Mark, to: Mark): number | null {
  const climbs = points
    .slice(from.index, to.index + 1)
    .flatMap(({ fix, climb }) => (fix.altM === null ? [] : climb));
  const smoothed = climbs.flatMap(({ altitudeM }) => altitudeM ?? []);
  // A short first section can end before the smoothing has its first full window.
  const known = smoothed.length > 0 ? smoothed : (climbs.at(-1)?.window ?? []);
  return known.length > 0 ? known.reduce((sum, altitudeM) => sum + altitudeM) / known.length : null;
}

export function splitsOf(course: Course): Split[] {
  const count = Math.ceil(course.distanceM / METERS_PER_KM);
  return sectionsOf(course, count, METERS_PER_KM).map(([from, to], index) => {
    const distanceM = to.distanceM - from.distanceM;
    const timeS = Math.round(to.movingS) - Math.round(from.movingS);
    const hasAltitude = meanAltitude(course, from, to) !== null;
    return {
      index: index + 1,
      distanceM,
      timeS,
      paceSPerKm: paceOf(distanceM, timeS),
      elevDeltaM: hasAltitude ? Math.round(to.heightM) - Math.round(from.heightM) : null,
      avgHr: course.heartRates.average(from.movingS, to.movingS),
      partial: distanceM < METERS_PER_KM,
    };
  });
}

export function chartsOf(course: Course): RunCharts {
  const count = Math.min(MAX_CHART_POINTS, Math.floor(course.distanceM / MIN_CHART_STEP_M));
  const stepM = course.distanceM / Math.max(1, count);
  const sections = sectionsOf(course, count, stepM);

  function series(valueOf: (from: Mark, to: Mark) => number | null): (number | null)[] {
    const values = sections.map(([from, to]) => valueOf(from, to));
    if (values.every((value) => value === null)) return [];
    return values.map((value) => (value === null ? null : Math.round(value * 10) / 10));
  }

  return {
    stepM,
    pace: series((from, to) => paceOf(stepM, to.measuredS - from.measuredS)),
    elevation: series((from, to) => meanAltitude(course, from, to)),
    cadence: series((from, to) => course.cadence(from.movingS, to.movingS)),
    heartRate: series((from, to) => course.heartRates.average(from.movingS, to.movingS)),
  };
}
