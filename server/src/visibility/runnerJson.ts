import { mediaApi } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import type { RunnerId } from './conditions';

const AVATAR_PATH = mediaApi.avatar.path.replace(':id', '');

export function avatarUrlOf(avatarId: string): string {
  return AVATAR_PATH + avatarId;
}

function runnerFields(users: string): SQL {
  const runner = sql.identifier(users);
  return sql`'id', ${runner}.id,
    'displayName', ${runner}.display_name,
    'avatarUrl', '${sql.raw(AVATAR_PATH)}' || ${runner}.avatar_id`;
}

/** Selects all that others may know of a runner whom they can see, as a `Runner`. */
export function runnerJson(users = 'users'): SQL {
  return sql`json_build_object(${runnerFields(users)})`;
}

export function followState(follower: RunnerId, followee: RunnerId): SQL {
  return sql`coalesce((
    select nullif(_f.state, 'barred') from follows _f
    where _f.follower_id = ${follower} and _f.followee_id = ${followee}
  ), 'none')`;
}

/** Selects a runner whom the viewer can see as a `Person`. */
export function personJson(viewer: RunnerId, users = 'users'): SQL {
  const runner = sql.identifier(users);
  return sql`json_build_object(
    ${runnerFields(users)},
    'approvesFollowers', ${runner}.follow_policy is distinct from 'anyone',
    'outgoing', ${followState(viewer, sql`${runner}.id`)},
    'incoming', ${followState(sql`${runner}.id`, viewer)}
  )`;
}
