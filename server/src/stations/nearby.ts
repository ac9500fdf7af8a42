import { metersBetween, NEARBY_RADIUS_M, type LatLon, type NearbyStation } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { runnerJson } from '../visibility';
import { boxAround, standsIn, stationColumns, type Box } from './area';
import { joinRunnerAndRuns, seesSomeRun, topOfBoard } from './entries';
import { resetAfter, weekKeyAt } from './weeks';

const AVATARS_PER_PIN = 3;

const pinsIn = statement<Box & { viewerId: string; now: Date }, NearbyStation>(
  (values) => sql`
    select ${stationColumns}, ${resetAfter(values.now)} as "resetsAt",
      coalesce(week.runner_count, 0) as "runnerCount",
      to_json(array(
        select ${runnerJson()} from leaderboard_entries entry ${joinRunnerAndRuns}
        where entry.station_id = week.station_id and entry.week_key = week.week_key
          and ${seesSomeRun(values.viewerId)}
        ${topOfBoard(AVATARS_PER_PIN)}
      )) as runners
    from stations
    left join station_weeks week on week.station_id = stations.id and week.week_key = ${weekKeyAt(values.now)}
    where ${standsIn(values)}`,
);

export async function listNearby(
  ctx: Context,
  viewerId: string,
  position: LatLon,
): Promise<{ stations: NearbyStation[] }> {
  const box = boxAround(position, NEARBY_RADIUS_M);
  const pins = await pinsIn(ctx.db, { ...box, viewerId, now: new Date(ctx.clock.now()) });
  const stations = pins
    .map((station) => ({ station, distanceM: metersBetween(position, station) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort((one, other) => one.distanceM - other.distanceM)
    .map(({ station }) => station);
  return { stations };
}
