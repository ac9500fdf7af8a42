import { ApiError, HOUR_MS, notFound, type RunDetail, type RunUpload } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { runDetails, runs } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import type { Limit } from '../platform/limits';
import { creditFor, recountBoardOf } from './credit';
import { readRun } from './detail';
import { holdZone } from './masking';
import type { MeasuredRun, measureUpload } from './measuring';
import { asOwner } from './ownerLock';
import { snapJob } from './snapping';

/** About an hour of running. Uploads are charged by size, as that is what they cost to measure. */
const BYTES_PER_POINT = 100_000;

const UPLOADS: Limit = {
  name: 'runs',
  points: 1000,
  windowMs: HOUR_MS,
  refusal: 'You have uploaded a lot of runs.',
};

const idTaken = (): ApiError =>
  new ApiError('conflict', 'This run was saved by another account.', { field: 'id' });

const ownersOfId = statement<{ id: string }, { userId: string }>(
  ({ id }) => sql`
    select user_id as "userId" from runs where id = ${id}
    union all select user_id from deleted_runs where id = ${id}`,
);

async function wasSaved(db: Queryable, userId: string, id: string): Promise<boolean> {
  const owners = await ownersOfId(db, { id });
  if (owners.some((owner) => owner.userId !== userId)) throw idTaken();
  return owners.length > 0;
}

async function measure(ctx: Context, userId: string, blob: string): Promise<MeasuredRun> {
  await ctx.limits.charge(UPLOADS, userId, Math.ceil(blob.length / BYTES_PER_POINT));
  // Should the zone change before the run is stored, the snapping job masks it under the new one.
  const zone = await holdZone(ctx.db, userId);
  if (!zone) throw notFound('account');
  const measured = await ctx.workers.run<typeof measureUpload>('measureUpload', { blob, zone });
  if ('error' in measured) throw ApiError.fromBody(measured);
  return measured;
}

async function store(ctx: Context, userId: string, { track, ...form }: RunUpload): Promise<void> {
  const measured = await measure(ctx, userId, track);
  await asOwner(ctx, userId, async (tx) => {
    if (await wasSaved(tx, userId, form.id)) return;
    const run = {
      ...form,
      ...measured.run,
      ...(await creditFor(ctx, tx, userId, measured)),
      userId,
    };
    const { rowCount } = await tx.insert(runs).values(run).onConflictDoNothing();
    if (rowCount === 0) throw idTaken();
    await tx
      .insert(runDetails)
      .values({ ...measured.details, runId: run.id, track: Buffer.from(track, 'base64') });
    await ctx.jobs.send(tx, snapJob, run.id);
    await recountBoardOf(ctx, tx, run);
  });
}

export async function saveRun(ctx: Context, userId: string, upload: RunUpload): Promise<RunDetail> {
  if (!(await wasSaved(ctx.db, userId, upload.id))) await store(ctx, userId, upload);
  return readRun(ctx.db, userId, upload.id);
}
