import { hasErrorCode, SECOND_MS } from '@lamppost/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  onlineManager,
  QueryClient,
  type InfiniteData,
  type Query,
} from '@tanstack/query-core';
import { persistQueryClient, type PersistedClient } from '@tanstack/query-persist-client-core';
import type { Devices } from '@/src/devices';
import type { AccountStorage } from './accountStorage';
import type { Session } from './session';

/** Raise it when a kept query changes shape: the older copy is then dropped and fetched anew. */
const KEPT_FORMAT = '1';

/** Spread into a query's options to keep its data, or its first page, readable offline. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => {
    const data = isPaged(state.data)
      ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
      : state.data;
    return {
      ...query,
      state: {
        ...state,
        data,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    };
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** TanStack restarts a refetch that an invalidation overtakes, but takes a first fetch for fresh. */
function repeatOvertakenFirstFetches(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'invalidate') return;
    const { state, promise, queryKey } = event.query as Query;
    if (state.fetchStatus !== 'fetching' || state.data !== undefined) return;
    const repeat = (): void => void queryClient.invalidateQueries({ queryKey, exact: true });
    promise?.then(repeat, repeat);
  });
}

export function createQueryCache(
  { online, foreground }: Pick<Devices, 'online' | 'foreground'>,
  session: Session,
  storage: AccountStorage,
): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and the screen says so, instead of waiting in silence.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 10 * SECOND_MS,
        retry: (failures, error) =>
          failures < 1 && online.getState() && hasErrorCode(error, 'offline', 'internal'),
      },
    },
  });
  repeatOvertakenFirstFetches(queryClient);
  onlineManager.setOnline(online.getState());
  onlineManager.setEventListener((setOnline) =>
    online.subscribe((isOnline) => setOnline(isOnline)),
  );
  focusManager.setEventListener((setFocused) =>
    foreground.subscribe((isInFront) => setFocused(isInFront)),
  );

  function keepFor(accountId: string): () => void {
    const isSignedIn = (): boolean => session.accountId() === accountId;
    const persister = createAsyncStoragePersister({
      key: 'queries',
      serialize,
      storage: {
        getItem: (name) =>
          storage.read<string>(accountId, name).then((kept) => (isSignedIn() ? kept : undefined)),
        setItem: (name, value) =>
          isSignedIn() ? storage.write(accountId, name, value) : undefined,
        removeItem: (name) => storage.remove(accountId, name),
      },
    });
    const [stop] = persistQueryClient({
      queryClient,
      persister,
      buster: KEPT_FORMAT,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.keptOffline === true && state.data !== undefined,
      },
    });
    return stop;
  }

  let stopKeeping: (() => void) | undefined;
  session.onAccountChange((accountId) => {
    stopKeeping?.();
    queryClient.clear();
    stopKeeping = accountId === null ? undefined : keepFor(accountId);
  });
  return queryClient;
}
