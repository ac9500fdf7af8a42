import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// Weeks are worked out in SQL, so that one statement can serve stations of several time zones.
const wallClock = (instant: SQLWrapper): SQL =>
  sql`(${instant}::timestamptz at time zone stations.timezone)`;

/** The ISO week, like 2026-W53, in which the instant falls at the query's station. */
export function weekKeyAt(instant: SQLWrapper): SQL {
  return sql`to_char(${wallClock(instant)}, 'IYYY-"W"IW')`;
}

/** The next Monday 00:00 at the query's station. */
export function resetAfter(instant: SQLWrapper): SQL {
  return sql`((date_trunc('week', ${wallClock(instant)}) + interval '1 week') at time zone stations.timezone)`;
}
