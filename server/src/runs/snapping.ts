import { decodeRoute, encodeRoute } from '@lamppost/core';
import { eq } from 'drizzle-orm';
import { runDetails, runs } from '../db/schema';
import { snapToStreets } from '../maps/snap';
import type { Job } from '../platform/feature';
import { maskAgain } from './masking';

/** A route in more pieces than this keeps the rest raw, and does not hold up everyone's queue. */
const MAX_SEGMENTS = 200;

/** Changes a run's drawing, never its figures. */
export const snapJob: Job = {
  name: 'snap-run',
  expireInSeconds: 300,
  retryLimit: 5,

  async run(ctx, id) {
    const [run] = await ctx.db
      .select({ id: runs.id, userId: runs.userId, routeRaw: runDetails.routeRaw })
      .from(runs)
      .innerJoin(runDetails, eq(runDetails.runId, runs.id))
      .where(eq(runs.id, id));
    if (!run) return;

    const snapped: string[] = [];
    for (const segment of decodeRoute(run.routeRaw.slice(0, MAX_SEGMENTS))) {
      snapped.push(...encodeRoute([await snapToStreets(ctx, segment)]));
    }
    await maskAgain(ctx, run, snapped.concat(run.routeRaw.slice(MAX_SEGMENTS)));
  },
};
