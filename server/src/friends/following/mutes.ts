import { ApiError } from '@lamppost/core';
import { and, eq } from 'drizzle-orm';
import { mutes } from '../../db/schema';
import type { Context } from '../../platform/context';
import { changePair, type Pair } from './pair';

export function mute(ctx: Context, pair: Pair): Promise<void> {
  const { viewerId: muterId, runnerId: mutedId } = pair;
  if (muterId === mutedId) throw new ApiError('invalid', 'You can’t mute yourself.');
  return changePair(ctx, pair, (tx) =>
    tx.insert(mutes).values({ muterId, mutedId, createdAt: ctx.clock.now() }).onConflictDoNothing(),
  );
}

export async function unmute(ctx: Context, { viewerId, runnerId }: Pair): Promise<void> {
  await ctx.db.delete(mutes).where(and(eq(mutes.muterId, viewerId), eq(mutes.mutedId, runnerId)));
}
