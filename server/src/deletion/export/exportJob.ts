import { stat } from 'node:fs/promises';
import { MINUTE_MS } from '@lamppost/core';
import { and, arrayContains, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { tidyUpIfErased } from '../../accounts/erased';
import { transaction, type Transaction } from '../../db/database';
import { dataExports } from '../../db/schema';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/feature';
import { archiveOf } from './archive';
import { removeZip, zipFileOf } from './storedFiles';

const REPORT_EVERY_MS = 250;
const SILENT_FOR_TOO_LONG_MS = 2 * MINUTE_MS;

type ExportRow = typeof dataExports.$inferSelect;

/** Writes to the row. False once it is gone, or the sweep has handed it to another job. */
type Report = (changes: Partial<ExportRow>) => Promise<boolean>;

const isBuilding = eq(dataExports.state, 'building');

function reporterFor(ctx: Context, id: string, takenAt: number): Report {
  let workedAt = takenAt;
  return async (changes) => {
    const isStillOurs = and(eq(dataExports.id, id), eq(dataExports.workedAt, workedAt));
    const now = ctx.clock.now();
    const { rowCount } = await ctx.db
      .update(dataExports)
      .set({ ...changes, workedAt: now })
      .where(isStillOurs);
    if (rowCount === 1) workedAt = now;
    return rowCount === 1;
  };
}

async function startOver(ctx: Context, tx: Transaction, which: SQL | undefined): Promise<void> {
  const rows = await tx
    .update(dataExports)
    .set({ state: 'building', progress: 0, workedAt: null, named: [] })
    .where(which)
    .returning();
  for (const row of rows) {
    await removeZip(ctx, row);
    await ctx.jobs.send(tx, exportJob, row.id);
  }
}

/** Returns the other runners whose erasure would change the zip. */
async function writeZip(ctx: Context, row: ExportRow, report: Report): Promise<string[]> {
  const named = new Set<string>();
  let reportedAt = performance.now();
  async function onProgress(progress: number): Promise<void> {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    if (!(await report({ progress }))) throw new Error('Nobody waits for this export any more');
    reportedAt = performance.now();
  }
  await ctx.files.write(zipFileOf(row), archiveOf(ctx, row.userId, { onProgress, named }));
  return [...named].filter((id) => id !== row.userId);
}

/** The lock waits for an erasure that is just ending. */
async function isAnyErased(ctx: Context, userIds: string[]): Promise<boolean> {
  const { rowCount } = await ctx.db.execute(
    sql`select from users where id = any(${sql.param(userIds)}) for key share`,
  );
  return rowCount !== userIds.length;
}

async function build(ctx: Context, row: ExportRow, report: Report): Promise<void> {
  const named = await writeZip(ctx, row, report);
  if (!(await report({ named }))) return;

  // From here on, an erasure finds this zip as it ends. One that ended earlier could not.
  if (await isAnyErased(ctx, named)) {
    return transaction(ctx.db, (tx) => startOver(ctx, tx, eq(dataExports.id, row.id)));
  }
  const { size } = await stat(ctx.files.pathOf(zipFileOf(row)));
  await report({ state: 'ready', progress: 1, bytes: size });
}

export const exportJob: Job = {
  name: 'build-export',
  // A killed job is noticed much sooner than this, by its silence.
  expireInSeconds: 3600,
  retryLimit: 2,

  async run(ctx, id) {
    const takenAt = ctx.clock.now();
    const [row] = await ctx.db
      .update(dataExports)
      .set({ workedAt: takenAt })
      .where(and(eq(dataExports.id, id), isBuilding, isNull(dataExports.workedAt)))
      .returning();
    if (!row) return;

    const report = reporterFor(ctx, id, takenAt);
    try {
      await build(ctx, row, report);
    } catch (err) {
      if (await report({ state: 'failed' })) ctx.log.error({ err }, 'export failed');
    } finally {
      if ((await ctx.db.$count(dataExports, eq(dataExports.id, id))) === 0)
        await removeZip(ctx, row);
      await tidyUpIfErased(ctx, row.userId);
    }
  },
};

export function restartSilentExports(ctx: Context): Promise<void> {
  const isSilent = lt(dataExports.workedAt, ctx.clock.now() - SILENT_FOR_TOO_LONG_MS);
  return transaction(ctx.db, (tx) => startOver(ctx, tx, and(isBuilding, isSilent)));
}

/** Takes a hidden runner's name and words out of other people's stored zips. */
export function rebuildExportsNaming(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  return startOver(ctx, tx, arrayContains(dataExports.named, [userId]));
}
