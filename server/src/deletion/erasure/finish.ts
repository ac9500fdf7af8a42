import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema';
import type { Context } from '../../platform/context';
import { updateDeletion, type OpenDeletion } from '../deletions';
import { releaseLastMail } from '../errands';
import { rebuildExportsNaming } from '../export/exportJob';
import { record } from '../ledger/ledger';
import { clearRows, STEPS } from './steps';

/** Takes what the batches passed over, removes the runner's own row, and leaves the receipt. */
export async function finishErasure(
  ctx: Context,
  tx: Transaction,
  deletion: OpenDeletion,
): Promise<void> {
  const { userId } = deletion;
  // From here on, no new row can refer to the runner.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  for (const step of STEPS) await clearRows(ctx, tx, step, { userId });
  await ctx.jobs.forget(tx, [userId]);
  await ctx.limits.forget(tx, [userId]);
  await rebuildExportsNaming(ctx, tx, userId);
  await tx.delete(users).where(eq(users.id, userId));

  await updateDeletion(tx, deletion, { erasedAt: ctx.clock.now(), step: null, lastError: null });
  await releaseLastMail(ctx, tx, deletion);
  await record(ctx, tx, userId, { event: 'erased' });
}
