import { notFound } from '@lamppost/core';
import { and, eq, or } from 'drizzle-orm';
import { transaction, type Transaction } from '../db/database';
import { comments, deletedComments, runs } from '../db/schema';
import type { Context } from '../platform/context';
import { holdRunner } from '../visibility';
import { recountReactions } from './recount';

/** Authors can take their words back also from a run that they may no longer see. */
export function deleteComment(ctx: Context, viewerId: string, id: string): Promise<void> {
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, viewerId);
    const [comment] = await tx
      .select({ runId: comments.runId })
      .from(comments)
      .innerJoin(runs, eq(runs.id, comments.runId))
      .where(
        and(eq(comments.id, id), or(eq(comments.userId, viewerId), eq(runs.userId, viewerId))),
      );
    if (!comment) throw notFound('comment');

    await recountReactions(tx, [comment.runId], async () => {
      const [deleted] = await tx
        .delete(comments)
        .where(eq(comments.id, id))
        .returning({ id: comments.id, runId: comments.runId, userId: comments.userId });
      if (deleted) await tx.insert(deletedComments).values(deleted).onConflictDoNothing();
    });
  });
}

export async function setCommentHidden(
  tx: Transaction,
  id: string,
  hidden: boolean,
): Promise<void> {
  const isIt = eq(comments.id, id);
  const [comment] = await tx.select({ runId: comments.runId }).from(comments).where(isIt);
  if (!comment) throw notFound('comment');
  await recountReactions(tx, [comment.runId], () =>
    tx.update(comments).set({ hidden }).where(isIt),
  );
}
