import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { isPresent } from '../../visibility';

// Every writer locks in one order: runners, its quota, follows by their key, counts by runner.

/**
 * The body of a CTE that moves both runners' counts by `step` for each row of `follows`, which
 * selects the `follower_id` and `followee_id` of follows between present runners.
 */
export function counting(follows: SQL, step: 1 | -1): SQL {
  const by = sql.raw(String(step));
  return sql`
    insert into follow_counts as counts (user_id, follower_count, following_count)
    select side.user_id, sum(side.followers), sum(side.following)
    from (${follows}) changed, lateral (
      values (changed.followee_id, ${by}, 0), (changed.follower_id, 0, ${by})
    ) side (user_id, followers, following)
    group by side.user_id order by side.user_id
    on conflict (user_id) do update set
      follower_count = counts.follower_count + excluded.follower_count,
      following_count = counts.following_count + excluded.following_count`;
}

function countFollows(own: SQL, other: SQL): SQL {
  return sql`(
    select count(*) from follows
    where ${own} = users.id and state = 'following' and users.present and ${isPresent(other)}
  )`;
}

/** Recounts a runner and all on the other end of their follows, once their presence has changed. */
export async function recountFollowsAround(tx: Transaction, userId: string): Promise<void> {
  // Locking is a statement of its own, so that the recount sees every write that it waited for.
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into follow_counts as counts (user_id, follower_count, following_count)
    select id, 0, 0 from (
      select id from users where id = ${userId}
      union select followee_id from follows where follower_id = ${userId} and state <> 'barred'
      union select follower_id from follows where followee_id = ${userId} and state <> 'barred'
    ) around order by id
    on conflict (user_id) do update set follower_count = counts.follower_count
    returning user_id as id`);
  await tx.execute(sql`
    update follow_counts set
      follower_count = ${countFollows(sql`followee_id`, sql`follower_id`)},
      following_count = ${countFollows(sql`follower_id`, sql`followee_id`)}
    from users
    where users.id = user_id and user_id = any(${sql.param(rows.map(({ id }) => id))})`);
}
