import { LAND_COLORS, TILE_PIXELS, TILE_POINTS, type TileAddress } from '@lamppost/core';
import { createCanvas, type SKRSContext2D as Pen } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { AreaFiles } from '../area/derived';
import {
  pointsOf,
  pointsPerUnit,
  type Course,
  type LineShape,
  type SurfaceShape,
} from '../osm/shapeFormat';
import { atlasOf } from './atlas';
import { fontOf } from './fonts';
import type { Label } from './labels';
import { LINE_KINDS, LINE_STYLES, SURFACE_STYLES, widthAt } from './style';

const EDGE_WIDTH = 0.6;
const HALO_WIDTH = 1.4;

function trace(pen: Pen, course: Course, tile: TileAddress): void {
  pointsOf(course, pointsPerUnit(tile.z)).forEach(({ x, y }, index) => {
    // Skia counts in single precision, which is too coarse for the whole world.
    pen[index === 0 ? 'moveTo' : 'lineTo'](x - tile.x * TILE_POINTS, y - tile.y * TILE_POINTS);
  });
}

function paintSurfaces(pen: Pen, surfaces: SurfaceShape[], tile: TileAddress): void {
  for (const { kind, rings } of surfaces) {
    const { fill, minZoom } = SURFACE_STYLES[kind];
    if (tile.z < minZoom) continue;
    pen.beginPath();
    for (const ring of rings) trace(pen, ring, tile);
    pen.fillStyle = fill[tile.scheme];
    pen.fill('evenodd');
  }
}

/** All edges go under all streets, so that junctions stay open. */
function paintLines(pen: Pen, lines: LineShape[], tile: TileAddress): void {
  for (const layer of ['edge', 'stroke'] as const) {
    for (const kind of LINE_KINDS) {
      const style = LINE_STYLES[kind];
      const color = style[layer];
      if (!color || tile.z < style.minZoom) continue;
      pen.strokeStyle = color[tile.scheme];
      pen.lineWidth = widthAt(style, tile.z) + (layer === 'edge' ? 2 * EDGE_WIDTH : 0);
      pen.lineCap = style.dash ? 'butt' : 'round';
      pen.setLineDash(style.dash ?? []);
      for (const { course } of lines.filter((line) => line.kind === kind)) {
        pen.beginPath();
        trace(pen, course, tile);
        pen.stroke();
      }
    }
  }
}

function paintLabels(pen: Pen, labels: Label[], tile: TileAddress): void {
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.strokeStyle = LAND_COLORS[tile.scheme];
  pen.lineWidth = 2 * HALO_WIDTH;
  for (const { text, style, x, y, angle } of labels) {
    pen.save();
    pen.translate(x - tile.x * TILE_POINTS, y - tile.y * TILE_POINTS);
    pen.rotate(angle);
    pen.font = fontOf(style);
    pen.fillStyle = style.fill[tile.scheme];
    pen.strokeText(text, 0, 0);
    pen.fillText(text, 0, 0);
    pen.restore();
  }
}

export async function drawTile({
  files,
  tile,
}: {
  files: AreaFiles;
  tile: TileAddress;
}): Promise<Uint8Array> {
  const { surfaces, lines, labels } = (await atlasOf(files))(tile);
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const pen = canvas.getContext('2d');
  pen.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
  pen.lineJoin = 'round';
  pen.fillStyle = LAND_COLORS[tile.scheme];
  pen.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  paintSurfaces(pen, surfaces, tile);
  paintLines(pen, lines, tile);
  paintLabels(pen, labels, tile);

  // With less effort the palette is rounded, and neighboring tiles differ in shade.
  return sharp(canvas.data(), { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
    .png({ palette: true, effort: 4, dither: 0 })
    .toBuffer();
}
