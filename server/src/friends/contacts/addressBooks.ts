import { eq, sql } from 'drizzle-orm';
import { lock, type Queryable, type Transaction } from '../../db/database';
import { addressBooks } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { packTokens, tokensOf, unpackTokens } from './keys';

const selectBook = statement<{ userId: string }, { tokens: Buffer }>(
  ({ userId }) => sql`select tokens from address_books where user_id = ${userId}`,
);

const upsertBook = statement<{ userId: string; tokens: Buffer }>(
  ({ userId, tokens }) => sql`
    insert into address_books as book (user_id, tokens) values (${userId}, ${tokens})
    on conflict (user_id) do update set tokens = excluded.tokens where book.tokens <> excluded.tokens`,
);

const selectHolders = statement<{ ownerIds: string[]; tokens: Buffer[] }, { ownerId: string }>(
  ({ ownerIds, tokens }) => sql`
    select book.user_id as "ownerId"
    from unnest(${ownerIds}::uuid[], ${tokens}::bytea[]) sought (owner_id, token)
    join address_books book on book.user_id = sought.owner_id
    where position(sought.token in book.tokens) > 0`,
);

export function lockAddressBook(tx: Transaction, userId: string): Promise<void> {
  return lock(tx, `address book ${userId}`);
}

/** Undefined while contacts are not connected. */
export async function readAddressBook(
  db: Queryable,
  userId: string,
): Promise<Set<number> | undefined> {
  const [book] = await selectBook(db, { userId });
  return book && unpackTokens(book.tokens);
}

export async function replaceAddressBook(
  db: Queryable,
  userId: string,
  tokens: number[],
): Promise<void> {
  await upsertBook(db, { userId, tokens: packTokens(tokens) });
}

/** Waits for a check in flight, which would otherwise bring the book back. */
export async function forgetAddressBook(tx: Transaction, userId: string): Promise<void> {
  await lockAddressBook(tx, userId);
  await tx.delete(addressBooks).where(eq(addressBooks.userId, userId));
}

/** Those of the owners whose book holds any of the lookup keys. */
export async function ownersHolding(
  ctx: Context,
  ownerIds: string[],
  lookupKeys: Buffer,
): Promise<Set<string>> {
  const sought = ownerIds.flatMap((ownerId) =>
    tokensOf(ctx, ownerId, lookupKeys).map((token) => ({ ownerId, token })),
  );
  const rows = await selectHolders(ctx.db, {
    ownerIds: sought.map(({ ownerId }) => ownerId),
    tokens: sought.map(({ token }) => packTokens([token])),
  });
  return new Set(rows.map(({ ownerId }) => ownerId));
}
