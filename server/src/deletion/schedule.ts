import { DAY_MS, DELETION_GRACE_DAYS, type DeletionTiming } from '@lamppost/core';
import type { Transaction } from '../db/database';
import type { Context } from '../platform/context';
import type { Deletion } from './deletions';
import { erasureJob } from './erasure/erasureJob';
import { record } from './ledger/ledger';
import { applyRequest } from './waiting';

/** The one way in which a deletion is asked for, as the last step in `withLedger`. */
export async function scheduleDeletion(
  ctx: Context,
  tx: Transaction,
  userId: string,
  when: DeletionTiming,
): Promise<Deletion> {
  const requestedAt = ctx.clock.now();
  const dueAt = requestedAt + (when === 'now' ? 0 : DELETION_GRACE_DAYS * DAY_MS);
  const deletion = await applyRequest(ctx, tx, userId, { requestedAt, dueAt });
  if (when === 'now') await ctx.jobs.send(tx, erasureJob, deletion.id);
  await record(ctx, tx, userId, { event: 'requested', dueAt: deletion.dueAt });
  return deletion;
}
