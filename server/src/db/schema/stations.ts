import { VISIBILITIES } from '@lamppost/core';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef, users } from './accounts';
import { instant } from './columns';

export const stations = pgTable(
  'stations',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    neighborhood: text(),
    timezone: text().notNull(),
    founderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    totalDistanceM: bigint({ mode: 'number' }).notNull().default(0),
    status: text({ enum: ['active', 'hidden'] })
      .notNull()
      .default('active'),
  },
  (table) => [index().on(table.lat, table.lon), index().on(table.founderId, table.createdAt)],
);

export const stationWeeks = pgTable(
  'station_weeks',
  {
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    weekKey: text().notNull(),
    totalDistanceM: bigint({ mode: 'number' }).notNull(),
    runnerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.weekKey] })],
);

export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    weekKey: text().notNull(),
    userId: userRef(),
    distanceM: integer().notNull(),
    runCount: integer().notNull(),
    /** The end of the run that reached the distance, which settles ties. */
    reachedAt: instant().notNull(),
    /** Whoever may see the most open of the counted runs is shown the runner's name. */
    mostOpen: text({ enum: VISIBILITIES }).notNull(),
    /** Whoever may see the least open one is shown the number of runs too. */
    leastOpen: text({ enum: VISIBILITIES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stationId, table.weekKey, table.userId] }),
    index().on(table.userId),
    index('leaderboard_entries_ranking_index').on(
      table.stationId,
      table.weekKey,
      table.distanceM.desc().nullsFirst(),
      table.reachedAt,
      table.userId,
    ),
  ],
);
