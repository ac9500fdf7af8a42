import {
  deletionReference,
  EARLY_ERASURE_REASONS,
  type EarlyErasureReason,
  type LoggedAction,
  type Page,
} from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { moderationActions } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';

const PAGE_SIZE = 50;

interface ActionRow extends Omit<LoggedAction, 'moderatorEmail'> {
  emailSealed: Buffer | null;
  deletionId: string | null;
  reason: EarlyErasureReason | null;
}

const selectActions = statement<TimeBound, ActionRow>(
  ({ boundAt, boundId }) => sql`
    select actions.id, actions.created_at as "createdAt", actions.action,
      actions.target_type as "targetType", moderators.email_sealed as "emailSealed",
      actions.deletion_id as "deletionId", actions.reason,
      coalesce(stations.name, runs.title, comments.text, users.display_name) as "targetText"
    from (
      select id, created_at, moderator_id, action, target_type, case_id,
        null::uuid as deletion_id, null::text as reason
      from moderation_actions
      union all select id, created_at, moderator_id, action, 'deletion', null, deletion_id, reason
      from deletion_actions
    ) actions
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

function targetTextOf({ deletionId, reason, targetText }: ActionRow): string | null {
  if (deletionId === null) return targetText;
  const reference = deletionReference(deletionId);
  return reason === null ? reference : `${reference}: ${EARLY_ERASURE_REASONS[reason]}`;
}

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
  const actions = rows.map((row) => ({
    ...row,
    targetText: targetTextOf(row),
    moderatorEmail: row.emailSealed && ctx.secrets.unseal(row.emailSealed),
  })) as LoggedAction[];
  return toPage(actions, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}
