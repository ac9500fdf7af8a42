import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { notifying, pushNotice, type Notice } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import { counting } from './counts';

/**
 * Turns a returning runner's follows into requests wherever followers are approved, since nobody
 * could remove them while they were out of sight. Call it after the change of their standing.
 */
export async function askToFollowAgain(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const request = { kind: 'request', userId: sql`followee_id`, actorId: userId } as const;
  const told = await tx.execute<{ notice: Notice }>(sql`
    with asked as (
      update follows set state = 'requested' from users follower, users followee
      where follower_id = ${userId} and follower.id = follower_id and followee.id = followee_id
        and state = 'following' and followee.follow_policy is distinct from 'anyone'
      returning follower_id, followee_id, follower.present and followee.present as was_counted
    ), counted as (${counting(sql`select * from asked where was_counted`, -1)})
    ${notifying(sql`asked`, request, new Date(ctx.clock.now()))}`);
  for (const { notice } of told.rows) tx.afterCommit(() => pushNotice(ctx, notice));
}
