import { createRunMeter, MINUTE_MS, type Fix, type LiveFigures, type Track } from '@lamppost/core';
import { readTrack, type Journal, type JournalRun, type Recorded } from '@/src/db/journal';
import type { Samples } from '@/src/db/samples';

/** After a longer silence, the runner may well be on the bus home. */
const LONGEST_UNNOTICED_BREAK_MS = 10 * MINUTE_MS;

/** `interrupted` is the pause that began when the app was killed. */
export type Phase = 'recording' | 'paused' | 'interrupted' | 'finished';

/** The run that is under way or awaits its summary. It is a new object after each change. */
export interface OpenRun extends Pick<JournalRun, 'id' | 'accountId' | 'startedAt'> {
  phase: Phase;
  /** Grows with each batch of samples. */
  revision: number;
  /** The journal is failing, so the latest samples are in memory only. */
  isAtRisk: boolean;
  figuresAt: (now: number) => LiveFigures;
}

/** One run in the journal, with its live figures. Its caller makes one change at a time. */
export interface Recording {
  view: () => OpenRun;
  add: (samples: Partial<Samples>) => Promise<void>;
  pause: (at: number) => Promise<void>;
  resume: (at: number) => Promise<void>;
  /** Pauses from the last moment that the journal knows of. */
  interrupt: (now: number) => Promise<void>;
  /** Ends a short interruption at the first of these fixes that follows it. */
  carryOn: (fixes: Fix[]) => Promise<void>;
  finish: (at: number) => Promise<void>;
  track: (now: number) => Promise<Track>;
}

function lastSignOfLife({ startedAt }: JournalRun, { fixes, pauses }: Recorded): number {
  return Math.max(startedAt, fixes.at(-1)?.t ?? 0, pauses.at(-1)?.to ?? 0);
}

export async function openRecording(journal: Journal, run: JournalRun): Promise<Recording> {
  const { id, accountId, startedAt } = run;
  const recorded = await journal.read(id);
  const meter = createRunMeter(run);
  for (const { from, to } of recorded.pauses) {
    meter.pause(from);
    if (to !== null) meter.resume(to);
  }
  meter.addFixes(recorded.fixes);

  let { endedAt } = run;
  let pausedAt = recorded.pauses.find(({ to }) => to === null)?.from ?? null;
  let phase: Phase = endedAt !== null ? 'finished' : pausedAt !== null ? 'paused' : 'recording';
  let revision = 0;
  const unwritten: Partial<Samples>[] = [];

  async function writeOut(): Promise<void> {
    while (unwritten[0]) {
      await journal.append(id, unwritten[0]);
      unwritten.shift();
    }
  }

  const duringRun = <Sample extends { t: number }>(samples: Sample[] = []): Sample[] =>
    samples.filter(({ t }) => t >= startedAt && t <= (endedAt ?? Infinity));

  async function pause(at: number, as: Phase = 'paused'): Promise<void> {
    if (phase !== 'recording') return;
    await journal.setPause(id, { from: at, to: null });
    meter.pause(at);
    pausedAt = at;
    phase = as;
  }

  async function resume(at: number): Promise<void> {
    if (pausedAt === null || phase === 'finished') return;
    // The phone's clock can be set back.
    const to = Math.max(pausedAt, at);
    await journal.setPause(id, { from: pausedAt, to });
    meter.resume(to);
    pausedAt = null;
    phase = 'recording';
  }

  return {
    view: () => ({
      id,
      accountId,
      startedAt,
      phase,
      revision,
      isAtRisk: unwritten.length > 0,
      figuresAt: meter.read,
    }),
    pause,
    resume,
    interrupt: (now) => pause(Math.min(now, lastSignOfLife(run, recorded)), 'interrupted'),

    async carryOn(fixes) {
      const since = pausedAt;
      if (phase !== 'interrupted' || since === null) return;
      const next = Math.min(...fixes.map(({ t }) => t).filter((t) => t > since));
      if (next - since <= LONGEST_UNNOTICED_BREAK_MS) await resume(next);
    },

    async add(given) {
      const fixes = duringRun(given.fixes);
      unwritten.push({
        fixes,
        heartRate: duringRun(given.heartRate),
        steps: duringRun(given.steps),
      });
      // What cannot be written now is tried again with the next batch, and at Finish.
      await writeOut().catch(() => undefined);
      meter.addFixes(fixes);
      revision += 1;
    },

    async finish(at) {
      await writeOut();
      if (phase === 'finished') return;
      // A run that is never resumed ended when it was paused, which may be days ago.
      const end = Math.max(startedAt, pausedAt ?? at);
      await journal.end(id, end);
      endedAt = end;
      phase = 'finished';
    },

    track: (now) => readTrack(journal, { ...run, endedAt: endedAt ?? pausedAt ?? now }),
  };
}
