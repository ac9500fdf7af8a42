import { nameQueriesOf, type IntroducedPerson, type NameQueries } from '@lamppost/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { inSearchSample } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { personJson, runnerListed } from '../../visibility';
import { flattened, introducedColumns, type IntroducedRow } from './followedBy';

const MOST_RESULTS = 20;

const FIT = { whole: 0, begun: 1, near: 2 } satisfies Record<keyof NameQueries, number>;

type Found = IntroducedRow & { fit: keyof NameQueries };

// Behind a subquery, the planner cannot see the name, and so plans once instead of for each search.
const matches = (query: Placeholder): SQL => sql`search_name @@ (select ${query}::tsquery)`;

const COLUMNS = sql`id, display_name, avatar_id, follow_policy, listed, present`;

function strangers(fit: keyof NameQueries, condition: SQL): SQL {
  const select = sql`select ${COLUMNS}, false, '${sql.raw(fit)}' from users
    where ${condition} and id <> all(array(select id from connected))`;
  return sql`${select} and ${inSearchSample} union all ${select} and not ${inSearchSample}`;
}

/** No follow links a stranger with the viewer, and a null viewer spares the two look-ups. */
const foundPerson = (viewerId: Placeholder): SQL =>
  personJson(sql`(case when is_connected then ${viewerId}::uuid end)`);

// `found` is planned as if read to its end, which takes the indexes, but read only up to the limit.
const findByName = statement<{ viewerId: string } & NameQueries, Found>(
  ({ viewerId, whole, begun, near }) => sql`
    with connected as materialized (
      select ${COLUMNS}, true as is_connected,
        case when ${matches(whole)} then 'whole' when ${matches(begun)} then 'begun' else 'near' end as fit
      from users where id = any(array(
        select followee_id from follows where follower_id = ${viewerId}
        union all select follower_id from follows where followee_id = ${viewerId}
      )) and (${matches(near)}) is true
    ), found as materialized (
      select * from connected
      union all ${strangers('whole', matches(whole))}
      union all ${strangers('begun', sql`${matches(begun)} and not ${matches(whole)}`)}
      union all ${strangers('near', sql`${matches(near)} and not ${matches(begun)}`)}
    )
    select ${introducedColumns(viewerId, foundPerson(viewerId))}, fit from found users
    where id <> ${viewerId} and ${runnerListed(viewerId)} is true
    limit ${sql.raw(String(MOST_RESULTS + 1))}`,
);

/** Among strangers, a guess at a typo comes last, whoever follows that runner. */
function distanceOf({ person, followedBy, fit }: Found): number {
  if (person.outgoing === 'following') return 0;
  if (person.outgoing !== 'none' || person.incoming !== 'none') return 1;
  return (fit === 'near' ? 4 : 2) + Number(!followedBy);
}

function byRank(one: Found, other: Found): number {
  return (
    distanceOf(one) - distanceOf(other) ||
    FIT[one.fit] - FIT[other.fit] ||
    one.person.displayName.localeCompare(other.person.displayName)
  );
}

export async function searchRunners(
  ctx: Context,
  viewerId: string,
  typed: string,
): Promise<{ items: IntroducedPerson[]; hasMore: boolean }> {
  const queries = nameQueriesOf(typed);
  const rows = queries ? await findByName(ctx.db, { viewerId, ...queries }) : [];
  return {
    items: rows.slice(0, MOST_RESULTS).sort(byRank).map(flattened),
    hasMore: rows.length > MOST_RESULTS,
  };
}
