import { notFound } from '@lamppost/core';
import { and, eq, sql } from 'drizzle-orm';
import { contactDismissals } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { heldPresent, runnerVisible } from '../../visibility';

const insertDismissal = statement<{ userId: string; runnerId: string }>(
  ({ userId, runnerId }) => sql`
    with runner as (
      select id from users
      where id = ${runnerId} and ${runnerVisible(userId)} and ${heldPresent(userId)}
      for key share
    ), dismissal as (
      insert into contact_dismissals (user_id, dismissed_id) select ${userId}, id from runner
      on conflict do nothing
    )
    select from runner`,
);

export async function dismissMatch(ctx: Context, userId: string, runnerId: string): Promise<void> {
  const found = await insertDismissal(ctx.db, { userId, runnerId });
  if (found.length === 0) throw notFound('runner');
}

export async function undoDismissal(ctx: Context, userId: string, runnerId: string): Promise<void> {
  await ctx.db
    .delete(contactDismissals)
    .where(and(eq(contactDismissals.userId, userId), eq(contactDismissals.dismissedId, runnerId)));
}
