import {
  metersBetween,
  NEARBY_RADIUS_M,
  STATION_SPACING_M,
  type LatLon,
  type NearbyStation,
} from '@lamppost/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { KeptStations } from '@/src/services/stations/stationCache';
import { useAccount } from '@/src/store/accountStore';
import { stationKeys } from './stationKeys';
import { useSettledPosition } from './useSettledPosition';
import { untilRollover } from './weeks';

const SEARCH_AGAIN_AFTER_M = 200;

export interface NearbyStations {
  /** Near the runner, or without a position, where they last were. */
  center: LatLon | null;
  stations: NearbyStation[];
  /** Whether the server was ever asked about the ground on which the runner stands. */
  coversRunner: boolean;
  error: Error | null;
  /** From a failed refresh to the next good one. Unlike `error`, it lasts through the retries. */
  isCutOff: boolean;
  refetch: () => Promise<unknown>;
}

function around(kept: KeptStations | undefined, center: LatLon | null): NearbyStation[] {
  if (!kept || !center) return [];
  return kept.stations.filter((station) => metersBetween(center, station) <= NEARBY_RADIUS_M);
}

/** Always shows the phone's own copy, which check-in uses too, and refreshes that from the server. */
export function useNearbyStations(position: LatLon | null): NearbyStations {
  const { stationCache, queryClient, devices } = useServices();
  const accountId = useAccount().id;
  const { data: kept } = useQuery({
    queryKey: stationKeys.kept,
    queryFn: () => stationCache.read(accountId),
    staleTime: 'static',
  });
  const center = useSettledPosition(position, SEARCH_AGAIN_AFTER_M) ?? kept?.center ?? null;

  const { error, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: stationKeys.near(center),
    queryFn: center
      ? async ({ signal }) => {
          const fresh = await stationCache.refresh(accountId, center, signal);
          queryClient.setQueryData(stationKeys.kept, fresh);
          return Math.min(...around(fresh, center).map((station) => station.resetsAt));
        }
      : skipToken,
    staleTime: 0,
    refetchInterval: ({ state: { data: nextReset = Infinity } }) =>
      untilRollover(nextReset, devices.clock.now()),
  });

  const searchedM = position && kept?.center ? metersBetween(position, kept.center) : Infinity;
  return {
    center,
    stations: useMemo(() => around(kept, center), [kept, center]),
    coversRunner: searchedM <= NEARBY_RADIUS_M - STATION_SPACING_M,
    error,
    isCutOff: errorUpdatedAt > dataUpdatedAt,
    refetch: useCallback(
      () => queryClient.invalidateQueries({ queryKey: stationKeys.nearby }),
      [queryClient],
    ),
  };
}
