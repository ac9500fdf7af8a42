import type { Devices } from '@/src/devices';

type Wiper = (accountId: string) => Promise<void>;

/** What the phone keeps for one account. Nothing in it shows under another. */
export interface AccountStorage {
  read: <Value>(accountId: string, name: string) => Promise<Value | undefined>;
  write: (accountId: string, name: string, value: unknown) => Promise<void>;
  remove: (accountId: string, name: string) => Promise<void>;
  /** For whatever a service keeps elsewhere: in memory, in the journal or in files. */
  onWipe: (wiper: Wiper) => void;
  /** Leaves nothing of the account on this phone. */
  wipe: Wiper;
}

const prefixOf = (accountId: string): string => `account/${accountId}/`;

export function createAccountStorage({ keyValue }: Pick<Devices, 'keyValue'>): AccountStorage {
  const wipers: Wiper[] = [];

  return {
    async read<Value>(accountId: string, name: string) {
      const text = await keyValue.getItem(prefixOf(accountId) + name);
      return text === null ? undefined : (JSON.parse(text) as Value);
    },
    write: (accountId, name, value) =>
      keyValue.setItem(prefixOf(accountId) + name, JSON.stringify(value)),
    remove: (accountId, name) => keyValue.removeItem(prefixOf(accountId) + name),
    onWipe: (wiper) => void wipers.push(wiper),

    async wipe(accountId) {
      for (const wiper of wipers) await wiper(accountId);
      const keys = (await keyValue.getAllKeys()).filter((key) =>
        key.startsWith(prefixOf(accountId)),
      );
      await Promise.all(keys.map((key) => keyValue.removeItem(key)));
    },
  };
}
