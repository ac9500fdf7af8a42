import { metersBetween, type LatLon } from '@lamppost/core';
import { BUNDLED_EXTRACT } from '@lamppost/server/maps/area/location';
import { piecesOf, readExtract } from '@lamppost/server/maps/osm/extract';
import TinyQueue from 'tinyqueue';

const RUNNABLE =
  /^(primary|secondary|tertiary|residential|unclassified|living_street|pedestrian|service|footway|path|cycleway|track|steps)/;
/** How much longer a street feels the second time. */
const BOREDOM = 4;

export interface Corner extends LatLon {
  links: { to: Corner; meters: number }[];
}

/** The end of a way from some origin, which `previous` leads back to. */
export interface Arrival {
  corner: Corner;
  meters: number;
  effort: number;
  previous?: Arrival;
}

/** The easiest way to each corner, easiest first. */
export function* explore(origin: Corner, known = new Set<Corner>()): Generator<Arrival> {
  const seen = new Set<Corner>();
  const queue = new TinyQueue<Arrival>(
    [{ corner: origin, meters: 0, effort: 0 }],
    (one, other) => one.effort - other.effort,
  );
  for (let here = queue.pop(); here; here = queue.pop()) {
    if (seen.has(here.corner)) continue;
    seen.add(here.corner);
    yield here;
    for (const { to, meters } of here.corner.links) {
      if (seen.has(to)) continue;
      const effort = here.effort + meters * (known.has(to) ? BOREDOM : 1);
      queue.push({ corner: to, meters: here.meters + meters, effort, previous: here });
    }
  }
}

/** The corners of the bundled area's streets, without the stray paths that join nothing. */
export async function readStreetNetwork(): Promise<Corner[]> {
  const extract = await readExtract(BUNDLED_EXTRACT);
  const corners = new Map<LatLon, Corner>();
  const cornerAt = (node: LatLon): Corner => {
    const corner = corners.get(node) ?? { lat: node.lat, lon: node.lon, links: [] };
    corners.set(node, corner);
    return corner;
  };

  const streets = [...extract.ways.values()].filter(({ tags = {} }) =>
    RUNNABLE.test(tags.highway ?? ''),
  );
  for (const piece of streets.flatMap((way) => piecesOf(way, extract))) {
    piece.map(cornerAt).reduce((from, to) => {
      const meters = metersBetween(from, to);
      from.links.push({ to, meters });
      to.links.push({ to: from, meters });
      return to;
    });
  }

  for (const origin of corners.values()) {
    const joined = Array.from(explore(origin), ({ corner }) => corner);
    if (joined.length > corners.size / 2) return joined;
  }
  throw new Error('The bundled streets do not join up');
}
