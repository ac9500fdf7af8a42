import { analyzeTrack, type RunView } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { readTrack, type Journal, type SavedRun } from '@/src/db/journal';
import { takeTurns } from '@/src/db/turns';
import type { Observable } from '@/src/devices/observable';
import type { Basics } from '../basics';
import { UNTRIED, type Progress } from './retries';

const STORED_AS = 'uploads.v1';

export type PendingRun = SavedRun &
  Progress &
  Pick<RunView, 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm'>;

export interface QueueEntries {
  /** Those of the signed-in account, oldest first. */
  shown: Observable<PendingRun[]>;
  /** Brings the account's entries in line with the journal, and stores them as `edit` leaves them. */
  update: (accountId: string, edit?: (entry: PendingRun) => PendingRun) => Promise<PendingRun[]>;
}

/** The journal says which runs wait, so an entry that is lost or damaged is simply made again. */
export function createQueueEntries(
  { session, storage }: Basics<never>,
  journal: Journal,
): QueueEntries {
  const shown = createStore<PendingRun[]>(() => []);
  const inTurn = takeTurns();
  session.onAccountChange(() => shown.setState([], true));

  async function newEntry(run: SavedRun): Promise<PendingRun> {
    const { distanceM, movingTimeS, avgPaceSPerKm } = analyzeTrack(await readTrack(journal, run));
    return { ...run, ...UNTRIED, distanceM, movingTimeS, avgPaceSPerKm };
  }

  const store = (accountId: string, entries: PendingRun[]): Promise<void> =>
    entries.length > 0
      ? storage.write(accountId, STORED_AS, entries)
      : storage.remove(accountId, STORED_AS);

  return {
    shown,
    update: (accountId, edit = (entry) => entry) =>
      inTurn(async () => {
        const stored = await storage
          .read<PendingRun[]>(accountId, STORED_AS)
          .catch(() => undefined);
        const entries: PendingRun[] = [];
        for (const run of await journal.savedRuns(accountId))
          entries.push(edit(stored?.find(({ id }) => id === run.id) ?? (await newEntry(run))));
        // Full storage must not hold up the uploads that would free some of it.
        await store(accountId, entries).catch(() => undefined);
        if (accountId === session.accountId()) shown.setState(entries, true);
        return entries;
      }),
  };
}
