// Other people appear by their name and id alone, and only where the app shows them to this runner.
import { sql, type SQL } from 'drizzle-orm';
import { commentVisible, runnerVisible, runVisible } from '../../visibility';

const otherRunner = sql`users.display_name as runner, users.id as "runnerId"`;

export const ownRuns = (userId: string): SQL => sql`
  select runs.id, title, visibility, started_at as "startedAt", ended_at as "endedAt",
    distance_m as "distanceM", moving_time_s as "movingTimeS", elev_gain_m as "elevGainM",
    avg_cadence_spm as "avgCadenceSpm", avg_hr as "avgHr", max_hr as "maxHr",
    stations.name as station, week_key as week, credited_m as "leaderboardM",
    uncounted as "notRankedBecause", hidden as "hiddenByModerator",
    coalesce(cheer_count, 0) as cheers, splits
  from runs join run_details on run_details.run_id = runs.id
    left join reaction_counts on reaction_counts.run_id = runs.id
    left join stations on stations.id = station_id and stations.status = 'active'
  where user_id = ${userId} order by started_at, runs.id`;

export const foundedStations = (userId: string): SQL => sql`
  select name, lat, lon, neighborhood, created_at as "foundedAt",
    status = 'hidden' as "hiddenByModerator"
  from stations where founder_id = ${userId} order by created_at`;

const reactionsOf =
  (table: SQL, columns: SQL) =>
  (userId: string): SQL => sql`
  select ${columns}, runs.title as run, ${otherRunner},
    (select user_id from runs where id = given.run_id) as "erasedWith"
  from ${table} given left join (runs join users on users.id = runs.user_id)
    on runs.id = given.run_id and (runs.user_id = ${userId} or ${runVisible(userId)})
  where given.user_id = ${userId} order by given.created_at`;

export const cheersGiven = reactionsOf(sql`cheers`, sql`given.created_at as at`);

export const commentsWritten = reactionsOf(
  sql`comments`,
  sql`given.created_at as at, given.text, given.hidden as "hiddenByModerator"`,
);

export const commentsReceived = (userId: string): SQL => sql`
  select comments.created_at as at, ${otherRunner}, comments.text, runs.id as "runId"
  from runs join comments on comments.run_id = runs.id join users on users.id = comments.user_id
  where runs.user_id = ${userId} and users.id <> ${userId} and ${commentVisible(userId, userId)}
  order by comments.created_at`;

const followsBy =
  (own: SQL, other: SQL) =>
  (userId: string): SQL => sql`
  select ${otherRunner}, state, follows.created_at as since
  from follows join users on users.id = ${other}
  where ${own} = ${userId} and state <> 'barred' and ${runnerVisible(userId)} order by since`;

export const followees = followsBy(sql`follower_id`, sql`followee_id`);
export const followers = followsBy(sql`followee_id`, sql`follower_id`);

export const muted = (userId: string): SQL => sql`
  select ${otherRunner}, mutes.created_at as since
  from mutes join users on users.id = muted_id
  where muter_id = ${userId} and ${runnerVisible(userId)} order by since`;

/** As in the app, a runner who blocks back stays, since dropping out would give that away. */
export const blocked = (userId: string): SQL => sql`
  select ${otherRunner}, blocks.created_at as since
  from blocks join users on users.id = blocked_id
  where blocker_id = ${userId} and users.present order by since`;

export const dismissed = (userId: string): SQL => sql`
  select ${otherRunner} from contact_dismissals join users on users.id = dismissed_id
  where user_id = ${userId} and ${runnerVisible(userId)} order by runner`;

export const reportsMade = (userId: string): SQL => sql`
  select created_at as at, target_type as about, reason,
    coalesce(runner_id, (select user_id from runs where id = moderation_cases.run_id),
      (select user_id from comments where id = comment_id)) as "erasedWith"
  from reports join moderation_cases on moderation_cases.id = case_id
  where reporter_id = ${userId} order by created_at`;

export const ownCards = (userId: string): SQL => sql`
  select id, kind, run_id as "runId", created_at as "madeAt"
  from cards where user_id = ${userId} and state = 'ready' order by created_at`;
