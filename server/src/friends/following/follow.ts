import {
  ApiError,
  countOf,
  FOLLOWS_PER_DAY,
  HOUR_MS,
  notFound,
  SECOND_MS,
  type FollowState,
} from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/statement';
import { notifying, pushNotice, type Notice } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import { heldPresent } from '../../visibility';
import { counting } from './counts';

interface Outcome {
  state: FollowState | 'barred' | null;
  /** Set if the day's follows are used up. */
  resetsAt: number | null;
  notice: Notice | null;
}

const addFollow = statement<{ viewerId: string; runnerId: string; now: Date }, Outcome>(
  ({ viewerId, runnerId, now }) => sql`
    with target as (
      select id, case follow_policy when 'anyone' then 'following' else 'requested' end as state
      from users where id = ${runnerId} and present and ${heldPresent(viewerId)} for share
    ), known as (
      select state from follows where follower_id = ${viewerId} and followee_id = ${runnerId}
    ), charged as (
      insert into follow_quotas as quota (user_id, used, resets_at)
      select ${viewerId}, 1, ${now}::timestamptz + interval '1 day'
      from target where not exists (select from known)
      on conflict (user_id) do update set
        used = case when quota.resets_at > ${now} then quota.used + 1 else 1 end,
        resets_at = case when quota.resets_at > ${now} then quota.resets_at else excluded.resets_at end
      returning used <= ${FOLLOWS_PER_DAY} as allowed, resets_at
    ), added as (
      insert into follows (follower_id, followee_id, state, created_at)
      select ${viewerId}, target.id, target.state, ${now} from target, charged where allowed
      on conflict do nothing returning *
    ), counted as (
      ${counting(sql`select * from added where state = 'following'`, 1)}
    ), told as (
      ${notifying(
        sql`added`,
        {
          kind: sql`(case state when 'following' then 'follow' else 'request' end)`,
          userId: sql`followee_id`,
          actorId: sql`follower_id`,
        },
        now,
      )}
    )
    select coalesce((select state from added), (select state from known)) as state,
      (select resets_at from charged where not allowed) as "resetsAt", (select notice from told)
    from target`,
);

function usedUp(waitMs: number): ApiError {
  const wait = countOf(Math.ceil(waitMs / HOUR_MS), 'hour');
  return new ApiError(
    'rateLimited',
    `You can follow ${FOLLOWS_PER_DAY} runners a day. Try again in ${wait}.`,
    { retryAfterS: Math.ceil(waitMs / SECOND_MS) },
  );
}

export async function follow(
  ctx: Context,
  viewerId: string,
  runnerId: string,
): Promise<{ outgoing: FollowState }> {
  if (runnerId === viewerId) throw new ApiError('invalid', 'You can’t follow yourself.');
  const now = ctx.clock.now();
  const [outcome] = await addFollow(ctx.db, { viewerId, runnerId, now: new Date(now) });
  if (!outcome || outcome.state === 'barred') throw notFound('runner');
  if (outcome.resetsAt !== null) throw usedUp(outcome.resetsAt - now);
  // A repeat or a block took the row while the statement ran. Only a new one can see which.
  if (outcome.state === null) return follow(ctx, viewerId, runnerId);
  pushNotice(ctx, outcome.notice);
  return { outgoing: outcome.state };
}
