import { existsSync } from 'node:fs';
import { dataExports } from '../../db/schema';
import type { Context } from '../../platform/context';
import type { FileKey } from '../../platform/files';

interface ExportKey {
  id: string;
  userId: string;
}

export const zipFileOf = ({ id, userId }: ExportKey): FileKey => ({
  userId,
  store: 'exports',
  name: `${id}.zip`,
});

const exportIdOf = ({ name }: FileKey): string => name.replace(/\..*/, '');

/** Removes the zip, and whatever a killed job had written of it. */
export async function removeZip(ctx: Context, { id, userId }: ExportKey): Promise<void> {
  for (const key of await ctx.files.list(userId, 'exports')) {
    if (exportIdOf(key) === id) await ctx.files.remove(key);
  }
}

/** A zip whose row a restore took away would never expire, nor lose the name of an erased friend. */
export async function removeStrayZips({ db, files }: Context): Promise<void> {
  const zips: FileKey[] = [];
  for (const userId of await files.owners()) {
    // Few runners have the folder, and this asks far quicker than a failed listing.
    const folder = files.pathOf({ userId, store: 'exports', name: '' });
    if (existsSync(folder)) zips.push(...(await files.list(userId, 'exports')));
  }
  // Read last, since another process writes a row before its zip.
  const rows = await db.select({ id: dataExports.id }).from(dataExports);
  const known = new Set(rows.map(({ id }) => id));
  for (const zip of zips) if (!known.has(exportIdOf(zip))) await files.remove(zip);
}
