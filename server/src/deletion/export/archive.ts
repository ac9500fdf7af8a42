import { hasErrorCode } from '@lamppost/core';
import { eq } from 'drizzle-orm';
import { runDetails, runs } from '../../db/schema';
import type { Context } from '../../platform/context';
import { FILE_STORES } from '../../platform/files';
import { FILE_STORE_RULES } from '../rules/fileStores';
import type { storedRunAsGpx } from './gpx';
import { README } from './readme';
import { JSON_FILES } from './sections';
import { zipOf, type AddFile } from './zip';

const ALREADY_PACKED = { compress: false };
const MAX_TITLE_IN_NAME = 40;

/** Adds nothing if its run or file has been deleted since it was listed. */
type Part = (add: AddFile) => Promise<void>;

/** Only a title's letters and digits reach the name, which every file system then takes. */
function fileNameOf(run: { id: string; title: string; startedAt: number }): string {
  const lead = Array.from(run.title).slice(0, MAX_TITLE_IN_NAME).join('');
  const words = lead.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [new Date(run.startedAt).toISOString().slice(0, 10), ...words, run.id.slice(-8)].join('-');
}

async function runParts(ctx: Context, userId: string): Promise<Part[]> {
  const listed = await ctx.db
    .select({ id: runs.id, title: runs.title, startedAt: runs.startedAt })
    .from(runs)
    .where(eq(runs.userId, userId))
    .orderBy(runs.startedAt);

  let room: ArrayBufferLike = new SharedArrayBuffer(2 ** 20);
  return listed.map((run) => async (add) => {
    const [stored] = await ctx.db
      .select({ track: runDetails.track })
      .from(runDetails)
      .where(eq(runDetails.runId, run.id));
    if (!stored) return;
    const order = { title: run.title, track: stored.track, room };
    const gpx = await ctx.workers.runLean<typeof storedRunAsGpx>('storedRunAsGpx', order);
    room = gpx.buffer;
    await add(`runs/${fileNameOf(run)}.gpx`, Buffer.from(room, 0, gpx.length));
    // The zip turns to this file only when it is done with the last, which frees the room.
    await add(`recordings/${fileNameOf(run)}.json.gz`, stored.track, ALREADY_PACKED);
  });
}

async function mediaParts(ctx: Context, userId: string): Promise<Part[]> {
  const parts: Part[] = [];
  for (const store of FILE_STORES) {
    const rule = FILE_STORE_RULES[store].export;
    if (!('folder' in rule)) continue;
    for (const key of await ctx.files.list(userId, store)) {
      if (key.name.endsWith('.partial')) continue;
      parts.push(async (add) => {
        try {
          await add(`${rule.folder}/${key.name}`, await ctx.files.read(key), ALREADY_PACKED);
        } catch (error) {
          if (!hasErrorCode(error, 'notFound')) throw error;
        }
      });
    }
  }
  return parts;
}

interface Watcher {
  /** Stops the work by throwing. */
  onProgress: (fraction: number) => Promise<void>;
  /** Is filled with the ids of the runners who appear in the zip. */
  named: Set<string>;
}

/** All that the server holds of a runner, as a zip. */
export function archiveOf(
  ctx: Context,
  userId: string,
  { onProgress, named }: Watcher,
): AsyncIterable<Buffer> {
  return zipOf(new Date(ctx.clock.now()), async (add) => {
    const parts: Part[] = [
      () => add('README.txt', README),
      ...JSON_FILES.map(
        ([path, , source]) =>
          () =>
            source(ctx, userId, { write: (json) => add(path, json), named }),
      ),
      ...(await runParts(ctx, userId)),
      ...(await mediaParts(ctx, userId)),
    ];
    for (const [index, part] of parts.entries()) {
      await onProgress(index / parts.length);
      await part(add);
    }
  });
}
