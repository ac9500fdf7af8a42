import {
  boundsOf,
  centerOfBounds,
  cornersAround,
  metersBetween,
  tileAt,
  tileBounds,
  tileTouches,
  type LatLon,
  type MapArea,
  type Tile,
} from '@lamppost/core';
import { tilePath } from './tilePaths';

/** Offline, the map enlarges a tile by up to three levels, so zoom 15 serves every closer view. */
const REACHES = [
  { z: 12, radiusM: 5000 },
  { z: 13, radiusM: 5000 },
  { z: 14, radiusM: 5000 },
  { z: 15, radiusM: 5000 },
  { z: 16, radiusM: 1500 },
  { z: 17, radiusM: 500 },
];

/** Tiles cover less ground toward the poles. Past this many, the farthest are left out. */
const MAX_PLANNED_TILES = 2400;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

function tilesWithin(center: LatLon, radiusM: number, z: number): Tile[] {
  const reach = boundsOf(cornersAround(center, radiusM));
  const first = tileAt({ lat: reach.north, lon: reach.west }, z);
  const last = tileAt({ lat: reach.south, lon: reach.east }, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) {
      const { south, west, north, east } = tileBounds({ z, x, y });
      const nearest = { lat: clamp(center.lat, south, north), lon: clamp(center.lon, west, east) };
      if (metersBetween(center, nearest) <= radiusM) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** The paths to keep, nearest first. Both schemes, since a phone turns dark by itself at dusk. */
export function planTiles(center: LatLon, { edition, bounds }: MapArea): string[] {
  return REACHES.flatMap(({ z, radiusM }) => tilesWithin(center, radiusM, z))
    .filter((tile) => tileTouches(tile, bounds))
    .map((tile) => ({
      tile,
      // In tile widths, so that a coarse picture of everything comes early.
      remoteness: metersBetween(center, centerOfBounds(tileBounds(tile))) * 2 ** tile.z,
    }))
    .sort((one, other) => one.remoteness - other.remoteness)
    .flatMap(({ tile }) =>
      (['light', 'dark'] as const).map((scheme) => tilePath({ ...tile, edition, scheme })),
    )
    .slice(0, MAX_PLANNED_TILES);
}
