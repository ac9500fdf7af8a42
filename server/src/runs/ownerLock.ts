import { lock, transaction, type Transaction } from '../db/database';
import type { Context } from '../platform/context';
import { holdRunner } from '../visibility';

/** A transaction in which no other save, edit or delete of this runner's is under way. */
export function asOwner<Result>(
  ctx: Context,
  userId: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, userId);
    await lock(tx, `runs of ${userId}`);
    return work(tx);
  });
}
