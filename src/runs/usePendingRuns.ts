import { ApiError } from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { PendingRun } from '@/src/services/runs/queueEntries';
import { showFailure } from '@/src/store/toastStore';

/** The account's saved runs that the server does not have yet, oldest first. */
export function usePendingRuns(): PendingRun[] {
  return useStore(useServices().uploads.pending);
}

export function useUploadRetry(runId: string): UseMutationResult<void, Error, void> {
  const { uploads } = useServices();
  return useMutation({
    async mutationFn() {
      await uploads.retry(runId);
      const reason = uploads.pending.getState().find(({ id }) => id === runId)?.reason;
      if (reason) throw new ApiError('unavailable', reason);
    },
    onError: showFailure,
  });
}
