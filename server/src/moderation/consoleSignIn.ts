import { ApiError, CODE_LIFETIME_MINUTES, type SignIn } from '@lamppost/core';
import { findUserByEmail } from '../accounts/account';
import { spendCode } from '../accounts/codes';
import { mailCode } from '../accounts/mailCode';
import { startSession } from '../accounts/sessions';
import type { Context } from '../platform/context';

/** Any address gets a code, so that asking for one does not tell who the moderators are. */
export function mailConsoleCode(ctx: Context, email: string, caller: string): Promise<void> {
  return mailCode(ctx, { purpose: 'signIn', address: email }, caller, ({ digits }) => ({
    subject: 'Sign in to the Lamppost console',
    paragraphs: ['Someone asked to sign in to the moderators’ console with this address.'],
    code: { lead: 'If it was you, type this code there:', digits },
    footnote: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
  }));
}

export async function signInModerator(
  ctx: Context,
  { email, code }: { email: string; code: string },
  caller: string,
): Promise<SignIn> {
  await spendCode(ctx, { purpose: 'signIn', address: email }, code, caller);
  const user = await findUserByEmail(ctx, ctx.db, email);
  if (!user?.isModerator) throw new ApiError('forbidden', 'This address isn’t a moderator’s.');
  if (user.suspendedAt !== null || user.deletionRequestedAt !== null) {
    throw new ApiError('forbidden', 'This account is suspended or being deleted.');
  }
  return startSession(ctx, ctx.db, user.id);
}
