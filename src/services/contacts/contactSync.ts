import { contactsApi } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { canReadContacts, type ContactsAccess } from '@/src/devices/contacts';
import type { Observable } from '@/src/devices/observable';
import type { Basics } from '../basics';
import { checkBook, refreshFinds, type MatchList } from './checkBook';
import { afterCheck, CHECK_INTERVAL_MS, NEW_CONNECTION, type Connection } from './connection';
import type { Progress } from './hashBook';

const STORAGE_NAME = 'contacts';

export interface SyncState {
  /** Null until the account's connection is loaded. */
  access: ContactsAccess | null;
  connection: Connection | null;
  /** Set while a check runs. */
  progress: Progress | null;
  error: Error | null;
  /** What the latest check or disconnect left, which saves asking the server again. */
  outcome: MatchList | null;
}

export interface ContactSync {
  state: Observable<SyncState>;
  /** Shows the system's prompt, and starts the first check if the runner agrees. */
  connect: () => Promise<void>;
  /** Replaces a check that is running. A failure goes to `state`, and the check stays due. */
  check: () => Promise<void>;
  /** Reads the permission again, and checks if that has changed or a day has passed. */
  checkIfDue: () => Promise<void>;
  cancel: () => Promise<void>;
  matches: () => Promise<MatchList>;
  markSeen: () => Promise<void>;
  disconnect: () => Promise<void>;
}

const UNLOADED: SyncState = {
  access: null,
  connection: null,
  progress: null,
  error: null,
  outcome: null,
};
const disconnected = (): MatchList => ({ matches: [], connected: false });

export function createContactSync(basics: Basics<'contacts' | 'clock'>): ContactSync {
  const { api, session, storage } = basics;
  const { contacts, clock } = basics.devices;
  const state = createStore(() => UNLOADED);
  let loaded = Promise.resolve();
  let running = new AbortController();

  function stop(): void {
    running.abort();
    state.setState({ progress: null, error: null });
  }

  async function load(accountId: string | null): Promise<void> {
    stop();
    state.setState(UNLOADED);
    if (accountId === null) return;
    const connection = (await storage.read<Connection>(accountId, STORAGE_NAME)) ?? null;
    const access = await contacts.access();
    if (accountId === session.accountId()) state.setState({ connection, access });
  }

  async function amend(changes: Partial<Connection>): Promise<void> {
    const [accountId, before] = [session.accountId(), state.getState().connection];
    if (accountId === null || !before) return;
    const connection = { ...before, ...changes };
    state.setState({ connection });
    await storage.write(accountId, STORAGE_NAME, connection);
  }

  async function forget(accountId: string): Promise<void> {
    if (accountId === session.accountId()) {
      stop();
      state.setState({ connection: null, outcome: disconnected() });
    }
    await storage.remove(accountId, STORAGE_NAME);
  }

  async function check(): Promise<void> {
    const accountId = session.accountId();
    const { connection, access } = state.getState();
    if (accountId === null || !connection || !canReadContacts(access)) return;

    running.abort();
    running = new AbortController();
    const { signal } = running;
    const report = (news: Partial<SyncState>): void => {
      if (!signal.aborted) state.setState(news);
    };

    report({ progress: { done: 0, total: 0 }, error: null });
    try {
      await amend({ dueAt: 0, access });
      // This stops the check if the book was erased from elsewhere, which it must not undo.
      if (connection.last) await matches();
      const checked = await checkBook(basics, accountId, {
        signal,
        onProgress: (progress) => report({ progress }),
      });
      if (signal.aborted) return;
      report({ outcome: { matches: checked.matches, connected: true } });
      await amend(afterCheck(state.getState().connection ?? connection, checked.result));
      report({ progress: null });
    } catch (error) {
      report({ progress: null, error: error as Error });
    }
  }

  async function matches(): Promise<MatchList> {
    await loaded;
    const [accountId, last] = [session.accountId(), state.getState().connection?.last];
    if (accountId === null) return disconnected();
    const list = await refreshFinds(api, accountId, last?.finds ?? []);
    if (last !== state.getState().connection?.last) return matches();
    // Another phone has disconnected, or the account has been through a deletion request.
    if (last && !list.connected) await forget(accountId);
    return list;
  }

  session.onAccountChange((accountId) => void (loaded = load(accountId)));
  storage.onWipe(forget);

  return {
    state,
    check,
    matches,
    markSeen: () => amend({ unseenHashes: [] }),

    async connect() {
      await loaded;
      const access = await contacts.requestAccess();
      const fresh = canReadContacts(access) ? NEW_CONNECTION : null;
      state.setState(({ connection }) => ({ access, connection: connection ?? fresh }));
      void check();
    },

    async checkIfDue() {
      await loaded;
      const access = await contacts.access();
      const { connection, progress } = state.getState();
      state.setState({ access });
      if (!connection) return;
      const isDue = !progress && connection.dueAt <= clock.now();
      if (isDue || access !== connection.access) await check();
    },

    cancel() {
      stop();
      return amend({ dueAt: clock.now() + CHECK_INTERVAL_MS });
    },

    async disconnect() {
      const accountId = session.accountId();
      if (accountId === null) return;
      stop();
      await api.call(contactsApi.disconnect, { asAccount: accountId });
      await forget(accountId);
    },
  };
}
