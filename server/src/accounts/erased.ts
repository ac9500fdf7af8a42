import { ApiError } from '@lamppost/core';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import type { Context } from '../platform/context';

export const accountErased = (): ApiError =>
  new ApiError('erased', 'This account has been erased.');

/**
 * Call it after work for a runner that may have outlasted their erasure. Foreign keys refuse its
 * rows, and this removes the rest: files and rate limits. Returns whether they are erased.
 */
export async function tidyUpIfErased(ctx: Context, userId: string): Promise<boolean> {
  if ((await ctx.db.$count(users, eq(users.id, userId))) > 0) return false;
  await Promise.all([ctx.files.removeAllOf(userId), ctx.limits.forget(ctx.db, [userId])]);
  return true;
}
