import {
  ApiError,
  DAY_MS,
  DELETION_GRACE_DAYS,
  deletionApi,
  hasErrorCode,
  unreachable,
  type DeletionProof,
  type DeletionTiming,
} from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { takeTurns } from '@/src/db/turns';
import type { Observable } from '@/src/devices/observable';
import type { Basics } from '../basics';
import { createWipes, type Farewell } from './wipes';

const UNANSWERED =
  'We didn’t hear back. If your request arrived, this phone signs out and clears itself once it can reach Lamppost. If not, please try again.';

export interface DepartureState {
  isAsking: boolean;
  /** Set on the phone that asked, until it is dismissed or someone signs in. */
  farewell: (Farewell & { isWiped: boolean }) | null;
}

/** Deletes the signed-in account, and wipes each account that has left from this phone. */
export interface Departures {
  state: Observable<DepartureState>;
  request: (when: DeletionTiming, proof: DeletionProof) => Promise<void>;
  /** For a fresh sign-in to an account that is already leaving. */
  eraseNow: () => Promise<void>;
  /** Finishes interrupted wipes, and asks after the accounts that have signed out here. */
  catchUp: () => Promise<void>;
  dismissFarewell: () => void;
}

const ignore = (): undefined => undefined;

export function createDepartures(
  basics: Basics<'clock' | 'keyValue' | 'online' | 'foreground'>,
): Departures {
  const { api, session } = basics;
  const { clock, online, foreground } = basics.devices;
  const state = createStore<DepartureState>(() => ({ isAsking: false, farewell: null }));
  const { notes, wipe, askAfter } = createWipes(basics, {
    begun: (farewell) => state.setState({ farewell: { ...farewell, isWiped: false } }),
    finished: () =>
      state.setState(({ farewell }) => ({ farewell: farewell && { ...farewell, isWiped: true } })),
  });
  const inTurn = takeTurns();

  async function leave(expected: Farewell, send: () => Promise<Farewell>): Promise<void> {
    const accountId = session.accountId();
    if (accountId === null) throw new ApiError('signedOut', 'Please sign in again.');
    if (!online.getState()) throw unreachable();
    const earlier = await notes.read(accountId);
    await notes
      .write(accountId, { stage: 'asked', farewell: expected, askedAt: clock.now() })
      .catch(ignore);

    let farewell: Farewell;
    try {
      farewell = await send();
    } catch (error) {
      const wasRefused = !hasErrorCode(error, 'offline', 'internal', 'unavailable');
      if (wasRefused) await (earlier ? notes.write(accountId, earlier) : notes.remove(accountId));
      await askAfter(accountId).catch(ignore);
      if (state.getState().farewell) return;
      throw hasErrorCode(error, 'offline') ? new ApiError('offline', UNANSWERED) : error;
    }
    // The account is deleted whatever becomes of this, and the next opportunity tries it again.
    await wipe(accountId, farewell).catch(ignore);
  }

  function ask(...request: Parameters<typeof leave>): Promise<void> {
    state.setState({ isAsking: true, farewell: null });
    return inTurn(() => leave(...request)).finally(() => state.setState({ isAsking: false }));
  }

  const catchUp = (): Promise<void> =>
    inTurn(async () => {
      if (!session.state.getState().restored) return;
      const accountIds = new Set([
        ...(await notes.names()),
        ...(await session.former.accountIds()),
      ]);
      for (const accountId of accountIds) await askAfter(accountId).catch(ignore);
    }).catch(ignore);

  for (const condition of [online, foreground]) {
    condition.subscribe((isBetterNow) => void (isBetterNow && catchUp()));
  }
  session.state.subscribe(({ account }, before) => {
    if (before.restored && account?.id === before.account?.id) return;
    if (before.restored && account) {
      // An old note must not wipe an account that its runner has come back to keep.
      inTurn(() => notes.remove(account.id)).catch(ignore);
      state.setState({ farewell: null });
    }
    void catchUp();
  });

  return {
    state,
    catchUp,
    dismissFarewell: () => state.setState({ farewell: null }),
    eraseNow: () =>
      ask({ dueAt: null }, () => api.call(deletionApi.eraseNow).then(() => ({ dueAt: null }))),

    request(when, proof) {
      const due = (dueAt: number): Farewell => ({ dueAt: when === 'now' ? null : dueAt });
      return ask(due(clock.now() + DELETION_GRACE_DAYS * DAY_MS), async () =>
        due((await api.call(deletionApi.request, { body: { when, proof } })).dueAt),
      );
    },
  };
}
