import type { LatLon } from '@lamppost/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { derivedPath, perArea, readJson, type AreaFiles } from '../area/derived';
import { joinLegs, toLegs, type Leg } from './legs';
import { matcherOf } from './matcher';

/** Keeps the longest run within Valhalla's limits, and a refusal from spoiling the rest. */
const LEGS_PER_REQUEST = 400;

const sportsGroundsOf = perArea((files) =>
  readJson<MultiPolygon[]>(derivedPath(files, 'survey', 'sportsGrounds.json')),
);

export async function snapLine({
  files,
  line,
}: {
  files: AreaFiles;
  line: LatLon[];
}): Promise<LatLon[]> {
  const legs = toLegs(line);
  if (legs.length < 2) return line;

  const [match, grounds] = await Promise.all([matcherOf(files), sportsGroundsOf(files)]);
  // A footpath often rings an athletics track too closely for GPS to tell them apart.
  const isOnSportsGround = ({ to }: Leg): boolean =>
    grounds.some((ground) => booleanPointInPolygon([to.lon, to.lat], ground));

  const matched: Leg[] = [];
  for (let start = 0; start < legs.length; start += LEGS_PER_REQUEST) {
    const part = legs.slice(start, start + LEGS_PER_REQUEST);
    const streets = await match(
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
