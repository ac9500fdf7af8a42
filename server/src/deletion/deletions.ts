import { HOUR_MS } from '@lamppost/core';
import { eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { deletions } from '../db/schema';
import type { Context } from '../platform/context';

/** An erasure takes seconds, so one that is this late needs a person. */
const OVERDUE_AFTER_MS = HOUR_MS;

export type Deletion = typeof deletions.$inferSelect;

/** A deletion that is not finished, and so still has its runner. */
export type OpenDeletion = Deletion & { userId: string };

export const isOpen = isNull(deletions.erasedAt);
export const isDueBy = (at: number): SQL => sql`(${isOpen} and ${lte(deletions.dueAt, at)})`;
export const isOverdue = (ctx: Context): SQL => isDueBy(ctx.clock.now() - OVERDUE_AFTER_MS);

/** The step counts too, since another process's clock may be ahead of this one's. */
export const isWaiting = (ctx: Context, { dueAt, step }: Deletion): boolean =>
  step === null && dueAt > ctx.clock.now();

export async function findOpenDeletion(
  db: Queryable,
  by: { id: string } | { userId: string },
): Promise<OpenDeletion | null> {
  const [deletion] = await db
    .select()
    .from(deletions)
    .where('id' in by ? eq(deletions.id, by.id) : eq(deletions.userId, by.userId));
  return deletion?.userId ? { ...deletion, userId: deletion.userId } : null;
}

export async function updateDeletion(
  db: Queryable,
  { id }: { id: string },
  changes: Partial<Deletion>,
): Promise<void> {
  await db
    .update(deletions)
    .set(changes)
    .where(sql`${eq(deletions.id, id)} and ${isOpen}`);
}
