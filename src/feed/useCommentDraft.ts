import { characterCount, feedApi, hasErrorCode, parseOrRefuse, tidyLines } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { refreshComments } from './useComments';

export interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  /** As the server counts them. */
  characters: number;
  send: () => void;
  isSending: boolean;
  error: Error | null;
}

export function useCommentDraft(runId: string, onSent: () => void): CommentDraft {
  const { api, devices, queryClient } = useServices();
  const [text, setText] = useState('');
  // A comment whose answer got lost may have arrived, so the same words go again under the same id.
  const unconfirmed = useRef<{ id: string; text: string }>(null);

  const sending = useMutation({
    async mutationFn(typed: string) {
      const fresh = parseOrRefuse(feedApi.comment.body, { id: devices.randomId(), text: typed });
      const body = unconfirmed.current?.text === fresh.text ? unconfirmed.current : fresh;
      unconfirmed.current = body;
      await api.call(feedApi.comment, { params: { id: runId }, body });
      await refreshComments(queryClient, runId);
    },
    onSuccess(_, typed) {
      unconfirmed.current = null;
      setText((current) => (current.startsWith(typed) ? current.slice(typed.length) : current));
      onSent();
    },
    onError(error) {
      if (hasErrorCode(error, 'conflict')) unconfirmed.current = null;
    },
  });

  return {
    text,
    setText(typed) {
      setText(typed);
      if (sending.isError) sending.reset();
    },
    characters: characterCount(tidyLines(text)),
    send: () => sending.mutate(text),
    isSending: sending.isPending,
    error: sending.error,
  };
}
