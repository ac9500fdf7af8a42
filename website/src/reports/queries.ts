import {
  mapsApi,
  moderationApi,
  type CaseState,
  type Decision,
  type ModerationCase,
  type OutputOf,
} from '@lamppost/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callAsModerator } from '../console/session';
import { showFailure, showToast } from '../toast';
import { usePages, type Pages } from '../usePages';
import { wordsFor } from './words';

export function useCases(state: CaseState): Pages<OutputOf<typeof moderationApi.cases>> {
  return usePages(['cases', state], (cursor) =>
    callAsModerator(moderationApi.cases, { query: { state, cursor } }),
  );
}

export function useActionLog(): Pages<OutputOf<typeof moderationApi.log>> {
  return usePages(['log'], (cursor) => callAsModerator(moderationApi.log, { query: { cursor } }));
}

/** The outcome is a toast, since the case's card may be gone by then, after a refusal too. */
export function useDecision({
  id,
  target,
}: ModerationCase): UseMutationResult<undefined, Error, Decision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) =>
      callAsModerator(moderationApi.decide, { params: { id }, body: { decision } }),
    onSuccess: (_, decision) => showToast(`${wordsFor(decision, target.type).done}.`),
    onError: showFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['cases'], refetchType: 'all' }),
  });
}

export function useMapEdition(): string | undefined {
  return useQuery({ queryKey: ['map'], queryFn: () => callAsModerator(mapsApi.area) }).data
    ?.edition;
}
