import { CODE_LIFETIME_MINUTES, type SignIn } from '@lamppost/core';
import { transaction } from '../db/database';
import type { Context } from '../platform/context';
import { findOrCreateUser } from './account';
import { spendCode, spendSignInLink } from './codes';
import { mailCode } from './mailCode';
import { startSession } from './sessions';

export function mailSignIn(ctx: Context, email: string, caller: string): Promise<void> {
  return mailCode(ctx, { purpose: 'signIn', address: email }, caller, ({ digits, linkToken }) => ({
    subject: 'Sign in to Lamppost',
    paragraphs: ['Open this link on your phone to sign in.'],
    // In the fragment, the token reaches no server log and no mail scanner's request.
    link: { label: 'Sign in to Lamppost', url: `${ctx.config.PUBLIC_URL}/sign-in#${linkToken}` },
    code: { lead: 'Reading this on another device? Type this code instead:', digits },
    footnote: `The link and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for them, you can ignore this e-mail.`,
  }));
}

/** For an address whose owner has just proved that it is theirs. */
export function signInVerified(ctx: Context, email: string): Promise<SignIn> {
  return transaction(ctx.db, async (tx) =>
    startSession(ctx, tx, await findOrCreateUser(ctx, tx, email)),
  );
}

export async function signInWithCode(
  ctx: Context,
  { email, code }: { email: string; code: string },
  caller: string,
): Promise<SignIn> {
  await spendCode(ctx, { purpose: 'signIn', address: email }, code, caller);
  return signInVerified(ctx, email);
}

export async function signInWithLink(ctx: Context, linkToken: string): Promise<SignIn> {
  return signInVerified(ctx, await spendSignInLink(ctx, linkToken));
}
