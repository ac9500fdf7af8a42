import { MINUTE_MS, type UncountedReason } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import type { runs } from '../db/schema';
import { statement } from '../db/statement';
import type { Context } from '../platform/context';
import { checkInAt } from '../stations/checkIn';
import { recountBoards } from '../stations/recount';
import type { MeasuredRun } from './measuring';

const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

type Run = typeof runs.$inferSelect;
type Credit = Pick<Run, 'stationId' | 'weekKey' | 'creditedM' | 'uncounted'>;

// A hidden run keeps its time, or restoring it would count that time twice.
const creditedDuring = statement<{ userId: string; from: Date; to: Date }>(
  ({ userId, from, to }) => sql`
    select from runs
    where user_id = ${userId} and credited_m > 0 and started_at < ${to} and ended_at > ${from}
    limit 1`,
);

/** Where a new run checks in and what it adds there. The caller holds the runner's lock. */
export async function creditFor(
  ctx: Context,
  tx: Transaction,
  userId: string,
  { run, checkInFix, ineligible }: MeasuredRun,
): Promise<Credit> {
  const board = checkInFix && (await checkInAt(tx, checkInFix, run.startedAt));

  async function whyUncounted(): Promise<UncountedReason | null> {
    if (ineligible) return ineligible;
    if (!board) return 'noStation';
    if (run.endedAt > ctx.clock.now() + CLOCK_TOLERANCE_MS) return 'future';
    const span = { from: new Date(run.startedAt), to: new Date(run.endedAt) };
    return (await creditedDuring(tx, { userId, ...span })).length > 0 ? 'overlap' : null;
  }

  const uncounted = await whyUncounted();
  const { stationId = null, weekKey = null } = board ?? {};
  return { stationId, weekKey, uncounted, creditedM: uncounted ? 0 : run.distanceM };
}

/** Brings the run's board up to date after the run was added, changed or deleted. */
export async function recountBoardOf(
  ctx: Context,
  tx: Transaction,
  { userId, stationId, weekKey, creditedM }: Credit & Pick<Run, 'userId'>,
): Promise<void> {
  if (stationId === null || weekKey === null || creditedM === 0) return;
  await recountBoards(ctx, tx, userId, [{ stationId, weekKey }]);
}
