// Mails and Apple's revocation run beside a deletion, so that neither can hold it up.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { waysInOf } from '../accounts/account';
import { requireApple } from '../accounts/appleSignIn';
import { transaction, type Transaction } from '../db/database';
import { deletionErrands as errands } from '../db/schema';
import type { Context } from '../platform/context';
import type { Job } from '../platform/feature';
import { findOpenDeletion, isWaiting, type Deletion } from './deletions';
import { dateMail, erasedMail, noAccountMail } from './mails';

const GIVE_UP_AFTER_MS = 2 * DAY_MS;

type Errand = typeof errands.$inferSelect;

async function mailDate(ctx: Context, to: string, id: string): Promise<void> {
  const deletion = await findOpenDeletion(ctx.db, { id });
  if (!deletion || !isWaiting(ctx, deletion)) return;
  const { appleIds, ownAddress } = await waysInOf(ctx.db, deletion.userId);
  const ways = [appleIds > 0 && 'Apple', (ownAddress || appleIds === 0) && `your address ${to}`];
  await ctx.mailer.send({
    to,
    ...dateMail(ctx.config, deletion, ways.filter(Boolean).join(' or ')),
  });
}

function perform(ctx: Context, { kind, sealed, deletionId: id }: Errand): Promise<void> {
  if (kind === 'revokeApple') return requireApple(ctx).revoke(ctx.secrets.unseal(sealed));
  const to = ctx.secrets.unseal(sealed);
  if (id === null) return ctx.mailer.send({ to, ...noAccountMail });
  if (kind === 'mailDate') return mailDate(ctx, to, id);
  return ctx.mailer.send({ to, ...erasedMail(ctx.config, { id }) });
}

/** Books the next try before this one, so that two jobs do not both make it. */
async function claim(ctx: Context, id: string): Promise<Errand | undefined> {
  const now = ctx.clock.now();
  const isReady = and(eq(errands.id, id), lte(errands.nextTryAt, now));
  const [ready] = await ctx.db.select().from(errands).where(isReady);
  if (!ready?.firstTryAt) return undefined;
  const nextTryAt = now + Math.min(HOUR_MS, Math.max(MINUTE_MS, now - ready.firstTryAt));
  const [claimed] = await ctx.db.update(errands).set({ nextTryAt }).where(isReady).returning();
  return claimed;
}

export const errandJob: Job = {
  name: 'deletion-errand',
  expireInSeconds: 60,
  retryLimit: 0,
  concurrency: 2,

  async run(ctx, id) {
    const errand = await claim(ctx, id);
    if (!errand) return;
    try {
      await perform(ctx, errand);
      await ctx.db.delete(errands).where(eq(errands.id, id));
    } catch (err) {
      ctx.log.warn({ err, errand: errand.kind }, 'errand failed');
    }
  },
};

async function dispatch(ctx: Context, tx: Transaction, which: SQL | undefined): Promise<void> {
  const now = ctx.clock.now();
  const ready = await tx
    .update(errands)
    .set({ nextTryAt: now, firstTryAt: sql`coalesce(first_try_at, ${new Date(now)})` })
    .where(which)
    .returning({ id: errands.id });
  for (const { id } of ready) await ctx.jobs.send(tx, errandJob, id);
}

/** The last mail waits for `releaseLastMail`. Any other errand is tried once the caller commits. */
export async function startErrand(
  ctx: Context,
  tx: Transaction,
  kind: Errand['kind'],
  addressOrToken: string,
  deletion?: Deletion,
): Promise<void> {
  const id = randomUUID();
  const sealed = ctx.secrets.seal(addressOrToken);
  await tx.insert(errands).values({ id, kind, sealed, deletionId: deletion?.id });
  if (kind !== 'mailErased') await dispatch(ctx, tx, eq(errands.id, id));
}

const errandsOf = ({ id }: Deletion, kind: Errand['kind']): SQL | undefined =>
  and(eq(errands.deletionId, id), eq(errands.kind, kind));

export function releaseLastMail(ctx: Context, tx: Transaction, deletion: Deletion): Promise<void> {
  return dispatch(ctx, tx, errandsOf(deletion, 'mailErased'));
}

export async function dropErrands(
  tx: Transaction,
  deletion: Deletion,
  kind: Errand['kind'],
): Promise<void> {
  await tx.delete(errands).where(errandsOf(deletion, kind));
}

export async function retryErrands(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const givenUp = await ctx.db
    .delete(errands)
    .where(lte(errands.firstTryAt, now - GIVE_UP_AFTER_MS))
    .returning({ errand: errands.kind });
  for (const errand of givenUp) ctx.log.warn(errand, 'errand given up');
  await transaction(ctx.db, (tx) => dispatch(ctx, tx, lte(errands.nextTryAt, now)));
}
