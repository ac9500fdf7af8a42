import { SECOND_MS } from '../time';
import { secondsBetween } from './motion';
import { countWhile, pairsOf } from './sorted';
import { createStopwatch, type Stopwatch } from './stopwatch';
import type { StepSample } from './track';

const WINDOW_S = 15;
const MIN_COUNTED_S = 5;
const HUMAN_SPM = { min: 30, max: 250 };
/** More than anyone takes within a window. */
const RECENT_STEPS = 100;

/** Steps per minute between two moving times, over 15 s at least. Null if none were counted. */
export type Cadence = (fromS: number, toS: number) => number | null;

const perMinute = (steps: number, seconds: number): number => (steps * 60) / seconds;

/**
 * Behind a locked screen the total stands still, and then catches up at once. Without the samples
 * that repeat it or lag behind it, those steps spread over the time in which they were taken.
 */
function withoutStale(samples: readonly StepSample[]): StepSample[] {
  const kept: StepSample[] = [];
  for (const sample of samples) {
    const lagsBehind = (last = sample): boolean =>
      perMinute(sample.total - last.total, secondsBetween(last, sample)) > HUMAN_SPM.max;
    if (sample.total <= (kept.at(-1)?.total ?? -1)) continue;
    while (kept.length > 0 && lagsBehind(kept.at(-1))) kept.pop();
    kept.push(sample);
  }
  return kept;
}

function separateCounts(samples: readonly StepSample[]): StepSample[][] {
  const starts = samples.flatMap(({ total }, index) => (index === 0 || total === 0 ? index : []));
  return starts.map((start, index) => samples.slice(start, starts[index + 1]));
}

/** Takes the samples in order of time. */
export function cadenceOf(samples: readonly StepSample[], moving: Stopwatch): Cadence {
  const pairs = separateCounts(samples).flatMap((count) => pairsOf(withoutStale(count)));
  const counts = pairs.flatMap(([earlier, later]) => {
    const [startS, endS] = [moving(earlier.t).clockS, moving(later.t).clockS];
    // Of a count that is mostly pause, nobody knows how many steps were run.
    if (endS - startS <= secondsBetween(earlier, later) / 2) return [];
    return { startS, endS, stepsPerS: (later.total - earlier.total) / (endS - startS) };
  });

  return (wantedFromS, toS) => {
    const fromS = Math.min(wantedFromS, toS - WINDOW_S);
    const overlapping = counts.slice(
      countWhile(counts, ({ endS }) => endS <= fromS),
      countWhile(counts, ({ startS }) => startS < toS),
    );
    let [steps, countedS] = [0, 0];
    for (const { startS, endS, stepsPerS } of overlapping) {
      const overlapS = Math.min(endS, toS) - Math.max(startS, fromS);
      steps += stepsPerS * overlapS;
      countedS += overlapS;
    }
    const spm = Math.round(perMinute(steps, countedS));
    return countedS >= MIN_COUNTED_S && spm >= HUMAN_SPM.min && spm <= HUMAN_SPM.max ? spm : null;
  };
}

/** Steps per minute over the 15 s up to `now`, from one count's samples in order of time. */
export function liveCadence(samples: readonly StepSample[], now: number): number | null {
  const recentFrom = (sample?: StepSample): number =>
    countWhile(samples, ({ total }) => total < (sample?.total ?? 0) - RECENT_STEPS);
  // The recent steps may begin with a jump, which only the ones before it can place in time.
  const beforeRecent = samples[recentFrom(samples.at(-1)) - 1];
  const cadence = cadenceOf(samples.slice(recentFrom(beforeRecent)), createStopwatch(0, []));
  return cadence(now / SECOND_MS - WINDOW_S, now / SECOND_MS);
}
