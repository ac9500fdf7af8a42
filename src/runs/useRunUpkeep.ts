import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';

const CHANGED_BY_A_RUN = ['feed', 'runs', 'stations', 'runners'];

/** Shows a run everywhere as soon as the server confirms it. */
export function useRunUpkeep(): void {
  const { uploads, queryClient } = useServices();
  useEffect(
    () =>
      uploads.onConfirmed(() => {
        for (const prefix of CHANGED_BY_A_RUN) {
          const queries = { queryKey: [prefix] };
          // A first load that is under way would otherwise stand, without the run.
          void queryClient
            .cancelQueries(queries)
            .then(() => queryClient.invalidateQueries(queries));
        }
      }),
    [uploads, queryClient],
  );
}
