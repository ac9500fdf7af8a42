import { CASE_STATES, DECISIONS, REPORT_STATUSES, TARGET_TYPES } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { comments } from './feed';
import { runs } from './runs';
import { stations } from './stations';

/** One for each reported target. It has a real key to it, so it goes when the target does. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    stationId: uuid().references(() => stations.id, { onDelete: 'cascade' }),
    runId: uuid().references(() => runs.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    runnerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: CASE_STATES }).notNull(),
    since: instant().notNull(),
  },
  (table) => [
    check('one_target', sql`num_nonnulls(station_id, run_id, comment_id, runner_id) = 1`),
    uniqueIndex().on(table.stationId),
    uniqueIndex().on(table.runId),
    uniqueIndex().on(table.commentId),
    uniqueIndex().on(table.runnerId),
    index().on(table.state, table.since, table.id),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.caseId, table.reporterId), index().on(table.reporterId)],
);

/** Outlives its moderator and its target, and copies nothing of either. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    caseId: uuid().references(() => moderationCases.id, { onDelete: 'set null' }),
    action: text({ enum: DECISIONS }).notNull(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.moderatorId),
    index().on(table.caseId),
  ],
);
