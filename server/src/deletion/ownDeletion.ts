import {
  ApiError,
  type Account,
  type DeletionProof,
  type DeletionTiming,
  type OwnDeletion,
} from '@lamppost/core';
import { readAccount } from '../accounts/account';
import { confirmWithApple } from '../accounts/appleSignIn';
import { spendCode, type CodeSlot } from '../accounts/codes';
import { mailCode } from '../accounts/mailCode';
import { freshUntilOf } from '../accounts/sessions';
import type { Queryable } from '../db/database';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/feature';
import { findOpenDeletion, isWaiting, type Deletion } from './deletions';
import { record, withLedger } from './ledger/ledger';
import { codeMail } from './mails';
import { scheduleDeletion } from './schedule';
import { applyCancellation } from './waiting';

async function codeSlotOf(ctx: Context, userId: string): Promise<CodeSlot> {
  const { email } = await readAccount(ctx, ctx.db, userId);
  if (email === null) {
    throw new ApiError('conflict', 'This account has no e-mail address. Confirm with Apple.');
  }
  return { purpose: 'deletion', address: email, userId };
}

export async function mailOwnCode(ctx: Context, userId: string, caller: string): Promise<void> {
  await mailCode(ctx, await codeSlotOf(ctx, userId), caller, codeMail);
}

export async function requestOwnDeletion(
  ctx: Context,
  userId: string,
  { when, proof }: { when: DeletionTiming; proof: DeletionProof },
  caller: string,
): Promise<Deletion> {
  if (proof.by === 'apple') await confirmWithApple(ctx, userId, proof);
  else await spendCode(ctx, await codeSlotOf(ctx, userId), proof.code, caller);
  return withLedger(ctx, (tx) => scheduleDeletion(ctx, tx, userId, when));
}

export async function readOwnDeletion(
  ctx: Context,
  db: Queryable,
  viewer: Viewer,
): Promise<OwnDeletion> {
  const deletion = await findOpenDeletion(db, { userId: viewer.id });
  if (!deletion) throw new ApiError('notFound', 'This account isn’t being deleted.');
  const freshUntil = await freshUntilOf(ctx, db, viewer);
  return { ...deletion, freshUntil, canKeep: isWaiting(ctx, deletion) };
}

export function eraseNow(ctx: Context, viewer: Viewer): Promise<Deletion> {
  return withLedger(ctx, async (tx) => {
    const { freshUntil } = await readOwnDeletion(ctx, tx, viewer);
    if (freshUntil === null) throw new ApiError('forbidden', 'Please confirm that it’s you first.');
    return scheduleDeletion(ctx, tx, viewer.id, 'now');
  });
}

/** A repeat changes nothing. */
export function keepAccount(ctx: Context, userId: string): Promise<Account> {
  return withLedger(ctx, async (tx) => {
    const deletion = await findOpenDeletion(tx, { userId });
    if (deletion) {
      if (!isWaiting(ctx, deletion)) {
        throw new ApiError('conflict', 'It’s too late to keep this account: it is being erased.');
      }
      await applyCancellation(ctx, tx, userId);
      await record(ctx, tx, userId, { event: 'canceled' });
    }
    return readAccount(ctx, tx, userId);
  });
}
