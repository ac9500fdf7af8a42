import { CODE_LIFETIME_MINUTES, DAY_MS, MINUTE_MS, type SignIn } from '@lamppost/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { freshSignIns, sessions } from '../db/schema';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/feature';
import { randomToken } from '../platform/secrets';
import { rooms } from '../platform/sockets';
import { readAccount } from './account';

const IDLE_LIFETIME_DAYS = 180;

export function tokenHashOf(ctx: Context, token: string): Buffer {
  return ctx.secrets.hash('session', token);
}

/** In whole days, so that it moves once a day and does not tell when someone was active. */
export function sessionExpiry(ctx: Context): number {
  return (Math.floor(ctx.clock.now() / DAY_MS) + IDLE_LIFETIME_DAYS) * DAY_MS;
}

export async function startSession(ctx: Context, db: Queryable, userId: string): Promise<SignIn> {
  const token = randomToken();
  const tokenHash = tokenHashOf(ctx, token);
  await db.insert(sessions).values({ tokenHash, userId, expiresAt: sessionExpiry(ctx) });
  const account = await readAccount(ctx, db, userId);
  if (account.standing === 'leaving') {
    const expiresAt = ctx.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
    await db.insert(freshSignIns).values({ tokenHash, expiresAt });
  }
  return { token, account };
}

/** Until when this sign-in to a leaving account counts as a proof. Null if it does not. */
export async function freshUntilOf(
  ctx: Context,
  db: Queryable,
  { tokenHash }: Viewer,
): Promise<number | null> {
  const [fresh] = await db
    .select()
    .from(freshSignIns)
    .where(and(eq(freshSignIns.tokenHash, tokenHash), gt(freshSignIns.expiresAt, ctx.clock.now())));
  return fresh?.expiresAt ?? null;
}

export async function prolongSession(ctx: Context, tokenHash: Buffer): Promise<void> {
  await ctx.db
    .update(sessions)
    .set({ expiresAt: sessionExpiry(ctx) })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function endSession(ctx: Context, { tokenHash }: Viewer): Promise<void> {
  const { rowCount } = await ctx.db
    .update(sessions)
    .set({ revoked: true })
    .where(and(eq(sessions.tokenHash, tokenHash), eq(sessions.revoked, false)));
  if (rowCount === 1) ctx.sockets.in(rooms.session(tokenHash)).disconnectSockets(true);
}

export async function endAllSessions(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  await tx.update(sessions).set({ revoked: true }).where(eq(sessions.userId, userId));
  tx.afterCommit(() => ctx.sockets.in(rooms.runner(userId)).disconnectSockets(true));
}
