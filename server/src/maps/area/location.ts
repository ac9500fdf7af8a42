import { createHash } from 'node:crypto';
import { access, constants, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { perServer, type Context } from '../../platform/context';
import { isMissingFile } from '../../platform/files';
import { packagePath } from '../../platform/packagePath';
import { readJson, replaceFile, type AreaFiles } from './derived';

export const BUNDLED_EXTRACT = packagePath('area', 'liechtenstein.osm.pbf');

interface Choice {
  format: 1;
  id: string;
}

const mapPath = ({ config }: Context, name: string): string =>
  path.join(config.DATA_DIR, 'map', name);
const choicePath = (ctx: Context): string => mapPath(ctx, 'current.json');

export const importsFolder = (ctx: Context): string => mapPath(ctx, 'imports');

export function importedArea(ctx: Context, id: string): AreaFiles {
  const folder = path.join(importsFolder(ctx), id);
  return { id, folder, extract: path.join(folder, 'extract.osm.pbf') };
}

export async function idOfExtract(file: string): Promise<string> {
  return createHash('sha256')
    .update(await readFile(file))
    .digest('hex')
    .slice(0, 16);
}

/** Derived beside the code, once for all data folders, unless the code is installed read-only. */
const bundledArea = perServer(async (ctx): Promise<AreaFiles> => {
  const id = await idOfExtract(BUNDLED_EXTRACT);
  const shared = packagePath('.cache', 'map');
  const root = await mkdir(shared, { recursive: true })
    .then(() => access(shared, constants.W_OK))
    .then(
      () => shared,
      () => mapPath(ctx, 'bundled'),
    );
  return { id, extract: BUNDLED_EXTRACT, folder: path.join(root, id) };
});

/** Read at every use, so that an import reaches all running servers at once. */
export async function locateArea(ctx: Context): Promise<AreaFiles> {
  try {
    return importedArea(ctx, (await readJson<Choice>(choicePath(ctx))).id);
  } catch (error) {
    if (isMissingFile(error)) return bundledArea(ctx);
    throw error;
  }
}

export function switchToArea(ctx: Context, id: string): Promise<void> {
  return replaceFile(choicePath(ctx), JSON.stringify({ format: 1, id } satisfies Choice));
}
