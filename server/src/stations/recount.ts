import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { statement, type Placeholders } from '../db/statement';
import type { Context } from '../platform/context';
import { runCounted } from '../visibility';
import type { Board } from './checkIn';
import { announce } from './live';

/** Boards, as two lists of the same length. */
interface Scope {
  stationIds: string[];
  weekKeys: string[];
}

type Change = Board & { gainedRun: boolean };

const scopeOf = (boards: Board[]): Scope => ({
  stationIds: boards.map((board) => board.stationId),
  weekKeys: boards.map((board) => board.weekKey),
});

const scopeRows = ({ stationIds, weekKeys }: Placeholders<Scope>): SQL =>
  sql`select distinct * from unnest(${stationIds}::uuid[], ${weekKeys}::text[]) as _(station_id, week_key)`;

const BY_OPENNESS = sql`(array['private', 'followers', 'public'])`;
const openness = sql`array_position(${BY_OPENNESS}, runs.visibility)`;

const boardsOfRunner = statement<{ userId: string }, Board>(
  ({ userId }) => sql`
    select station_id as "stationId", week_key as "weekKey"
    from runs where user_id = ${userId} and station_id is not null and credited_m > 0
    union select station_id, week_key from leaderboard_entries where user_id = ${userId}`,
);

// A plain "for update" would wait for every uncommitted run that refers to the station.
const lockStations = statement<Scope>(
  ({ stationIds }) =>
    sql`select from stations where id = any(${stationIds}::uuid[]) order by id for no key update`,
);

const recountEntries = statement<Scope & { userId: string }, Change>(
  (values) => sql`
    with scope as (${scopeRows(values)}),
    counted as (
      select station_id, week_key, runs.user_id,
        sum(runs.credited_m) as distance_m, count(*) as run_count, max(runs.ended_at) as reached_at,
        ${BY_OPENNESS}[max(${openness})] as most_open, ${BY_OPENNESS}[min(${openness})] as least_open
      from scope join runs using (station_id, week_key) join users on users.id = runs.user_id
      where runs.user_id = ${values.userId} and ${runCounted()}
      group by station_id, week_key, runs.user_id
    ),
    removed as (
      delete from leaderboard_entries
      where user_id = ${values.userId}
        and (station_id, week_key) in (table scope except select station_id, week_key from counted)
      returning station_id, week_key, user_id, 0 as run_count
    ),
    written as (
      insert into leaderboard_entries as entry
        (station_id, week_key, user_id, distance_m, run_count, reached_at, most_open, least_open)
      table counted
      on conflict (station_id, week_key, user_id) do update set
        distance_m = excluded.distance_m, run_count = excluded.run_count, reached_at = excluded.reached_at,
        most_open = excluded.most_open, least_open = excluded.least_open
      where entry is distinct from excluded
      returning station_id, week_key, user_id, run_count
    )
    select station_id as "stationId", week_key as "weekKey",
      changed.run_count > coalesce(earlier.run_count, 0) as "gainedRun"
    from (table removed union all table written) changed
    left join leaderboard_entries earlier using (station_id, week_key, user_id)
    order by week_key`,
);

const recountWeeks = statement<Scope>(
  (values) => sql`
    with counted as (
      select * from (${scopeRows(values)}) scope, lateral (
        select sum(distance_m) as total_distance_m, count(*) as runner_count from leaderboard_entries
        where station_id = scope.station_id and week_key = scope.week_key
      ) totals
    ),
    removed as (
      delete from station_weeks
      where (station_id, week_key) in (select station_id, week_key from counted where runner_count = 0)
    )
    insert into station_weeks (station_id, week_key, total_distance_m, runner_count)
    select * from counted where runner_count > 0
    on conflict (station_id, week_key) do update
    set total_distance_m = excluded.total_distance_m, runner_count = excluded.runner_count`,
);

const recountStations = statement<Scope>(
  ({ stationIds }) => sql`
    update stations set total_distance_m = (
      select coalesce(sum(total_distance_m), 0) from station_weeks where station_id = stations.id
    ) where id = any(${stationIds}::uuid[])`,
);

/** Tells each station once, of its latest changed week, however many years of boards changed. */
function announceChanges(ctx: Context, oldestFirst: Change[]): void {
  const latest = new Map(oldestFirst.map((change) => [change.stationId, change]));
  for (const change of latest.values()) {
    announce(ctx, 'leaderboard:update', change);
    if (change.gainedRun) announce(ctx, 'runner:active', change);
  }
}

/**
 * Counts a runner's entries again from their runs, and then the totals above them: on the given
 * boards, or on all of theirs. It follows any change to a run's credit, hiding or visibility, or
 * to the runner's presence. Stations come last in the lock order, after runners and runs, so call
 * it once, as the transaction's last locking step.
 */
export async function recountBoards(
  ctx: Context,
  tx: Transaction,
  userId: string,
  boards?: Board[],
): Promise<void> {
  const scope = scopeOf(boards ?? (await boardsOfRunner(tx, { userId })));
  if (scope.stationIds.length === 0) return;

  // Locking is a statement of its own, so that the counts see what the last holder committed.
  await lockStations(tx, scope);
  const changes = await recountEntries(tx, { ...scope, userId });
  if (changes.length === 0) return;

  const changed = scopeOf(changes);
  await recountWeeks(tx, changed);
  await recountStations(tx, changed);
  tx.afterCommit(() => announceChanges(ctx, changes));
}
