import { advance, NO_PROGRESS, type Progress } from './progress';
import { countWhile } from './sorted';
import type { Stopwatch } from './stopwatch';
import type { Fix } from './track';

const FIXES_PER_CHECKPOINT = 32;

/** Fixes in order of time, however they arrive, and the progress that they make. */
export interface FixLog {
  fixes: readonly Fix[];
  /** Of several fixes with one timestamp, the first stays. */
  add: (fix: Fix) => void;
  /** Has the fixes from this instant on measured again. */
  reconsiderFrom: (t: number) => void;
  measure: (stopwatch: Stopwatch) => Progress;
}

/** A late fix costs as much as it is late, because measuring goes on from a checkpoint before it. */
export function createFixLog(autoPause: boolean): FixLog {
  const fixes: Fix[] = [];
  const checkpoints: Progress[] = [];
  let progress = NO_PROGRESS;
  let measured = 0;

  const countBefore = (t: number): number => countWhile(fixes, (fix) => fix.t < t);

  function rewindTo(index: number): void {
    if (index >= measured) return;
    const checkpoint = Math.floor(index / FIXES_PER_CHECKPOINT);
    progress = checkpoints.splice(checkpoint)[0] ?? NO_PROGRESS;
    measured = checkpoint * FIXES_PER_CHECKPOINT;
  }

  return {
    fixes,

    add(fix) {
      const index = countBefore(fix.t);
      if (fixes[index]?.t === fix.t) return;
      fixes.splice(index, 0, fix);
      rewindTo(index);
    },

    reconsiderFrom: (t) => rewindTo(countBefore(t)),

    measure(stopwatch) {
      for (const fix of fixes.slice(measured)) {
        if (measured++ % FIXES_PER_CHECKPOINT === 0) checkpoints.push(progress);
        const { clockS, leg, paused } = stopwatch(fix.t);
        if (!paused) progress = advance(progress, { clockS, leg, ...fix }, autoPause);
      }
      return progress;
    },
  };
}
