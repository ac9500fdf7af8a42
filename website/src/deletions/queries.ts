import { deletionApi, SECOND_MS, type EarlyErasureReason, type OutputOf } from '@lamppost/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { callAsModerator } from '../console/session';
import { showFailure, showToast } from '../toast';
import { usePages, type Pages } from '../usePages';

// Erasures run by themselves, so both lists change without anyone's doing.
const LIVE = { refetchInterval: 2 * SECOND_MS };

export function useDeletionQueue(): Pages<OutputOf<typeof deletionApi.queue>> {
  return usePages(
    ['deletions', 'queue'],
    (cursor) => callAsModerator(deletionApi.queue, { query: { cursor } }),
    LIVE,
  );
}

export function useReceipts(): Pages<OutputOf<typeof deletionApi.receipts>> {
  return usePages(
    ['deletions', 'receipts'],
    (cursor) => callAsModerator(deletionApi.receipts, { query: { cursor } }),
    LIVE,
  );
}

/** The outcome is a toast, since the row may be gone by then. */
function useQueueAction<Input>(
  done: string,
  act: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: act,
    onSuccess: () => showToast(done),
    onError: showFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['deletions'] }),
  });
}

export function useRetry(id: string): UseMutationResult<void, Error, void> {
  return useQueueAction('Trying again.', () =>
    callAsModerator(deletionApi.retry, { params: { id } }),
  );
}

export function useProcessNow(id: string): UseMutationResult<void, Error, EarlyErasureReason> {
  return useQueueAction('Erasing the account.', (reason) =>
    callAsModerator(deletionApi.processNow, { params: { id }, body: { reason } }),
  );
}
