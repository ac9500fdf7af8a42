import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@lamppost/core';
import osmToGeoJson from 'osmtogeojson';
import { piecesOf, type Extract, type OsmRelation, type OsmWay, type Tags } from './extract';

/** An outer ring, then its holes. */
type Polygon = LatLon[][];

export interface Surface {
  tags: Tags;
  polygons: Polygon[];
  squareMeters: number;
}

function polygonsOfWay(way: OsmWay, extract: Extract): Polygon[] {
  const [ring = []] = piecesOf(way, extract);
  const isWhole = ring.length > 3 && ring.length === way.refs.length && ring[0] === ring.at(-1);
  return isWhole ? [[ring]] : [];
}

function polygonsOfRelation({ id, members }: OsmRelation, extract: Extract): Polygon[] {
  const borders = members
    .filter(({ type }) => type === 'way')
    .map((member) => ({ ...member, role: member.role || 'outer' }));
  const ways = [...new Set(borders.flatMap(({ ref }) => extract.ways.get(ref) ?? []))];
  const { features } = osmToGeoJson(
    {
      elements: [
        { type: 'relation', id, members: borders, tags: { type: 'multipolygon', landuse: 'any' } },
        ...ways.map((way) => ({ type: 'way', id: way.id, nodes: [...way.refs] })),
        ...new Set(ways.flatMap((way) => piecesOf(way, extract).flat())),
      ],
    },
    { flatProperties: false },
  );

  // A tainted polygon is cut by the extract's edge, and would be closed across the map.
  const geometry = features.find(
    (feature) => feature.id === `relation/${id}` && !feature.properties?.tainted,
  )?.geometry;
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon }))),
  );
}

function squareMetersInside(ring: LatLon[]): number {
  const { lat } = ring[0] ?? { lat: 0 };
  const squareDegrees = ring.reduce((sum, to, at) => {
    const from = ring[at - 1] ?? to;
    return sum + (to.lon - from.lon) * ((to.lat + from.lat) / 2 - lat);
  }, 0);
  return Math.abs(squareDegrees) * METERS_PER_DEGREE ** 2 * Math.cos(lat * RADIANS_PER_DEGREE);
}

function squareMetersOf(polygons: Polygon[]): number {
  return polygons
    .flatMap((rings) =>
      rings.map((ring, index) => squareMetersInside(ring) * (index === 0 ? 1 : -1)),
    )
    .reduce((sum, part) => sum + part, 0);
}

/** The whole closed ways and multipolygons whose tags are wanted, smallest first. */
export function surfacesOf(extract: Extract, isWanted: (tags: Tags) => boolean): Surface[] {
  const surfaces: Surface[] = [];
  for (const element of [...extract.ways.values(), ...extract.relations]) {
    const { tags } = element;
    if (!tags || !isWanted(tags)) continue;
    const polygons =
      element.type === 'way'
        ? polygonsOfWay(element, extract)
        : polygonsOfRelation(element, extract);
    if (polygons.length > 0)
      surfaces.push({ tags, polygons, squareMeters: squareMetersOf(polygons) });
  }
  return surfaces.sort((one, other) => one.squareMeters - other.squareMeters);
}
