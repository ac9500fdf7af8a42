import { contactsApi, type Person } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import type { MatchList } from '@/src/services/contacts/checkBook';
import { showFailure, showToast } from '@/src/store/toastStore';
import { MATCHES_KEY } from './useContactMatches';

export function useDismissMatch(): (person: Person) => void {
  const { api, queryClient } = useServices();

  // Suggestions leave dismissed runners out too.
  function refetchPeople(): void {
    for (const queryKey of [MATCHES_KEY, ['runners']])
      void queryClient.invalidateQueries({ queryKey });
  }

  const undo = useMutation({
    mutationFn: ({ id }: Person) => api.call(contactsApi.undoDismissal, { params: { id } }),
    onSuccess: refetchPeople,
    onError: showFailure,
  });

  return useMutation({
    mutationFn: ({ id }: Person) => api.call(contactsApi.dismiss, { params: { id } }),
    async onMutate({ id }) {
      await queryClient.cancelQueries({ queryKey: MATCHES_KEY });
      const before = queryClient.getQueryData<MatchList>(MATCHES_KEY);
      const matches = before?.matches.filter(({ person }) => person.id !== id);
      queryClient.setQueryData(MATCHES_KEY, before && { ...before, matches });
      return before;
    },
    onSuccess(_, person) {
      refetchPeople();
      showToast(`${person.displayName} won’t show here again.`, {
        label: 'Undo',
        onPress: () => undo.mutate(person),
      });
    },
    onError(error, _, before) {
      queryClient.setQueryData(MATCHES_KEY, before);
      showFailure(error);
    },
  }).mutate;
}
