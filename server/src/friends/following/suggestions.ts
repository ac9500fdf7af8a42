import { DAY_MS, type Suggestion } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { followState, hasMuted, runCounted, runnerListed, runVisible } from '../../visibility';
import { flattened, introducedColumns, type IntroducedRow } from './followedBy';

const MOST_SUGGESTIONS = 12;
const LATEST_FOLLOWS_ASKED = 100;
const STATION_MEMORY_MS = 28 * DAY_MS;

const selectSuggestions = statement<
  { viewerId: string; since: Date },
  IntroducedRow & Pick<Suggestion, 'stationName'>
>(
  ({ viewerId, since }) => sql`
    with friends as (
      select users.id from follows join users on users.id = followee_id
      where follower_id = ${viewerId} and state = 'following' and ${runnerListed(viewerId)}
      order by follows.created_at desc limit ${LATEST_FOLLOWS_ASKED}
    ), reasons as (
      select theirs.id, null as station_name from friends, lateral (
        select followee_id as id from follows where follower_id = friends.id and state = 'following'
        order by created_at desc limit ${LATEST_FOLLOWS_ASKED}
      ) theirs
      union all
      select distinct users.id, stations.name
      from stations join runs on runs.station_id = stations.id join users on users.id = runs.user_id
      where stations.status = 'active' and stations.id in (
          select station_id from runs where user_id = ${viewerId} and started_at >= ${since}
        )
        and runs.started_at >= ${since} and ${runCounted()} and ${runVisible(viewerId)}
    ), best as (
      select id, count(*) as weight, min(station_name) as station_name from reasons join users using (id)
      where id <> ${viewerId} and ${runnerListed(viewerId)}
        and ${followState(viewerId, sql`users.id`)} = 'none' and not ${hasMuted(viewerId, sql`users.id`)}
        and not exists (select from contact_dismissals where user_id = ${viewerId} and dismissed_id = users.id)
      group by id order by weight desc, id limit ${MOST_SUGGESTIONS}
    )
    select ${introducedColumns(viewerId)}, station_name as "stationName"
    from best join users using (id) order by weight desc, id`,
);

export async function suggestRunners(
  ctx: Context,
  viewerId: string,
): Promise<{ items: Suggestion[] }> {
  const since = new Date(ctx.clock.now() - STATION_MEMORY_MS);
  return { items: (await selectSuggestions(ctx.db, { viewerId, since })).map(flattened) };
}
