import type { LatLon } from '@lamppost/core';
import type { Basics } from '../basics';

export interface CachedStation extends LatLon {
  id: string;
  name: string;
}

export interface StationCache {
  /** The stations that this phone knows of, also offline and in a headless start. */
  known: (accountId: string) => Promise<CachedStation[]>;
}

export function createStationCache({ storage }: Basics<never>): StationCache {
  return {
    known: async (accountId) => (await storage.read<CachedStation[]>(accountId, 'stations')) ?? [],
  };
}
