import { readdir } from 'node:fs/promises';
import type { Context } from '../../platform/context';
import { isMissingFile, type FileKey, type FileStore } from '../../platform/files';

interface ExportKey {
  id: string;
  userId: string;
}

export const zipFileOf = ({ id, userId }: ExportKey): FileKey => ({
  userId,
  store: 'exports',
  name: `${id}.zip`,
});

export async function filesIn(ctx: Context, userId: string, store: FileStore): Promise<FileKey[]> {
  try {
    const names = await readdir(ctx.files.pathOf({ userId, store, name: '' }));
    return names.map((name) => ({ userId, store, name }));
  } catch (error) {
    if (isMissingFile(error)) return [];
    throw error;
  }
}

/** Removes the zip, and whatever a killed job had written of it. */
export async function removeZip(ctx: Context, { id, userId }: ExportKey): Promise<void> {
  for (const key of await filesIn(ctx, userId, 'exports')) {
    if (key.name.startsWith(id)) await ctx.files.remove(key);
  }
}
