import { notFound, type RunDetail } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { statement } from '../db/statement';
import { runVisible } from '../visibility';
import { runViewColumns, safelyMasked, toRunView } from './runView';

const visibleRun = statement<{ viewerId: string; id: string }, Omit<RunDetail, 'avgPaceSPerKm'>>(
  ({ viewerId, id }) => sql`
    select ${runViewColumns(viewerId)},
      runs.ended_at as "endedAt",
      details.elev_gain_m as "elevGainM",
      details.avg_cadence_spm as "avgCadenceSpm",
      details.avg_hr as "avgHr",
      details.max_hr as "maxHr",
      details.splits,
      details.charts,
      to_json(${safelyMasked(sql`details.route_public`)}) as "routePublic",
      case when runs.user_id = ${viewerId} then json_build_object(
        'route', details.route_matched,
        'creditedM', runs.credited_m,
        'uncounted', runs.uncounted
      ) end as own
    from runs
    join users on users.id = runs.user_id
    join run_details details on details.run_id = runs.id
    where runs.id = ${id} and ${runVisible(viewerId)}`,
);

export async function readRun(db: Queryable, viewerId: string, id: string): Promise<RunDetail> {
  const [run] = await visibleRun(db, { viewerId, id });
  if (!run) throw notFound('run');
  return toRunView(run);
}
