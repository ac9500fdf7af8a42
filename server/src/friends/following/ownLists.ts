import type { IntroducedPerson, Page, Person, Runner } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { timeBound, type TimeBound } from '../../platform/paging';
import { runnerJson, runnerVisible } from '../../visibility';
import { flattened, introducedColumns, type IntroducedRow } from './followedBy';
import { newestFirst, pageOfRunners, type ListRow } from './pages';

type Values = { viewerId: string } & TimeBound;

const selectRequests = statement<Values, ListRow<Person> & IntroducedRow & { total: number }>(
  ({ viewerId, boundAt, boundId }) => {
    const waiting = sql`from follows link join users on users.id = link.follower_id
      where link.followee_id = ${viewerId} and link.state = 'requested' and ${runnerVisible(viewerId)}`;
    return sql`
      select ${introducedColumns(viewerId)}, link.created_at as since, (select count(*) ${waiting}) as total
      ${waiting} and ${newestFirst('follower_id', { boundAt, boundId })}`;
  },
);

export async function readRequests(
  ctx: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<IntroducedPerson> & { total: number }> {
  const rows = await selectRequests(ctx.db, { viewerId, ...timeBound(cursor) });
  return { ...pageOfRunners(rows, flattened), total: rows[0]?.total ?? 0 };
}

const SHUT_OUT = {
  muted: statement<Values, ListRow<Runner>>(
    ({ viewerId, boundAt, boundId }) => sql`
      select ${runnerJson()} as person, link.created_at as since
      from mutes link join users on users.id = link.muted_id
      where link.muter_id = ${viewerId} and ${runnerVisible(viewerId)}
        and ${newestFirst('muted_id', { boundAt, boundId })}`,
  ),
  // A runner who blocks back stays in this list, since dropping out would give that away. One who
  // blocked first stays out of it, like an account that is gone.
  blocked: statement<Values, ListRow<Runner>>(
    ({ viewerId, boundAt, boundId }) => sql`
      select ${runnerJson()} as person, link.created_at as since
      from blocks link join users on users.id = link.blocked_id
      where link.blocker_id = ${viewerId} and users.present and not exists (
          select from blocks theirs
          where theirs.blocker_id = users.id and theirs.blocked_id = ${viewerId}
            and theirs.created_at < link.created_at
        )
        and ${newestFirst('blocked_id', { boundAt, boundId })}`,
  ),
};

export async function readShutOut(
  ctx: Context,
  list: keyof typeof SHUT_OUT,
  viewerId: string,
  cursor?: string,
): Promise<Page<Runner>> {
  const rows = await SHUT_OUT[list](ctx.db, { viewerId, ...timeBound(cursor) });
  return pageOfRunners(rows, ({ person }) => person);
}
