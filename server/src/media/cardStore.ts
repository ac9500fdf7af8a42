import { rm } from 'node:fs/promises';
import { CARD_FORMATS, CARDS_KEPT_PER_RUN } from '@lamppost/core';
import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { lock, type Transaction } from '../db/database';
import { cards } from '../db/schema';
import type { Context } from '../platform/context';
import type { FileKey } from '../platform/files';

const UNFINISHED_PER_RUNNER = 3;

export type CardRow = typeof cards.$inferSelect;
export type CardKey = Pick<CardRow, 'id' | 'userId'>;

export const isOwnCard = ({ id, userId }: CardKey): SQL | undefined =>
  and(eq(cards.id, id), eq(cards.userId, userId));

export function cardFile({ id, userId, kind }: CardKey & Pick<CardRow, 'kind'>): FileKey {
  return { userId, store: 'cards', name: `${id}.${CARD_FORMATS[kind].extension}` };
}

/** A file that a video card needs while it is being made. Without a name, their folder. */
export function workFile({ id, userId }: CardKey, name = ''): FileKey {
  return { userId, store: 'temporary', name: `card-${id}/${name}` };
}

export function removeWorkFiles(ctx: Context, card: CardKey): Promise<void> {
  return rm(ctx.files.pathOf(workFile(card)), { recursive: true, force: true, maxRetries: 3 });
}

/** Under it, no card of the runner's is added or finished, and no run of theirs is deleted. */
export function lockCardsOf(tx: Transaction, userId: string): Promise<void> {
  return lock(tx, `cards of ${userId}`);
}

/** The files go before the commit, so that none outlasts its row. A rendering notices, and stops. */
export async function removeCards(
  ctx: Context,
  tx: Transaction,
  which: SQL | undefined,
): Promise<void> {
  const removed = await tx
    .delete(cards)
    .where(which)
    .returning({ id: cards.id, userId: cards.userId, kind: cards.kind });
  for (const card of removed) {
    await Promise.all([ctx.files.remove(cardFile(card)), removeWorkFiles(ctx, card)]);
  }
}

/** Call it before the run's row goes, which would take the cards' rows and leave their files. */
export async function removeCardsOfRun(
  ctx: Context,
  tx: Transaction,
  { userId, runId }: Pick<CardRow, 'userId' | 'runId'>,
): Promise<void> {
  await lockCardsOf(tx, userId);
  await removeCards(ctx, tx, and(eq(cards.userId, userId), eq(cards.runId, runId)));
}

/** Removes the oldest of those that this card counts among, once there are too many. */
export function makeRoomFor(ctx: Context, tx: Transaction, card: CardRow): Promise<void> {
  const [peers, most] =
    card.state === 'ready'
      ? [and(eq(cards.runId, card.runId), eq(cards.state, 'ready')), CARDS_KEPT_PER_RUN]
      : [and(eq(cards.userId, card.userId), ne(cards.state, 'ready')), UNFINISHED_PER_RUNNER];
  const surplus = tx
    .select({ id: cards.id })
    .from(cards)
    .where(and(peers, ne(cards.id, card.id)))
    .orderBy(desc(cards.createdAt))
    .offset(most - 1);
  return removeCards(ctx, tx, inArray(cards.id, surplus));
}
