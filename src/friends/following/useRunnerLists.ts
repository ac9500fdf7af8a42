import { followingApi, type OutputOf, type Page, type Person, type Runner } from '@lamppost/core';
import type { QueryKey } from '@tanstack/react-query';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { runnerKeys, type FollowList, type ShutOutList } from './keys';
import { usePendingChanges } from './usePendingChanges';

/** A paged list in which taps on runners show at once. */
export function useRunnerPages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
): Pages<Answer> {
  const pages = usePages(queryKey, fetchPage);
  return { ...pages, data: usePendingChanges(pages.data, queryKey) } as Pages<Answer>;
}

export function useFollowList(list: FollowList, id: string): Pages<Page<Person>> {
  const { api } = useServices();
  const pages = useRunnerPages(runnerKeys.followList(list, id), (cursor) =>
    api.call(followingApi[list], { params: { id }, query: { cursor } }),
  );
  useRefetchOnReturn(pages.freshen);
  return pages;
}

export function useShutOutList(list: ShutOutList): Pages<Page<Runner>> {
  const { api } = useServices();
  return useRunnerPages(runnerKeys.shutOut(list), (cursor) =>
    api.call(followingApi[list], { query: { cursor } }),
  );
}

export function useFollowRequests(): Pages<OutputOf<typeof followingApi.requests>> {
  const { api } = useServices();
  return useRunnerPages(runnerKeys.requests, (cursor) =>
    api.call(followingApi.requests, { query: { cursor } }),
  );
}
