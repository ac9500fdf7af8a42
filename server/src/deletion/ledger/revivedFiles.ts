import { HOUR_MS } from '@lamppost/core';
import { gt, sql } from 'drizzle-orm';
import { deletions } from '../../db/schema';
import type { Context } from '../../platform/context';
import { accountKeyOf } from './accountKeys';
import { readLatest } from './ledgerFile';

async function foldersWithoutAccount(ctx: Context): Promise<string[]> {
  const names = await ctx.files.owners();
  const { rows } = await ctx.db.execute<{ name: string }>(
    sql`select unnest(${sql.param(names)}::text[]) as name except select id::text from users`,
  );
  return rows.map(({ name }) => name);
}

/**
 * Removes the folders of runners who left, which a restored data folder or a killed job brought
 * back. It goes by the ledger, so that starting on the wrong database costs nobody their files.
 */
export async function removeRevivedFiles(ctx: Context): Promise<void> {
  const orphans = await foldersWithoutAccount(ctx);
  if (orphans.length === 0) return;
  const entries = (await readLatest(ctx.config.LEDGER_DIR, 1)) ?? [];
  const hasLeft = new Map(entries.map(({ account, event }) => [account, event !== 'canceled']));
  for (const userId of orphans) {
    if (hasLeft.get(accountKeyOf(ctx, userId))) await ctx.files.removeAllOf(userId);
  }
}

/** The same, for as long after an erasure as work that was in flight can last. */
export async function removeLateFiles(ctx: Context): Promise<void> {
  const isRecent = gt(deletions.erasedAt, ctx.clock.now() - HOUR_MS);
  if ((await ctx.db.$count(deletions, isRecent)) > 0) await removeRevivedFiles(ctx);
}
