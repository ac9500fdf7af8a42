import { notificationsApi, type InboxItem, type Page } from '@lamppost/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useRunnerPages } from '@/src/friends/following/useRunnerLists';
import type { Pages } from '@/src/hooks/usePages';
import { useServices } from '@/src/hooks/useServices';

const ITEMS_KEY = ['inbox', 'items'];
const UNREAD_KEY = ['inbox', 'unread'];

export function useUnreadCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => api.call(notificationsApi.unread),
  });
  return data?.count ?? 0;
}

/** What it shows counts as read, but stays marked as new for this visit. */
export function useInbox(): Pages<Page<InboxItem>> {
  const { api, queryClient } = useServices();
  const inbox = useRunnerPages(ITEMS_KEY, (cursor) =>
    api.call(notificationsApi.inbox, { query: { cursor } }),
  );

  const { mutate: markRead } = useMutation({
    mutationFn: (through: number) => api.call(notificationsApi.markRead, { body: { through } }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: UNREAD_KEY });
      void queryClient.invalidateQueries({ queryKey: ITEMS_KEY, refetchType: 'none' });
    },
  });
  const newestUnreadAt = inbox.data?.pages[0]?.items.find(({ unread }) => unread)?.createdAt;
  useFocusEffect(
    useCallback(() => {
      if (newestUnreadAt !== undefined) markRead(newestUnreadAt);
    }, [newestUnreadAt, markRead]),
  );
  return inbox;
}
