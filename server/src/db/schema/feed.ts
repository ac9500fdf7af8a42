import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { instant } from './columns';
import { runs } from './runs';

export const cheers = pgTable(
  'cheers',
  {
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    userId: userRef(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.userId] }),
    index().on(table.userId, table.runId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    userId: userRef(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    hidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.runId, table.createdAt, table.id), index().on(table.userId)],
);

/** Remembers the ids alone, so that a late retry cannot bring a comment back. */
export const deletedComments = pgTable(
  'deleted_comments',
  {
    id: uuid().primaryKey(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    userId: userRef(),
  },
  (table) => [index().on(table.runId), index().on(table.userId)],
);

/** A run has a row from its first cheer or comment on. */
export const reactionCounts = pgTable('reaction_counts', {
  runId: uuid()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  cheerCount: integer().notNull().default(0),
  commentCount: integer().notNull().default(0),
});
