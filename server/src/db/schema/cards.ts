import { CARD_STATES, type CardKind } from '@lamppost/core';
import { index, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { bytes, instant } from './columns';
import { runs } from './runs';

/** A ready card's PNG or MP4 lies in its runner's `cards` store, under this id. */
export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    kind: text().$type<CardKind>().notNull(),
    state: text({ enum: CARD_STATES }).notNull(),
    progress: real().notNull().default(0),
    /** The PNG to lay over the video, until that is done. */
    overlay: bytes(),
    /** A small JPEG. */
    thumbnail: bytes(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.runId), index().on(table.state)],
);
