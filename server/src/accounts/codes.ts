import { randomInt } from 'node:crypto';
import { ApiError, CODE_DIGITS, CODE_LIFETIME_MINUTES, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { codes } from '../db/schema';
import type { Context } from '../platform/context';
import type { Limit } from '../platform/limits';
import { randomToken } from '../platform/secrets';

const MAX_TRIES = 5;

const TRIES_PER_CALLER: Limit = {
  name: 'code-tries',
  points: 600,
  windowMs: HOUR_MS,
  refusal: 'Too many codes were tried from your network.',
};

/** A code proves one thing, about one address, for one account. */
export interface CodeSlot {
  purpose: 'signIn' | 'identifier' | 'deletion';
  /** A tidy e-mail address or an E.164 number. */
  address: string;
  userId?: string;
}

export interface IssuedCode {
  digits: string;
  linkToken: string;
}

const slotText = ({ purpose, address, userId = '' }: CodeSlot): string =>
  `${purpose} ${userId} ${address}`;
const slotHashOf = (ctx: Context, slot: CodeSlot): Buffer =>
  ctx.secrets.hash('code slot', slotText(slot));
const addressHashOf = (ctx: Context, address: string): Buffer =>
  ctx.secrets.hash('code address', address);
const codeHashOf = (ctx: Context, slot: CodeSlot, digits: string): Buffer =>
  ctx.secrets.hash('code', `${slotText(slot)} ${digits}`);
const linkHashOf = (ctx: Context, purpose: CodeSlot['purpose'], token: string): Buffer =>
  ctx.secrets.hash(`${purpose} link`, token);
const unexpired = (ctx: Context): SQL => gt(codes.expiresAt, ctx.clock.now());

/**
 * Replaces the slot's earlier code, but only once the new one is delivered. A failed delivery is
 * not charged to the address, so it must not buy more guesses.
 */
export async function issueCode(
  ctx: Context,
  slot: CodeSlot,
  deliver: (code: IssuedCode) => Promise<void>,
): Promise<void> {
  const digits = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const linkToken = randomToken();
  await deliver({ digits, linkToken });
  const fresh = {
    codeHash: codeHashOf(ctx, slot, digits),
    linkHash: linkHashOf(ctx, slot.purpose, linkToken),
    tries: 0,
    expiresAt: ctx.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await ctx.db
    .insert(codes)
    .values({
      ...fresh,
      slotHash: slotHashOf(ctx, slot),
      addressHash: addressHashOf(ctx, slot.address),
      addressSealed: ctx.secrets.seal(slot.address),
      userId: slot.userId,
    })
    .onConflictDoUpdate({ target: codes.slotHash, set: fresh });
}

/** Call it outside any transaction: a wrong try must count although the request fails. */
export async function spendCode(
  ctx: Context,
  slot: CodeSlot,
  digits: string,
  caller: string,
): Promise<void> {
  await ctx.limits.charge(TRIES_PER_CALLER, caller);
  const inSlot = eq(codes.slotHash, slotHashOf(ctx, slot));

  const tried = await ctx.db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(inSlot, unexpired(ctx), lt(codes.tries, MAX_TRIES)));
  if (tried.rowCount === 0) {
    throw new ApiError('invalid', 'This code no longer works. Ask for a new one.', {
      field: 'code',
    });
  }

  const spent = await ctx.db
    .delete(codes)
    .where(and(inSlot, eq(codes.codeHash, codeHashOf(ctx, slot, digits))));
  if (spent.rowCount === 0) {
    throw new ApiError('invalid', 'That code isn’t right. Use the newest one we sent.', {
      field: 'code',
    });
  }
}

/** Returns the address that the link was mailed to. */
export async function spendSignInLink(ctx: Context, linkToken: string): Promise<string> {
  const [spent] = await ctx.db
    .delete(codes)
    .where(and(eq(codes.linkHash, linkHashOf(ctx, 'signIn', linkToken)), unexpired(ctx)))
    .returning({ addressSealed: codes.addressSealed });
  if (!spent)
    throw new ApiError('invalid', 'This link has expired or was already used. Ask for a new one.');
  return ctx.secrets.unseal(spent.addressSealed);
}

/** Removes the codes sent to these addresses, whatever their purpose. */
export async function forgetCodes(ctx: Context, db: Queryable, addresses: string[]): Promise<void> {
  const hashes = addresses.map((address) => addressHashOf(ctx, address));
  await db.delete(codes).where(inArray(codes.addressHash, hashes));
}
