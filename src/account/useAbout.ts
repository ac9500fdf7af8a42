import { HOUR_MS, operationsApi, type OutputOf } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';

/** Who runs the server, and what it offers. */
export function useAbout(): UseQueryResult<OutputOf<typeof operationsApi.about>> {
  const { api } = useServices();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['about'],
    queryFn: () => api.call(operationsApi.about),
    staleTime: HOUR_MS,
  });
}
