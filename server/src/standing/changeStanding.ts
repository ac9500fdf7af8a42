import { updateUser } from '../accounts/account';
import { lock, type Transaction } from '../db/database';
import { recountReactionsBy } from '../feed/recount';
import { recountFollowsAround } from '../friends/following/counts';
import type { Context } from '../platform/context';
import { rooms } from '../platform/sockets';
import { recountBoards } from '../stations/recount';

/** An instant takes the runner away, and null undoes that one reason for being away. */
type StandingChange = { suspendedAt: number | null } | { deletionRequestedAt: number | null };

/** Two friends who went or were erased at once would each hold counts that the other needs. */
export const lockStandings = (tx: Transaction): Promise<void> => lock(tx, 'standing');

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
  await lockStandings(tx);
  await updateUser(tx, userId, change);
  // Counts stay locked from here to the end, so those that others want most often come last.
  await recountReactionsBy(tx, userId);
  await recountFollowsAround(tx, userId);
  await recountBoards(ctx, tx, userId);
  // A phone whose socket is dropped asks what became of its account.
  tx.afterCommit(() => ctx.sockets.in(rooms.runner(userId)).disconnectSockets(true));
}
