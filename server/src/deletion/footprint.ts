import type { Footprint } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Queryable } from '../db/database';
import { statement } from '../db/statement';

// From the rows themselves: the stored counts of a runner who is away are all zero.
const countFootprint = statement<{ userId: string }, Footprint>(({ userId }) => {
  const count = (rows: SQL): SQL => sql`(select count(*) from ${rows})`;
  const theirs = (table: SQL): SQL => count(sql`${table} where user_id = ${userId}`);
  const received = (table: SQL): SQL =>
    count(sql`runs join ${table} given on given.run_id = runs.id join users on users.id = given.user_id
      where runs.user_id = ${userId} and users.id <> ${userId} and users.present`);
  const follows = (own: SQL, other: SQL): SQL =>
    count(sql`follows join users on users.id = ${other}
      where ${own} = ${userId} and state = 'following' and users.present`);

  return sql`
    select json_build_object(
      'runs', ${theirs(sql`runs`)},
      'leaderboardEntries', (
        select count(distinct (station_id, week_key)) from runs
        where user_id = ${userId} and credited_m > 0 and not hidden
      ),
      'cheersGiven', ${theirs(sql`cheers`)},
      'commentsWritten', ${theirs(sql`comments`)},
      'cheersReceived', ${received(sql`cheers`)},
      'commentsReceived', ${received(sql`(select * from comments where not hidden)`)},
      'followers', ${follows(sql`followee_id`, sql`follower_id`)},
      'following', ${follows(sql`follower_id`, sql`followee_id`)},
      'cards', ${count(sql`cards where user_id = ${userId} and state = 'ready'`)}
    ) as goes, json_build_object(
      'stations', ${count(sql`stations where founder_id = ${userId}`)},
      'reports', ${count(sql`reports where reporter_id = ${userId}`)}
    ) as stays`;
});

export async function readFootprint(db: Queryable, userId: string): Promise<Footprint> {
  return onlyRow(await countFootprint(db, { userId }));
}
