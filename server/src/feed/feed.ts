import type { Page, RunView } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import { runViewColumns, toRunView, type RunViewRow } from '../runs/runView';
import { followeesOf, hasMuted, runVisible } from '../visibility';

const PAGE_SIZE = 10;

// As a parameter, the limit would be unknown to the plan that each connection keeps.
const FETCHED = sql.raw(String(PAGE_SIZE + 1));

/**
 * Only the runners with the latest runs can be on a page. So it looks at one run of each, and at
 * more of those few alone, which keeps it quick for someone who follows thousands.
 */
const runsBefore = statement<TimeBound & { viewerId: string }, RunViewRow>(
  ({ viewerId, boundAt, boundId }) => {
    const latestOfRunner = sql`
      select runs.id, runs.started_at from runs
      where runs.user_id = users.id
        and (runs.started_at, runs.id) < (${boundAt}::timestamptz, ${boundId}::uuid)
        and not runs.hidden and ${runVisible(viewerId)}
      order by runs.started_at desc, runs.id desc`;

    return sql`
      with sources as (
        select id from (${followeesOf(viewerId)}) followee
        where not ${hasMuted(viewerId, sql`followee.id`)}
        union all select ${viewerId}::uuid
      ),
      recent as (
        select users.id
        from sources join users using (id), lateral (${latestOfRunner} limit 1) run
        order by run.started_at desc, run.id desc limit ${FETCHED}
      ),
      page as (
        select run.id
        from recent join users using (id), lateral (${latestOfRunner} limit ${FETCHED}) run
        order by run.started_at desc, run.id desc limit ${FETCHED}
      )
      select ${runViewColumns(viewerId)}
      from page join runs using (id) join users on users.id = runs.user_id
      order by runs.started_at desc, runs.id desc`;
  },
);

export async function readFeed(
  ctx: Context,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<RunView>> {
  const rows = await runsBefore(ctx.db, { viewerId, ...timeBound(cursor) });
  return toPage(rows.map(toRunView), PAGE_SIZE, ({ startedAt, id }) => [startedAt, id]);
}
