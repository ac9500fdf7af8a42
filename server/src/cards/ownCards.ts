import { CARD_FORMATS, HOUR_MS, notFound, type RunCard } from '@lamppost/core';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { transaction } from '../db/database';
import { cards, runs } from '../db/schema';
import { cardFile, isOwnCard, removeCards, type CardKey } from '../media/cardStore';
import type { Context } from '../platform/context';
import type { FileReply } from '../platform/feature';

const ABANDONED_AFTER_MS = HOUR_MS;

async function findCards(ctx: Context, which: SQL | undefined): Promise<RunCard[]> {
  const { id, kind, state, progress, thumbnail, createdAt } = cards;
  const rows = await ctx.db
    .select({ id, kind, state, progress, jpeg: thumbnail, createdAt })
    .from(cards)
    .where(which)
    .orderBy(desc(createdAt));
  return rows.map(({ jpeg, ...card }) => ({
    ...card,
    thumbnail: jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  }));
}

export async function readCard(ctx: Context, key: CardKey): Promise<RunCard> {
  const [card] = await findCards(ctx, isOwnCard(key));
  if (!card) throw notFound('card');
  return card;
}

export async function listCards(
  ctx: Context,
  userId: string,
  runId: string,
): Promise<{ cards: RunCard[] }> {
  const ownRun = and(eq(runs.id, runId), eq(runs.userId, userId));
  if ((await ctx.db.$count(runs, ownRun)) === 0) throw notFound('run');
  return { cards: await findCards(ctx, and(eq(cards.runId, runId), eq(cards.state, 'ready'))) };
}

export async function readCardFile(ctx: Context, key: CardKey): Promise<FileReply> {
  const { kind } = await readCard(ctx, key);
  return {
    contentType: CARD_FORMATS[kind].mimeType,
    content: await ctx.files.read(cardFile({ ...key, kind })),
  };
}

export function deleteCard(ctx: Context, key: CardKey): Promise<void> {
  return transaction(ctx.db, (tx) => removeCards(ctx, tx, isOwnCard(key)));
}

/** Failed cards, and those that a phone or a killed process left half made. */
export function removeAbandonedCards(ctx: Context): Promise<void> {
  const isAbandoned = and(
    inArray(cards.state, ['overlay', 'uploading', 'rendering', 'failed']),
    lt(cards.createdAt, ctx.clock.now() - ABANDONED_AFTER_MS),
  );
  return transaction(ctx.db, (tx) => removeCards(ctx, tx, isAbandoned));
}
