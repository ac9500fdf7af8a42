import type { Page, RunDetail, RunView } from '@lamppost/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { patchQueries } from '@/src/services/patchQueries';

type RunPages = InfiniteData<Page<RunView>>;

export const FEED_KEY = ['feed'];
export const RUNNER_RUNS_KEY = ['runs', 'ofRunner'];
export const runDetailKey = (id: string): string[] => ['runs', 'detail', id];

/** The run as a list on the phone has it. */
export function listedRun(queryClient: QueryClient, id: string): RunView | undefined {
  return [FEED_KEY, RUNNER_RUNS_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<RunPages>({ queryKey }))
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((run) => run.id === id);
}

function changeLists(queryClient: QueryClient, change: (runs: RunView[]) => RunView[]): void {
  for (const queryKey of [FEED_KEY, RUNNER_RUNS_KEY]) {
    patchQueries<RunPages>(queryClient, { queryKey }, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: change(page.items) })),
    }));
  }
}

/** Shows a confirmed change wherever the run is. */
export function changeRun(queryClient: QueryClient, id: string, changes: Partial<RunView>): void {
  changeLists(queryClient, (runs) =>
    runs.map((run) => (run.id === id ? { ...run, ...changes } : run)),
  );
  patchQueries<RunDetail>(queryClient, { queryKey: runDetailKey(id), exact: true }, (run) => ({
    ...run,
    ...changes,
  }));
}

export function dropRun(queryClient: QueryClient, id: string): void {
  changeLists(queryClient, (runs) => runs.filter((run) => run.id !== id));
}
