import { eq } from 'drizzle-orm';
import { transaction, type Transaction } from '../../db/database';
import { users } from '../../db/schema';
import type { Context } from '../../platform/context';
import { holdRunner } from '../../visibility';

/** The viewer, and the runner whom they act on. */
export interface Pair {
  viewerId: string;
  runnerId: string;
}

/**
 * Runs `work` while neither runner's presence can change. For an unknown runner it does nothing,
 * so that the answer never tells an account that has blocked the viewer from one that is gone.
 */
export function changePair(
  ctx: Context,
  { viewerId, runnerId }: Pair,
  work: (tx: Transaction, runner: { present: boolean }) => Promise<unknown>,
): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, viewerId);
    const [runner] = await tx
      .select({ present: users.present })
      .from(users)
      .where(eq(users.id, runnerId))
      .for('share');
    if (runner) await work(tx, runner);
  });
}
