import {
  DAY_MS,
  EXPORT_LIFETIME_DAYS,
  exportFileName,
  HOUR_MS,
  notFound,
  type DataExport,
} from '@lamppost/core';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { onlyRow, transaction } from '../../db/database';
import { dataExports } from '../../db/schema';
import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/feature';
import type { Limit } from '../../platform/limits';
import { exportJob } from './exportJob';
import { removeZip, zipFileOf } from './storedFiles';

const REQUESTS: Limit = {
  name: 'exports',
  points: 5,
  windowMs: HOUR_MS,
  refusal: 'You have asked for your data several times.',
};

const liveExportOf = (ctx: Context, userId: string): SQL | undefined =>
  and(eq(dataExports.userId, userId), gt(dataExports.expiresAt, ctx.clock.now()));

const readyExport = (ctx: Context, userId: string, id: string): SQL | undefined =>
  and(liveExportOf(ctx, userId), eq(dataExports.id, id), eq(dataExports.state, 'ready'));

/** The file goes first, so that a crash leaves none without a row to expire it. */
async function discard(ctx: Context, row: { id: string; userId: string }): Promise<void> {
  await removeZip(ctx, row);
  await ctx.db.delete(dataExports).where(eq(dataExports.id, row.id));
}

export async function readLatestExport(
  ctx: Context,
  userId: string,
): Promise<{ latest: DataExport | null }> {
  const [latest = null] = await ctx.db.select().from(dataExports).where(liveExportOf(ctx, userId));
  // Backups leave the zips out, so a restored row may have none.
  const isLost =
    latest?.state === 'ready' && (await ctx.files.list(userId, 'exports')).length === 0;
  return { latest: isLost ? null : latest };
}

function startExport(ctx: Context, userId: string): Promise<DataExport> {
  return transaction(ctx.db, async (tx) => {
    const requestedAt = ctx.clock.now();
    const row = onlyRow(
      await tx
        .insert(dataExports)
        .values({ userId, requestedAt, expiresAt: requestedAt + EXPORT_LIFETIME_DAYS * DAY_MS })
        // Of two requests at once, the second joins the first, and its job finds nothing to do.
        .onConflictDoUpdate({ target: dataExports.userId, set: { userId } })
        .returning(),
    );
    await ctx.jobs.send(tx, exportJob, row.id);
    return row;
  });
}

export async function requestExport(ctx: Context, userId: string): Promise<DataExport> {
  const [last] = await ctx.db.select().from(dataExports).where(eq(dataExports.userId, userId));
  if (last?.state === 'building' && last.expiresAt > ctx.clock.now()) return last;
  await ctx.limits.charge(REQUESTS, userId);
  if (last) await discard(ctx, last);
  return startExport(ctx, userId);
}

export async function readExportFile(ctx: Context, userId: string, id: string): Promise<FileReply> {
  const [row] = await ctx.db
    .select()
    .from(dataExports)
    .where(readyExport(ctx, userId, id));
  if (!row) throw notFound('download');
  return {
    contentType: 'application/zip',
    content: await ctx.files.read(zipFileOf(row)),
    headers: {
      'content-length': String(row.bytes),
      'content-disposition': `attachment; filename="${exportFileName(row)}"`,
    },
  };
}

export async function markDownloaded(ctx: Context, userId: string, id: string): Promise<void> {
  const { rowCount } = await ctx.db
    .update(dataExports)
    .set({ downloaded: true })
    .where(readyExport(ctx, userId, id));
  if (rowCount === 0) throw notFound('download');
}

export async function discardExpiredExports(ctx: Context): Promise<void> {
  const isExpired = lte(dataExports.expiresAt, ctx.clock.now());
  for (const row of await ctx.db.select().from(dataExports).where(isExpired))
    await discard(ctx, row);
}
