import type { Basics } from '../basics';
import type { Recorder } from '../runs/recorder';
import { createHeartRateMonitor, type HeartRateMonitor } from './heartRateMonitor';
import { createMotion, type Motion } from './motion';
import { openRunSensors, type RunSensors } from './runSensors';

export interface Sensors {
  heartRate: HeartRateMonitor;
  motion: Motion;
  /** The open run's steps per minute. */
  cadenceAt: (now: number) => number | null;
}

/** Follows the recorder, which knows nothing of sensors and never waits for one. */
export function createSensors(
  basics: Basics<'clock' | 'foreground' | 'heartRate' | 'steps'>,
  recorder: Recorder,
): Sensors {
  const { devices } = basics;
  const heartRate = createHeartRateMonitor(basics, recorder);
  const motion = createMotion(devices);
  let current: RunSensors | null = null;

  function followRun(): void {
    const { run } = recorder.state.getState();
    if (run?.id !== current?.runId) {
      current?.close();
      current = run && openRunSensors({ devices, recorder, heartRate, motion }, run.id);
    }
    if (run) current?.enter(run.phase);
  }
  recorder.state.subscribe(followRun);
  followRun();

  return { heartRate, motion, cadenceAt: (now) => current?.cadenceAt(now) ?? null };
}
