import { ApiError } from '@lamppost/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { lock, type Transaction } from '../../db/database';
import { blocks, follows } from '../../db/schema';
import type { Context } from '../../platform/context';
import { notBlocked } from '../../visibility';
import { counting } from './counts';
import { changePair, type Pair } from './pair';

const lockBlocksOf = (tx: Transaction, { viewerId, runnerId }: Pair): Promise<void> =>
  lock(tx, `blocks ${[viewerId, runnerId].sort().join(' ')}`);

const bothWays = ({ viewerId, runnerId }: Pair): SQL =>
  sql`values (${viewerId}::uuid, ${runnerId}::uuid), (${runnerId}::uuid, ${viewerId}::uuid)`;

const isBetween = (pair: Pair): SQL => sql`(follower_id, followee_id) in (${bothWays(pair)})`;

/** Works on a runner who is out of sight too, so that blocking first does not escape a block. */
export function block(ctx: Context, pair: Pair): Promise<void> {
  const { viewerId: blockerId, runnerId: blockedId } = pair;
  if (blockerId === blockedId) throw new ApiError('invalid', 'You can’t block yourself.');
  const createdAt = ctx.clock.now();

  return changePair(ctx, pair, async (tx, { present }) => {
    await lockBlocksOf(tx, pair);
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt }).onConflictDoNothing();
    // The idle update waits for a follow in flight, and returns the state that it left.
    await tx.execute(sql`
      with claimed as (
        insert into follows (follower_id, followee_id, state, created_at)
        select *, 'barred', ${new Date(createdAt)}::timestamptz from (${bothWays(pair)}) ways order by 1
        on conflict (follower_id, followee_id) do update set state = follows.state returning *
      )
      ${counting(sql`select * from claimed where state = 'following' and ${present}`, -1)}`);
    await tx.update(follows).set({ state: 'barred' }).where(isBetween(pair));
  });
}

export function unblock(ctx: Context, pair: Pair): Promise<void> {
  const { viewerId, runnerId } = pair;
  return changePair(ctx, pair, async (tx) => {
    await lockBlocksOf(tx, pair);
    await tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, runnerId)));
    await tx
      .delete(follows)
      .where(and(isBetween(pair), eq(follows.state, 'barred'), notBlocked(viewerId, runnerId)));
  });
}
