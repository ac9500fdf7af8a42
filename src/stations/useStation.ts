import {
  stationsApi,
  type Leaderboard,
  type Page,
  type StationDetail,
  type StationWeek,
} from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePages, type Pages } from '@/src/hooks/usePages';
import { useServices } from '@/src/hooks/useServices';
import { stationKeys } from './stationKeys';
import { useLiveStations } from './useLiveStations';
import { untilRollover } from './weeks';

/** Also keeps the station's boards live for as long as the screen is shown. */
export function useStation(id: string): UseQueryResult<StationDetail> {
  const { api, queryClient, devices } = useServices();
  useLiveStations(
    [id],
    useCallback(
      () => queryClient.invalidateQueries({ queryKey: stationKeys.station(id) }),
      [id, queryClient],
    ),
  );
  return useQuery({
    queryKey: stationKeys.station(id),
    queryFn: () => api.call(stationsApi.detail, { params: { id } }),
    refetchInterval: ({ state }) =>
      untilRollover(state.data?.resetsAt ?? Infinity, devices.clock.now()),
  });
}

export function useLeaderboard(id: string, week: string): Pages<Leaderboard> {
  const { api } = useServices();
  return usePages(stationKeys.board(id, week), (cursor) =>
    api.call(stationsApi.leaderboard, { params: { id }, query: { week, cursor } }),
  );
}

export function usePastWeeks({ id, thisWeek }: StationDetail): Pages<Page<StationWeek>> {
  const { api } = useServices();
  return usePages(stationKeys.pastWeeks(id, thisWeek.weekKey), (cursor) =>
    api.call(stationsApi.pastWeeks, { params: { id }, query: { cursor } }),
  );
}
