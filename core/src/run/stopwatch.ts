import { SECOND_MS } from '../time';
import { countWhile } from './sorted';
import type { Span } from './track';

export interface StopwatchReading {
  /** The time since Start, without the pauses. */
  clockS: number;
  /** How many pauses have begun. Nothing is measured from one leg to the next. */
  leg: number;
  paused: boolean;
}

export type Stopwatch = (t: number) => StopwatchReading;

/** Takes pauses in any order, also overlapping ones. A pause's edges belong to the run. */
export function createStopwatch(startedAt: number, pauses: readonly Span[]): Stopwatch {
  const merged: (Span & { clockMs: number })[] = [];
  for (const pause of [...pauses].sort((a, b) => a.from - b.from)) {
    const from = Math.max(pause.from, startedAt);
    const last = merged.at(-1);
    if (pause.to <= from) continue;
    if (last && from <= last.to) last.to = Math.max(last.to, pause.to);
    else {
      const clockMs = last ? last.clockMs + from - last.to : from - startedAt;
      merged.push({ from, to: pause.to, clockMs });
    }
  }

  return (t) => {
    const leg = countWhile(merged, ({ from }) => from < t);
    const { to, clockMs } = merged[leg - 1] ?? { to: startedAt, clockMs: 0 };
    return { clockS: (clockMs + Math.max(0, t - to)) / SECOND_MS, leg, paused: leg > 0 && t < to };
  };
}
