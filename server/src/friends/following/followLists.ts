import { notFound, type Page, type Person } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement, type Statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { timeBound, type TimeBound } from '../../platform/paging';
import { agreesToListing, listsVisible, personJson, runnerVisible } from '../../visibility';
import { newestFirst, pageOfRunners, type ListRow } from './pages';
import type { Pair } from './pair';

/** No row means that the viewer may not see the list, and one without a person that it is empty. */
function listStatement(
  ownerColumn: string,
  personColumn: string,
): Statement<Pair & TimeBound, ListRow<Person> | { person: null }> {
  return statement(
    ({ viewerId, runnerId, boundAt, boundId }) => sql`
      select page.* from users owner left join lateral (
        select ${personJson(viewerId)} as person, link.created_at as since
        from follows link join users on users.id = link.${sql.identifier(personColumn)}
        where link.${sql.identifier(ownerColumn)} = owner.id and link.state = 'following'
          and ${runnerVisible(viewerId)}
          and (${agreesToListing()} or owner.id = ${viewerId} or users.id = ${viewerId})
          and ${newestFirst(personColumn, { boundAt, boundId })}
      ) page on true
      where owner.id = ${runnerId} and ${runnerVisible(viewerId, 'owner')} and ${listsVisible(viewerId, 'owner')}`,
  );
}

const LISTS = {
  followers: listStatement('followee_id', 'follower_id'),
  following: listStatement('follower_id', 'followee_id'),
};

export async function readFollowList(
  ctx: Context,
  list: keyof typeof LISTS,
  pair: Pair,
  cursor?: string,
): Promise<Page<Person>> {
  const rows = await LISTS[list](ctx.db, { ...pair, ...timeBound(cursor) });
  if (rows.length === 0) throw notFound('list');
  return pageOfRunners(
    rows.filter((row) => row.person !== null),
    ({ person }) => person,
  );
}
