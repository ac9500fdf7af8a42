import {
  notificationMessage,
  type NotificationKind,
  type NotificationSubject,
} from '@lamppost/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import type { Context } from '../platform/context';
import { rooms } from '../platform/sockets';
import { runnerJson, runnerVisible } from '../visibility';

/** For this long, the same runner doing the same thing again is no news. */
const QUIET_PERIOD = sql`interval '30 days'`;

interface Occasion<Value> {
  kind: NotificationKind | Value;
  /** Who is told. */
  userId: string | Value;
  actorId?: string | Value;
  runId?: string | Value;
  commentId?: string | Value;
}

/** A notification that was stored and is still to be pushed. */
export type Notice = NotificationSubject & { userId: string };

/**
 * The body of a CTE that notifies once for each row of `from`, and returns what is news as
 * `notice`. Nobody hears of their own doing, across a block, or of a kind that they switched off.
 */
export function notifying(
  from: SQL,
  { kind, userId, actorId, runId, commentId }: Occasion<SQLWrapper>,
  now: Date | SQLWrapper,
): SQL {
  return sql`
    insert into notifications as _n (user_id, kind, actor_id, run_id, comment_id, created_at)
    select _new.* from (
      select ${userId}::uuid as user_id, ${kind}::text as kind, ${actorId ?? null}::uuid as actor_id,
        ${runId ?? null}::uuid as run_id, ${commentId ?? null}::uuid as comment_id,
        ${now}::timestamptz as created_at
      from ${from}
    ) _new
    where not exists (
      select from inboxes _i where _i.user_id = _new.user_id and _new.kind = any(_i.switched_off)
    ) and (_new.actor_id is null or _new.actor_id <> _new.user_id and (
      select ${runnerVisible(sql`_new.user_id`, '_actor')} from users _actor where _actor.id = _new.actor_id
    ))
    on conflict on constraint notifications_once do update set created_at = excluded.created_at
      where _n.actor_id is null or _n.created_at <= excluded.created_at - ${QUIET_PERIOD}
    returning json_build_object(
      'userId', _n.user_id, 'kind', _n.kind, 'runId', _n.run_id,
      'actor', (select ${runnerJson('_actor')} from users _actor where _actor.id = _n.actor_id)
    ) as notice`;
}

/** Call it once the notice is committed. */
export function pushNotice(ctx: Context, notice: Notice | null): void {
  if (notice) ctx.sockets.to(rooms.runner(notice.userId)).emit('push', notificationMessage(notice));
}

/** Stores a notification, and pushes it when the transaction commits. */
export async function notify(
  ctx: Context,
  tx: Transaction,
  occasion: Occasion<never>,
): Promise<void> {
  const { rows } = await tx.execute<{ notice: Notice }>(
    notifying(sql`(select) _once`, occasion, new Date(ctx.clock.now())),
  );
  for (const { notice } of rows) tx.afterCommit(() => pushNotice(ctx, notice));
}
