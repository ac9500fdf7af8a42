import { nameQueriesOf, type IntroducedPerson, type NameQueries } from '@lamppost/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { inSearchSample } from '../../db/schema';
import { statement, type Placeholders, type Statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { personJson, runnerListed } from '../../visibility';
import { flattened, introducedColumns, type IntroducedRow } from './followedBy';

const MOST_RESULTS = 20;

const FIT = { whole: 0, begun: 1, near: 2 } satisfies Record<keyof NameQueries, number>;

type Found = IntroducedRow & { fit: number };

const literal = (value: number): SQL => sql.raw(String(value));

// Behind a subquery, the planner cannot see the name, and so plans once instead of for each search.
const matches = (query: Placeholder): SQL => sql`search_name @@ (select ${query}::tsquery)`;

const COLUMNS = sql`id, display_name, avatar_id, follow_policy, listed, present`;

type Values = NameQueries & { viewerId: string };

const fitOf = ({ whole, begun }: Placeholders<Values>): SQL => sql`case
  when ${matches(whole)} then ${literal(FIT.whole)}
  when ${matches(begun)} then ${literal(FIT.begun)} else ${literal(FIT.near)} end`;

const strangers = (fit: SQL, condition: SQL): SQL => sql`
  select ${COLUMNS}, false, ${fit} as fit from users
  where ${condition} and id <> all(array(select id from connected))`;

/** A few letters may match thousands, so each step is taken only if the list is not yet full. */
function stepByStep({ whole, begun, near }: Placeholders<Values>): SQL {
  const steps = [
    strangers(literal(FIT.whole), matches(whole)),
    strangers(literal(FIT.begun), sql`${matches(begun)} and not ${matches(whole)}`),
    strangers(literal(FIT.near), sql`${matches(near)} and not ${matches(begun)}`),
  ].flatMap((step) => [sql`${step} and ${inSearchSample}`, sql`${step} and not ${inSearchSample}`]);
  return sql.join(steps, sql` union all `);
}

/** Two long words match few, and would take every step. */
function allAtOnce(values: Placeholders<Values>): SQL {
  return sql`(${strangers(fitOf(values), matches(values.near))} order by fit)`;
}

// `found` is planned as if read to its end, which takes the indexes, but read only up to the limit.
function searchStatement(strangersOf: typeof allAtOnce): Statement<Values, Found> {
  return statement((values) => {
    const { viewerId, near } = values;
    // No follow links a stranger with the viewer, and a null viewer spares the two look-ups.
    const person = personJson(sql`(case when is_connected then ${viewerId}::uuid end)`);
    return sql`
      with connected as materialized (
        select ${COLUMNS}, true as is_connected, ${fitOf(values)} as fit
        from users where id = any(array(
          select followee_id from follows where follower_id = ${viewerId}
          union all select follower_id from follows where followee_id = ${viewerId}
        )) and (${matches(near)}) is true
      ), found as materialized (select * from connected union all ${strangersOf(values)})
      select ${introducedColumns(viewerId, person)}, fit from found users
      where id <> ${viewerId} and ${runnerListed(viewerId)} is true
      limit ${literal(MOST_RESULTS + 1)}`;
  });
}

const TWO_LONG_WORDS = /\S{3} .*\S{3}/u;

const findAmongMany = searchStatement(stepByStep);
const findAmongFew = searchStatement(allAtOnce);

/** Among strangers, a guess at a typo comes last, whoever follows that runner. */
function distanceOf({ person, followedBy, fit }: Found): number {
  if (person.outgoing === 'following') return 0;
  if (person.outgoing !== 'none' || person.incoming !== 'none') return 1;
  return (fit === FIT.near ? 4 : 2) + Number(!followedBy);
}

function byRank(one: Found, other: Found): number {
  return (
    distanceOf(one) - distanceOf(other) ||
    one.fit - other.fit ||
    one.person.displayName.localeCompare(other.person.displayName)
  );
}

export async function searchRunners(
  ctx: Context,
  viewerId: string,
  typed: string,
): Promise<{ items: IntroducedPerson[]; hasMore: boolean }> {
  const queries = nameQueriesOf(typed);
  const find = TWO_LONG_WORDS.test(typed) ? findAmongFew : findAmongMany;
  const rows = queries ? await find(ctx.db, { viewerId, ...queries }) : [];
  return {
    items: rows.slice(0, MOST_RESULTS).sort(byRank).map(flattened),
    hasMore: rows.length > MOST_RESULTS,
  };
}
