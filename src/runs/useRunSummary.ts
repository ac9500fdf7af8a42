import { analyzeTrack, ApiError, type RunAnalysis, type Visibility } from '@lamppost/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { OpenRun } from '@/src/services/runs/recording';
import { showToast } from '@/src/store/toastStore';

/** Worked out again when a late batch arrives. */
export function useRunAnalysis({ id, revision }: OpenRun): UseQueryResult<RunAnalysis> {
  const { recorder } = useServices();
  return useQuery({
    queryKey: ['openRun', id, 'analysis', revision],
    queryFn: async () => analyzeTrack(await recorder.track()),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function titleFor(startedAt: number): string {
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 22) return 'Night run';
  if (hour < 12) return 'Morning run';
  return hour < 17 ? 'Afternoon run' : 'Evening run';
}

export interface SaveForm {
  title: string;
  setTitle: (typed: string) => void;
  visibility: Visibility | null;
  setVisibility: (chosen: Visibility) => void;
  save: () => void;
  isSaving: boolean;
  titleError: Error | null;
  error: Error | null;
}

export function useSaveForm({ id, accountId, startedAt }: OpenRun): SaveForm {
  const { saveRun, lastVisibility, session } = useServices();
  const [title, setTitle] = useState(titleFor(startedAt));
  const [chosen, setChosen] = useState<Visibility | null>(null);
  const last = useQuery({
    queryKey: ['openRun', id, 'visibility'],
    queryFn: () => lastVisibility(accountId),
  });
  const visibility = chosen ?? last.data ?? null;
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: saveRun,
    onSuccess() {
      if (session.accountId() === null) showToast('Your run is saved. Sign in to upload it.');
    },
  });
  const isAboutTitle = error instanceof ApiError && error.details.field === 'title';

  return {
    title,
    setTitle(typed) {
      setTitle(typed);
      reset();
    },
    visibility,
    setVisibility(choice) {
      setChosen(choice);
      reset();
    },
    save: () => mutate({ title, visibility }),
    isSaving: isPending,
    titleError: isAboutTitle ? error : null,
    error,
  };
}
