import { buffer } from 'node:stream/consumers';
import { and, eq, type SQL } from 'drizzle-orm';
import { tidyUpIfErased } from '../accounts/erased';
import { transaction, type Queryable } from '../db/database';
import { cards } from '../db/schema';
import { thumbnailOf } from '../media/cardPictures';
import {
  cardFile,
  lockCardsOf,
  makeRoomFor,
  removeWorkFiles,
  workFile,
  type CardKey,
  type CardRow,
} from '../media/cardStore';
import type { Context } from '../platform/context';
import type { Job } from '../platform/feature';
import { inspectVideo } from './probe';
import { render, RENDER_LIMIT_S } from './render';

const isRendering = (id: string): SQL | undefined =>
  and(eq(cards.id, id), eq(cards.state, 'rendering'));

/** False if the card was deleted meanwhile: by itself, with its run or with its runner. */
async function update(db: Queryable, { id }: CardKey, changes: Partial<CardRow>): Promise<boolean> {
  return (await db.update(cards).set(changes).where(isRendering(id))).rowCount === 1;
}

async function keepResult(ctx: Context, card: CardRow): Promise<void> {
  const thumbnail = await thumbnailOf(await buffer(await ctx.files.read(workFile(card, 'poster'))));
  const finished = { state: 'ready', progress: 1, overlay: null, thumbnail } as const;
  await transaction(ctx.db, async (tx) => {
    await lockCardsOf(tx, card.userId);
    // The row is held from here on, so whoever deletes it finds the file too.
    if (!(await update(tx, card, finished))) return;
    await ctx.files.write(cardFile(card), await ctx.files.read(workFile(card, 'mp4')));
    await makeRoomFor(ctx, tx, { ...card, ...finished });
  });
}

async function renderCard(ctx: Context, card: CardRow, overlay: Buffer): Promise<void> {
  const pathOf = (name: string): string => ctx.files.pathOf(workFile(card, name));
  const paths = { source: pathOf('source'), mp4: pathOf('mp4'), poster: pathOf('poster') };
  const facts = await inspectVideo(ctx.config, paths.source);
  for await (const progress of render(ctx.config, { facts, overlay, paths })) {
    if (!(await update(ctx.db, card, { progress }))) return;
  }
  await keepResult(ctx, card);
}

export const renderJob: Job = {
  name: 'render-card',
  concurrency: 2,
  expireInSeconds: RENDER_LIMIT_S + 30,
  // For a process that was killed. What ffmpeg fails at once, it would fail at again.
  retryLimit: 1,

  async run(ctx, id) {
    const [card] = await ctx.db.select().from(cards).where(isRendering(id));
    if (!card?.overlay) return;
    try {
      await renderCard(ctx, card, card.overlay);
    } catch (err) {
      const isStillWanted = await update(ctx.db, card, { state: 'failed', overlay: null });
      if (isStillWanted) ctx.log.warn({ err }, 'video card failed');
    } finally {
      await removeWorkFiles(ctx, card);
      await tidyUpIfErased(ctx, card.userId);
    }
  },
};
