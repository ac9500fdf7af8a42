import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Placeholders } from '../db/statement';

export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Holds the whole circle. One that touches a pole or the antimeridian takes every longitude. */
export function boxAround({ lat, lon }: LatLon, radiusM: number): Box {
  const latSpan = (radiusM + 1) / METERS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
  const lonSpan = latSpan / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const wraps = Math.abs(lon) + lonSpan >= 180;
  return {
    south: lat - latSpan,
    north: lat + latSpan,
    west: wraps ? -180 : lon - lonSpan,
    east: wraps ? 180 : lon + lonSpan,
  };
}

export const isStanding = sql`stations.status = 'active'`;

export function standsIn({ south, north, west, east }: Placeholders<Box>): SQL {
  return sql`${isStanding}
    and stations.lat between ${south} and ${north}
    and stations.lon between ${west} and ${east}`;
}

/** Selects a `Station`. */
export const stationColumns = sql`stations.id, stations.name, stations.lat, stations.lon, stations.neighborhood`;
