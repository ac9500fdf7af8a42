import { runsApi, type Page, type RunView, type WeekTotal } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useCallback } from 'react';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { useAccount } from '@/src/store/accountStore';
import { RUNNER_RUNS_KEY } from './runCache';

interface RunnerRuns {
  /** Refetching the runs refetches the weeks too. */
  runs: Pages<Page<RunView>>;
  weeks: UseQueryResult<WeekTotal[]>;
}

export function useRunnerRuns(id: string): RunnerRuns {
  const { api } = useServices();
  const keptOffline = useAccount().id === id;
  const timezone = useCalendars()[0].timeZone ?? 'UTC';

  const runs = usePages(
    [...RUNNER_RUNS_KEY, id],
    (cursor) => api.call(runsApi.ofRunner, { params: { id }, query: { cursor } }),
    { keptOffline },
  );
  const weeks = useQuery({
    ...(keptOffline && KEPT_OFFLINE),
    queryKey: ['runs', 'weeks', id, timezone],
    queryFn: async () =>
      (await api.call(runsApi.weeklyTotals, { params: { id }, query: { timezone } })).weeks,
  });

  const [refetchRuns, refetchWeeks] = [runs.refetch, weeks.refetch];
  const refetch = useCallback(() => {
    void refetchWeeks();
    return refetchRuns();
  }, [refetchRuns, refetchWeeks]);
  useRefetchOnReturn(refetch);
  return { runs: { ...runs, refetch }, weeks };
}
