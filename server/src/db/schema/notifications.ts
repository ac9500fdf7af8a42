import { NOTIFICATION_KINDS, SWITCHABLE_KINDS } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userRef, users } from './accounts';
import { instant } from './columns';
import { comments } from './feed';
import { runs } from './runs';

/** A row outlasts the follow or cheer that it tells of, so that doing it again is no news. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().notNull().defaultRandom(),
    userId: userRef(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid().references(() => runs.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.createdAt, table.id] }),
    unique('notifications_once')
      .on(table.actorId, table.userId, table.kind, table.runId, table.commentId)
      .nullsNotDistinct(),
    index()
      .on(table.runId)
      .where(sql`run_id is not null`),
    index()
      .on(table.commentId)
      .where(sql`comment_id is not null`),
  ],
);

export const inboxes = pgTable('inboxes', {
  userId: userRef().primaryKey(),
  readThrough: instant(),
  switchedOff: text({ enum: SWITCHABLE_KINDS }).array().notNull().default([]),
});
