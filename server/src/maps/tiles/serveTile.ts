import {
  LAND_COLORS,
  MINUTE_MS,
  TILE_PIXELS,
  tileTouches,
  type ColorScheme,
  type TileAddress,
} from '@lamppost/core';
import sharp from 'sharp';
import { perServer, type Context } from '../../platform/context';
import type { FileReply } from '../../platform/feature';
import type { Limit } from '../../platform/limits';
import { currentArea, type Area } from '../area/currentArea';
import type { drawMapTile } from '../tasks';
import { cacheTile, readCachedTile } from './tileCache';

export const COLD_DRAWS: Limit = {
  name: 'tile-draws',
  points: 1200,
  windowMs: MINUTE_MS,
  refusal: 'That’s a lot of new map at once.',
};

const FOR_GOOD = { 'cache-control': 'public, max-age=31536000, immutable' };

const blanks: Partial<Record<ColorScheme, Promise<Buffer>>> = {};

function blankTile(scheme: ColorScheme): Promise<Buffer> {
  const create = {
    width: TILE_PIXELS,
    height: TILE_PIXELS,
    channels: 3,
    background: LAND_COLORS[scheme],
  } as const;
  return (blanks[scheme] ??= sharp({ create }).png({ palette: true }).toBuffer());
}

const drawsUnderWay = perServer(() => new Map<string, Promise<Buffer>>());

async function drawAndCache(ctx: Context, { files }: Area, tile: TileAddress): Promise<Buffer> {
  // Another request may have drawn it while this one was being counted.
  const justDrawn = await readCachedTile(files, tile);
  if (justDrawn) return justDrawn;
  const png = await ctx.workers.run<typeof drawMapTile>('drawMapTile', { files, tile });
  await cacheTile(files, tile, png).catch((err: unknown) =>
    ctx.log.warn({ err }, 'tile not cached'),
  );
  return Buffer.from(png);
}

async function pictureOf(
  ctx: Context,
  area: Area,
  tile: TileAddress,
  caller: string,
): Promise<Buffer> {
  if (!tileTouches(tile, area.bounds)) return blankTile(tile.scheme);
  const cached = await readCachedTile(area.files, tile);
  if (cached) return cached;

  await ctx.limits.charge(COLD_DRAWS, caller);
  const draws = drawsUnderWay(ctx);
  const key = [area.edition, tile.scheme, tile.z, tile.x, tile.y].join('/');
  const draw = draws.get(key) ?? drawAndCache(ctx, area, tile).finally(() => draws.delete(key));
  draws.set(key, draw);
  return draw;
}

/** A phone that has not yet heard of a new edition gets the new picture too, but not to keep. */
export async function serveTile(
  ctx: Context,
  tile: TileAddress,
  caller: string,
): Promise<FileReply> {
  const area = await currentArea(ctx);
  return {
    contentType: 'image/png',
    content: await pictureOf(ctx, area, tile, caller),
    headers: tile.edition === area.edition ? FOR_GOOD : {},
  };
}
