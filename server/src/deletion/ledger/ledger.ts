// The ledger is written ahead of each commit, so the database is never ahead of it. One that is
// behind it, after a crash or a restore, catches up before any deletion moves on.
import { lock, transaction, type Transaction } from '../../db/database';
import type { Context } from '../../platform/context';
import { eraseAgain } from '../erasure/begin';
import { applyCancellation, applyRequest } from '../waiting';
import { accountKeyOf, findAccounts } from './accountKeys';
import { appendEntry, type LedgerEntry } from './ledgerFile';
import { lastApplied, markApplied, missedEntries } from './position';

type LedgerEvent = { event: 'requested'; dueAt: number } | { event: 'canceled' | 'erased' };

const takeTurn = (tx: Transaction): Promise<void> => lock(tx, 'deletion ledger');

function replay(
  ctx: Context,
  tx: Transaction,
  userId: string,
  entry: LedgerEntry,
): Promise<unknown> {
  switch (entry.event) {
    case 'requested':
      return applyRequest(ctx, tx, userId, { requestedAt: entry.at, dueAt: entry.dueAt });
    case 'canceled':
      return applyCancellation(ctx, tx, userId);
    case 'erased':
      return eraseAgain(ctx, tx, userId, entry.at);
  }
}

export async function catchUp(ctx: Context): Promise<void> {
  const missed = await missedEntries(ctx, ctx.db);
  if (missed.length === 0) return;
  const userIds = await findAccounts(ctx, new Set(missed.map(({ account }) => account)));

  for (const entry of missed) {
    await transaction(ctx.db, async (tx) => {
      await takeTurn(tx);
      if ((await lastApplied(tx)) >= entry.number) return;
      const userId = userIds.get(entry.account);
      if (userId) await replay(ctx, tx, userId, entry);
      await markApplied(tx, entry.number);
    });
  }
}

/** A transaction on a database that reflects the whole ledger, while nobody else may add to it. */
export async function withLedger<Result>(
  ctx: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const done = await transaction(ctx.db, async (tx) => {
    await takeTurn(tx);
    return (await missedEntries(ctx, tx)).length === 0 && { result: await work(tx) };
  });
  if (done) return done.result;
  await catchUp(ctx);
  return withLedger(ctx, work);
}

/** The last step in `withLedger`. From here on the event stands, even if the commit fails. */
export async function record(
  ctx: Context,
  tx: Transaction,
  userId: string,
  event: LedgerEvent,
): Promise<void> {
  const number = (await lastApplied(tx)) + 1;
  await markApplied(tx, number);
  const account = accountKeyOf(ctx, userId);
  await appendEntry(ctx.config.LEDGER_DIR, {
    v: 1,
    number,
    account,
    at: ctx.clock.now(),
    ...event,
  });
}
