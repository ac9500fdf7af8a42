import type { StepSample } from '@lamppost/core';
import { createBody } from '../../sensors/body';
import { createPedometer, type MotionWorld } from '../../sensors/pedometer';
import { createStrap, type StrapWorld } from '../../sensors/strap';
import type { Waypoint } from '../../waypoints';
import { clock } from './clock';
import { phoneState } from './phoneState';
import { foreground, inSystemSettings } from './system';

const KEPT_STEP_SAMPLES = 3600;

const bluetooth = phoneState<StrapWorld>('bluetooth', { access: 'undetermined', strap: 'on' });
const motion = phoneState<MotionWorld>('motion', { access: 'undetermined', system: 'ios' });
const keptRecord = phoneState<StepSample[]>('stepRecord', []);
const stepRecord = [...keptRecord.getState()];
const effortAt = createBody();

// Stored only when the page goes, since it grows with every second of a run.
addEventListener('pagehide', () => keptRecord.setState(stepRecord.slice(-KEPT_STEP_SAMPLES), true));

export const heartRate = createStrap(bluetooth);
export const steps = createPedometer(motion, { clock, foreground }, stepRecord);

export const sensorControls = {
  bluetooth,
  motion,
  setStrap: (strap: StrapWorld['strap']): void => bluetooth.setState({ strap }),
  setBluetooth: (access: StrapWorld['access']): void => bluetooth.setState({ access }),
  setMotion: (access: MotionWorld['access']): void =>
    inSystemSettings(() => motion.setState({ access })),
};

/** Lets the sensors feel each point at its own time, however fast the way is played. */
export function feel(points: Waypoint[]): void {
  for (const point of points) {
    const effort = effortAt(point);
    if (!effort) continue;
    clock.asOf(point.t, () => {
      heartRate.feel(effort.bpm);
      steps.feel(effort.steps);
    });
  }
}
