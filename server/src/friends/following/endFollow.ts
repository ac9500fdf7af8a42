import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { counting } from './counts';
import { changePair, type Pair } from './pair';

function endFollow(ctx: Context, pair: Pair, which: SQL): Promise<void> {
  return changePair(ctx, pair, (tx, { present }) =>
    tx.execute(sql`
      with ended as (delete from follows where ${which} and state <> 'barred' returning *)
      ${counting(sql`select * from ended where state = 'following' and ${present}`, -1)}`),
  );
}

const between = (followerId: string, followeeId: string): SQL =>
  sql`follower_id = ${followerId} and followee_id = ${followeeId}`;

export function unfollow(ctx: Context, pair: Pair): Promise<void> {
  return endFollow(ctx, pair, between(pair.viewerId, pair.runnerId));
}

export function removeFollower(ctx: Context, pair: Pair): Promise<void> {
  return endFollow(ctx, pair, between(pair.runnerId, pair.viewerId));
}

/** A request that was approved meanwhile, perhaps on another phone, stays approved. */
export function decline(ctx: Context, pair: Pair): Promise<void> {
  return endFollow(
    ctx,
    pair,
    sql`${between(pair.runnerId, pair.viewerId)} and state = 'requested'`,
  );
}
