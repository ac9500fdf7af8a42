import { ApiError, countOf } from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import { askFirst } from '@/src/store/dialogStore';
import { useOpenRun } from '@/src/store/liveRunStore';
import { useLatestExport } from './useDataExport';

export function useUploadAll(): UseMutationResult<void, Error, void> {
  const { uploads } = useServices();
  return useMutation({
    async mutationFn() {
      for (const { id } of uploads.pending.getState()) await uploads.retry(id);
      const reason = uploads.pending.getState()[0]?.reason;
      if (reason) throw new ApiError('unavailable', reason);
    },
  });
}

/** Resolves to whether to go on, after asking about whatever the runner has not finished. */
export function useLooseEndsCheck(): () => Promise<boolean> {
  const hasOpenRun = useOpenRun(() => true);
  const pending = usePendingRuns().length;
  const latest = useLatestExport().data;
  const looseEnds = [
    hasOpenRun && 'The run that you haven’t saved would be lost.',
    pending > 0 && `${countOf(pending, 'run')} that only this phone has would be lost.`,
    latest &&
      latest.state !== 'failed' &&
      !latest.downloaded &&
      'You haven’t saved the copy of your data yet.',
  ].filter(Boolean);

  return async () =>
    looseEnds.length === 0 ||
    askFirst({
      title: 'Finish up first?',
      message: looseEnds.join(' '),
      label: 'Go on anyway',
      dismissLabel: 'Finish first',
    });
}
