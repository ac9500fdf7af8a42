import {
  CHECK_IN_RADIUS_M,
  metersBetween,
  NEARBY_RADIUS_M,
  nearestWithin,
  type LatLon,
} from '@lamppost/core';
import type { CachedStation, KeptStations } from '../stations/stationCache';

export interface ExpectedCheckIn {
  station: CachedStation | null;
  /** False where the phone has not seen the stations, so that the server may still find one. */
  isCertain: boolean;
}

/** Where the phone expects a run from here to check in. The server has the last word. */
export function expectedCheckIn(
  { stations, center }: KeptStations,
  start: LatLon,
): ExpectedCheckIn {
  return {
    station: nearestWithin(stations, start, CHECK_IN_RADIUS_M)?.place ?? null,
    isCertain:
      center !== null && metersBetween(center, start) <= NEARBY_RADIUS_M - CHECK_IN_RADIUS_M,
  };
}
