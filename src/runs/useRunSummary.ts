import {
  analyzeTrack,
  ApiError,
  type RunAnalysis,
  type RunForm,
  type Visibility,
} from '@lamppost/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import type { OpenRun } from '@/src/services/runs/recording';
import { useSummaryDraft } from '@/src/store/liveRunStore';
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
  /** Without a field, the failure that belongs to none. */
  errorOf: (field?: keyof RunForm) => Error | null;
}

const fieldOf = (error: Error | null): string | undefined =>
  error instanceof ApiError ? error.details.field : undefined;

export function useSaveForm(
  { id, accountId, startedAt }: OpenRun,
  showField: (field: string | undefined) => void,
): SaveForm {
  const { saveRun, lastVisibility, session } = useServices();
  const draft = useSummaryDraft((entered) => (entered.runId === id ? entered : undefined));
  const last = useQuery({
    queryKey: ['openRun', id, 'visibility'],
    queryFn: () => lastVisibility(accountId),
  });
  const title = draft?.title ?? titleFor(startedAt);
  const visibility = draft?.visibility ?? last.data ?? null;
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: saveRun,
    onError: (refusal) => showField(fieldOf(refusal)),
    onSuccess() {
      if (session.accountId() === null) showToast('Your run is saved. Sign in to upload it.');
    },
  });

  function enter(change: Partial<RunForm>): void {
    useSummaryDraft.setState({ ...draft, ...change, runId: id }, true);
    reset();
  }

  return {
    title,
    setTitle: (typed) => enter({ title: typed }),
    visibility,
    setVisibility: (chosen) => enter({ visibility: chosen }),
    save: () => mutate({ title, visibility }),
    isSaving: isPending,
    errorOf: (field) => (fieldOf(error) === field ? error : null),
  };
}
