import { notFound, type BoardRow, type Leaderboard } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { notBlocked, runnerJson, type RunnerId } from '../visibility';
import { isStanding } from './area';
import { joinRunnerAndRuns, rankingOrder, seesEveryRun, seesSomeRun, topOfBoard } from './entries';
import { weekKeyAt } from './weeks';

const PAGE_SIZE = 25;

// Only a rank: a sort key would give away a private runner's id and when their run ended.
const cursorSchema = z.tuple([z.int32().positive()]);

interface Values {
  viewerId: string;
  stationId: string;
  week: string | null;
  now: Date;
  afterRank: number;
}

/** Ranks close up over the rows that a block leaves out, since a gap would tell of the block. */
const entriesShownTo = (viewer: RunnerId): SQL => sql`leaderboard_entries entry
  where entry.station_id = board.station_id and entry.week_key = board.week_key
    and ${notBlocked(viewer, sql`entry.user_id`)}`;

const rowJson = (viewer: RunnerId): SQL => sql`json_build_object(
  'rank', entry.rank,
  'distanceM', entry.distance_m,
  'runner', case when ${seesSomeRun(viewer)} then ${runnerJson()} end,
  'runCount', case when ${seesEveryRun(viewer)} then entry.run_count end
)`;

const boardPage = statement<Values, { weekKey: string; rows: BoardRow[]; own: BoardRow | null }>(
  ({ viewerId, stationId, week, now, afterRank }) => sql`
    with board as materialized (
      select id as station_id, coalesce(${week}, ${weekKeyAt(now)}) as week_key
      from stations where id = ${stationId} and ${isStanding}
    )
    select week_key as "weekKey",
      to_json(array(
        select ${rowJson(viewerId)} from (
          select entry.*, row_number() over (order by ${rankingOrder} rows unbounded preceding) as rank
          from ${entriesShownTo(viewerId)}
          ${topOfBoard(PAGE_SIZE + 1)} offset ${afterRank}
        ) entry ${joinRunnerAndRuns}
        order by entry.rank
      )) as rows,
      (
        select ${rowJson(viewerId)} from (
          select own.*, (
            select count(*) from ${entriesShownTo(viewerId)}
              and entry.distance_m >= own.distance_m
              and (entry.distance_m > own.distance_m
                or (entry.reached_at, entry.user_id) <= (own.reached_at, own.user_id))
          ) as rank
          from leaderboard_entries own
          where own.station_id = board.station_id and own.week_key = board.week_key
            and own.user_id = ${viewerId}
        ) entry ${joinRunnerAndRuns}
      ) as own
    from board`,
);

export async function readLeaderboard(
  ctx: Context,
  viewerId: string,
  stationId: string,
  { week, cursor }: { week?: string; cursor?: string },
): Promise<Leaderboard> {
  const [afterRank] = cursor === undefined ? [0] : readCursor(cursorSchema, cursor);
  const now = new Date(ctx.clock.now());
  const [board] = await boardPage(ctx.db, {
    viewerId,
    stationId,
    week: week ?? null,
    now,
    afterRank,
  });
  if (!board) throw notFound('station');
  const { weekKey, own, rows } = board;
  return { weekKey, own, ...toPage(rows, PAGE_SIZE, (last) => [last.rank]) };
}
