import {
  CODE_LIFETIME_MINUTES,
  DAY_MS,
  emailSchema,
  hasErrorCode,
  NUMBER_LIFETIME_MS,
  NUMBER_REMINDER_LEAD_MS,
  parseOrRefuse,
  readOwnNumber,
  type AddedKind,
  type Audience,
  type Identifier,
} from '@lamppost/core';
import { and, eq, lte, ne } from 'drizzle-orm';
import { spendCode, type CodeSlot } from '../../accounts/codes';
import { mailCode } from '../../accounts/mailCode';
import { lock, transaction, type Transaction } from '../../db/database';
import { identifiers } from '../../db/schema';
import { notify } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import type { Limit } from '../../platform/limits';
import { changeIdentifiers } from './identifiers';
import { lookupKeyOf } from './keys';
import { textCode } from './textCode';

/** A runner's word that a number or an address is theirs. */
interface Claim {
  userId: string;
  kind: AddedKind;
  value: string;
  caller: string;
}

const PER_ACCOUNT: Limit = {
  name: 'identifier-codes',
  points: 10,
  windowMs: DAY_MS,
  refusal: 'You have asked for a lot of codes today.',
};

function slotOf({ userId, kind, value }: Claim): CodeSlot {
  const address = kind === 'phone' ? readOwnNumber(value, null) : parseOrRefuse(emailSchema, value);
  return { purpose: 'identifier', address, userId };
}

function mailAddressCode(ctx: Context, slot: CodeSlot, caller: string): Promise<void> {
  return mailCode(ctx, slot, caller, ({ digits }) => ({
    subject: 'Confirm your address for Lamppost',
    paragraphs: ['You asked to add this address, so that friends who have it can find you.'],
    code: { lead: 'Type this code in the app:', digits },
    footnote: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
  }));
}

export async function sendCode(ctx: Context, claim: Claim): Promise<void> {
  const slot = slotOf(claim);
  const send = claim.kind === 'phone' ? textCode : mailAddressCode;
  await ctx.limits.charge(PER_ACCOUNT, claim.userId);
  try {
    await send(ctx, slot, claim.caller);
  } catch (error) {
    if (!hasErrorCode(error, 'rateLimited')) await ctx.limits.refund(PER_ACCOUNT, claim.userId);
    throw error;
  }
}

/** Whatever the earlier holder's standing: a recycled number must not wait for an account to go. */
async function takeOver(
  ctx: Context,
  tx: Transaction,
  { userId, kind }: Claim,
  lookupKey: Buffer,
): Promise<void> {
  const earlier = await tx
    .delete(identifiers)
    .where(
      and(
        eq(identifiers.lookupKey, lookupKey),
        eq(identifiers.kind, kind),
        ne(identifiers.userId, userId),
      ),
    )
    .returning({ userId: identifiers.userId });
  for (const holder of earlier) await notify(ctx, tx, { ...holder, kind: 'identifierTaken' });
}

export async function verifyIdentifier(
  ctx: Context,
  claim: Claim & { code: string; audience: Audience },
): Promise<Identifier[]> {
  const { userId, kind, audience } = claim;
  const slot = slotOf(claim);
  await spendCode(ctx, slot, claim.code, claim.caller);

  const expiresAt = kind === 'phone' ? ctx.clock.now() + NUMBER_LIFETIME_MS : null;
  const verified = {
    lookupKey: lookupKeyOf(ctx, kind, slot.address),
    valueSealed: ctx.secrets.seal(slot.address),
    audience,
    expiresAt,
    remindAt: expiresAt && expiresAt - NUMBER_REMINDER_LEAD_MS,
  };
  return changeIdentifiers(ctx, userId, async (tx) => {
    // One lock for all, since two runners who swap numbers would each wait for the other's row.
    await lock(tx, 'identifier holders');
    await takeOver(ctx, tx, claim, verified.lookupKey);
    await tx
      .insert(identifiers)
      .values({ userId, kind, ...verified })
      .onConflictDoUpdate({ target: [identifiers.userId, identifiers.kind], set: verified });
  });
}

export function remindOfExpiringNumbers(ctx: Context): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    const due = await tx
      .update(identifiers)
      .set({ remindAt: null })
      .where(lte(identifiers.remindAt, ctx.clock.now()))
      .returning({ userId: identifiers.userId });
    for (const holder of due) await notify(ctx, tx, { ...holder, kind: 'numberExpiring' });
  });
}
