import type { LatLon } from '@lamppost/core';
import type { Context } from '../platform/context';

interface Place {
  neighborhood: string | null;
  timezone: string;
}

export async function placeAt(_ctx: Context, { lat, lon }: LatLon): Promise<Place> {
  const { find } = await import('geo-tz/all');
  return { neighborhood: null, timezone: find(lat, lon)[0] ?? 'Etc/UTC' };
}
