import type { Page, RunDetail, RunView } from '@lamppost/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export type RunPages = InfiniteData<Page<RunView>>;

export const FEED_KEY = ['feed'];
export const RUNNER_RUNS_KEY = ['runs', 'ofRunner'];
export const runDetailKey = (id: string): string[] => ['runs', 'detail', id];

function changeLists(queryClient: QueryClient, change: (runs: RunView[]) => RunView[]): void {
  for (const queryKey of [FEED_KEY, RUNNER_RUNS_KEY]) {
    queryClient.setQueriesData<RunPages>(
      { queryKey },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: change(page.items) })),
        },
    );
  }
}

/** An answer that is on its way may be older than the change, which is then made once more. */
function applyLastingly(queryClient: QueryClient, id: string, apply: () => void): void {
  apply();
  for (const queryKey of [FEED_KEY, RUNNER_RUNS_KEY, runDetailKey(id)]) {
    const underWay = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
    for (const query of underWay) query.promise?.then(apply, () => undefined);
  }
}

/** Shows a confirmed change wherever the run is, without fetching a long list again. */
export function changeRun(queryClient: QueryClient, id: string, changes: Partial<RunView>): void {
  applyLastingly(queryClient, id, () => {
    changeLists(queryClient, (runs) =>
      runs.map((run) => (run.id === id ? { ...run, ...changes } : run)),
    );
    queryClient.setQueryData<RunDetail>(runDetailKey(id), (run) => run && { ...run, ...changes });
  });
}

export function dropRun(queryClient: QueryClient, id: string): void {
  applyLastingly(queryClient, id, () =>
    changeLists(queryClient, (runs) => runs.filter((run) => run.id !== id)),
  );
}
