import { metersBetween, SECOND_MS } from '@lamppost/core';
import type { Waypoint } from '../waypoints';

const STANDING_BPM = 78;
const HIGHEST_BPM = 192;
/** The pulse covers two thirds of the way to a new effort in this time. */
const PULSE_LAG_S = 25;
/** Anything faster is a ride, or a jump made with the panel. */
const SPEED_M_PER_S = { walking: 0.5, running: 2, fastest: 8 };

export interface Effort {
  bpm: number;
  /** Since the point before. */
  steps: number;
}

function stepsPerMinute(speed: number): number {
  if (speed < SPEED_M_PER_S.walking) return 0;
  return speed < SPEED_M_PER_S.running ? 75 + 28 * speed : 141 + 9 * speed;
}

/** A made-up runner, whose pulse and stride follow the pace and the slope. Null for a past point. */
export function createBody(): (point: Waypoint) => Effort | null {
  let last: Waypoint | undefined;
  let pulse = STANDING_BPM;

  return (point) => {
    const before = (last ??= point);
    const seconds = (point.t - before.t) / SECOND_MS;
    if (seconds <= 0) return null;
    last = point;

    const covered = metersBetween(before, point) / seconds;
    const speed = covered > SPEED_M_PER_S.fastest ? 0 : covered;
    const rise = point.altM === null || before.altM === null ? 0 : point.altM - before.altM;
    const wanted = STANDING_BPM + 24 * speed + 12 * Math.tanh((6 * rise) / seconds);
    pulse += (Math.min(HIGHEST_BPM, wanted) - pulse) * (1 - Math.exp(-seconds / PULSE_LAG_S));

    const sway = Math.sin(point.t / (23 * SECOND_MS)) + Math.sin(point.t / (61 * SECOND_MS));
    return {
      bpm: Math.round(pulse + sway),
      steps: (stepsPerMinute(speed) * (1 + sway / 100) * seconds) / 60,
    };
  };
}
