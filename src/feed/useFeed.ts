import { feedApi, type Page, type RunView } from '@lamppost/core';
import { useCallback } from 'react';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { FEED_KEY, type RunPages } from './runCache';

/** A refetch asks for every loaded page in turn, which is too much for someone far down the feed. */
const MOST_PAGES_TO_REFETCH = 3;

export function useFeed(): Pages<Page<RunView>> {
  const { api, queryClient, devices } = useServices();
  const feed = usePages(FEED_KEY, (cursor) => api.call(feedApi.feed, { query: { cursor } }), {
    keptOffline: true,
  });
  const { refetch } = feed;

  useRefetchOnReturn(
    useCallback(async () => {
      const pageCount = queryClient.getQueryData<RunPages>(FEED_KEY)?.pages.length ?? 0;
      if (pageCount <= MOST_PAGES_TO_REFETCH) await refetch();
    }, [queryClient, refetch]),
  );

  const refetchFromTop: typeof refetch = () => {
    if (devices.online.getState()) {
      queryClient.setQueryData<RunPages>(
        FEED_KEY,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
    }
    return refetch();
  };
  return { ...feed, refetch: refetchFromTop };
}
