import { liveCadence, pairsOf, SECOND_MS, type StepSample } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { Recorder } from '../runs/recorder';
import { recallSteps } from './stepHistory';
import { LATEST_REPORT_MS, watchSteps } from './stepWatch';

/** More steps at once than a watched runner's total ever grows by. */
const CATCH_UP_STEPS = 60;

export interface StepCounter {
  cadenceAt: (now: number) => number | null;
  /** Accounts for the last stretch of the finished run, and then stops. */
  finish: () => Promise<void>;
  stop: () => void;
}

const isCatchUp = (earlier: StepSample, later: StepSample): boolean =>
  later.total - earlier.total >= CATCH_UP_STEPS;

/** Counts the open run's steps from now on, and recalls those that nobody was there to count. */
export function startStepCounter(
  devices: Pick<Devices, 'clock' | 'foreground' | 'steps'>,
  recorder: Recorder,
  write: (samples: StepSample[]) => void,
): StepCounter {
  const { clock, steps } = devices;
  let counted: StepSample[] = [];
  let endedAt: number | undefined;

  /** Closes the stretch before `until`, which no running total spans. */
  async function recallUpTo(until: number): Promise<void> {
    // The run may have been discarded meanwhile.
    const track = await recorder.track().catch(() => null);
    if (!track) return;
    const end = Math.min(until, track.endedAt);
    const last = track.steps.filter(({ t }) => t <= end).at(-1);
    write(await recallSteps(steps, last ?? { t: track.startedAt, total: 0 }, end, track.pauses));
  }

  /** A runner can unlock the phone and end the run before the total has caught up. */
  function backdate(earlier: StepSample, later: StepSample): void {
    if (endedAt === undefined || later.t <= endedAt) return;
    if (later.t - endedAt <= LATEST_REPORT_MS && isCatchUp(earlier, later))
      write([{ t: endedAt, total: later.total }]);
  }

  const stop = watchSteps(devices, (total, isFirst) => {
    if (isFirst) counted = [];
    const sample = { t: clock.now(), total };
    const last = counted.at(-1);
    if (!last) void recallUpTo(sample.t - 1);
    else if (isCatchUp(last, sample)) {
      void recallSteps(steps, last, sample.t).then((slices) => write(slices.slice(0, -1)));
      backdate(last, sample);
    } else if (sample.total <= last.total || sample.t - last.t < SECOND_MS) return;
    counted.push(sample);
    write([sample]);
  });

  return {
    stop,
    cadenceAt: (now) => liveCadence(counted, now),
    async finish() {
      setTimeout(stop, LATEST_REPORT_MS);
      ({ endedAt } = await recorder.track());
      for (const [earlier, later] of pairsOf(counted)) backdate(earlier, later);
      await recallUpTo(endedAt);
    },
  };
}
