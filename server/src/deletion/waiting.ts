// What a request and a cancellation do to the database, alike when they happen and when replayed.
import { eq, sql } from 'drizzle-orm';
import { readAccount } from '../accounts/account';
import { endAllSessions } from '../accounts/sessions';
import { onlyRow, type Transaction } from '../db/database';
import { deletions } from '../db/schema';
import { forgetAddressBook } from '../friends/contacts/addressBooks';
import { askToFollowAgain } from '../friends/following/askAgain';
import type { Context } from '../platform/context';
import { changeStanding } from '../standing/changeStanding';
import { isWaiting, type Deletion } from './deletions';
import { startErrand } from './errands';

export async function applyRequest(
  ctx: Context,
  tx: Transaction,
  userId: string,
  dates: Pick<Deletion, 'requestedAt' | 'dueAt'>,
): Promise<Deletion> {
  const { standing, email } = await readAccount(ctx, tx, userId);
  if (standing !== 'leaving') {
    await changeStanding(ctx, tx, userId, { deletionRequestedAt: dates.requestedAt });
    await forgetAddressBook(tx, userId);
  }
  await endAllSessions(ctx, tx, userId);

  const deletion = onlyRow(
    await tx
      .insert(deletions)
      .values({ userId, ...dates })
      .onConflictDoUpdate({
        target: deletions.userId,
        set: { dueAt: sql`least(deletions.due_at, excluded.due_at)` },
      })
      .returning(),
  );
  if (email && isWaiting(ctx, deletion)) await startErrand(ctx, tx, 'mailDate', email, deletion);
  return deletion;
}

export async function applyCancellation(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await changeStanding(ctx, tx, userId, { deletionRequestedAt: null });
  await askToFollowAgain(ctx, tx, userId);
  await tx.delete(deletions).where(eq(deletions.userId, userId));
}
