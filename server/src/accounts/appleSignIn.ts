import { ApiError, MINUTE_MS, tidyEmail, type AppleProof, type SignIn } from '@lamppost/core';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { lock, transaction, type Queryable } from '../db/database';
import { appleIds, appleNonces } from '../db/schema';
import { refusedByApple, type AppleGateway } from '../platform/apple';
import type { Context } from '../platform/context';
import { randomToken } from '../platform/secrets';
import { findOrCreateUser } from './account';
import { startSession } from './sessions';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

// Apple sends its booleans as booleans or as strings.
const flag = z.union([z.boolean(), z.stringbool()]).default(false);

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: flag,
  is_private_email: flag,
});

interface AppleIdentity {
  subjectHash: Buffer;
  refreshTokenSealed: Buffer;
  verifiedEmail: string | null;
  isRelay: boolean;
}

const nonceHashOf = (ctx: Context, nonce: string): Buffer => ctx.secrets.hash('apple nonce', nonce);

function appleSubjectHashOf(ctx: Context, subject: string): Buffer {
  return ctx.secrets.hash('apple subject', subject);
}

export function requireApple(ctx: Context): AppleGateway {
  if (!ctx.apple)
    throw new ApiError(
      'notFound',
      'Sign in with Apple isn’t offered here. Use your e-mail address.',
    );
  return ctx.apple;
}

export async function issueAppleNonce(ctx: Context): Promise<{ nonce: string }> {
  requireApple(ctx);
  const nonce = randomToken();
  await ctx.db
    .insert(appleNonces)
    .values({ nonceHash: nonceHashOf(ctx, nonce), expiresAt: ctx.clock.now() + NONCE_LIFETIME_MS });
  return { nonce };
}

async function verifyProof(ctx: Context, proof: AppleProof): Promise<AppleIdentity> {
  const apple = requireApple(ctx);
  const claims = claimsSchema.safeParse(await apple.verify(proof.identityToken)).data;
  if (!claims) throw refusedByApple();

  const spent = await ctx.db
    .delete(appleNonces)
    .where(
      and(
        eq(appleNonces.nonceHash, nonceHashOf(ctx, claims.nonce)),
        gt(appleNonces.expiresAt, ctx.clock.now()),
      ),
    );
  if (spent.rowCount === 0) throw refusedByApple();

  const grant = await apple.exchangeCode(proof.authorizationCode);
  if (grant.subject !== claims.sub) throw refusedByApple();

  return {
    subjectHash: appleSubjectHashOf(ctx, claims.sub),
    refreshTokenSealed: ctx.secrets.seal(grant.refreshToken),
    verifiedEmail: claims.email && claims.email_verified ? tidyEmail(claims.email) : null,
    isRelay: claims.is_private_email,
  };
}

/** Keeps the newest refresh token of a known Apple ID, and returns whose it is. */
async function renewAppleId(
  db: Queryable,
  { subjectHash, refreshTokenSealed }: AppleIdentity,
): Promise<string | undefined> {
  const [known] = await db
    .update(appleIds)
    .set({ refreshTokenSealed })
    .where(eq(appleIds.subjectHash, subjectHash))
    .returning({ userId: appleIds.userId });
  return known?.userId;
}

export async function signInWithApple(ctx: Context, proof: AppleProof): Promise<SignIn> {
  const identity = await verifyProof(ctx, proof);
  const { subjectHash, refreshTokenSealed, verifiedEmail, isRelay } = identity;
  return transaction(ctx.db, async (tx) => {
    await lock(tx, `apple ${subjectHash.toString('hex')}`);
    let userId = await renewAppleId(tx, identity);
    if (userId === undefined) {
      userId = await findOrCreateUser(ctx, tx, verifiedEmail, { isRelay });
      await tx.insert(appleIds).values({ subjectHash, userId, refreshTokenSealed });
    }
    return startSession(ctx, tx, userId);
  });
}

/** Throws unless Apple has just vouched for the owner of this account. */
export async function confirmWithApple(
  ctx: Context,
  userId: string,
  proof: AppleProof,
): Promise<void> {
  if ((await renewAppleId(ctx.db, await verifyProof(ctx, proof))) !== userId) {
    throw new ApiError('invalid', 'That Apple Account doesn’t belong to this Lamppost account.');
  }
}

export async function ownerOfAppleId(
  ctx: Context,
  db: Queryable,
  subject: string,
): Promise<string | undefined> {
  const [known] = await db
    .select({ userId: appleIds.userId })
    .from(appleIds)
    .where(eq(appleIds.subjectHash, appleSubjectHashOf(ctx, subject)));
  return known?.userId;
}

export async function forgetAppleId(ctx: Context, db: Queryable, subject: string): Promise<void> {
  await db.delete(appleIds).where(eq(appleIds.subjectHash, appleSubjectHashOf(ctx, subject)));
}
