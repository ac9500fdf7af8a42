import { paceOf, type RunView } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { commenterNotBlocked, isPresent, runnerJson, type RunnerId } from '../visibility';

export type RunViewRow = Omit<RunView, 'avgPaceSPerKm'>;

/** A route that was cut under a smaller zone than today's shows as none until it is cut again. */
export function safelyMasked(route: SQL, runs = 'runs', users = 'users'): SQL {
  return sql`case
    when ${sql.identifier(runs)}.masked_trim_m >= ${sql.identifier(users)}.privacy_trim_m
    then ${route} else '{}'
  end`;
}

/**
 * The select list of a `RunViewRow`, which needs no joins but the run and its owner. The query
 * checks `runVisible` itself, and passes each row through `toRunView`.
 */
export function runViewColumns(viewer: RunnerId, runs = 'runs', users = 'users'): SQL {
  const run = sql.identifier(runs);
  const count = (figure: SQL): SQL =>
    sql`coalesce((select ${figure} from reaction_counts _n where _n.run_id = ${run}.id), 0)`;
  // Blocks differ by viewer, so the stored count cannot allow for them.
  const blockedComments = sql`(
    select count(*) from comments _k
    where _n.comment_count > 0 and _k.run_id = _n.run_id and not _k.hidden
      and not ${commenterNotBlocked(viewer, sql`${run}.user_id`, sql`_k.user_id`)}
      and ${isPresent(sql`_k.user_id`)}
  )`;
  // As "exists", the planner would read all of the viewer's cheers for each page.
  const ownCheer = sql`(select true from cheers _c where _c.run_id = ${run}.id and _c.user_id = ${viewer})`;
  return sql`
    ${run}.id, ${run}.title, ${run}.visibility, ${run}.hidden,
    ${run}.started_at as "startedAt",
    ${run}.distance_m as "distanceM",
    ${run}.moving_time_s as "movingTimeS",
    ${runnerJson(users)} as runner,
    (
      select json_build_object('id', _s.id, 'name', _s.name)
      from stations _s where _s.id = ${run}.station_id and _s.status = 'active'
    ) as station,
    to_json(${safelyMasked(sql`${run}.sketch`, runs, users)}) as sketch,
    ${count(sql`_n.cheer_count`)} as "cheerCount",
    ${count(sql`_n.comment_count - ${blockedComments}`)} as "commentCount",
    ${ownCheer} is not null as cheered`;
}

export function toRunView<Row extends RunViewRow>(row: Row): Row & RunView {
  return { avgPaceSPerKm: paceOf(row.distanceM, row.movingTimeS), ...row };
}
