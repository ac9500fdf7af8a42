import { SECOND_MS } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { Unsubscribe } from '@/src/devices/observable';
import type { Recorder } from '../runs/recorder';
import type { Phase } from '../runs/recording';
import type { HeartRateMonitor } from './heartRateMonitor';
import type { Motion } from './motion';
import { createSampleWriter, type SampleWriter } from './sampleWriter';
import { startStepCounter, type StepCounter } from './stepCounter';

interface Sources {
  devices: Pick<Devices, 'clock' | 'foreground' | 'steps'>;
  recorder: Recorder;
  heartRate: HeartRateMonitor;
  motion: Motion;
}

/** Feeds one run from both sensors. */
export interface RunSensors {
  runId: string;
  enter: (phase: Phase) => void;
  cadenceAt: (now: number) => number | null;
  close: () => void;
}

function recordPulse({ devices, heartRate }: Sources, writer: SampleWriter): Unsubscribe {
  let lastSecond: number | undefined;
  const release = heartRate.keepConnected();
  const unsubscribe = heartRate.pulse.subscribe(({ bpm }) => {
    const t = devices.clock.now();
    // Some sensors report with every beat, which would weigh the average toward hard efforts.
    const second = Math.floor(t / SECOND_MS);
    if (bpm === null || second === lastSecond) return;
    lastSecond = second;
    writer.add({ heartRate: [{ t, bpm }] });
  });
  return () => {
    unsubscribe();
    release();
  };
}

export function openRunSensors(sources: Sources, runId: string): RunSensors {
  const { devices, recorder, motion } = sources;
  const writer = createSampleWriter(recorder, devices.clock, runId);
  let phase: Phase | undefined;
  let stopPulse: Unsubscribe | undefined;
  let counter: StepCounter | undefined;

  function followAccess(): void {
    if (motion.access.getState() !== 'granted') return;
    counter ??= startStepCounter(devices, recorder, (steps) => writer.add({ steps }));
    // It fails only for a run that is gone.
    if (phase === 'finished') counter.finish().catch(() => undefined);
  }
  const unsubscribe = motion.access.subscribe(followAccess);

  function windDown(): void {
    stopPulse?.();
    stopPulse = undefined;
    writer.stopGathering();
  }

  return {
    runId,
    cadenceAt: (now) => counter?.cadenceAt(now) ?? null,
    enter(next) {
      if (next === phase) return;
      phase = next;
      if (phase === 'finished') windDown();
      else stopPulse ??= recordPulse(sources, writer);
      // The run is under way by now, so the prompt holds nothing up.
      if (phase === 'recording') motion.requestFirstTime();
      followAccess();
    },
    close() {
      windDown();
      unsubscribe();
      counter?.stop();
    },
  };
}
