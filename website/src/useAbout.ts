import { operationsApi, type OutputOf } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callPublic } from './api';

/** One build serves every operator, so their details come from the server. */
export function useAbout(): UseQueryResult<OutputOf<typeof operationsApi.about>> {
  return useQuery({
    queryKey: ['about'],
    queryFn: () => callPublic(operationsApi.about),
    staleTime: Infinity,
  });
}
