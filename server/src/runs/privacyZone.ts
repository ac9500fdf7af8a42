import type { Account } from '@lamppost/core';
import { and, desc, eq, ne } from 'drizzle-orm';
import { readAccount, updateUser } from '../accounts/account';
import { transaction } from '../db/database';
import { runs, users } from '../db/schema';
import type { Context } from '../platform/context';
import type { Job } from '../platform/feature';
import { holdRunner } from '../visibility';
import { maskAgain } from './masking';

/** After so many, other runners' jobs get their turn. */
const RUNS_PER_JOB = 20;

export const remaskJob: Job = {
  name: 'remask-runs',
  expireInSeconds: 120,
  retryLimit: 12,

  async run(ctx, userId) {
    const stale = await ctx.db
      .select({ id: runs.id, userId: runs.userId })
      .from(runs)
      .innerJoin(users, eq(users.id, runs.userId))
      .where(and(eq(runs.userId, userId), ne(runs.maskedTrimM, users.privacyTrimM)))
      .orderBy(desc(runs.startedAt))
      .limit(RUNS_PER_JOB);
    for (const run of stale) await maskAgain(ctx, run);
    if (stale.length === RUNS_PER_JOB) {
      await transaction(ctx.db, (tx) => ctx.jobs.send(tx, remaskJob, userId));
    }
  },
};

export function setPrivacyZone(ctx: Context, userId: string, trimM: number): Promise<Account> {
  return transaction(ctx.db, async (tx) => {
    // In the other order, two changes would each wait for the other to let go of the runner.
    await updateUser(tx, userId, { privacyTrimM: trimM });
    await holdRunner(tx, userId);
    await ctx.jobs.send(tx, remaskJob, userId);
    return readAccount(ctx, tx, userId);
  });
}
