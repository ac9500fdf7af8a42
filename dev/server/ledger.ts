import { mkdir, writeFile } from 'node:fs/promises';
import { ledgerPath } from '@lamppost/server/deletion/ledger/ledgerFile';
import { entriesAfter, lastApplied } from '@lamppost/server/deletion/ledger/position';
import type { Context } from '@lamppost/server/platform/context';

/**
 * The dev database outlives a clone, and a clone outlives the database. The server refuses a ledger
 * that doesn't fit, so such a one begins anew. One that fits stays, so that a restore can be tried.
 */
export async function ensureLedgerFits({ db, config: { LEDGER_DIR } }: Context): Promise<void> {
  const migrated = await db.$client.query(
    `select where to_regclass('ledger_position') is not null`,
  );
  const applied = migrated.rowCount === 1 ? await lastApplied(db) : 0;
  if (await entriesAfter(LEDGER_DIR, applied)) return;
  await mkdir(LEDGER_DIR, { recursive: true });
  await writeFile(ledgerPath(LEDGER_DIR), '');
}
