import {
  metersBetween,
  NEARBY_RADIUS_M,
  stationsApi,
  toPositionParam,
  type LatLon,
  type NearbyStation,
} from '@lamppost/core';
import type { Basics } from '../basics';

const NAME = 'stations';

/** Stations of earlier areas, so that home still checks in offline after a trip. */
const MAX_KEPT_ELSEWHERE = 500;

export interface CachedStation extends LatLon {
  id: string;
  name: string;
}

export interface KeptStations {
  version: 1;
  /** Where the server was last asked. */
  center: LatLon | null;
  /** The latest area first, and in it the nearest first. */
  stations: NearbyStation[];
}

export interface StationCache {
  /** The stations that this phone knows of, also offline and in a headless start. */
  read: (accountId: string) => Promise<KeptStations>;
  /** Replaces what is kept of the area around a position with the server's answer. */
  refresh: (accountId: string, center: LatLon, signal?: AbortSignal) => Promise<KeptStations>;
}

export function createStationCache({ api, session, storage }: Basics<never>): StationCache {
  const read = async (accountId: string): Promise<KeptStations> =>
    (await storage.read<KeptStations>(accountId, NAME)) ?? {
      version: 1,
      center: null,
      stations: [],
    };

  return {
    read,

    async refresh(accountId, center, signal) {
      const { stations } = await api.call(stationsApi.nearby, {
        query: { near: toPositionParam(center) },
        asAccount: accountId,
        signal,
      });
      const elsewhere = (await read(accountId)).stations
        .filter((station) => metersBetween(center, station) > NEARBY_RADIUS_M)
        .slice(0, MAX_KEPT_ELSEWHERE)
        // Nothing refreshes these, so they must not go on naming runners who block or leave.
        .map((station) => ({ ...station, runners: [] }));
      const kept: KeptStations = { version: 1, center, stations: [...stations, ...elsewhere] };
      // An answer that arrives after sign-out must not undo the wipe.
      if (session.accountId() === accountId) await storage.write(accountId, NAME, kept);
      return kept;
    },
  };
}
