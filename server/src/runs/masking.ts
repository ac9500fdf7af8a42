import type { PrivacyZone } from '@lamppost/core';
import { eq, sql } from 'drizzle-orm';
import { transaction, type Queryable } from '../db/database';
import { runDetails, runs } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import type { maskStoredRoute } from './maskedRoutes';

const zoneOf = statement<{ userId: string }, PrivacyZone>(
  ({ userId }) =>
    sql`select privacy_trim_m as "trimM", mask_seed as seed from users where id = ${userId} for share`,
);

/** In a transaction, the zone stays as it is until the end. */
export async function holdZone(db: Queryable, userId: string): Promise<PrivacyZone | undefined> {
  const [zone] = await zoneOf(db, { userId });
  return zone;
}

/** Cuts a run's public routes under today's zone, from `snapped` if that replaces its drawing. */
export function maskAgain(
  ctx: Context,
  { id, userId }: { id: string; userId: string },
  snapped?: string[],
): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    const zone = await holdZone(tx, userId);
    const [run] = await tx
      .select({ distanceM: runs.distanceM })
      .from(runs)
      .where(eq(runs.id, id))
      .for('no key update');
    // Read after the lock, to see the drawing that its last holder left.
    const [details] = await tx
      .select({ route: runDetails.routeMatched, trueEnds: runDetails.trueEnds })
      .from(runDetails)
      .where(eq(runDetails.runId, id));
    if (!zone || !run || !details) return;

    const { routePublic, ...masked } = await ctx.workers.run<typeof maskStoredRoute>(
      'maskStoredRoute',
      { ...run, ...details, route: snapped ?? details.route, zone },
    );
    await tx.update(runs).set(masked).where(eq(runs.id, id));
    await tx
      .update(runDetails)
      .set({ routeMatched: snapped, routePublic })
      .where(eq(runDetails.runId, id));
  });
}
