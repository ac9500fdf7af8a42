import type { Clock } from '@lamppost/core';

/** Real time plus an offset that only grows. */
export interface DevClock extends Clock {
  offsetMs: () => number;
  advance: (milliseconds: number) => void;
}

export function createDevClock(startOffsetMs = 0): DevClock {
  let offsetMs = startOffsetMs;
  return {
    now: () => Date.now() + offsetMs,
    offsetMs: () => offsetMs,
    advance(milliseconds) {
      offsetMs += Math.max(0, Math.round(milliseconds));
    },
  };
}
