import type { Queryable } from '../../db/database';
import { ledgerPosition } from '../../db/schema';
import { SetupError } from '../../platform/config';
import type { Context } from '../../platform/context';
import { ledgerPath, readLatest, type LedgerEntry } from './ledgerFile';

export async function lastApplied(db: Queryable): Promise<number> {
  const [position] = await db.select().from(ledgerPosition);
  return position?.applied ?? 0;
}

export async function markApplied(db: Queryable, applied: number): Promise<void> {
  await db
    .insert(ledgerPosition)
    .values({ applied })
    .onConflictDoUpdate({ target: ledgerPosition.single, set: { applied } });
}

/** Null if the ledger is missing, ends before that number, or lacks an entry after it. */
export async function entriesAfter(folder: string, applied: number): Promise<LedgerEntry[] | null> {
  const latest = await readLatest(folder, applied + 1);
  // An empty file is the operator's word that the ledger begins anew.
  if (latest?.length === 0) return [];
  const later = latest?.filter(({ number }) => number > applied) ?? [];
  return (latest?.at(-1)?.number ?? 0) === applied + later.length ? later : null;
}

/** The entries that the database does not reflect. Throws rather than act on half a ledger. */
export async function missedEntries(ctx: Context, db: Queryable): Promise<LedgerEntry[]> {
  const folder = ctx.config.LEDGER_DIR;
  const missed = await entriesAfter(folder, await lastApplied(db));
  if (!missed) {
    throw new SetupError(
      `LEDGER_DIR lacks deletions that were recorded. Put back the latest ${ledgerPath(folder)}, or an empty file if it is lost for good.`,
    );
  }
  return missed;
}
