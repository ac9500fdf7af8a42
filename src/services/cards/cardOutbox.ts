import { cardsApi, DAY_MS, hasErrorCode, mediaApi } from '@lamppost/core';
import type { QueryClient } from '@tanstack/query-core';
import { takeTurns } from '@/src/db/turns';
import type { Basics } from '../basics';
import { onOpportunity } from '../opportunities';
import type { UploadQueue } from '../runs/uploadQueue';

export const STORED_CARDS_KEY = ['runs', 'cards'];

const STORED_AS = 'cardOutbox.v1';
/** By then the run was discarded, or the system has emptied the cache that held the picture. */
const GIVEN_UP_AFTER_MS = 14 * DAY_MS;

interface Entry {
  id: string;
  runId: string;
  uri: string;
  madeAt: number;
}

/** Stores photo cards with their runs, once the server is in reach and has the run. */
export interface CardOutbox {
  /** Resolves once the card is noted on the phone. The upload follows by itself. */
  add: (runId: string, uri: string) => Promise<void>;
}

export function createCardOutbox(
  { api, session, storage, devices }: Basics<'clock' | 'randomId' | 'online' | 'foreground'>,
  runUploads: Pick<UploadQueue, 'onConfirmed'>,
  queryClient: QueryClient,
): CardOutbox {
  const [editInTurn, sendInTurn] = [takeTurns(), takeTurns()];

  const edit = (accountId: string, change: (entries: Entry[]) => Entry[]): Promise<Entry[]> =>
    editInTurn(async () => {
      const entries = change((await storage.read<Entry[]>(accountId, STORED_AS)) ?? []);
      if (accountId !== session.accountId()) return [];
      if (entries.length > 0) await storage.write(accountId, STORED_AS, entries);
      else await storage.remove(accountId, STORED_AS);
      return entries;
    });

  /** False if it is worth another try. */
  async function settle(asAccount: string, { id, runId, uri }: Entry): Promise<boolean> {
    try {
      // Spares sending the picture while the server lacks the run.
      await api.call(cardsApi.ofRun, { params: { id: runId }, asAccount });
      await api.upload(mediaApi.upload, uri, { query: { kind: 'card', id, runId }, asAccount });
      void queryClient.invalidateQueries({ queryKey: STORED_CARDS_KEY });
      return true;
    } catch (error) {
      return hasErrorCode(error, 'invalid', 'unsupported', 'tooLarge', 'conflict');
    }
  }

  async function sendAll(): Promise<void> {
    const accountId = session.accountId();
    if (accountId === null) return;
    const isRecent = ({ madeAt }: Entry): boolean =>
      devices.clock.now() - madeAt < GIVEN_UP_AFTER_MS;
    for (const entry of await edit(accountId, (all) => all.filter(isRecent))) {
      if (!(await settle(accountId, entry))) continue;
      await edit(accountId, (all) => all.filter(({ id }) => id !== entry.id));
    }
  }

  // If the phone's storage fails, the entries wait for the next opportunity.
  const flush = (): void => void sendInTurn(sendAll).catch(() => undefined);
  onOpportunity(devices, session, flush);
  runUploads.onConfirmed(flush);

  return {
    async add(runId, uri) {
      const accountId = session.accountId();
      if (accountId === null) return;
      const entry = { id: devices.randomId(), runId, uri, madeAt: devices.clock.now() };
      await edit(accountId, (all) => [...all, entry]);
      flush();
    },
  };
}
