import { contactsApi, inSentence, type Person } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { runnerKeys } from '@/src/friends/following/keys';
import { useServices } from '@/src/hooks/useServices';
import type { MatchList } from '@/src/services/contacts/checkBook';
import { patchQueries } from '@/src/services/patchQueries';
import { showFailure, showToast } from '@/src/store/toastStore';
import { DISMISSALS_KEY, MATCHES_KEY } from './useContactMatches';

export function useDismissMatch(): (person: Person) => void {
  const { api, queryClient } = useServices();

  // Suggestions leave dismissed runners out too.
  function refetchPeople(): void {
    for (const queryKey of [MATCHES_KEY, runnerKeys.suggestions])
      void queryClient.invalidateQueries({ queryKey });
  }

  const undo = useMutation({
    mutationFn: ({ id }: Person) => api.call(contactsApi.undoDismissal, { params: { id } }),
    onSuccess: refetchPeople,
    onError: showFailure,
  });

  return useMutation({
    mutationKey: DISMISSALS_KEY,
    mutationFn: ({ id }: Person) => api.call(contactsApi.dismiss, { params: { id } }),
    onSuccess(_, person) {
      patchQueries<MatchList>(queryClient, { queryKey: MATCHES_KEY }, (list) => ({
        ...list,
        matches: list.matches.filter((match) => match.person.id !== person.id),
      }));
      refetchPeople();
      showToast(`${inSentence(person.displayName)} won’t show here again.`, {
        label: 'Undo',
        onPress: () => undo.mutate(person),
      });
    },
    onError: showFailure,
  }).mutate;
}
