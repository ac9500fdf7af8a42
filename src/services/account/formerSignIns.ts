import type { Devices } from '@/src/devices';
import { recordsUnder } from './records';

/** The last token of each account that has signed out here, by which the phone asks after it. */
export interface FormerSignIns {
  accountIds: () => Promise<string[]>;
  tokenOf: (accountId: string) => Promise<string | null>;
  keep: (accountId: string, token: string) => Promise<void>;
  forget: (accountId: string) => Promise<void>;
}

// The keychain outlives the app on iOS, so its keys hold a number and not the account's id.
const keyOf = (slot: number): string => `formerToken.${slot}`;

export function createFormerSignIns({
  keyValue,
  secureStorage,
}: Pick<Devices, 'keyValue' | 'secureStorage'>): FormerSignIns {
  const slots = recordsUnder<number>(keyValue, 'formerSignIn.v1/');

  async function freeSlot(): Promise<number> {
    const taken = await Promise.all((await slots.names()).map(slots.read));
    let slot = 0;
    while (taken.includes(slot)) slot++;
    return slot;
  }

  return {
    accountIds: slots.names,

    async tokenOf(accountId) {
      const slot = await slots.read(accountId);
      return slot === undefined ? null : secureStorage.getItem(keyOf(slot));
    },

    async keep(accountId, token) {
      const slot = (await slots.read(accountId)) ?? (await freeSlot());
      await secureStorage.setItem(keyOf(slot), token);
      await slots.write(accountId, slot);
    },

    async forget(accountId) {
      const slot = await slots.read(accountId);
      if (slot !== undefined) await secureStorage.removeItem(keyOf(slot));
      await slots.remove(accountId);
    },
  };
}
