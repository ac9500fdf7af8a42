import type { Page } from '@lamppost/core';
import {
  hashKey,
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryState,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { KEPT_OFFLINE } from '@/src/services/queryCache';

export type Pages<Answer extends Page<unknown>> = UseInfiniteQueryResult<InfiniteData<Answer>> & {
  /** For a pull. The first page replaces the list, which stays whole if that fails. */
  startOver: () => Promise<unknown>;
  /** For a return to the screen. */
  freshen: () => Promise<unknown>;
  loadMore: () => Promise<unknown>;
};

const MOST_PAGES_TO_FRESHEN = 3;

/** A refetch asks for every loaded page in turn, so a long list waits until it is known to be wrong. */
function isWorthRefetching({ state }: { state: QueryState<InfiniteData<unknown>> }): boolean {
  return state.isInvalidated || (state.data?.pages.length ?? 0) <= MOST_PAGES_TO_FRESHEN;
}

/** A list that the server pages by cursor. `PagedList` shows it. */
export function usePages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
  { keptOffline = false } = {},
): Pages<Answer> {
  const queryClient = useQueryClient();
  const options = infiniteQueryOptions({
    ...(keptOffline && KEPT_OFFLINE),
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: isWorthRefetching,
    refetchOnReconnect: isWorthRefetching,
  });
  const pages = useInfiniteQuery(options);
  const { refetch } = pages;
  const queryHash = hashKey(queryKey);

  return {
    ...pages,
    async startOver() {
      await queryClient.cancelQueries({ queryKey, exact: true });
      // A failure shows through the query's state.
      await queryClient
        .infiniteQuery({ ...options, pages: 1, staleTime: 0 })
        .catch(() => undefined);
    },
    freshen: useCallback(async () => {
      const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
      if (query && isWorthRefetching(query)) await refetch({ cancelRefetch: false });
    }, [queryClient, queryHash, refetch]),
    async loadMore() {
      if (!pages.hasNextPage) return;
      // A new page marks the whole list as fresh, so a refetch that is under way or failed goes first.
      if (pages.isRefetching || pages.isRefetchError) await refetch({ cancelRefetch: false });
      await pages.fetchNextPage({ cancelRefetch: false });
    },
  };
}
