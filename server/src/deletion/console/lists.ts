import {
  deletionReference,
  type DeletionReceipt,
  type EarlyErasureReason,
  type Page,
  type QueuedDeletion,
} from '@lamppost/core';
import { desc, eq, getTableColumns, isNotNull, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { deletions, users } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { readCursor, timeBound, toPage, type TimeBound } from '../../platform/paging';
import { isOpen, isOverdue, isWaiting, type Deletion } from '../deletions';
import { progressAt } from '../erasure/steps';

const PAGE_SIZE = 50;

// Rows change places as they fail and recover, so the queue is paged by position.
const positionSchema = z.tuple([z.int32().positive()]);

const reason = sql<EarlyErasureReason | null>`(
  select max(reason) from deletion_actions where deletion_id = deletions.id
)`;

const selectReceipts = statement<TimeBound, Omit<DeletionReceipt, 'reference'>>(
  ({ boundAt, boundId }) => sql`
    select id, requested_at as "requestedAt", due_at as "dueAt", erased_at as "erasedAt", counts,
      ${reason} as reason
    from deletions where (erased_at, id) < (${boundAt}, ${boundId})
    order by erased_at desc, id desc limit ${PAGE_SIZE + 1}`,
);

function stateOf(ctx: Context, deletion: Deletion): QueuedDeletion['state'] {
  if (deletion.lastError !== null) return 'failed';
  return isWaiting(ctx, deletion) ? 'waiting' : 'erasing';
}

export async function readQueue(
  ctx: Context,
  cursor: string | undefined,
): Promise<Page<QueuedDeletion> & { total: number }> {
  const [skipped] = cursor === undefined ? [0] : readCursor(positionSchema, cursor);
  const overdue = isOverdue(ctx).mapWith(Boolean);
  const rows = await ctx.db
    .select({ ...getTableColumns(deletions), name: users.displayName, overdue, reason })
    .from(deletions)
    .innerJoin(users, eq(users.id, deletions.userId))
    .where(isOpen)
    .orderBy(desc(overdue), desc(isNotNull(deletions.lastError)), deletions.dueAt, deletions.id)
    .offset(skipped)
    .limit(PAGE_SIZE + 1);

  const queued = rows.map((row) => ({
    ...row,
    reference: deletionReference(row.id),
    displayName: row.step === null ? row.name : null,
    state: stateOf(ctx, row),
    progress: progressAt(row.step),
  }));
  const total = await ctx.db.$count(deletions, isOpen);
  return { ...toPage(queued, PAGE_SIZE, () => [skipped + PAGE_SIZE]), total };
}

export async function readReceipts(
  ctx: Context,
  cursor: string | undefined,
): Promise<Page<DeletionReceipt> & { total: number }> {
  const rows = await selectReceipts(ctx.db, timeBound(cursor));
  const receipts = rows.map((row) => ({ ...row, reference: deletionReference(row.id) }));
  const total = await ctx.db.$count(deletions, not(isOpen));
  return { ...toPage(receipts, PAGE_SIZE, ({ erasedAt, id }) => [erasedAt, id]), total };
}
