import {
  replaceEqualDeep,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/query-core';

/**
 * Shows a confirmed change in cached data, without fetching it again. An answer that is on its way
 * may be older than the change and is patched too, so `patch` must be safe to repeat.
 */
export function patchQueries<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  patch: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const apply = (): void => {
      const before = query.state.data as Data | undefined;
      if (before === undefined) return;
      const data = replaceEqualDeep(before, patch(before, query.queryKey));
      if (data !== before) query.setState({ data });
    };
    apply();
    if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
  }
}
