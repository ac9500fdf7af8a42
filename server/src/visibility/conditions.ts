import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A runner's id: a value, a placeholder or a column. */
export type RunnerId = string | SQLWrapper;

// Each condition takes the names under which its tables stand in the query.
const table = (name: string): SQLWrapper => sql.identifier(name);

/** Neither has blocked the other. Name the viewer first: their blocks are read once for all rows. */
export function notBlocked(one: RunnerId, other: RunnerId): SQL {
  return sql`(${other} <> all(array(
    select _out.blocked_id from blocks _out where _out.blocker_id = ${one}
    union all select _in.blocker_id from blocks _in where _in.blocked_id = ${one}
  )))`;
}

export function isFollowing(follower: RunnerId, followee: RunnerId): SQL {
  return sql`exists (
    select from follows _f
    where _f.follower_id = ${follower} and _f.followee_id = ${followee} and _f.state = 'following'
  )`;
}

/** Selects, as `id`, the runners whom this one follows. */
export function followeesOf(follower: RunnerId): SQL {
  return sql`select _f.followee_id as id from follows _f
    where _f.follower_id = ${follower} and _f.state = 'following'`;
}

export function hasMuted(muter: RunnerId, muted: RunnerId): SQL {
  return sql`exists (select from mutes _m where _m.muter_id = ${muter} and _m.muted_id = ${muted})`;
}

/** For counting many rows: it looks among the few who are absent, where a join would read everyone. */
export function isPresent(runner: RunnerId): SQL {
  return sql`not exists (select from users _absent where _absent.id = ${runner} and not _absent.present)`;
}

/** The runner is neither nameless, suspended nor leaving, and no block stands between the two. */
export function runnerVisible(viewer: RunnerId, users = 'users'): SQL {
  return sql`(${table(users)}.present and ${notBlocked(viewer, sql`${table(users)}.id`)})`;
}

/** The runner has answered onboarding's privacy question, and has not switched listing off. */
export function agreesToListing(users = 'users'): SQL {
  return sql`(${table(users)}.listed and ${table(users)}.follow_policy is not null)`;
}

/** The runner may come up in name search, suggestions and other people's lists. */
export function runnerListed(viewer: RunnerId, users = 'users'): SQL {
  return sql`(${agreesToListing(users)} and ${runnerVisible(viewer, users)})`;
}

/** A runner who approves their followers shows their follower and following lists only to them. */
export function listsVisible(viewer: RunnerId, users = 'users'): SQL {
  const runner = table(users);
  return sql`(${runner}.id = ${viewer} or ${runner}.follow_policy is not distinct from 'anyone'
    or ${isFollowing(viewer, sql`${runner}.id`)})`;
}

/** `users` is the run's owner. Owners see their own runs, also those that a moderator hid. */
export function runVisible(viewer: RunnerId, runs = 'runs', users = 'users'): SQL {
  const run = table(runs);
  return sql`(${runnerVisible(viewer, users)} and (
    ${run}.user_id = ${viewer}
    or not ${run}.hidden and (
      ${run}.visibility = 'public'
      or ${run}.visibility = 'followers' and ${isFollowing(viewer, sql`${run}.user_id`)}
    )
  ))`;
}

/** The run adds to its station's totals and leaderboard. `users` is its owner. */
export function runCounted(runs = 'runs', users = 'users'): SQL {
  return sql`(${table(runs)}.credited_m > 0 and not ${table(runs)}.hidden and ${table(users)}.present)`;
}

/** Across a block, a run's owner can neither see a comment nor delete it, so nobody is shown it. */
export function commenterNotBlocked(viewer: RunnerId, owner: RunnerId, author: RunnerId): SQL {
  return sql`(${notBlocked(viewer, author)} and ${notBlocked(owner, author)})`;
}

/** `users` is the comment's author, and `owner` the run's. The run must be visible too. */
export function commentVisible(viewer: RunnerId, owner: RunnerId): SQL {
  return sql`(not comments.hidden and users.present
    and ${commenterNotBlocked(viewer, owner, sql`users.id`)})`;
}
