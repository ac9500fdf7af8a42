import type { Page, RunView } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { statement, type Placeholders } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import { runViewColumns, toRunView, type RunViewRow } from '../runs/runView';
import { followeesOf, hasMuted, runnerVisible, runVisible } from '../visibility';

const PAGE_SIZE = 10;

// As a parameter, the limit would be unknown to the plan that each connection keeps.
const FETCHED = sql.raw(String(PAGE_SIZE + 1));

type Values = TimeBound & { viewerId: string };

/** Selects a runner's latest runs before the cursor. */
function latestRuns({ boundAt, boundId }: Placeholders<Values>, condition: SQL, limit: SQL): SQL {
  return sql`
    select runs.id, runs.started_at from runs
    where ${condition} and (runs.started_at, runs.id) < (${boundAt}::timestamptz, ${boundId}::uuid)
    order by runs.started_at desc, runs.id desc limit ${limit}`;
}

/** Selects the feed's runners, with the last run that each has for it, the most recent first. */
function sourcesByLastRun(values: Placeholders<Values>): SQL {
  const { viewerId } = values;
  const isShared = sql`runs.user_id = source.id and not runs.hidden
    and (runs.visibility <> 'private' or runs.user_id = ${viewerId})`;
  return sql`
    select source.id, run.started_at, run.id as run_id
    from (
      select id from (${followeesOf(viewerId)}) followee
      where ${hasMuted(viewerId, sql`followee.id`)} is false
      union all select ${viewerId}::uuid
    ) source, lateral (${latestRuns(values, isShared, sql`1`)}) run
    order by run.started_at desc, run.id desc`;
}

/**
 * Only the runners who ran last can be on a page. So it looks at one run of everyone, and closely
 * at those few alone, which keeps it quick for someone who follows thousands.
 */
const runsBefore = statement<Values, RunViewRow>((values) => {
  const { viewerId } = values;
  const isShown = sql`runs.user_id = users.id and not runs.hidden and ${runVisible(viewerId)}`;
  return sql`
    with recent as (
      select users.* from (${sourcesByLastRun(values)}) source join users using (id)
      where ${runnerVisible(viewerId)}
      order by source.started_at desc, source.run_id desc limit ${FETCHED}
    ),
    page as (
      select run.id from recent users, lateral (${latestRuns(values, isShown, FETCHED)}) run
      order by run.started_at desc, run.id desc limit ${FETCHED}
    )
    select ${runViewColumns(viewerId)}
    from page join runs using (id) join users on users.id = runs.user_id
    order by runs.started_at desc, runs.id desc`;
});

export async function readFeed(
  ctx: Context,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<RunView>> {
  const rows = await runsBefore(ctx.db, { viewerId, ...timeBound(cursor) });
  return toPage(rows.map(toRunView), PAGE_SIZE, ({ startedAt, id }) => [startedAt, id]);
}
