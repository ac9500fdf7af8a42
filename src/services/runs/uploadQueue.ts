import {
  encodeTrack,
  messageOf,
  MINUTE_MS,
  notFound,
  runsApi,
  unreachable,
  type RunDetail,
} from '@lamppost/core';
import { readTrack, type Journal } from '@/src/db/journal';
import { takeTurns } from '@/src/db/turns';
import type { Observable, Unsubscribe } from '@/src/devices/observable';
import type { Basics } from '../basics';
import { createQueueEntries, type PendingRun } from './queueEntries';
import { afterFailure, SHORTEST_WAIT_MS } from './retries';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Takes the signed-in account's saved runs to the server, one at a time. */
export interface UploadQueue {
  pending: Observable<PendingRun[]>;
  /** Tries now all that was not refused, and counts the runs that the server still lacks. */
  flush: () => Promise<number>;
  retry: (runId: string) => Promise<number>;
  discard: (runId: string) => Promise<void>;
  onConfirmed: (listener: (run: RunDetail) => void) => Unsubscribe;
}

type Choice = (entry: PendingRun) => boolean;

// Any other 404, such as that of a wrong server address, must not cost the run.
const wasDeleted = (error: unknown): boolean => messageOf(error) === notFound('run').message;

export function createUploadQueue(
  basics: Basics<'clock' | 'online' | 'foreground'>,
  journal: Journal,
): UploadQueue {
  const { api, session, storage } = basics;
  const { clock, online, foreground } = basics.devices;
  const entries = createQueueEntries(basics, journal);
  const listeners = new Set<(run: RunDetail) => void>();
  const inTurn = takeTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function send(entry: PendingRun): Promise<RunDetail> {
    // Packing a long track is work, which is spared when it cannot be sent.
    if (!online.getState()) throw unreachable();
    const { id, title, visibility, accountId } = entry;
    const body = { id, title, visibility, track: encodeTrack(await readTrack(journal, entry)) };
    return api.call(runsApi.save, { body, asAccount: accountId, timeoutMs: UPLOAD_TIMEOUT_MS });
  }

  async function attempt(entry: PendingRun): Promise<PendingRun[]> {
    let outcome = entry;
    try {
      const run = await send(entry);
      await journal.remove(entry.id);
      for (const listener of listeners) listener(run);
    } catch (error) {
      if (wasDeleted(error)) await journal.remove(entry.id);
      outcome = { ...entry, ...afterFailure(entry, error, clock.now()) };
    }
    return entries.update(entry.accountId, (other) => (other.id === entry.id ? outcome : other));
  }

  function planNextTry(): void {
    clearTimeout(timer);
    const waiting = entries.shown.getState().filter(({ status }) => status === 'pending');
    if (waiting.length === 0) return;
    const dueAt = Math.min(...waiting.map(({ nextTryAt }) => nextTryAt));
    const isDue: Choice = ({ status, nextTryAt }) =>
      status === 'pending' && nextTryAt <= Math.max(dueAt, clock.now());
    timer = setTimeout(() => unattended(isDue), Math.max(SHORTEST_WAIT_MS, dueAt - clock.now()));
  }

  const upload = (isChosen: Choice): Promise<number> =>
    inTurn(async () => {
      const accountId = session.accountId();
      let left = accountId === null ? [] : await entries.update(accountId);
      for (const entry of left.filter(isChosen)) left = await attempt(entry);
      return left.length;
    });

  /** Shows what waits without queuing behind an upload, which can take minutes to fail. */
  async function showWaiting(): Promise<void> {
    const accountId = session.accountId();
    if (accountId !== null) await entries.update(accountId);
  }

  const unattended = (isChosen: Choice): void => void upload(isChosen).catch(planNextTry);
  const isUnrefused: Choice = ({ status }) => status !== 'refused';
  const flush = (): Promise<number> => showWaiting().then(() => upload(isUnrefused));

  // Offline too: that is when a run has to show as pending, and after a day as failed.
  function catchUp(isBetterNow: boolean): void {
    if (isBetterNow) flush().catch(planNextTry);
  }
  online.subscribe(catchUp);
  foreground.subscribe(catchUp);
  session.onAccountChange((accountId) => catchUp(accountId !== null));
  entries.shown.subscribe(planNextTry);
  // The recorder has emptied the journal by now, so no entry is left or can come back.
  storage.onWipe(async (accountId) => {
    await entries.update(accountId);
  });

  return {
    pending: entries.shown,
    flush,
    retry: (runId) => upload(({ id }) => id === runId),
    discard: (runId) => journal.remove(runId).then(showWaiting),
    onConfirmed(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
