import { feedApi, hasErrorCode, type Page, type RunComment, type RunView } from '@lamppost/core';
import type { QueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { choose, type DialogChoice } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';
import { runDetailKey } from './runCache';

export function useComments(id: string): Pages<Page<RunComment>> {
  const { api } = useServices();
  const comments = usePages(['comments', id], (cursor) =>
    api.call(feedApi.comments, { params: { id }, query: { cursor } }),
  );
  const { refetch } = comments;
  // The run is fetched each time that it shows, and the list must agree with its count.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return comments;
}

/** Fetches a run's comments and their count again. */
export async function refreshComments(queryClient: QueryClient, runId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['comments', runId] }),
    queryClient.invalidateQueries({ queryKey: runDetailKey(runId) }),
  ]);
}

export function useCommentMenu(run: RunView): (comment: RunComment) => Promise<void> {
  const { api, queryClient } = useServices();
  const viewerId = useAccount().id;

  async function remove(id: string): Promise<void> {
    await api.call(feedApi.deleteComment, { params: { id } }).catch((error: unknown) => {
      const isGoneAlready = hasErrorCode(error, 'notFound');
      if (!isGoneAlready) throw error;
    });
    await refreshComments(queryClient, run.id);
  }

  return async ({ id, author }) => {
    const isAuthor = author.id === viewerId;
    const choices: DialogChoice<'report' | 'remove'>[] = [];
    if (!isAuthor) choices.push({ value: 'report', label: 'Report comment' });
    if (isAuthor || run.runner.id === viewerId)
      choices.push({ value: 'remove', label: 'Delete comment', variant: 'danger' });

    const title = isAuthor ? 'Your comment' : `Comment by ${author.displayName}`;
    const choice = await choose({ title, choices });
    if (choice === 'report') router.push(`/report?type=comment&id=${id}`);
    if (choice === 'remove') await remove(id).catch(showFailure);
  };
}
