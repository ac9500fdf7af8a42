import { notFound, type Page, type RunView } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import { runnerVisible, runVisible } from '../visibility';
import { runViewColumns, toRunView, type RunViewRow } from './runView';

const PAGE_SIZE = 20;

/** Whose runs, seen by whom. */
export interface Who {
  viewerId: string;
  runnerId: string;
}

const visibleRuns = statement<Who & TimeBound, RunViewRow>(
  ({ viewerId, runnerId, boundAt, boundId }) => sql`
    select ${runViewColumns(viewerId)}
    from runs join users on users.id = runs.user_id
    where runs.user_id = ${runnerId} and (runs.started_at, runs.id) < (${boundAt}, ${boundId})
      and ${runVisible(viewerId)}
    order by runs.started_at desc, runs.id desc
    limit ${sql.raw(String(PAGE_SIZE + 1))}`,
);

const visibleRunner = statement<Who>(
  ({ viewerId, runnerId }) =>
    sql`select from users where id = ${runnerId} and ${runnerVisible(viewerId)}`,
);

export async function listRunsOf(ctx: Context, who: Who, cursor?: string): Promise<Page<RunView>> {
  const rows = await visibleRuns(ctx.db, { ...who, ...timeBound(cursor) });
  if (rows.length === 0 && (await visibleRunner(ctx.db, who)).length === 0) {
    throw notFound('runner');
  }
  return toPage(rows.map(toRunView), PAGE_SIZE, ({ startedAt, id }) => [startedAt, id]);
}
