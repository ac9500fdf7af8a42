import {
  ApiError,
  DECISIONS_BY_STATE,
  type CaseState,
  type Decision,
  type TargetRef,
} from '@lamppost/core';
import { and, eq, sql } from 'drizzle-orm';
import { lock, transaction, type Transaction } from '../db/database';
import { moderationCases, reports } from '../db/schema';
import { setCommentHidden } from '../feed/commentRemoval';
import type { Context } from '../platform/context';
import { setRunHidden } from '../runs/changes';
import { changeStanding } from '../standing/changeStanding';
import { setStationHidden } from '../stations/hiding';
import { logAction } from './actionLog';

const STATE_AFTER: Record<Decision, CaseState> = {
  hide: 'hidden',
  restore: 'kept',
  dismiss: 'kept',
};

const targetGone = (): ApiError =>
  new ApiError('notFound', 'This has been deleted since, and its reports with it.');

function setHidden(
  ctx: Context,
  tx: Transaction,
  { type, id }: TargetRef,
  hidden: boolean,
): Promise<void> {
  switch (type) {
    case 'station':
      return setStationHidden(ctx, tx, id, hidden);
    case 'run':
      return setRunHidden(ctx, tx, id, hidden);
    case 'comment':
      return setCommentHidden(tx, id, hidden);
    case 'runner':
      return changeStanding(ctx, tx, id, { suspendedAt: hidden ? ctx.clock.now() : null });
  }
}

/** Not a row lock: deleting a target locks it before its case, so a decision must do the same. */
async function takeCase(
  tx: Transaction,
  caseId: string,
): Promise<TargetRef & { state: CaseState }> {
  await lock(tx, `case ${caseId}`);
  const [found] = await tx
    .select({
      state: moderationCases.state,
      type: moderationCases.targetType,
      id: sql<string>`coalesce(station_id, run_id, comment_id, runner_id)`,
    })
    .from(moderationCases)
    .where(eq(moderationCases.id, caseId));
  if (!found) throw targetGone();
  return found;
}

async function settleCase(
  tx: Transaction,
  caseId: string,
  state: CaseState,
  since: number,
): Promise<void> {
  const { rowCount } = await tx
    .update(moderationCases)
    .set({ state, since })
    .where(eq(moderationCases.id, caseId));
  if (rowCount === 0) throw targetGone();
  await tx
    .update(reports)
    .set({ status: state === 'hidden' ? 'actioned' : 'dismissed' })
    .where(and(eq(reports.caseId, caseId), eq(reports.status, 'open')));
}

export function decide(
  ctx: Context,
  moderatorId: string,
  caseId: string,
  decision: Decision,
): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    const { state, ...target } = await takeCase(tx, caseId);
    if (!DECISIONS_BY_STATE[state].includes(decision)) {
      throw new ApiError('conflict', `This ${target.type} has just been decided on elsewhere.`);
    }
    if (target.type === 'runner' && target.id === moderatorId && decision === 'hide') {
      throw new ApiError('forbidden', 'You can’t suspend yourself.');
    }

    if (decision !== 'dismiss') await setHidden(ctx, tx, target, decision === 'hide');
    await settleCase(tx, caseId, STATE_AFTER[decision], ctx.clock.now());
    await logAction(ctx, tx, { moderatorId, caseId, action: decision, targetType: target.type });
  });
}
