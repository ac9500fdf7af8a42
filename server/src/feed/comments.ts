import { ApiError, MINUTE_MS, type Page, type RunComment } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { transaction } from '../db/database';
import { statement } from '../db/statement';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Limit } from '../platform/limits';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import { commentVisible, holdRunner, runnerJson } from '../visibility';
import { recountReactions } from './recount';
import { ownerOfVisibleRun, type RunAndViewer } from './visibleRun';

const PAGE_SIZE = 20;

const COMMENTS: Limit = {
  name: 'comments',
  points: 60,
  windowMs: 10 * MINUTE_MS,
  refusal: 'That was a lot of comments in a short time.',
};

type Draft = Pick<RunComment, 'id' | 'text'>;

const selectComments = sql`
  select comments.id, comments.text, comments.created_at as "createdAt", ${runnerJson()} as author
  from comments join users on users.id = comments.user_id`;

const commentsBefore = statement<RunAndViewer & TimeBound & { ownerId: string }, RunComment>(
  ({ runId, viewerId, ownerId, boundAt, boundId }) => sql`
    ${selectComments}
    where comments.run_id = ${runId}
      and (comments.created_at, comments.id) < (${boundAt}::timestamptz, ${boundId}::uuid)
      and ${commentVisible(viewerId, ownerId)}
    order by comments.created_at desc, comments.id desc
    limit ${PAGE_SIZE + 1}`,
);

const insertComment = statement<RunAndViewer & Draft & { now: Date }>(
  ({ id, runId, viewerId, text, now }) => sql`
    insert into comments (id, run_id, user_id, text, created_at)
    select ${id}::uuid, runs.id, ${viewerId}::uuid, ${text}::text, ${now}::timestamptz
    from runs
    where runs.id = ${runId} and not exists (select from deleted_comments gone where gone.id = ${id})
    on conflict do nothing returning id`,
);

const findOwnComment = statement<RunAndViewer & Draft, RunComment>(
  ({ id, runId, viewerId, text }) => sql`
    ${selectComments}
    where comments.id = ${id} and comments.run_id = ${runId}
      and comments.user_id = ${viewerId} and comments.text = ${text} and not comments.hidden`,
);

export async function listComments(
  ctx: Context,
  viewerId: string,
  runId: string,
  cursor: string | undefined,
): Promise<Page<RunComment>> {
  const ownerId = await ownerOfVisibleRun(ctx.db, { viewerId, runId });
  const rows = await commentsBefore(ctx.db, { viewerId, runId, ownerId, ...timeBound(cursor) });
  return toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function addComment(
  ctx: Context,
  viewerId: string,
  runId: string,
  draft: Draft,
): Promise<RunComment> {
  await ctx.limits.charge(COMMENTS, viewerId);
  const values = { ...draft, viewerId, runId };

  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, viewerId);
    const userId = await ownerOfVisibleRun(tx, values);
    await recountReactions(tx, [runId], async () => {
      const inserted = await insertComment(tx, { ...values, now: new Date(ctx.clock.now()) });
      if (inserted.length === 0) return;
      await notify(ctx, tx, {
        kind: 'comment',
        userId,
        actorId: viewerId,
        runId,
        commentId: draft.id,
      });
    });

    const [comment] = await findOwnComment(tx, values);
    if (!comment) throw new ApiError('conflict', 'This comment is no longer there.');
    return comment;
  });
}
