import { RADIANS_PER_DEGREE, type LatLon } from '../geo';
import type { ColorScheme } from '../palette';
import type { Bounds } from './bounds';

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 18;

/** A tile covers this many points of the screen, with twice as many pixels. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

/** What a map shows where it has nothing to draw. */
export const LAND_COLORS: Record<ColorScheme, string> = { light: '#F1EEE6', dark: '#161B29' };

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileAddress extends Tile {
  /** Changes with the map area and with its look, so a tile at one address never changes. */
  edition: string;
  scheme: ColorScheme;
}

/** Web Mercator, from 0 in the west and north to 1 in the east and south. */
export function toMercator({ lat, lon }: LatLon): { x: number; y: number } {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: Math.min(1, Math.max(0, 0.5 - northing)) };
}

export function tileAt(position: LatLon, z: number): Tile {
  const { x, y } = toMercator(position);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

export function tileBounds({ z, x, y }: Tile): Bounds {
  const lonOf = (column: number): number => (column / 2 ** z - 0.5) * 360;
  const latOf = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS_PER_DEGREE;
  return { south: latOf(y + 1), west: lonOf(x), north: latOf(y), east: lonOf(x + 1) };
}

export function tileTouches(tile: Tile, area: Bounds): boolean {
  const { south, west, north, east } = tileBounds(tile);
  return south <= area.north && north >= area.south && west <= area.east && east >= area.west;
}
