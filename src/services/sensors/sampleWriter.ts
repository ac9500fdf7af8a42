import { SECOND_MS, type Clock, type Track } from '@lamppost/core';
import type { Recorder } from '../runs/recorder';
import { onTick } from './ticks';

const WRITE_EVERY_MS = 5 * SECOND_MS;

type SensorSamples = Pick<Track, 'heartRate' | 'steps'>;

export interface SampleWriter {
  add: (samples: Partial<SensorSamples>) => void;
  /** Writes what it holds, and from now on each sample as it comes. */
  stopGathering: () => void;
}

/** Gathers one run's samples for a few seconds, so that a heartbeat does not cost a commit. */
export function createSampleWriter(recorder: Recorder, clock: Clock, runId: string): SampleWriter {
  const held: SensorSamples = { heartRate: [], steps: [] };
  let writtenAt = clock.now();
  let isGathering = true;

  function write(): void {
    const [heartRate, steps] = [held.heartRate.splice(0), held.steps.splice(0)];
    writtenAt = clock.now();
    if (heartRate.length + steps.length === 0 || recorder.state.getState().run?.id !== runId)
      return;
    // The recorder keeps what the journal refuses, and tells the runner.
    void recorder.addSamples({ heartRate, steps });
  }

  const stopTicks = onTick(recorder, () => {
    if (Math.abs(clock.now() - writtenAt) >= WRITE_EVERY_MS) write();
  });

  return {
    add({ heartRate = [], steps = [] }) {
      held.heartRate.push(...heartRate);
      held.steps.push(...steps);
      if (!isGathering) write();
    },
    stopGathering() {
      isGathering = false;
      stopTicks();
      write();
    },
  };
}
