import { UNCOUNTED_REASONS, VISIBILITIES, type RunCharts, type Split } from '@lamppost/core';
import { boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { bytes, instant } from './columns';
import { stations } from './stations';

/** What lists and leaderboards read. The bulk of a run is in `run_details`. */
export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    stationId: uuid().references(() => stations.id),
    weekKey: text(),
    /** What the run adds to its station while it is not hidden and its runner is present. */
    creditedM: integer().notNull(),
    uncounted: text({ enum: UNCOUNTED_REASONS }),
    title: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    hidden: boolean().notNull().default(false),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    movingTimeS: integer().notNull(),
    distanceM: integer().notNull(),
    sketch: text().array().notNull().default([]),
    /** The privacy zone under which `sketch` and `route_public` were cut. */
    maskedTrimM: integer().notNull().default(0),
  },
  (table) => [
    // The last two columns let the feed choose its runs without reading the table.
    index().on(table.userId, table.startedAt, table.id, table.visibility, table.hidden),
    index().on(table.stationId, table.weekKey, table.userId),
  ],
);

export const runDetails = pgTable('run_details', {
  runId: uuid()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  elevGainM: integer(),
  avgCadenceSpm: integer(),
  avgHr: integer(),
  maxHr: integer(),
  splits: json().$type<Split[]>().notNull(),
  charts: json().$type<RunCharts>().notNull(),
  routeRaw: text().array().notNull(),
  routeMatched: text().array().notNull(),
  routePublic: text().array().notNull(),
  /** The places that the mask hides, encoded like a route. */
  trueEnds: text().array().notNull(),
  /** The gzip blob as it was uploaded. */
  track: bytes().notNull(),
});

/** Keeps a late retry of an upload from bringing a deleted run back. */
export const deletedRuns = pgTable(
  'deleted_runs',
  { id: uuid().primaryKey(), userId: userRef() },
  (table) => [index().on(table.userId)],
);
