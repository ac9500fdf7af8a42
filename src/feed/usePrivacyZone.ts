import { runsApi } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { showFailure } from '@/src/store/toastStore';
import { FEED_KEY } from './runCache';

export function usePrivacyZone(): { trimM: number; setTrimM: (trimM: number) => void } {
  const { api, session, queryClient } = useServices();
  const { privacyTrimM } = useAccount();
  const change = useMutation({
    scope: { id: 'account' },
    async mutationFn(trimM: number) {
      await session.update(await api.call(runsApi.setPrivacyZone, { body: { trimM } }));
      for (const queryKey of [FEED_KEY, ['runs']]) void queryClient.invalidateQueries({ queryKey });
    },
    onError: showFailure,
  });
  return { trimM: change.isPending ? change.variables : privacyTrimM, setTrimM: change.mutate };
}
