import { TILE_POINTS, type Tile } from '@lamppost/core';
import Flatbush from 'flatbush';
import { derivedPath, perArea, readJson } from '../area/derived';
import {
  pointsOf,
  pointsPerUnit,
  type Course,
  type LineShape,
  type Shapes,
  type SurfaceShape,
} from '../osm/shapeFormat';
import { placeLabels, type Label } from './labels';

/** How far a stroke or a letter reaches beyond its shape's box, in points. */
const OVERHANG = 16;

type Box = [left: number, top: number, right: number, bottom: number];
type Finder<Item> = (box: Box) => Item[];

interface TileContent {
  surfaces: SurfaceShape[];
  lines: LineShape[];
  labels: Label[];
}

function boxOf(course: Course = []): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of pointsOf(course)) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return [left, top, right, bottom];
}

/** Finds the items that touch a box, in the order that they were given. */
function indexed<Item>(items: Item[], boxOfItem: (item: Item) => Box): Finder<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOfItem(item));
  index.finish();
  return (box) =>
    index
      .search(...box)
      .sort((one, other) => one - other)
      .flatMap((at) => items[at] ?? []);
}

/** Tells what lies on each tile of an area. */
export const atlasOf = perArea(async (files) => {
  const shapes = await readJson<Shapes>(derivedPath(files, 'survey', 'shapes.json'));
  const surfacesIn = indexed(shapes.surfaces, ({ rings }) => boxOf(rings[0]));
  const linesIn = indexed(shapes.lines, ({ course }) => boxOf(course));
  const labelsByZoom: Finder<Label>[] = [];

  return ({ z, x, y }: Tile): TileContent => {
    const labelsIn = (labelsByZoom[z] ??= indexed(placeLabels(shapes, z), (label) => {
      const reach = label.width / 2;
      return [label.x - reach, label.y - reach, label.x + reach, label.y + reach];
    }));
    const inPoints: Box = [
      x * TILE_POINTS - OVERHANG,
      y * TILE_POINTS - OVERHANG,
      (x + 1) * TILE_POINTS + OVERHANG,
      (y + 1) * TILE_POINTS + OVERHANG,
    ];
    const inUnits = inPoints.map((side) => side / pointsPerUnit(z)) as Box;
    return { surfaces: surfacesIn(inUnits), lines: linesIn(inUnits), labels: labelsIn(inPoints) };
  };
});
