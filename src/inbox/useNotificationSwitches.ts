import { notificationsApi, type OutputOf, type SwitchableKind } from '@lamppost/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { showFailure } from '@/src/store/toastStore';

const SWITCHES_KEY = ['notificationSwitches'];

export function useNotificationSwitches(): UseQueryResult<
  OutputOf<typeof notificationsApi.switches>
> {
  const { api } = useServices();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: SWITCHES_KEY,
    queryFn: () => api.call(notificationsApi.switches),
  });
}

/** A switch that moves at once, and moves back if saving fails. */
export function useNotificationSwitch(
  kind: SwitchableKind,
  isSavedOn: boolean,
): [boolean, (on: boolean) => void] {
  const { api, queryClient } = useServices();
  const change = useMutation({
    scope: { id: 'notification switches' },
    mutationFn: (on: boolean) =>
      api.call(notificationsApi.setSwitch, { params: { kind }, body: { on } }),
    async onSuccess(switches) {
      await queryClient.cancelQueries({ queryKey: SWITCHES_KEY });
      queryClient.setQueryData(SWITCHES_KEY, switches);
    },
    onError: showFailure,
  });
  return [change.isPending ? change.variables : isSavedOn, change.mutate];
}
