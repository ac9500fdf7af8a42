import {
  ApiError,
  CARD_PX,
  cardsApi,
  HOUR_MS,
  idSchema,
  notFound,
  parseOrRefuse,
  urlOf,
} from '@lamppost/core';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { z } from 'zod';
import { transaction } from '../db/database';
import { cards, runs } from '../db/schema';
import type { Context } from '../platform/context';
import type { Upload } from '../platform/feature';
import type { Limit } from '../platform/limits';
import { holdRunner } from '../visibility';
import { cardFile, isOwnCard, lockCardsOf, makeRoomFor } from './cardStore';
import { reencodePicture } from './pictures';

const THUMBNAIL_WIDTH_PX = 270;

const NEW_CARDS: Limit = {
  name: 'cards',
  points: 30,
  windowMs: HOUR_MS,
  refusal: 'You have made a lot of run cards.',
};

const cardIds = z.object({ id: idSchema, runId: idSchema });

export function thumbnailOf(picture: Buffer): Promise<Buffer> {
  return sharp(picture).resize(THUMBNAIL_WIDTH_PX).jpeg({ quality: 75 }).toBuffer();
}

function addCard(ctx: Context, card: typeof cards.$inferInsert, png?: Buffer): Promise<void> {
  const { userId, runId } = card;
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, userId);
    await lockCardsOf(tx, userId);
    const ownRun = and(eq(runs.id, runId), eq(runs.userId, userId));
    if ((await tx.$count(runs, ownRun)) === 0) throw notFound('run');

    const [added] = await tx.insert(cards).values(card).onConflictDoNothing().returning();
    if (!added) {
      const isRepeat = (await tx.$count(cards, isOwnCard(card))) > 0;
      if (isRepeat) return;
      throw new ApiError('conflict', 'This card couldn’t be stored. Please make it again.');
    }
    if (png) await ctx.files.write(cardFile(added), png);
    await makeRoomFor(ctx, tx, added);
  });
}

export async function saveCardPicture(
  ctx: Context,
  userId: string,
  { kind, ...given }: { kind: 'card' | 'overlay' } & Partial<z.input<typeof cardIds>>,
  upload: Upload,
): Promise<{ id: string; url: string }> {
  const { id, runId } = parseOrRefuse(cardIds, given);
  await ctx.limits.charge(NEW_CARDS, userId);
  const png = await reencodePicture(upload, (picture) => picture.resize(CARD_PX).png());

  const card = { id, runId, userId, createdAt: ctx.clock.now() };
  if (kind === 'overlay') {
    await addCard(ctx, { ...card, kind: 'video', state: 'overlay', overlay: png });
  } else {
    const thumbnail = await thumbnailOf(png);
    await addCard(ctx, { ...card, kind: 'photo', state: 'ready', progress: 1, thumbnail }, png);
  }
  return { id, url: urlOf(cardsApi.file, { params: { id } }) };
}
