import { CHECK_IN_RADIUS_M, nearestWithin, type LatLon } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { statement } from '../db/statement';
import { boxAround, standsIn, type Box } from './area';
import { weekKeyAt } from './weeks';

/** One week of one station. */
export interface Board {
  stationId: string;
  weekKey: string;
}

const boardsIn = statement<Box & { startedAt: Date }, Board & LatLon>(
  (values) => sql`
    select id as "stationId", ${weekKeyAt(values.startedAt)} as "weekKey", lat, lon
    from stations where ${standsIn(values)}`,
);

/** The board that a run which started at this place and time belongs on. */
export async function checkInAt(
  db: Queryable,
  position: LatLon,
  startedAt: number,
): Promise<Board | null> {
  const box = boxAround(position, CHECK_IN_RADIUS_M);
  const boards = await boardsIn(db, { ...box, startedAt: new Date(startedAt) });
  const nearest = nearestWithin(boards, position, CHECK_IN_RADIUS_M);
  return nearest && { stationId: nearest.place.stationId, weekKey: nearest.place.weekKey };
}
