import { HOUR_MS, notFound, RENAME_HOURS, type StationDetail } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { runnerJson, runnerVisible } from '../visibility';
import { isStanding, stationColumns } from './area';
import { resetAfter, weekKeyAt } from './weeks';

type Row = Omit<StationDetail, 'renameUntil'> & { founderId: string | null; createdAt: number };

const detailOf = statement<{ viewerId: string; stationId: string; now: Date }, Row>(
  ({ viewerId, stationId, now }) => sql`
    select ${stationColumns}, stations.timezone, stations.total_distance_m as "totalDistanceM",
      stations.founder_id as "founderId", stations.created_at as "createdAt",
      ${resetAfter(now)} as "resetsAt",
      case
        when users.id is null or users.deletion_requested_at is not null then to_json('former'::text)
        when ${runnerVisible(viewerId)} then ${runnerJson()}
      end as founder,
      json_build_object(
        'weekKey', ${weekKeyAt(now)},
        'totalDistanceM', coalesce(week.total_distance_m, 0),
        'runnerCount', coalesce(week.runner_count, 0)
      ) as "thisWeek"
    from stations
    left join users on users.id = stations.founder_id
    left join station_weeks week on week.station_id = stations.id and week.week_key = ${weekKeyAt(now)}
    where stations.id = ${stationId} and ${isStanding}`,
);

export async function readStation(
  ctx: Context,
  db: Queryable,
  viewerId: string,
  stationId: string,
): Promise<StationDetail> {
  const now = ctx.clock.now();
  const [row] = await detailOf(db, { viewerId, stationId, now: new Date(now) });
  if (!row) throw notFound('station');
  const { founderId, createdAt, ...station } = row;
  const deadline = createdAt + RENAME_HOURS * HOUR_MS;
  return { ...station, renameUntil: founderId === viewerId && now < deadline ? deadline : null };
}
