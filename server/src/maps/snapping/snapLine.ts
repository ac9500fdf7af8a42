import type { LatLon } from '@lamppost/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { derivedPath, perArea, readJson, type AreaFiles } from '../area/derived';
import { joinLegs, toLegs, type Leg } from './legs';
import { matchStreets } from './matcher';
import { buildStreetGraph } from './streetGraph';

/** Keeps the longest run within Valhalla's limits, and a refusal from spoiling the rest. */
const LEGS_PER_REQUEST = 400;

const graphOf = perArea(buildStreetGraph);
const sportsGroundsOf = perArea((files) =>
  readJson<MultiPolygon[]>(derivedPath(files, 'survey', 'sportsGrounds.json')),
);

export async function snapLine(files: AreaFiles, line: LatLon[]): Promise<LatLon[]> {
  const legs = toLegs(line);
  if (legs.length < 2) return line;

  const [graph, grounds] = await Promise.all([graphOf(files), sportsGroundsOf(files)]);
  // A footpath often rings an athletics track too closely for GPS to tell them apart.
  const isOnSportsGround = ({ to }: Leg): boolean =>
    grounds.some((ground) => booleanPointInPolygon([to.lon, to.lat], ground));

  const matched: Leg[] = [];
  for (let start = 0; start < legs.length; start += LEGS_PER_REQUEST) {
    const part = legs.slice(start, start + LEGS_PER_REQUEST);
    const streets = await matchStreets(
      graph,
      part.flatMap(({ from, to }, index) => (index === 0 ? [from, to] : to)),
    );
    matched.push(
      ...part.map((leg, index) =>
        isOnSportsGround(leg) ? leg : { ...leg, street: streets[index] },
      ),
    );
  }
  return joinLegs(matched);
}
