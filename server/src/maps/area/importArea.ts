import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { countOf } from '@lamppost/core';
import { lock, transaction } from '../../db/database';
import { SetupError } from '../../platform/config';
import type { Context } from '../../platform/context';
import { isMissingFile } from '../../platform/files';
import { buildStreetGraph } from '../snapping/streetGraph';
import { openArea } from './currentArea';
import { replaceFile, type AreaFiles } from './derived';
import { idOfExtract, importedArea, importsFolder, locateArea, switchToArea } from './location';

/** Every worker thread that draws holds the whole area in memory. */
const MAX_EXTRACT_MB = 100;

const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

async function readExtractFile(file: string): Promise<Buffer> {
  const found = await stat(file).catch((error: unknown) => {
    throw isMissingFile(error) ? new Error('There is no such file.') : error;
  });
  if (!found.isFile()) throw new Error('It is not a file.');
  if (found.size > MAX_EXTRACT_MB * 1e6) {
    throw new Error(
      `It is larger than ${MAX_EXTRACT_MB} MB. Cut out your city with \`osmium extract\`.`,
    );
  }
  return readFile(file);
}

/** Derives all that the area needs, and says what it holds. */
async function prepare(ctx: Context, files: AreaFiles): Promise<string> {
  const { streetCount, neighborhoods } = await openArea(ctx, files);
  const summary = `Imported ${countOf(streetCount, 'street')} and ${countOf(neighborhoods.length, 'neighborhood')}.`;
  return buildStreetGraph(files).then(
    () => summary,
    (error: unknown) => `${summary} Routes will stay as recorded.\n${causeOf(error)}`,
  );
}

async function removeImportsExcept(ctx: Context, kept: string[]): Promise<void> {
  for (const id of await readdir(importsFolder(ctx))) {
    if (!kept.includes(id)) await remove(importedArea(ctx, id));
  }
}

const remove = ({ folder }: AreaFiles): Promise<void> =>
  rm(folder, { recursive: true, force: true });

/** Leaves the finished area in its folder, or nothing at all. */
async function stage(ctx: Context, file: string): Promise<{ id: string; summary: string }> {
  const incoming = importedArea(ctx, 'incoming');
  await mkdir(importsFolder(ctx), { recursive: true });
  await remove(incoming);
  try {
    await replaceFile(incoming.extract, await readExtractFile(file));
    const summary = await prepare(ctx, incoming);
    const { id, folder } = importedArea(ctx, await idOfExtract(incoming.extract));
    if (!existsSync(folder)) await rename(incoming.folder, folder);
    return { id, summary };
  } finally {
    await remove(incoming);
  }
}

export function importArea(ctx: Context, file: string): Promise<string> {
  return transaction(ctx.db, async (turn) => {
    await lock(turn, 'map import');
    const { id, summary } = await stage(ctx, file).catch((error: unknown) => {
      throw new SetupError(`Can’t import ${file}. ${causeOf(error)}\nThe map is unchanged.`);
    });
    const replaced = await locateArea(ctx);
    await switchToArea(ctx, id);
    // Requests that are under way may still read the area that was just replaced.
    await removeImportsExcept(ctx, [id, replaced.id]);
    return summary;
  });
}
