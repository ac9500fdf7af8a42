import type { LoggedAction, Page } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { moderationActions } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';

const PAGE_SIZE = 50;

type ActionRow = Omit<LoggedAction, 'moderatorEmail'> & { emailSealed: Buffer | null };

const selectActions = statement<TimeBound, ActionRow>(
  ({ boundAt, boundId }) => sql`
    select actions.id, actions.created_at as "createdAt", actions.action,
      actions.target_type as "targetType", moderators.email_sealed as "emailSealed",
      coalesce(stations.name, runs.title, comments.text, users.display_name) as "targetText"
    from moderation_actions actions
    left join users moderators on moderators.id = actions.moderator_id
    left join moderation_cases cases on cases.id = actions.case_id
    left join stations on stations.id = cases.station_id
    left join runs on runs.id = cases.run_id
    left join comments on comments.id = cases.comment_id
    left join users on users.id = cases.runner_id
    where (actions.created_at, actions.id) < (${boundAt}, ${boundId})
    order by actions.created_at desc, actions.id desc
    limit ${PAGE_SIZE + 1}`,
);

/** In the action's own transaction, so that neither happens without the other. */
export async function logAction(
  ctx: Context,
  tx: Transaction,
  entry: Omit<typeof moderationActions.$inferInsert, 'id' | 'createdAt'>,
): Promise<void> {
  await tx.insert(moderationActions).values({ ...entry, createdAt: ctx.clock.now() });
}

export async function readActionLog(
  ctx: Context,
  cursor: string | undefined,
): Promise<Page<LoggedAction>> {
  const rows = await selectActions(ctx.db, timeBound(cursor));
  const actions = rows.map(({ emailSealed, ...action }) => ({
    ...action,
    moderatorEmail: emailSealed && ctx.secrets.unseal(emailSealed),
  }));
  return toPage(actions, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}
