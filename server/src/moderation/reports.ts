import {
  ApiError,
  DAY_MS,
  notFound,
  type NewReport,
  type TargetRef,
  type TargetType,
} from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { onlyRow, transaction, type Transaction } from '../db/database';
import { moderationCases, reports } from '../db/schema';
import { statement, type Statement } from '../db/statement';
import type { Context } from '../platform/context';
import type { Limit } from '../platform/limits';
import { commentVisible, holdRunner, runnerVisible, runVisible } from '../visibility';

const REPORTS: Limit = {
  name: 'reports',
  points: 30,
  windowMs: DAY_MS,
  refusal: 'You have sent many reports today.',
};

type FindTarget = Statement<{ viewerId: string; id: string }, { ownerId: string | null }>;

// Each finds the target if the viewer can see it, and keeps it from being deleted meanwhile.
const FIND_TARGET: Record<TargetType, FindTarget> = {
  // A station is nobody's: a founder cannot take theirs down, but may ask a moderator to.
  station: statement(
    ({ id }) => sql`
      select null as "ownerId" from stations where id = ${id} and status = 'active' for key share`,
  ),
  run: statement(
    ({ viewerId, id }) => sql`
      select users.id as "ownerId" from runs join users on users.id = runs.user_id
      where runs.id = ${id} and ${runVisible(viewerId)}
      for key share of runs`,
  ),
  comment: statement(
    ({ viewerId, id }) => sql`
      select users.id as "ownerId" from comments
      join users on users.id = comments.user_id
      join runs on runs.id = comments.run_id
      join users owners on owners.id = runs.user_id
      where comments.id = ${id} and ${commentVisible(viewerId, sql`owners.id`)}
        and ${runVisible(viewerId, 'runs', 'owners')}
      for key share of comments`,
  ),
  runner: statement(
    ({ viewerId, id }) => sql`
      select id as "ownerId" from users where id = ${id} and ${runnerVisible(viewerId)}
      for key share`,
  ),
};

/** A case that is already waiting keeps its place in the queue. */
async function openCase(
  tx: Transaction,
  { type, id }: TargetRef,
  now: number,
): Promise<typeof moderationCases.$inferSelect> {
  const column = `${type}Id` as const;
  const { state, since } = moderationCases;
  const rows = await tx
    .insert(moderationCases)
    .values({ targetType: type, [column]: id, state: 'open', since: now })
    .onConflictDoUpdate({
      target: moderationCases[column],
      set: {
        state: sql`case ${state} when 'kept' then excluded.state else ${state} end`,
        since: sql`case ${state} when 'kept' then excluded.since else ${since} end`,
      },
    })
    .returning();
  return onlyRow(rows);
}

export async function fileReport(
  ctx: Context,
  reporterId: string,
  { reason, ...target }: NewReport,
): Promise<void> {
  await ctx.limits.charge(REPORTS, reporterId);
  await transaction(ctx.db, async (tx) => {
    await holdRunner(tx, reporterId);
    const [found] = await FIND_TARGET[target.type](tx, { viewerId: reporterId, id: target.id });
    if (!found) throw notFound(target.type);
    if (found.ownerId === reporterId) throw new ApiError('forbidden', 'You can’t report yourself.');

    const createdAt = ctx.clock.now();
    const { id: caseId, state } = await openCase(tx, target, createdAt);
    // A moderator may have hidden the target since it was found.
    const status = state === 'hidden' ? 'actioned' : 'open';
    const { rowCount } = await tx
      .insert(reports)
      .values({ caseId, reporterId, reason, status, createdAt })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ApiError('conflict', `You have already reported this ${target.type}.`);
    }
  });
}
