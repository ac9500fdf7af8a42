import { followingApi, type Suggestion } from '@lamppost/core';
import { useQuery } from '@tanstack/react-query';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { runnerKeys } from './keys';
import { usePendingChanges } from './usePendingChanges';

export function useSuggestions(): Suggestion[] {
  const { api } = useServices();
  const { data, refetch } = useQuery({
    queryKey: runnerKeys.suggestions,
    queryFn: () => api.call(followingApi.suggestions),
  });
  useRefetchOnReturn(refetch);
  return usePendingChanges(data?.items ?? []);
}
