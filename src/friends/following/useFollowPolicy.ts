import { accountsApi, countOf, followingApi, type FollowPolicy } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { choose } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';
import { refreshSocialData } from './changeRelationship';

export function useFollowPolicy(): [FollowPolicy | null, (policy: FollowPolicy) => void] {
  const { api, session, queryClient } = useServices();
  const saved = useAccount().followPolicy;

  async function askAboutWaiting(): Promise<'approve' | 'keep' | null> {
    const { total } = await api.call(followingApi.requests, { query: {} });
    if (total === 0) return 'keep';
    return choose({
      title: `${countOf(total, 'request is', 'requests are')} waiting`,
      message:
        'From now on, anyone can follow you. Those who have already asked keep waiting unless you approve them.',
      choices: [
        { value: 'approve', label: total === 1 ? 'Approve it' : 'Approve them all' },
        { value: 'keep', label: 'Decide later' },
      ],
    });
  }

  const change = useMutation({
    scope: { id: 'account' },
    async mutationFn(followPolicy: FollowPolicy) {
      const waiting = followPolicy === 'anyone' ? await askAboutWaiting() : 'keep';
      if (waiting === null) return;
      await session.update(await api.call(accountsApi.update, { body: { followPolicy } }));
      if (waiting === 'approve') await api.call(followingApi.approveAll);
      refreshSocialData(queryClient);
    },
    onError: showFailure,
  });

  const shown = change.isPending ? change.variables : saved;
  return [
    shown,
    (policy) => {
      if (policy !== shown) change.mutate(policy);
    },
  ];
}
