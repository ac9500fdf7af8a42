import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@lamppost/core';
import { tidyUpIfErased } from '../../accounts/erased';
import { transaction, type Transaction } from '../../db/database';
import { deletions } from '../../db/schema';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/feature';
import { describeError } from '../../platform/log';
import { lockStandings } from '../../standing/changeStanding';
import {
  findOpenDeletion,
  isDueBy,
  isWaiting,
  updateDeletion,
  type OpenDeletion,
} from '../deletions';
import { withLedger } from '../ledger/ledger';
import { beginErasure } from './begin';
import { finishErasure } from './finish';
import { clearRows, indexOfStep, nameOfStep, STEPS, type Step } from './steps';

const ROWS_PER_BATCH = 1000;

/** Leaves the database, and above all its disk, to other runners for most of the time. */
const REST_PER_WORK = 3;

/** After this long the job queues itself again, so that neither others nor a shutdown wait long. */
const TURN_MS = 5 * SECOND_MS;

/**
 * Whether the deletion still stands where it stood, since several jobs may be at it. One lock serves
 * all erasures: two friends' share rows, and other runners should feel no more than one.
 */
async function holdInPlace(tx: Transaction, { id, step }: OpenDeletion): Promise<boolean> {
  await lockStandings(tx);
  return (await findOpenDeletion(tx, { id }))?.step === step;
}

async function clearBatch(ctx: Context, deletion: OpenDeletion, step: Step): Promise<void> {
  const startedAt = performance.now();
  const isFull = await transaction(ctx.db, async (tx) => {
    if (!(await holdInPlace(tx, deletion))) return false;
    const batch = { userId: deletion.userId, most: ROWS_PER_BATCH };
    const full = (await clearRows(ctx, tx, step, batch)) === ROWS_PER_BATCH;
    const next = full ? step.name : nameOfStep(indexOfStep(step.name) + 1);
    await updateDeletion(tx, deletion, { step: next, lastError: null });
    return full;
  });
  if (isFull) await sleep(Math.min(SECOND_MS, REST_PER_WORK * (performance.now() - startedAt)));
}

async function advance(ctx: Context, deletion: OpenDeletion): Promise<void> {
  const decisively = (stage: typeof beginErasure): Promise<void> =>
    withLedger(ctx, async (tx) => {
      if (await holdInPlace(tx, deletion)) await stage(ctx, tx, deletion);
    });

  if (deletion.step === null) return decisively(beginErasure);
  const step = STEPS[indexOfStep(deletion.step)];
  if (step) return clearBatch(ctx, deletion, step);

  await ctx.files.removeAllOf(deletion.userId);
  await decisively(finishErasure);
  await tidyUpIfErased(ctx, deletion.userId);
}

async function takeTurn(ctx: Context, id: string): Promise<void> {
  const endsAt = performance.now() + TURN_MS;
  while (performance.now() < endsAt) {
    const deletion = await findOpenDeletion(ctx.db, { id });
    if (!deletion || isWaiting(ctx, deletion)) return;
    await advance(ctx, deletion);
  }
  await transaction(ctx.db, (tx) => ctx.jobs.send(tx, erasureJob, id));
}

export const erasureJob: Job = {
  name: 'erase-account',
  expireInSeconds: 120,
  // The sweep starts every due erasure again: at a restart, and then each minute.
  retryLimit: 0,

  async run(ctx, id) {
    try {
      await takeTurn(ctx, id);
    } catch (error) {
      await updateDeletion(ctx.db, { id }, { lastError: describeError(error).message });
      throw error;
    }
  },
};

export function startDueErasures(ctx: Context): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    const due = await tx
      .select({ id: deletions.id })
      .from(deletions)
      .where(isDueBy(ctx.clock.now()));
    for (const { id } of due) await ctx.jobs.send(tx, erasureJob, id);
  });
}
