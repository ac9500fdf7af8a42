import { followingApi, idSchema, notFound, type RunnerProfile } from '@lamppost/core';
import { useQuery } from '@tanstack/react-query';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { useAccount } from '@/src/store/accountStore';
import { applyChange, applyToOwnProfile } from './applyChange';
import { runnerKeys } from './keys';
import { useUnconfirmedChanges } from './usePendingChanges';

interface ProfileQuery {
  data: RunnerProfile | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useProfile(id: string): ProfileQuery {
  const { api } = useServices();
  const isOwn = useAccount().id === id;
  const { data, error, refetch } = useQuery({
    ...(isOwn && KEPT_OFFLINE),
    queryKey: runnerKeys.profile(id),
    queryFn() {
      // A link may have been cut short on its way.
      if (!idSchema.safeParse(id).success) throw notFound('runner');
      return api.call(followingApi.profile, { params: { id } });
    },
    staleTime: 0,
  });
  useRefetchOnReturn(refetch);
  const shown = useUnconfirmedChanges().reduce(
    (profile, change) =>
      profile && (isOwn ? applyToOwnProfile(profile, change) : applyChange([], profile, change)),
    data,
  );
  return { data: shown, error, refetch };
}
