import { eq } from 'drizzle-orm';
import { forgetCodes } from '../../accounts/codes';
import { releaseSignIns } from '../../accounts/erased';
import type { Transaction } from '../../db/database';
import { identifiers } from '../../db/schema';
import type { Context } from '../../platform/context';
import { updateDeletion, type OpenDeletion } from '../deletions';
import { dropErrands, startErrand } from '../errands';
import { readFootprint } from '../footprint';
import { applyRequest } from '../waiting';
import { nameOfStep } from './steps';

/**
 * The point of no return. Nobody can sign in to the account any more, its phones learn that it is
 * erased, and its address, number and Apple ID are free to start a new one.
 */
export async function beginErasure(
  ctx: Context,
  tx: Transaction,
  deletion: OpenDeletion,
): Promise<void> {
  const { userId } = deletion;
  const added = await tx.delete(identifiers).where(eq(identifiers.userId, userId)).returning();
  const { email, appleTokens } = await releaseSignIns(ctx, tx, userId);

  // Only what they proved to be theirs, or leaving would lift the limits that guard someone else.
  const addresses = added.map((row) => ctx.secrets.unseal(row.valueSealed)).concat(email ?? []);
  await forgetCodes(ctx, tx, addresses);
  await ctx.limits.forget(tx, addresses);

  await dropErrands(tx, deletion, 'mailDate');
  if (email) await startErrand(ctx, tx, 'mailErased', email, deletion);
  for (const token of appleTokens) await startErrand(ctx, tx, 'revokeApple', token, deletion);

  const counts = await readFootprint(tx, userId);
  await updateDeletion(tx, deletion, { counts, step: nameOfStep(0), lastError: null });
}

/** For an account that a restore brought back after its owner was told that it is gone. */
export async function eraseAgain(
  ctx: Context,
  tx: Transaction,
  userId: string,
  erasedAt: number,
): Promise<void> {
  const deletion = await applyRequest(ctx, tx, userId, { requestedAt: erasedAt, dueAt: erasedAt });
  if (deletion.step !== null) return;
  await beginErasure(ctx, tx, { ...deletion, userId });
  await dropErrands(tx, deletion, 'mailErased');
}
