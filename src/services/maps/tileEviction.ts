import type { StoredTile } from '@/src/devices/map';

export const MAX_STORE_BYTES = 80_000_000;

const PNG_ENDING = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** iOS stores any answer as a tile, an error page too, and Android leaves a broken-off download. */
const isWhole = ({ ending }: StoredTile): boolean =>
  PNG_ENDING.every((byte, index) => ending[index] === byte);

/** The whole tiles of this edition that fit: planned ones nearest first, then the latest used. */
export function tilesWorthKeeping(
  stored: StoredTile[],
  plan: string[],
  edition: string,
): Set<string> {
  const ranks = new Map(plan.map((path, rank) => [path, rank]));
  const rankOf = ({ path }: StoredTile): number => ranks.get(path) ?? plan.length;
  const candidates = stored
    .filter((tile) => tile.path.startsWith(`${edition}/`) && isWhole(tile))
    .sort((one, other) => rankOf(one) - rankOf(other) || other.usedAt - one.usedAt);

  const kept = new Set<string>();
  let totalBytes = 0;
  for (const { path, bytes } of candidates) {
    totalBytes += bytes;
    if (totalBytes > MAX_STORE_BYTES) break;
    kept.add(path);
  }
  return kept;
}
