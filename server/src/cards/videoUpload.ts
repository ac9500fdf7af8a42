import { ApiError, notFound, type RunCard } from '@lamppost/core';
import { and, eq } from 'drizzle-orm';
import { transaction, type Queryable } from '../db/database';
import { cards } from '../db/schema';
import { isOwnCard, removeWorkFiles, workFile, type CardKey } from '../media/cardStore';
import type { Context } from '../platform/context';
import type { Upload } from '../platform/feature';
import { holdRunner } from '../visibility';
import { offersVideoCards } from './availability';
import { deleteCard, readCard } from './ownCards';
import { inspectVideo } from './probe';
import { renderJob } from './renderJob';

async function advance(
  db: Queryable,
  card: CardKey,
  from: RunCard['state'],
  to: RunCard['state'],
): Promise<boolean> {
  const isThere = and(isOwnCard(card), eq(cards.state, from));
  return (await db.update(cards).set({ state: to }).where(isThere)).rowCount === 1;
}

async function storeAndQueue(ctx: Context, card: CardKey, upload: Upload): Promise<void> {
  const source = workFile(card, 'source');
  await ctx.files.write(source, upload);
  await inspectVideo(ctx.config, ctx.files.pathOf(source));
  await transaction(ctx.db, async (tx) => {
    await holdRunner(tx, card.userId);
    if (!(await advance(tx, card, 'uploading', 'rendering'))) throw notFound('card');
    await ctx.jobs.send(tx, renderJob, card.id);
  });
}

/** The card may have been deleted during the upload, which is then the cause to name. */
async function giveUp(ctx: Context, card: CardKey, error: unknown): Promise<never> {
  await removeWorkFiles(ctx, card);
  await readCard(ctx, card);
  await deleteCard(ctx, card);
  throw error;
}

/** Each overlay takes one video. A repeat answers the card as it stands, and a refusal removes it. */
export async function receiveVideo(ctx: Context, card: CardKey, upload: Upload): Promise<RunCard> {
  if (!(await offersVideoCards(ctx))) {
    throw new ApiError('unsupported', 'Video cards aren’t available. Use a photo instead.');
  }
  if (await advance(ctx.db, card, 'overlay', 'uploading')) {
    await storeAndQueue(ctx, card, upload).catch((error: unknown) => giveUp(ctx, card, error));
  }
  return readCard(ctx, card);
}
