import { ApiError, notFound, type Access } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/feature';
import { accountErased } from './erased';
import { prolongSession, sessionExpiry, tokenHashOf } from './sessions';

interface SessionRow {
  userId: string | null;
  revoked: boolean;
  expiresAt: number;
  leaving: boolean;
  suspended: boolean;
  present: boolean | null;
  isModerator: boolean | null;
}

const findSession = statement<{ tokenHash: Buffer }, SessionRow>(
  ({ tokenHash }) => sql`
    select s.user_id as "userId", s.revoked, s.expires_at as "expiresAt",
      u.deletion_requested_at is not null as leaving, u.suspended_at is not null as suspended,
      u.present, u.is_moderator as "isModerator"
    from sessions s left join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash}`,
);

const signedOut = (): ApiError => new ApiError('signedOut', 'Please sign in again.');

function checkStanding(session: SessionRow, access: Access): void {
  if (access === 'account') return;
  if (access === 'moderator' && !session.isModerator) throw notFound('page');
  if (session.leaving) throw new ApiError('leaving', 'This account is being deleted.');
  if (session.suspended) throw new ApiError('suspended', 'This account is suspended.');
  if (access === 'runner' && !session.present)
    throw new ApiError('forbidden', 'Choose your name first.');
}

export async function authenticate(
  ctx: Context,
  token: string | undefined,
  access: Exclude<Access, 'public'>,
): Promise<Viewer> {
  if (token === undefined) throw signedOut();
  const tokenHash = tokenHashOf(ctx, token);
  const [session] = await findSession(ctx.db, { tokenHash });
  if (!session || session.expiresAt <= ctx.clock.now()) throw signedOut();
  if (session.userId === null) throw accountErased();
  if (access === 'token') return { id: session.userId, tokenHash };
  if (session.revoked) throw signedOut();
  checkStanding(session, access);
  if (session.expiresAt < sessionExpiry(ctx)) await prolongSession(ctx, tokenHash);
  return { id: session.userId, tokenHash };
}
