import { mediaApi } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';

const AVATAR_PATH = mediaApi.avatar.path.replace(':id', '');

export function avatarUrlOf(avatarId: string): string {
  return AVATAR_PATH + avatarId;
}

/** Selects all that others may know of a runner whom they can see, as a `Runner`. */
export function runnerJson(users = 'users'): SQL {
  const runner = sql.identifier(users);
  return sql`json_build_object(
    'id', ${runner}.id,
    'displayName', ${runner}.display_name,
    'avatarUrl', '${sql.raw(AVATAR_PATH)}' || ${runner}.avatar_id
  )`;
}
