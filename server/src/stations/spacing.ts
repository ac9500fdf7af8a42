import {
  ApiError,
  inSentence,
  nearestWithin,
  STATION_SPACING_M,
  type LatLon,
  type Nearest,
  type Station,
} from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { lock, type Queryable, type Transaction } from '../db/database';
import { statement } from '../db/statement';
import { boxAround, standsIn, stationColumns, type Box } from './area';

const stationsIn = statement<Box, Station>(
  (box) => sql`select ${stationColumns} from stations where ${standsIn(box)}`,
);

export async function stationInTheWay(
  db: Queryable,
  position: LatLon,
): Promise<Nearest<Station> | null> {
  const stations = await stationsIn(db, boxAround(position, STATION_SPACING_M));
  return nearestWithin(stations, position, STATION_SPACING_M);
}

/** Stations come and go rarely, so one lock serves the whole world. */
export function lockSites(tx: Transaction): Promise<void> {
  return lock(tx, 'station sites');
}

/** The answer holds for as long as the caller holds `lockSites`. */
export async function requireFreeSite(tx: Transaction, position: LatLon): Promise<void> {
  const other = await stationInTheWay(tx, position);
  if (!other) return;
  throw new ApiError(
    'conflict',
    `${inSentence(other.place.name)} is ${Math.round(other.distanceM)} m away. Stations must be more than ${STATION_SPACING_M} m apart.`,
  );
}
