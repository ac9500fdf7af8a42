import { feedApi, type Page, type RunView } from '@lamppost/core';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { FEED_KEY } from './runCache';

export function useFeed(): Pages<Page<RunView>> {
  const { api } = useServices();
  const feed = usePages(FEED_KEY, (cursor) => api.call(feedApi.feed, { query: { cursor } }), {
    keptOffline: true,
  });
  useRefetchOnReturn(feed.freshen);
  return feed;
}
