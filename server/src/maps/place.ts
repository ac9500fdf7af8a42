import type { LatLon } from '@lamppost/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import QuickLru from 'quick-lru';
import { perServer, type Context } from '../platform/context';
import { currentArea } from './area/currentArea';

interface Place {
  /** Null outside the map area, and where it names no district. */
  neighborhood: string | null;
  timezone: string;
}

const zoneFinder = perServer(async () => {
  // The default data set merges zones that agree today, and would call Vaduz Europe/Zurich.
  const { find, setCache } = await import('geo-tz/all');
  setCache({ store: new QuickLru({ maxSize: 200 }) });
  return find;
});

export async function placeAt(ctx: Context, { lat, lon }: LatLon): Promise<Place> {
  const [{ neighborhoods }, findZones] = await Promise.all([currentArea(ctx), zoneFinder(ctx)]);
  const smallest = neighborhoods.find(({ border }) => booleanPointInPolygon([lon, lat], border));
  return { neighborhood: smallest?.name ?? null, timezone: findZones(lat, lon)[0] ?? 'Etc/UTC' };
}
