import { VISIBILITIES } from '@lamppost/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { instant } from './columns';
import { stations } from './stations';

export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    stationId: uuid().references(() => stations.id),
    weekKey: text(),
    /** What the run adds to its station while it is not hidden and its runner is present. */
    creditedM: integer().notNull(),
    title: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    hidden: boolean().notNull().default(false),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    movingTimeS: integer().notNull(),
    distanceM: integer().notNull(),
  },
  (table) => [
    index().on(table.userId, table.startedAt, table.id),
    index().on(table.stationId, table.weekKey, table.userId),
  ],
);
