import { sql, type SQL } from 'drizzle-orm';
import { runVisible, type RunnerId } from '../visibility';

// These take a leaderboard entry under the name `entry`.

/** Farthest first, then whoever got there first. The id only keeps a dead heat in one order. */
export const rankingOrder = sql`entry.distance_m desc, entry.reached_at, entry.user_id`;

/**
 * The first rows of a board. The subquery hides the limit from the planner, which would otherwise
 * judge by the average board and sort a large one whole, instead of reading the index's start.
 */
export const topOfBoard = (count: number): SQL =>
  sql`order by ${rankingOrder} limit (select ${sql.raw(String(count))})`;

const runOf = (visibility: SQL): SQL =>
  sql`lateral (select entry.user_id, false as hidden, ${visibility} as visibility)`;

/**
 * Joins the entry's runner, and its most and least open run as the entry records them. The rule
 * for runs can then judge an entry without a look at the runs table.
 */
export const joinRunnerAndRuns = sql`
  join users on users.id = entry.user_id
  cross join ${runOf(sql`entry.most_open`)} most_open_run
  cross join ${runOf(sql`entry.least_open`)} least_open_run`;

export const seesSomeRun = (viewer: RunnerId): SQL => runVisible(viewer, 'most_open_run');
export const seesEveryRun = (viewer: RunnerId): SQL => runVisible(viewer, 'least_open_run');
