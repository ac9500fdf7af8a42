import type { Page } from '@lamppost/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type Pages<Answer> = UseInfiniteQueryResult<InfiniteData<Answer>>;

/** A list that the server pages by cursor. `Paged` shows it. */
export function usePages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
  options?: { refetchInterval: number },
): Pages<Answer> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
