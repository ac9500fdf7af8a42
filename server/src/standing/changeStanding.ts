import { updateUser } from '../accounts/account';
import { lock, type Transaction } from '../db/database';
import { recountReactionsBy } from '../feed/recount';
import { recountFollowsAround } from '../friends/following/counts';
import type { Context } from '../platform/context';
import { rooms } from '../platform/sockets';
import { recountBoards } from '../stations/recount';

/** An instant takes the runner away, and null undoes that one reason for being away. */
type StandingChange = { suspendedAt: number | null } | { deletionRequestedAt: number | null };

/**
 * The one way in which a runner goes or comes back: it recounts all that others see of them. Call
 * it before locking any row. It takes the runner's first, which waits for their writes in flight.
 */
export async function changeStanding(
  ctx: Context,
  tx: Transaction,
  userId: string,
  change: StandingChange,
): Promise<void> {
  // Two friends who went at once would each hold counts that the other needs.
  await lock(tx, 'standing');
  await updateUser(tx, userId, change);
  await recountFollowsAround(tx, userId);
  await recountReactionsBy(tx, userId);
  await recountBoards(ctx, tx, userId);
  // A phone whose socket is dropped asks what became of its account.
  tx.afterCommit(() => ctx.sockets.in(rooms.runner(userId)).disconnectSockets(true));
}
