import { feedApi, hasErrorCode, type Cheers, type RunView } from '@lamppost/core';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { showFailure } from '@/src/store/toastStore';
import { changeRun, dropRun } from './runCache';

interface Wish {
  id: string;
  cheered: boolean;
}

/**
 * Taps on one run are sent in turn. The last of them is laid over what the server confirmed, so it
 * shows at once on every screen, and a failure has nothing to roll back.
 */
export function useCheer(run: RunView): Cheers & { toggle: () => void } {
  const { api, queryClient } = useServices();
  const { mutate } = useMutation({
    mutationKey: ['cheer', run.id],
    scope: { id: `cheer ${run.id}` },
    mutationFn: ({ id, cheered }: Wish) =>
      api.call(cheered ? feedApi.cheer : feedApi.uncheer, { params: { id } }),
    onSuccess: (cheers, { id }) => changeRun(queryClient, id, cheers),
    onError(error, { id }) {
      showFailure(error);
      if (hasErrorCode(error, 'notFound')) dropRun(queryClient, id);
    },
  });
  // A recycled row changes its run, and this hook would not notice a changed filter.
  const wishes = useMutationState({
    filters: { mutationKey: ['cheer'], status: 'pending' },
    select: ({ state }) => state.variables as Wish,
  });

  const { cheered } = wishes.findLast(({ id }) => id === run.id) ?? run;
  return {
    cheered,
    cheerCount: run.cheerCount + Number(cheered) - Number(run.cheered),
    toggle: () => mutate({ id: run.id, cheered: !cheered }),
  };
}
