import { readFile } from 'node:fs/promises';
import type { TileAddress } from '@lamppost/core';
import { derivedPath, replaceFile, type AreaFiles } from '../area/derived';

/**
 * Each zoom and scheme has a square of this many slots a side, which repeats across the map.
 * That bounds the cache with no bookkeeping between processes, and neighbors never evict each other.
 */
export const SLOTS_ACROSS = 64;

function slotOf(files: AreaFiles, { scheme, z, x, y }: TileAddress): string {
  return derivedPath(files, 'tiles', `${scheme}-${z}`, `${x % SLOTS_ACROSS}-${y % SLOTS_ACROSS}`);
}

/** A slot's first line says which tile is in it. */
const headerOf = ({ x, y }: TileAddress): Buffer => Buffer.from(`${x}/${y}\n`);

export async function readCachedTile(files: AreaFiles, tile: TileAddress): Promise<Buffer | null> {
  const header = headerOf(tile);
  const slot = await readFile(slotOf(files, tile)).catch(() => null);
  return slot?.subarray(0, header.length).equals(header) ? slot.subarray(header.length) : null;
}

export function cacheTile(files: AreaFiles, tile: TileAddress, png: Uint8Array): Promise<void> {
  return replaceFile(slotOf(files, tile), Buffer.concat([headerOf(tile), png]));
}
