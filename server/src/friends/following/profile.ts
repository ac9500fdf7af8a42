import { notFound, type RunnerProfile } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { hasMuted, listsVisible, runnerVisible } from '../../visibility';
import { flattened, introducedColumns, type IntroducedRow } from './followedBy';
import type { Pair } from './pair';

type ProfileRow = IntroducedRow &
  Pick<RunnerProfile, 'followerCount' | 'followingCount' | 'showsLists' | 'muted'>;

const selectProfile = statement<Pair, ProfileRow>(
  ({ viewerId, runnerId }) => sql`
    select ${introducedColumns(viewerId)},
      coalesce(follower_count, 0) as "followerCount", coalesce(following_count, 0) as "followingCount",
      ${listsVisible(viewerId)} as "showsLists", ${hasMuted(viewerId, runnerId)} as muted
    from users left join follow_counts on user_id = id
    where id = ${runnerId} and ${runnerVisible(viewerId)}`,
);

export async function readProfile(ctx: Context, pair: Pair): Promise<RunnerProfile> {
  const [row] = await selectProfile(ctx.db, pair);
  if (!row) throw notFound('runner');
  return flattened(row);
}
