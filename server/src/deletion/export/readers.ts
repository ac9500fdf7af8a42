import { eq } from 'drizzle-orm';
import { readAccount } from '../../accounts/account';
import { onlyRow } from '../../db/database';
import { inboxes, users } from '../../db/schema';
import { readIdentifiers } from '../../friends/contacts/identifiers';
import { readInbox } from '../../notifications/inbox';
import type { Context } from '../../platform/context';
import { isoTime, type Batches } from './json';

export async function accountAndSettings(ctx: Context, userId: string): Promise<object> {
  const account = await readAccount(ctx, ctx.db, userId);
  const { users: user, inboxes: inbox } = onlyRow(
    await ctx.db
      .select()
      .from(users)
      .leftJoin(inboxes, eq(inboxes.userId, users.id))
      .where(eq(users.id, userId)),
  );
  return {
    ...account,
    notificationsSwitchedOff: inbox?.switchedOff ?? [],
    joinedAt: isoTime(user.createdAt),
    suspendedAt: isoTime(user.suspendedAt),
    deletionRequestedAt: isoTime(user.deletionRequestedAt),
  };
}

export async function ownIdentifiers(ctx: Context, userId: string): Promise<object[]> {
  const identifiers = await readIdentifiers(ctx, ctx.db, userId);
  return identifiers.map((one) => ({ ...one, expiresAt: isoTime(one.expiresAt) }));
}

export async function* inboxPages(ctx: Context, userId: string): Batches {
  let cursor: string | undefined;
  do {
    const page = await readInbox(ctx, userId, cursor);
    yield page.items.map(({ createdAt, kind, actor, runId, unread }) => ({
      at: isoTime(createdAt),
      kind,
      runner: actor?.displayName ?? null,
      runnerId: actor?.id ?? null,
      runId,
      unread,
    }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
