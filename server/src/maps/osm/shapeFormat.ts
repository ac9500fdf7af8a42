import { TILE_POINTS } from '@lamppost/core';
import type { LineKind, PlaceKind, SurfaceKind } from './kinds';

/** Shapes lie on a Web Mercator grid of this many units a side, each under 4 cm. */
export const WORLD_UNITS = 2 ** 30;

export const pointsPerUnit = (zoom: number): number => (TILE_POINTS * 2 ** zoom) / WORLD_UNITS;

export interface Point {
  x: number;
  y: number;
}

/** x and y in turn, which takes a fraction of the memory that points would. */
export type Course = number[];

export interface LineShape {
  kind: LineKind;
  name?: string;
  course: Course;
}

export interface SurfaceShape {
  kind: SurfaceKind;
  rings: Course[];
}

/** All that the tiles show. */
export interface Shapes {
  /** Largest first, which is the order to paint them in. */
  surfaces: SurfaceShape[];
  lines: LineShape[];
  places: (Point & { kind: PlaceKind; name: string })[];
}

export function pointsOf(course: Course, scale = 1): Point[] {
  const points: Point[] = [];
  for (let at = 0; at < course.length; at += 2) {
    points.push({ x: (course[at] ?? 0) * scale, y: (course[at + 1] ?? 0) * scale });
  }
  return points;
}
