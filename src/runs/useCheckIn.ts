import { SECOND_MS, type Fix } from '@lamppost/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import type { OpenRun } from '@/src/services/runs/recording';
import type { CachedStation } from '@/src/services/stations/stationCache';

/** A quick start can come before the map's stations do. */
const LOOKS = { count: 30, everyMs: 2 * SECOND_MS };

/** The station at the run's check-in fix: null if there is none, undefined while looking. */
export function useCheckIn(run: OpenRun, fix: Fix | null): CachedStation | null | undefined {
  const { expectedStation } = useServices();
  const { data } = useQuery({
    queryKey: ['openRun', run.id, 'station', fix?.t],
    queryFn: fix ? () => expectedStation(run.accountId, fix) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      !state.data && state.dataUpdateCount < LOOKS.count && LOOKS.everyMs,
  });
  return fix && data;
}
