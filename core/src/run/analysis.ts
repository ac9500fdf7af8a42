import { metersBetween, type LatLon } from '../geo';
import { cadenceOf } from './cadence';
import type { RunCharts, RunFigures, Split } from './figures';
import { heartRatesOf } from './heartRate';
import { createRunMeter } from './meter';
import type { RouteSegments } from './route';
import { chartsOf, splitsOf } from './sections';
import { during, pairsOf } from './sorted';
import { createStopwatch } from './stopwatch';
import type { Fix, Span, Track } from './track';
import { pointsUpTo, type TrailPoint } from './trail';
import { trueEndsOf } from './trueEnds';

const ROUTE_SPACING_M = 5;

export interface RunAnalysis extends RunFigures {
  splits: Split[];
  charts: RunCharts;
  /** The whole route, for its owner alone. */
  route: RouteSegments;
  /** The places that the mask must hide. */
  trueEnds: LatLon[];
  checkInFix: Fix | null;
  hasRide: boolean;
}

function routeOf(points: TrailPoint[]): RouteSegments {
  const segments: RouteSegments = [];
  points.forEach(({ fix: { lat, lon }, link, stopped }, index) => {
    const place = { lat, lon };
    const segment = segments.at(-1) ?? [];
    const spaced = metersBetween(segment.at(-1) ?? place, place) >= ROUTE_SPACING_M;
    if (link === 'break') segments.push([place]);
    else if (!stopped && (spaced || points[index + 1]?.link !== 'step')) segment.push(place);
  });
  return segments.filter((segment) => segment.length > 1);
}

function stopsOf(points: TrailPoint[]): Span[] {
  return pairsOf(points).flatMap(([earlier, later]) =>
    later.stopped ? { from: earlier.fix.t, to: later.fix.t } : [],
  );
}

/** The live meter's last reading, and all that only a finished run has. */
export function analyzeTrack(track: Track): RunAnalysis {
  const { startedAt, endedAt } = track;
  const fixes = during(track, track.fixes);
  const meter = createRunMeter(track);
  meter.addFixes(fixes);
  const { distanceM, movingTimeS, avgPaceSPerKm, elevGainM, checkInFix } = meter.read(endedAt);
  const { trail, ride } = meter.progress();

  const points = pointsUpTo(trail);
  const moving = createStopwatch(startedAt, [...track.pauses, ...stopsOf(points)]);
  const heartRates = heartRatesOf(during(track, track.heartRate), moving);
  const cadence = cadenceOf([{ t: startedAt, total: 0 }, ...during(track, track.steps)], moving);
  const course = { points, distanceM, movingTimeS, heartRates, cadence };

  return {
    distanceM,
    movingTimeS,
    avgPaceSPerKm,
    elevGainM,
    avgCadenceSpm: cadence(0, Infinity),
    avgHr: heartRates.average(0, Infinity),
    maxHr: heartRates.max,
    splits: splitsOf(course),
    charts: chartsOf(course),
    route: routeOf(points),
    trueEnds: trueEndsOf(fixes, points),
    checkInFix,
    hasRide: ride.seen,
  };
}
