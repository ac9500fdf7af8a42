import type { InboxItem, Page } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { inboxes } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import {
  commentVisible,
  followState,
  isFollowing,
  personJson,
  runnerVisible,
  type RunnerId,
} from '../visibility';

const PAGE_SIZE = 30;
const MOST_UNREAD_COUNTED = 100;

/** The viewer's notifications, as `n`, for as long as what each tells of still holds. */
function standing(viewer: RunnerId): SQL {
  const actor = sql`n.actor_id`;
  return sql`
    from notifications n
      left join users on users.id = n.actor_id left join comments on comments.id = n.comment_id
    where n.user_id = ${viewer} and (n.actor_id is null or ${runnerVisible(viewer)}) and case n.kind
      when 'identifierTaken' then true
      when 'numberExpiring' then (
        select remind_at is null from identifiers where user_id = ${viewer} and kind = 'phone'
      )
      when 'follow' then ${isFollowing(actor, viewer)}
      when 'request' then ${followState(actor, viewer)} <> 'none'
      when 'approval' then ${isFollowing(viewer, actor)}
      when 'cheer' then (select true from cheers where run_id = n.run_id and user_id = n.actor_id)
      when 'comment' then ${commentVisible(viewer, viewer)}
    end`;
}

function isUnread(viewer: RunnerId): SQL {
  return sql`n.created_at > coalesce((select read_through from inboxes where user_id = ${viewer}), '-infinity')`;
}

const selectPage = statement<{ viewerId: string } & TimeBound, InboxItem>(
  ({ viewerId, boundAt, boundId }) => sql`
    select n.id, n.kind, n.run_id as "runId", n.created_at as "createdAt", ${isUnread(viewerId)} as unread,
      case when n.actor_id is not null then ${personJson(viewerId)} end as actor,
      coalesce(comments.text, (select title from runs where runs.id = n.run_id)) as excerpt
    ${standing(viewerId)} and (n.created_at, n.id) < (${boundAt}, ${boundId})
    order by n.created_at desc, n.id desc limit ${PAGE_SIZE + 1}`,
);

const selectUnread = statement<{ viewerId: string }, { count: number }>(
  ({ viewerId }) => sql`
    select count(*) from (
      select ${standing(viewerId)} and ${isUnread(viewerId)} limit ${MOST_UNREAD_COUNTED}
    ) unread`,
);

export async function readInbox(
  ctx: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<InboxItem>> {
  const rows = await selectPage(ctx.db, { viewerId, ...timeBound(cursor) });
  return toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function countUnread(ctx: Context, viewerId: string): Promise<{ count: number }> {
  return onlyRow(await selectUnread(ctx.db, { viewerId }));
}

export async function markRead(ctx: Context, userId: string, through: number): Promise<void> {
  await ctx.db
    .insert(inboxes)
    .values({ userId, readThrough: Math.min(through, ctx.clock.now()) })
    .onConflictDoUpdate({
      target: inboxes.userId,
      set: { readThrough: sql`greatest(inboxes.read_through, excluded.read_through)` },
    });
}
