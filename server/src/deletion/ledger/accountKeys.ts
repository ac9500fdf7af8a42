import { gt } from 'drizzle-orm';
import { users } from '../../db/schema';
import type { Context } from '../../platform/context';

const IDS_AT_A_TIME = 2000;

/** All that the ledger knows of a runner. */
export function accountKeyOf(ctx: Context, userId: string): string {
  return ctx.secrets.hash('deletion ledger', userId).toString('hex');
}

/** Maps keys to the ids of the accounts that exist. Nothing stores the keys, so it tries every id. */
export async function findAccounts(ctx: Context, keys: Set<string>): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  let after: string | undefined;
  do {
    const rows = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(after === undefined ? undefined : gt(users.id, after))
      .orderBy(users.id)
      .limit(IDS_AT_A_TIME);
    for (const { id } of rows) {
      const key = accountKeyOf(ctx, id);
      if (keys.has(key)) found.set(key, id);
    }
    after = rows.at(-1)?.id;
  } while (after !== undefined && found.size < keys.size);
  return found;
}
