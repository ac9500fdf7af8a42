import {
  boundsOf,
  centerOfBounds,
  MIN_TILE_ZOOM,
  TILE_POINTS,
  toMercator,
  type LatLon,
  type Tile,
} from '@lamppost/core';

export const FRAME = { width: 320, height: 200 };

const MARGIN = 14;
const CLOSEST_ZOOM = 16;

export interface MapFrame {
  /** From the frame's top left corner. */
  place: (position: LatLon) => [x: number, y: number];
  tiles: (Tile & { left: number; top: number })[];
}

function indexesOver(start: number, length: number): number[] {
  const first = Math.floor(start / TILE_POINTS);
  const last = Math.floor((start + length) / TILE_POINTS);
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

/** The closest view that holds all the positions, and the tiles under it. */
export function frameAround(positions: LatLon[]): MapFrame {
  const center = toMercator(centerOfBounds(boundsOf(positions)));
  const offsetOf = (position: LatLon): { east: number; south: number } => {
    const { x, y } = toMercator(position);
    // The short way, also across the date line.
    return { east: x - center.x - Math.round(x - center.x), south: y - center.y };
  };

  const room = positions
    .map(offsetOf)
    .flatMap(({ east, south }) => [
      (FRAME.width / 2 - MARGIN) / Math.abs(east),
      (FRAME.height / 2 - MARGIN) / Math.abs(south),
    ]);
  const fitting = Math.floor(Math.log2(Math.min(...room) / TILE_POINTS));
  const z = Math.max(MIN_TILE_ZOOM, Math.min(CLOSEST_ZOOM, fitting));

  const tilesAcross = 2 ** z;
  const worldSize = tilesAcross * TILE_POINTS;
  const left = Math.round(center.x * worldSize - FRAME.width / 2);
  const top = Math.round(center.y * worldSize - FRAME.height / 2);

  return {
    place(position) {
      const { east, south } = offsetOf(position);
      return [FRAME.width / 2 + east * worldSize, FRAME.height / 2 + south * worldSize];
    },
    tiles: indexesOver(left, FRAME.width).flatMap((column) =>
      indexesOver(top, FRAME.height).map((y) => ({
        z,
        x: (column + tilesAcross) % tilesAcross,
        y,
        left: column * TILE_POINTS - left,
        top: y * TILE_POINTS - top,
      })),
    ),
  };
}
