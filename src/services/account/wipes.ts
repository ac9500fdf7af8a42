import { accountsApi, hasErrorCode, MINUTE_MS } from '@lamppost/core';
import type { Basics } from '../basics';
import { recordsUnder, type Records } from './records';

/** A request that has had no effect by then never will. */
const IN_TRANSIT_MS = 5 * MINUTE_MS;

export interface Farewell {
  /** Null if the account is erased right away. */
  dueAt: number | null;
}

/** Stored before a request is sent, and removed as the last step of the wipe. */
type Note =
  | { stage: 'asked'; farewell: Farewell; askedAt: number }
  | { stage: 'wiping'; farewell: Farewell | null };

export interface Wipes {
  notes: Records<Note>;
  /** With a farewell on the phone that asked, and without on the others. */
  wipe: (accountId: string, farewell: Farewell | null) => Promise<void>;
  /** Wipes the account if it has left, and ends its former sign-in if that still stands. */
  askAfter: (accountId: string) => Promise<void>;
}

export function createWipes(
  { devices, api, session, storage }: Basics<'clock' | 'keyValue'>,
  onOwnWipe: { begun: (farewell: Farewell) => void; finished: () => void },
): Wipes {
  const { clock, keyValue } = devices;
  const notes = recordsUnder<Note>(keyValue, 'departure.v1/');

  async function verdictOn(token: string): Promise<'valid' | 'ended' | 'erased'> {
    try {
      await api.call(accountsApi.me, { withToken: token });
      return 'valid';
    } catch (error) {
      if (hasErrorCode(error, 'erased')) return 'erased';
      if (hasErrorCode(error, 'signedOut')) return 'ended';
      throw error;
    }
  }

  async function wipe(accountId: string, farewell: Farewell | null): Promise<void> {
    // Full storage must not hold up the wipe that frees it.
    await notes.write(accountId, { stage: 'wiping', farewell }).catch(() => undefined);
    const isSomeoneElseIn = (session.accountId() ?? accountId) !== accountId;
    if (farewell && !isSomeoneElseIn) onOwnWipe.begun(farewell);
    if (accountId === session.accountId()) await session.end();
    await storage.wipe(accountId);
    await session.former.forget(accountId);
    await notes.remove(accountId);
    if (farewell) onOwnWipe.finished();
  }

  async function askAfter(accountId: string): Promise<void> {
    const note = await notes.read(accountId);
    if (note?.stage === 'wiping') return wipe(accountId, note.farewell);
    const isSignedIn = accountId === session.accountId();
    if (isSignedIn && !note) return;
    const token = await (isSignedIn ? session.token() : session.former.tokenOf(accountId));
    if (token === null) return;

    const verdict = await verdictOn(token);
    if (verdict === 'erased') return wipe(accountId, note ? { dueAt: null } : null);
    // Only after this phone's own request does a plain refusal mean anything.
    if (verdict === 'ended') return note && wipe(accountId, note.farewell);
    if (isSignedIn && note && clock.now() < note.askedAt + IN_TRANSIT_MS) return;
    await notes.remove(accountId);
    if (!isSignedIn) await api.call(accountsApi.signOut, { withToken: token });
  }

  return { notes, wipe, askAfter };
}
