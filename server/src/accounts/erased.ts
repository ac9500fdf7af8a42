import { ApiError } from '@lamppost/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { appleIds, sessions, users } from '../db/schema';
import type { Context } from '../platform/context';
import { readAccount } from './account';
import { endAllSessions } from './sessions';

export const accountErased = (): ApiError =>
  new ApiError('erased', 'This account has been erased.');

/** Cuts every way in to an account, and returns what is needed to take leave of its owner. */
export async function releaseSignIns(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<{ email: string | null; appleTokens: string[] }> {
  const { email } = await readAccount(ctx, tx, userId);
  // A sign-in in flight holds one of these two rows, so its session is there by the third step.
  const apples = await tx.delete(appleIds).where(eq(appleIds.userId, userId)).returning();
  await tx.update(users).set({ emailHash: null, emailSealed: null }).where(eq(users.id, userId));
  await endAllSessions(ctx, tx, userId);
  await tx.update(sessions).set({ userId: null }).where(eq(sessions.userId, userId));
  return { email, appleTokens: apples.map((row) => ctx.secrets.unseal(row.refreshTokenSealed)) };
}

/**
 * Call it after work for a runner that may have outlasted their erasure. Foreign keys refuse its
 * rows, and this removes the rest: files and rate limits. Returns whether they are erased.
 */
export async function tidyUpIfErased(ctx: Context, userId: string): Promise<boolean> {
  if ((await ctx.db.$count(users, eq(users.id, userId))) > 0) return false;
  await Promise.all([ctx.files.removeAllOf(userId), ctx.limits.forget(ctx.db, [userId])]);
  return true;
}
