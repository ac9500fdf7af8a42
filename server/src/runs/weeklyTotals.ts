import { TZDate } from '@date-fns/tz';
import { ApiError, notFound, type WeekTotal } from '@lamppost/core';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { runnerVisible, runVisible } from '../visibility';
import type { Who } from './runnerRuns';

const WEEKS = 8;

const totalsOf = statement<Who & { weeks: string }, WeekTotal>(
  ({ viewerId, runnerId, weeks }) => sql`
    select week.monday, totals.*
    from users,
      json_to_recordset(${weeks}) as week(monday text, starts timestamptz, ends timestamptz),
      lateral (
        select coalesce(sum(distance_m), 0) as "distanceM",
          coalesce(sum(moving_time_s), 0) as "movingTimeS",
          count(*) as "runCount"
        from runs
        where runs.user_id = users.id and started_at >= week.starts and started_at < week.ends
          and ${runVisible(viewerId)}
      ) totals
    where users.id = ${runnerId} and ${runnerVisible(viewerId)}
    order by week.starts desc`,
);

/** Phones also report old names, such as Asia/Calcutta, which PostgreSQL may not know. */
function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new ApiError('invalid', 'We don’t know your phone’s time zone.', { field: 'timezone' });
  }
}

export async function weeklyTotalsOf(
  ctx: Context,
  who: Who,
  timezone: string,
): Promise<{ weeks: WeekTotal[] }> {
  const today = new TZDate(ctx.clock.now(), knownZone(timezone));
  const mondayOf = (weeksAgo: number): TZDate => startOfISOWeek(addWeeks(today, -weeksAgo));
  const bounds = Array.from({ length: WEEKS }, (_, weeksAgo) => ({
    monday: formatISO(mondayOf(weeksAgo), { representation: 'date' }),
    starts: formatISO(mondayOf(weeksAgo)),
    ends: formatISO(mondayOf(weeksAgo - 1)),
  }));
  const weeks = await totalsOf(ctx.db, { ...who, weeks: JSON.stringify(bounds) });
  if (weeks.length === 0) throw notFound('runner');
  return { weeks };
}
