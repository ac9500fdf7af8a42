import { notFound, type RunDetail, type RunForm } from '@lamppost/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { deletedRuns, runs } from '../db/schema';
import { removeCardsOfRun } from '../media/cardStore';
import type { Context } from '../platform/context';
import { recountBoardOf } from './credit';
import { readRun } from './detail';
import { asOwner } from './ownerLock';

const ownRun = (userId: string, id: string): SQL | undefined =>
  and(eq(runs.id, id), eq(runs.userId, userId));

export function editRun(
  ctx: Context,
  userId: string,
  id: string,
  { title, visibility }: Partial<RunForm>,
): Promise<RunDetail> {
  return asOwner(ctx, userId, async (tx) => {
    const [run] = await tx
      .update(runs)
      .set({ title: title ?? runs.title, visibility: visibility ?? runs.visibility })
      .where(ownRun(userId, id))
      .returning();
    if (!run) throw notFound('run');
    // A board names its runners by who may see their runs.
    if (visibility) await recountBoardOf(ctx, tx, run);
    return readRun(tx, userId, id);
  });
}

export function deleteRun(ctx: Context, userId: string, id: string): Promise<void> {
  return asOwner(ctx, userId, async (tx) => {
    const tombstone = and(eq(deletedRuns.id, id), eq(deletedRuns.userId, userId));
    if ((await tx.$count(deletedRuns, tombstone)) > 0) return;
    await removeCardsOfRun(ctx, tx, { userId, runId: id });
    const [run] = await tx.delete(runs).where(ownRun(userId, id)).returning();
    if (!run) throw notFound('run');
    await tx.insert(deletedRuns).values({ id, userId });
    await recountBoardOf(ctx, tx, run);
  });
}

/** For moderators. A hidden run leaves its board, and a restored one returns. */
export async function setRunHidden(
  ctx: Context,
  tx: Transaction,
  id: string,
  hidden: boolean,
): Promise<void> {
  const [run] = await tx.update(runs).set({ hidden }).where(eq(runs.id, id)).returning();
  if (!run) throw notFound('run');
  await recountBoardOf(ctx, tx, run);
}
