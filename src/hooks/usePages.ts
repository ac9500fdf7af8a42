import type { Page } from '@lamppost/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { KEPT_OFFLINE } from '@/src/services/queryCache';

export type Pages<Answer extends Page<unknown>> = UseInfiniteQueryResult<InfiniteData<Answer>>;

/** A list that the server pages by cursor. `PagedList` shows it. */
export function usePages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
  { keptOffline = false, enabled = true } = {},
): Pages<Answer> {
  return useInfiniteQuery({
    ...(keptOffline && KEPT_OFFLINE),
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
