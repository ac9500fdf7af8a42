import { DAY_MS } from '@lamppost/core';
import type { ContactsAccess } from '@/src/devices/contacts';
import type { CheckResult, ContactMatch } from './checkBook';

export const CHECK_INTERVAL_MS = DAY_MS;

/** All that the phone keeps while contacts are connected. It holds no contact who is not a match. */
export interface Connection {
  version: 1;
  /** From when opening the app checks again. */
  dueAt: number;
  /** The permission under which the latest check began. Changing it restarts the app on a phone. */
  access: ContactsAccess | null;
  last: CheckResult | null;
  unseenHashes: string[];
}

export const NEW_CONNECTION: Connection = {
  version: 1,
  dueAt: 0,
  access: null,
  last: null,
  unseenHashes: [],
};

/** Nobody is new at the first check. After it, a find stays new until the runner has seen it. */
export function afterCheck(connection: Connection, result: CheckResult): Connection {
  const seen = new Set((connection.last ?? result).finds.map(({ hash }) => hash));
  for (const hash of connection.unseenHashes) seen.delete(hash);
  return {
    ...connection,
    dueAt: result.checkedAt + CHECK_INTERVAL_MS,
    last: result,
    unseenHashes: result.finds.map(({ hash }) => hash).filter((hash) => !seen.has(hash)),
  };
}

/** A known friend who adds a second identifier is not new. */
export function isNewMatch({ finds }: ContactMatch, { unseenHashes }: Connection): boolean {
  return finds.every(({ hash }) => unseenHashes.includes(hash));
}
