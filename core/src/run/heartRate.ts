import { countWhile } from './sorted';
import type { Stopwatch } from './stopwatch';
import type { HeartRateSample } from './track';

export const isHumanBpm = (bpm: number): boolean => bpm >= 25 && bpm <= 250;

export interface HeartRates {
  max: number | null;
  /** Between two moving times. Null if the sensor gave nothing then. */
  average: (fromS: number, toS: number) => number | null;
}

/** Takes the samples in order of time. */
export function heartRatesOf(samples: readonly HeartRateSample[], moving: Stopwatch): HeartRates {
  const beats = samples
    .map(({ t, bpm }) => ({ bpm, ...moving(t) }))
    .filter(({ bpm, paused }) => !paused && isHumanBpm(bpm));
  const highest = beats.reduce((max, { bpm }) => Math.max(max, bpm), 0);

  return {
    max: beats.length > 0 ? Math.round(highest) : null,
    average(fromS, toS) {
      const within = beats.slice(
        countWhile(beats, ({ clockS }) => clockS < fromS),
        countWhile(beats, ({ clockS }) => clockS < toS),
      );
      const sum = within.reduce((total, { bpm }) => total + bpm, 0);
      return within.length > 0 ? Math.round(sum / within.length) : null;
    },
  };
}
