import { ApiError } from '@lamppost/core';
import { z } from 'zod';
import { waysInOf } from '../accounts/account';
import { forgetAppleId, ownerOfAppleId, requireApple } from '../accounts/appleSignIn';
import { endAllSessions } from '../accounts/sessions';
import type { Context } from '../platform/context';
import { withLedger } from './ledger/ledger';
import { scheduleDeletion } from './schedule';

const eventSchema = z.object({ type: z.string(), sub: z.string() });

// Apple uses both spellings.
const ACCOUNT_DELETED = ['account-delete', 'account-deleted'];

/** `events` is one event, as JSON in a string. An identity token, which is signed alike, has none. */
function readEvent(events: unknown): z.infer<typeof eventSchema> {
  try {
    return eventSchema.parse(typeof events === 'string' ? JSON.parse(events) : events);
  } catch {
    throw new ApiError('invalid', 'This isn’t a notification from Apple.', { field: 'payload' });
  }
}

export async function hearFromApple(ctx: Context, payload: string): Promise<void> {
  const { type, sub } = readEvent((await requireApple(ctx).verify(payload)).events);
  const isDeleted = ACCOUNT_DELETED.includes(type);
  if (!isDeleted && type !== 'consent-revoked') return;

  await withLedger(ctx, async (tx) => {
    const userId = await ownerOfAppleId(ctx, tx, sub);
    if (userId === undefined) return;
    if (isDeleted) await forgetAppleId(ctx, tx, sub);
    const { appleIds, ownAddress } = await waysInOf(tx, userId);
    if (appleIds > 0 || ownAddress) await endAllSessions(ctx, tx, userId);
    else await scheduleDeletion(ctx, tx, userId, 'later');
  });
}
