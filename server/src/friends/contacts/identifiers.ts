import {
  IDENTIFIER_KINDS,
  type AddedKind,
  type Audience,
  type Identifier,
  type IdentifierKind,
} from '@lamppost/core';
import { and, eq, not } from 'drizzle-orm';
import { transaction, type Queryable, type Transaction } from '../../db/database';
import { identifiers, users } from '../../db/schema';
import type { Context } from '../../platform/context';
import { holdRunner } from '../../visibility';
import { lookupKeyOf } from './keys';

/** Nobody has an Apple relay address in their contacts, so that one is no identifier. */
async function signInAddressOf(
  ctx: Context,
  db: Queryable,
  userId: string,
): Promise<string | null> {
  const [user] = await db
    .select({ sealed: users.emailSealed })
    .from(users)
    .where(and(eq(users.id, userId), not(users.emailIsRelay)));
  return user?.sealed ? ctx.secrets.unseal(user.sealed) : null;
}

export async function readIdentifiers(
  ctx: Context,
  db: Queryable,
  userId: string,
): Promise<Identifier[]> {
  const rows = await db.select().from(identifiers).where(eq(identifiers.userId, userId));
  const listed: Identifier[] = rows.map(({ kind, valueSealed, audience, expiresAt }) => ({
    kind,
    value: ctx.secrets.unseal(valueSealed),
    audience,
    expiresAt,
  }));

  // The sign-in address gets its row, and with it a lookup key, only once its owner has chosen.
  if (!listed.some(({ kind }) => kind === 'signInEmail')) {
    const value = await signInAddressOf(ctx, db, userId);
    if (value) listed.push({ kind: 'signInEmail', value, audience: null, expiresAt: null });
  }
  return IDENTIFIER_KINDS.flatMap((kind) => listed.filter((one) => one.kind === kind));
}

/** Makes a change to a runner's identifiers, and returns them as they then are. */
export function changeIdentifiers(
  ctx: Context,
  userId: string,
  change: (tx: Transaction) => Promise<unknown>,
): Promise<Identifier[]> {
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, userId);
    await change(tx);
    return readIdentifiers(ctx, tx, userId);
  });
}

export function setAudience(
  ctx: Context,
  userId: string,
  { kind, audience }: { kind?: IdentifierKind; audience: Audience },
): Promise<Identifier[]> {
  return changeIdentifiers(ctx, userId, async (tx) => {
    const coversSignIn = kind === undefined || kind === 'signInEmail';
    const address = coversSignIn && (await signInAddressOf(ctx, tx, userId));
    if (address) {
      await tx
        .insert(identifiers)
        .values({
          userId,
          kind: 'signInEmail',
          audience,
          lookupKey: lookupKeyOf(ctx, 'signInEmail', address),
          valueSealed: ctx.secrets.seal(address),
        })
        .onConflictDoNothing();
    }
    await tx
      .update(identifiers)
      .set({ audience })
      .where(and(eq(identifiers.userId, userId), kind && eq(identifiers.kind, kind)));
  });
}

export function removeIdentifier(
  ctx: Context,
  userId: string,
  kind: AddedKind,
): Promise<Identifier[]> {
  return changeIdentifiers(ctx, userId, (tx) =>
    tx.delete(identifiers).where(and(eq(identifiers.userId, userId), eq(identifiers.kind, kind))),
  );
}
