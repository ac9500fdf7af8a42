import { SECOND_MS } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { Unsubscribe } from '@/src/devices/observable';

/** Android's step counter may report this late. */
export const LATEST_REPORT_MS = 10 * SECOND_MS;

/**
 * Gives totals that begin at 0. When the app is swiped away in mid-run, Android ends the watch
 * without a word, so one that stays silent after the runner's return is begun anew.
 */
export function watchSteps(
  { steps, foreground }: Pick<Devices, 'steps' | 'foreground'>,
  listener: (total: number, isFirst: boolean) => void,
): Unsubscribe {
  let renewal: ReturnType<typeof setTimeout> | undefined;

  function begin(): Unsubscribe {
    let base: number | undefined;
    return steps.watch((report) => {
      clearTimeout(renewal);
      const isFirst = base === undefined;
      base ??= report;
      listener(report - base, isFirst);
    });
  }
  let end = begin();

  function renew(): void {
    end();
    end = begin();
  }

  const unsubscribe = foreground.subscribe((isInFront) => {
    clearTimeout(renewal);
    if (isInFront) renewal = setTimeout(renew, 2 * LATEST_REPORT_MS);
  });

  return () => {
    clearTimeout(renewal);
    unsubscribe();
    end();
  };
}
