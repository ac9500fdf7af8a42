import { sql, type SQL } from 'drizzle-orm';
import { safelyMasked } from '../runs/runView';
import { runnerJson } from '../visibility';

// All that a moderator sees of a case. The query names its row `cases`.

const REPORTS_SHOWN = sql.raw('50');
const REMARKS_SHOWN = sql.raw('3');

const milliseconds = (instant: SQL): SQL => sql`(extract(epoch from ${instant}) * 1000)::bigint`;

const runnerWhere = (condition: SQL): SQL =>
  sql`(select ${runnerJson('named')} from users named where ${condition})`;
const runnerOf = (id: SQL): SQL => runnerWhere(sql`named.id = ${id}`);
const unlessLeaving = (id: SQL): SQL =>
  runnerWhere(sql`named.id = ${id} and named.deletion_requested_at is null`);

const remarkFields = (comment: SQL): SQL => sql`
  'id', ${comment}.id,
  'author', ${runnerOf(sql`${comment}.user_id`)},
  'text', ${comment}.text,
  'createdAt', ${milliseconds(sql`${comment}.created_at`)}`;

const latestRemarks = (condition: SQL): SQL => sql`(
  select coalesce(json_agg(json_build_object(${remarkFields(sql`latest`)}) order by created_at, id), '[]')
  from (
    select * from comments remark where ${condition}
    order by created_at desc, id desc limit ${REMARKS_SHOWN}
  ) latest
)`;

const station = sql`(
  select json_build_object(
    'type', 'station', 'id', id, 'name', name, 'lat', lat, 'lon', lon, 'neighborhood', neighborhood,
    'founder', ${unlessLeaving(sql`stations.founder_id`)},
    'createdAt', ${milliseconds(sql`created_at`)},
    'totalDistanceM', total_distance_m,
    'runnerCount', (select count(distinct user_id) from leaderboard_entries where station_id = stations.id)
  ) from stations where id = cases.station_id
)`;

const run = sql`(
  select json_build_object(
    'type', 'run', 'id', runs.id, 'runner', ${runnerJson()}, 'title', title, 'visibility', visibility,
    'stationName', (select name from stations where stations.id = runs.station_id),
    'startedAt', ${milliseconds(sql`started_at`)},
    'distanceM', distance_m, 'movingTimeS', moving_time_s,
    'sketch', ${safelyMasked(sql`runs.sketch`)}
  ) from runs join users on users.id = runs.user_id where runs.id = cases.run_id
)`;

const comment = sql`(
  select json_build_object(
    'type', 'comment', ${remarkFields(sql`comments`)},
    'run', json_build_object('title', runs.title, 'runner', ${runnerOf(sql`runs.user_id`)}),
    'earlier', ${latestRemarks(sql`
      remark.run_id = comments.run_id
      and (remark.created_at, remark.id) < (comments.created_at, comments.id)
      and ${unlessLeaving(sql`remark.user_id`)} is not null`)}
  ) from comments join runs on runs.id = comments.run_id where comments.id = cases.comment_id
)`;

// The photo of a runner who is away is served to nobody.
const runner = sql`(
  select json_build_object(
    'type', 'runner', 'id', id, 'displayName', display_name,
    'avatarUrl', case when present then ${runnerJson()} -> 'avatarUrl' end,
    'createdAt', ${milliseconds(sql`created_at`)},
    'runCount', (select count(*) from runs where user_id = users.id),
    'hiddenCount', (select count(*) from runs where user_id = users.id and hidden)
      + (select count(*) from comments where user_id = users.id and hidden),
    'comments', ${latestRemarks(sql`
      remark.user_id = users.id and not exists (
        select from runs where id = remark.run_id and user_id = users.id and visibility = 'private'
      )`)}
  ) from users where id = cases.runner_id
)`;

export const targetJson = sql`coalesce(${station}, ${run}, ${comment}, ${runner})`;

export const reportsJson = sql`(
  select json_agg(
    json_build_object(
      'id', id, 'reason', reason, 'status', status,
      'reporter', ${unlessLeaving(sql`latest.reporter_id`)},
      'createdAt', ${milliseconds(sql`created_at`)}
    ) order by created_at desc
  )
  from (
    select * from reports where case_id = cases.id order by created_at desc limit ${REPORTS_SHOWN}
  ) latest
)`;
