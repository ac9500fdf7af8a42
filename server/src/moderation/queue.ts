import type { CaseState, ModerationCase, Page } from '@lamppost/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { moderationCases } from '../db/schema';
import { statement, type Statement } from '../db/statement';
import type { Context } from '../platform/context';
import { timeBound, toPage, type TimeBound } from '../platform/paging';
import { reportsJson, targetJson } from './caseJson';

const PAGE_SIZE = 20;

function selectCases(
  beyond: SQL,
  direction: SQL,
): Statement<TimeBound & { state: CaseState }, ModerationCase> {
  return statement(
    ({ state, boundAt, boundId }) => sql`
      select cases.id, cases.state, cases.since, ${targetJson} as target, ${reportsJson} as reports,
        (select count(*) from reports where reports.case_id = cases.id) as "reportCount"
      from moderation_cases cases
      where cases.state = ${state} and (cases.since, cases.id) ${beyond} (${boundAt}, ${boundId})
      order by cases.since ${direction}, cases.id ${direction}
      limit ${PAGE_SIZE + 1}`,
  );
}

const SELECT_CASES = {
  oldestFirst: selectCases(sql`>`, sql`asc`),
  newestFirst: selectCases(sql`<`, sql`desc`),
};

export async function readQueue(
  ctx: Context,
  state: CaseState,
  cursor: string | undefined,
): Promise<Page<ModerationCase> & { total: number }> {
  const order = state === 'open' ? 'oldestFirst' : 'newestFirst';
  const rows = await SELECT_CASES[order](ctx.db, { state, ...timeBound(cursor, order) });
  const total = await ctx.db.$count(moderationCases, eq(moderationCases.state, state));
  return { ...toPage(rows, PAGE_SIZE, ({ since, id }) => [since, id]), total };
}
