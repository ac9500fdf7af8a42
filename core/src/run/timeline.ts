import { cadenceOf } from './cadence';
import { heartRatesOf } from './heartRate';
import { createRunMeter } from './meter';
import { during, pairsOf } from './sorted';
import { createStopwatch } from './stopwatch';
import type { Fix, Track } from './track';
import { pointsUpTo, type TrailPoint } from './trail';

/** How long a heart rate stands for the fixes after it. */
const BEAT_LASTS_S = 5;

export interface TimelinePoint extends Fix {
  bpm: number | null;
  cadenceSpm: number | null;
}

const startsStretch = ({ link, stopped }: TrailPoint): boolean => link === 'break' || stopped;

/** The fixes that were measured, with the sensors' readings, in stretches from pause to pause. */
export function timelineOf(track: Track): TimelinePoint[][] {
  const { startedAt } = track;
  const meter = createRunMeter(track);
  meter.addFixes(during(track, track.fixes));
  const points = pointsUpTo(meter.progress().trail);

  const gaps = pairsOf(points).flatMap(([earlier, later]) =>
    startsStretch(later) ? { from: earlier.fix.t, to: later.fix.t } : [],
  );
  const moving = createStopwatch(startedAt, gaps);
  // On the moving clock, the readings on both sides of a pause would fall together.
  const elapsed = createStopwatch(startedAt, []);
  const { average } = heartRatesOf(during(track, track.heartRate), elapsed);
  const cadence = cadenceOf([{ t: startedAt, total: 0 }, ...during(track, track.steps)], moving);

  const stretches: TimelinePoint[][] = [];
  for (const point of points) {
    const [elapsedS, movingS] = [elapsed(point.fix.t).clockS, moving(point.fix.t).clockS];
    if (startsStretch(point)) stretches.push([]);
    stretches.at(-1)?.push({
      bpm: average(elapsedS - 0.5, elapsedS + 0.5) ?? average(elapsedS - BEAT_LASTS_S, elapsedS),
      cadenceSpm: cadence(movingS, movingS),
      // Last, since V8 is many times slower at adding to a copy than at copying into a literal.
      ...point.fix,
    });
  }
  return stretches.filter((stretch) => stretch.length > 1);
}
