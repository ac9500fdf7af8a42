import { ApiError, type operationsApi, type OutputOf } from '@lamppost/core';
import { deletions } from '../db/schema';
import { isOverdue } from '../deletion/deletions';
import type { Context } from '../platform/context';

export async function checkHealth(ctx: Context): Promise<OutputOf<typeof operationsApi.health>> {
  try {
    const overdueDeletions = await ctx.db.$count(deletions, isOverdue(ctx));
    return { status: overdueDeletions > 0 ? 'attention' : 'ok', overdueDeletions };
  } catch (err) {
    ctx.log.error({ err }, 'health check failed');
    throw new ApiError('unavailable', 'The database does not answer.');
  }
}
