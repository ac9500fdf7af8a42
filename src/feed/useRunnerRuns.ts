import { runsApi, type Page, type RunView, type WeekTotal } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { useAccount } from '@/src/store/accountStore';
import { RUNNER_RUNS_KEY } from './runCache';

interface RunnerRuns {
  /** A pull on the runs refetches the weeks too. */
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

  useRefetchOnReturn(runs.freshen);
  useRefetchOnReturn(weeks.refetch);
  const startOver = (): Promise<unknown> => Promise.all([runs.startOver(), weeks.refetch()]);
  return { runs: { ...runs, startOver }, weeks };
}
