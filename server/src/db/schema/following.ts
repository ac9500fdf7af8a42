import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { instant } from './columns';

export const follows = pgTable(
  'follows',
  {
    followerId: userRef(),
    followeeId: userRef(),
    state: text({ enum: ['requested', 'following'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.state, table.createdAt),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const mutes = pgTable(
  'mutes',
  { muterId: userRef(), mutedId: userRef(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.muterId, table.mutedId] }), index().on(table.mutedId)],
);
