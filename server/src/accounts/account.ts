import { searchKeysOf, notFound, type Account } from '@lamppost/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { onlyRow, type Queryable } from '../db/database';
import { appleIds, users } from '../db/schema';
import type { Context } from '../platform/context';
import { avatarUrlOf } from '../visibility';

export type User = typeof users.$inferSelect;

type UserChanges = Partial<
  Omit<
    User,
    | 'id'
    | 'emailHash'
    | 'emailSealed'
    | 'emailIsRelay'
    | 'searchName'
    | 'maskSeed'
    | 'createdAt'
    | 'present'
  >
>;

const APPLE_RELAY = /@(privaterelay\.appleid\.com|private\.icloud\.com)$/;

export function emailHashOf(ctx: Context, email: string): Buffer {
  return ctx.secrets.hash('sign-in address', email);
}

function standingOf(user: User): Account['standing'] {
  if (user.deletionRequestedAt !== null) return 'leaving';
  if (user.suspendedAt !== null) return 'suspended';
  return user.onboardedAt === null ? 'onboarding' : 'active';
}

export async function readAccount(ctx: Context, db: Queryable, userId: string): Promise<Account> {
  const hasApple = sql<boolean>`exists (select from apple_ids where user_id = ${userId})`;
  const [user] = await db
    .select({ ...getTableColumns(users), hasApple })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw notFound('account');
  return {
    id: user.id,
    standing: standingOf(user),
    email: user.emailSealed && ctx.secrets.unseal(user.emailSealed),
    hasApple: user.hasApple,
    isModerator: user.isModerator,
    displayName: user.displayName,
    avatarUrl: user.avatarId && avatarUrlOf(user.avatarId),
    privacyTrimM: user.privacyTrimM,
    autoPause: user.autoPause,
    followPolicy: user.followPolicy,
    listed: user.listed,
  };
}

/** An Apple relay address is not the runner's own: it stops working with its Apple ID. */
export async function waysInOf(
  db: Queryable,
  userId: string,
): Promise<{ appleIds: number; ownAddress: boolean }> {
  const rows = await db
    .select({
      appleIds: db.$count(appleIds, eq(appleIds.userId, userId)),
      ownAddress: sql<boolean>`email_hash is not null and not email_is_relay`,
    })
    .from(users)
    .where(eq(users.id, userId));
  return onlyRow(rows);
}

export async function findUserByEmail(
  ctx: Context,
  db: Queryable,
  email: string,
): Promise<User | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.emailHash, emailHashOf(ctx, email)));
  return user;
}

/** The id of the account with this verified address, which is made if there is none. */
export async function findOrCreateUser(
  ctx: Context,
  db: Queryable,
  email: string | null,
  { isRelay = false } = {},
): Promise<string> {
  const address =
    email === null
      ? {}
      : {
          emailHash: emailHashOf(ctx, email),
          emailSealed: ctx.secrets.seal(email),
          emailIsRelay: isRelay || APPLE_RELAY.test(email),
        };
  const rows = await db
    .insert(users)
    .values({ ...address, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.emailHash, set: { createdAt: sql`users.created_at` } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

/** The one way in which other features change an account. */
export async function updateUser(
  db: Queryable,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const searchName = changes.displayName && searchKeysOf(changes.displayName);
  await db
    .update(users)
    .set({ ...changes, searchName })
    .where(eq(users.id, userId));
}

export async function changeAccount(
  ctx: Context,
  userId: string,
  changes: UserChanges,
): Promise<Account> {
  await updateUser(ctx.db, userId, changes);
  return readAccount(ctx, ctx.db, userId);
}
