import type { Account, SignIn } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { takeTurns } from '@/src/db/turns';
import type { Devices } from '@/src/devices';
import type { Observable } from '@/src/devices/observable';
import { createFormerSignIns, type FormerSignIns } from './account/formerSignIns';

const ACCOUNT_KEY = 'signedInAccount';
const TOKEN_KEY = 'sessionToken';

export interface SessionState {
  /** False until storage has said who is signed in. */
  restored: boolean;
  account: Account | null;
}

export interface Session {
  state: Observable<SessionState>;
  restore: () => Promise<void>;
  accountId: () => string | null;
  /** Calls back whenever another account, or none, is signed in. */
  onAccountChange: (listener: (accountId: string | null) => void) => void;
  /** Rejects while the keychain cannot be read, which does not mean signed out. */
  token: () => Promise<string | null>;
  begin: (signIn: SignIn) => Promise<void>;
  /** Takes the server's latest word on the account, unless it is no longer the one signed in. */
  update: (account: Account) => Promise<void>;
  /** Signs out on the phone at once, and moves the token to `former`. */
  end: () => Promise<void>;
  former: Omit<FormerSignIns, 'keep'>;
  /** Ends the session, unless a newer sign-in has replaced the token that the server refused. */
  refused: (token: string | null) => Promise<void>;
}

export function createSession({
  keyValue,
  secureStorage,
}: Pick<Devices, 'keyValue' | 'secureStorage'>): Session {
  const state = createStore<SessionState>(() => ({ restored: false, account: null }));
  const accountId = (): string | null => state.getState().account?.id ?? null;
  const former = createFormerSignIns({ keyValue, secureStorage });
  const inTurn = takeTurns();
  let currentToken: string | null = null;

  async function keepTokenOf(formerId: string): Promise<void> {
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token !== null) await former.keep(formerId, token);
  }

  function end(): Promise<void> {
    const formerId = accountId();
    // Queued before anyone hears of it, so that a listener finds the token in `former`.
    const stored = inTurn(async () => {
      // Full or locked storage must not keep a runner signed in.
      if (formerId !== null) await keepTokenOf(formerId).catch(() => undefined);
      await Promise.all([keyValue.removeItem(ACCOUNT_KEY), secureStorage.removeItem(TOKEN_KEY)]);
    });
    currentToken = null;
    state.setState({ account: null });
    return stored;
  }

  return {
    state,
    accountId,
    end,
    former: {
      accountIds: () => inTurn(former.accountIds),
      tokenOf: (id) => inTurn(() => former.tokenOf(id)),
      forget: (id) => inTurn(() => former.forget(id)),
    },

    // The keychain outlives a reinstall on iOS, so the stored account decides who is signed in.
    async restore() {
      const stored = await keyValue.getItem(ACCOUNT_KEY);
      state.setState({
        restored: true,
        account: stored === null ? null : (JSON.parse(stored) as Account),
      });
    },

    onAccountChange(listener) {
      state.subscribe(({ account }, before) => {
        if (account?.id !== before.account?.id) listener(account?.id ?? null);
      });
    },

    async token() {
      if (accountId() === null) return null;
      currentToken ??= await secureStorage.getItem(TOKEN_KEY);
      return currentToken;
    },

    async begin({ token, account }) {
      // In this order, a crash never leaves one account stored beside another's token.
      await end();
      await secureStorage.setItem(TOKEN_KEY, token);
      await keyValue.setItem(ACCOUNT_KEY, JSON.stringify(account));
      currentToken = token;
      state.setState({ restored: true, account });
    },

    async update(account) {
      if (account.id !== accountId()) return;
      state.setState({ account });
      await keyValue.setItem(ACCOUNT_KEY, JSON.stringify(account));
    },

    async refused(token) {
      if (token === currentToken && accountId() !== null) await end();
    },
  };
}
