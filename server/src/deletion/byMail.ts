// The public page. Only the mailbox's owner learns whether an address has an account.
import { setTimeout as sleep } from 'node:timers/promises';
import type { DeletionTiming } from '@lamppost/core';
import { findUserByEmail } from '../accounts/account';
import { spendCode } from '../accounts/codes';
import { mailCode } from '../accounts/mailCode';
import type { Context } from '../platform/context';
import { startErrand } from './errands';
import { withLedger } from './ledger/ledger';
import { codeMail } from './mails';
import { scheduleDeletion } from './schedule';

/** Longer than it takes to hide any but the very largest account. */
const ANSWER_AFTER_MS = 500;

/** Never looks the address up. */
export function mailPublicCode(ctx: Context, email: string, caller: string): Promise<void> {
  return mailCode(ctx, { purpose: 'deletion', address: email }, caller, codeMail);
}

export async function requestByMail(
  ctx: Context,
  { email, code, when }: { email: string; code: string; when: DeletionTiming },
  caller: string,
): Promise<void> {
  await spendCode(ctx, { purpose: 'deletion', address: email }, code, caller);
  const evenPace = sleep(ANSWER_AFTER_MS);
  await withLedger(ctx, async (tx) => {
    const user = await findUserByEmail(ctx, tx, email);
    if (user) await scheduleDeletion(ctx, tx, user.id, when);
    else await startErrand(ctx, tx, 'mailNoAccount', email);
  });
  await evenPace;
}
