import { ApiError, type EarlyErasureReason } from '@lamppost/core';
import { transaction, type Transaction } from '../../db/database';
import { deletionActions } from '../../db/schema';
import type { Context } from '../../platform/context';
import { findOpenDeletion, isWaiting, updateDeletion, type OpenDeletion } from '../deletions';
import { erasureJob } from '../erasure/erasureJob';
import { withLedger } from '../ledger/ledger';
import { scheduleDeletion } from '../schedule';

async function requireOpen(tx: Transaction, id: string): Promise<OpenDeletion> {
  const deletion = await findOpenDeletion(tx, { id });
  if (!deletion) throw new ApiError('notFound', 'This deletion has finished or been canceled.');
  return deletion;
}

async function logAction(
  ctx: Context,
  tx: Transaction,
  entry: Omit<typeof deletionActions.$inferInsert, 'createdAt'>,
): Promise<void> {
  await tx.insert(deletionActions).values({ ...entry, createdAt: ctx.clock.now() });
}

export function retryErasure(ctx: Context, moderatorId: string, deletionId: string): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    const deletion = await requireOpen(tx, deletionId);
    if (isWaiting(ctx, deletion)) throw new ApiError('conflict', 'This deletion isn’t due yet.');
    await updateDeletion(tx, deletion, { lastError: null });
    await logAction(ctx, tx, { deletionId, moderatorId, action: 'retry' });
    await ctx.jobs.send(tx, erasureJob, deletionId);
  });
}

export function processNow(
  ctx: Context,
  moderatorId: string,
  deletionId: string,
  reason: EarlyErasureReason,
): Promise<void> {
  return withLedger(ctx, async (tx) => {
    const deletion = await requireOpen(tx, deletionId);
    if (!isWaiting(ctx, deletion)) {
      throw new ApiError('conflict', 'This account is already being erased.');
    }
    await logAction(ctx, tx, { deletionId, moderatorId, action: 'processNow', reason });
    await scheduleDeletion(ctx, tx, deletion.userId, 'now');
  });
}
