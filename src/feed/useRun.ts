import {
  hasErrorCode,
  parseOrRefuse,
  runFormSchema,
  runsApi,
  runViewSchema,
  type RunDetail,
  type RunForm,
} from '@lamppost/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { runDetailKey, changeRun, dropRun } from './runCache';

/** The lists learn what it learns, since a long one is not fetched again on the way back. */
export function useRun(id: string): UseQueryResult<RunDetail> {
  const { api, queryClient } = useServices();
  const run = useQuery({
    queryKey: runDetailKey(id),
    queryFn: () => api.call(runsApi.detail, { params: { id } }),
    staleTime: 0,
  });
  useRefetchOnReturn(run.refetch);

  const { data, error, isFetching } = run;
  useEffect(() => {
    if (isFetching) return;
    if (hasErrorCode(error, 'notFound')) dropRun(queryClient, id);
    if (data && !error) changeRun(queryClient, id, runViewSchema.parse(data));
  }, [data, error, id, isFetching, queryClient]);
  return run;
}

export function useRunEdit(id: string): UseMutationResult<void, Error, RunForm> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(form) {
      const body = parseOrRefuse(runFormSchema, form);
      await api.call(runsApi.edit, { params: { id }, body });
      changeRun(queryClient, id, body);
      void queryClient.invalidateQueries({ queryKey: ['stations'] });
    },
  });
}

export function useRunRemoval(): (id: string) => Promise<void> {
  const { api, queryClient } = useServices();
  return async (id) => {
    await api.call(runsApi.remove, { params: { id } });
    dropRun(queryClient, id);
    for (const queryKey of [['stations'], ['runs', 'weeks'], ['inbox']]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}
