import { sql } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { notifying, pushNotice, type Notice } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import { holdRunner } from '../../visibility';
import { counting } from './counts';

/** Approves one runner's request, or without a runner all that the viewer can see waiting. */
export function approve(ctx: Context, viewerId: string, runnerId?: string): Promise<void> {
  const waiting = sql`followee_id = ${viewerId} and state = 'requested'`;
  const now = new Date(ctx.clock.now());

  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, viewerId);
    const askers = await tx.execute<{ id: string }>(sql`
      select id from users join follows on follower_id = id
      where present and ${waiting} and ${runnerId === undefined || sql`id = ${runnerId}`}
      order by id for share of users`);

    const told = await tx.execute<{ notice: Notice }>(sql`
      with locked as (
        select follower_id from follows
        where ${waiting} and follower_id = any(${sql.param(askers.rows.map(({ id }) => id))})
        order by follower_id for update
      ), approved as (
        update follows set state = 'following', created_at = ${now}
        where ${waiting} and follower_id in (select follower_id from locked) returning *
      ), counted as (${counting(sql`select * from approved`, 1)})
      ${notifying(sql`approved`, { kind: 'approval', userId: sql`follower_id`, actorId: viewerId }, now)}`);
    for (const { notice } of told.rows) tx.afterCommit(() => pushNotice(ctx, notice));
  });
}
