import { SECOND_MS, type Fix } from '@lamppost/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import type { ExpectedCheckIn } from '@/src/services/runs/expectedCheckIn';
import type { OpenRun } from '@/src/services/runs/recording';

/** A quick start can come before the map's stations do. */
const LOOKS = { count: 30, everyMs: 2 * SECOND_MS };

const WITHOUT_A_FIX: ExpectedCheckIn = { station: null, isCertain: true };

/** What the phone's stations say of the run's check-in fix. Undefined while it looks. */
export function useCheckIn(run: OpenRun, fix: Fix | null): ExpectedCheckIn | undefined {
  const { checkInFrom } = useServices();
  const { data } = useQuery({
    queryKey: ['openRun', run.id, 'station', fix?.t],
    queryFn: fix ? () => checkInFrom(run.accountId, fix) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      !state.data?.station && state.dataUpdateCount < LOOKS.count && LOOKS.everyMs,
  });
  return fix ? data : WITHOUT_A_FIX;
}
