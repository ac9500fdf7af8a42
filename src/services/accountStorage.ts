import type { Devices } from '@/src/devices';
import { createInFlight } from './account/inFlight';
import { recordsUnder, type Records } from './account/records';

type Wiper = (accountId: string) => Promise<void>;

/** What the phone keeps for one account. Nothing in it shows under another. */
export interface AccountStorage {
  read: <Value>(accountId: string, name: string) => Promise<Value | undefined>;
  write: (accountId: string, name: string, value: unknown) => Promise<void>;
  remove: (accountId: string, name: string) => Promise<void>;
  /** For whatever a service keeps elsewhere: in memory, in the journal or in files. */
  onWipe: (wiper: Wiper) => void;
  /** Leaves nothing of the account on this phone, and drops whatever is written for it later. */
  wipe: Wiper;
  /** Takes writes again for a wiped account that has signed back in. */
  reopen: (accountId: string) => void;
}

export function createAccountStorage({ keyValue }: Pick<Devices, 'keyValue'>): AccountStorage {
  const wipers: Wiper[] = [];
  const wiped = new Set<string>();
  const writes = createInFlight();
  const recordsOf = <Value>(accountId: string): Records<Value> =>
    recordsUnder(keyValue, `account/${accountId}/`);

  async function removeRecords(accountId: string): Promise<void> {
    const records = recordsOf(accountId);
    await writes.landed();
    await Promise.all((await records.names()).map(records.remove));
  }

  return {
    read: <Value>(accountId: string, name: string) => recordsOf<Value>(accountId).read(name),
    remove: (accountId, name) => recordsOf(accountId).remove(name),
    onWipe: (wiper) => void wipers.push(wiper),
    reopen: (accountId) => void wiped.delete(accountId),

    async write(accountId, name, value) {
      if (!wiped.has(accountId)) await writes.track(recordsOf(accountId).write(name, value));
    },

    async wipe(accountId) {
      wiped.add(accountId);
      // One store that fails must not spare the others.
      const failures: unknown[] = [];
      for (const wiper of [...wipers, removeRecords]) {
        await wiper(accountId).catch((error: unknown) => failures.push(error));
      }
      if (failures.length > 0) throw failures[0];
    },
  };
}
