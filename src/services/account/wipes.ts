import { accountsApi, hasErrorCode, MINUTE_MS } from '@lamppost/core';
import type { Basics } from '../basics';
import { recordsUnder, type Records } from './records';

/** A request that has had no effect by then never will. */
const IN_TRANSIT_MS = 5 * MINUTE_MS;

export interface Farewell {
  /** Null if the account is erased right away. */
  dueAt: number | null;
}

interface Asked {
  stage: 'asked';
  farewell: Farewell;
  askedAt: number;
}

/** Stored before a request is sent, and removed as the last step of the wipe. */
type Note = Asked | { stage: 'wiping'; farewell: Farewell | null };

export interface Wipes {
  notes: Records<Note>;
  /** With a farewell on the phone that asked, and without on the others. */
  wipe: (accountId: string, farewell: Farewell | null) => Promise<void>;
  /** Wipes the account if it has left, and ends its former sign-in if that still stands. */
  askAfter: (accountId: string) => Promise<void>;
}

async function verdictOf(call: Promise<unknown>): Promise<'accepted' | 'refused' | 'erased'> {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (hasErrorCode(error, 'erased')) return 'erased';
    if (hasErrorCode(error, 'signedOut')) return 'refused';
    throw error;
  }
}

export function createWipes(
  { devices, api, session, storage }: Basics<'clock' | 'keyValue'>,
  onOwnWipe: { begun: (farewell: Farewell) => void; finished: () => void },
): Wipes {
  const { clock, keyValue } = devices;
  const notes = recordsUnder<Note>(keyValue, 'departure.v1/');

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

  /** Only after this phone's own request does a plain refusal mean anything. */
  async function settleRequest(accountId: string, { farewell, askedAt }: Asked): Promise<void> {
    const isSignedIn = accountId === session.accountId();
    const withToken = await (isSignedIn ? session.token() : session.former.tokenOf(accountId));
    if (withToken === null) return;

    const verdict = await verdictOf(api.call(accountsApi.me, { withToken }));
    if (verdict === 'erased') return wipe(accountId, { dueAt: null });
    if (verdict === 'refused') return wipe(accountId, farewell);
    if (!isSignedIn || clock.now() >= askedAt + IN_TRANSIT_MS) await notes.remove(accountId);
  }

  async function repeatSignOut(accountId: string): Promise<void> {
    const withToken = await session.former.tokenOf(accountId);
    if (withToken === null || withToken === (await session.token())) return;
    const verdict = await verdictOf(api.call(accountsApi.signOut, { withToken }));
    if (verdict === 'erased') await wipe(accountId, null);
  }

  async function askAfter(accountId: string): Promise<void> {
    const note = await notes.read(accountId);
    if (note?.stage === 'wiping') return wipe(accountId, note.farewell);
    if (note) await settleRequest(accountId, note);
    // While a request is undecided, ending its sign-in would pass for its success.
    if (!(await notes.read(accountId))) await repeatSignOut(accountId);
  }

  return { notes, wipe, askAfter };
}
