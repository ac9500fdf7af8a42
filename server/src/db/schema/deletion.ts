import { DELETION_ACTIONS, type EarlyErasureReason, type Footprint } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { bytes, instant } from './columns';

/** A request while it has a runner, and its receipt afterwards. */
export const deletions = pgTable(
  'deletions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .unique('deletions_user_id_unique')
      .references(() => users.id, { onDelete: 'set null' }),
    requestedAt: instant().notNull(),
    dueAt: instant().notNull(),
    /** The step that erasure is at. Null before it has begun and after it has finished. */
    step: text(),
    lastError: text(),
    counts: jsonb().$type<Footprint>(),
    erasedAt: instant(),
  },
  (table) => [
    index()
      .on(table.dueAt)
      .where(sql`erased_at is null`),
    index().on(table.erasedAt, table.id),
  ],
);

/** A mail or a call to Apple that a deletion owes, until it is made or given up. */
export const deletionErrands = pgTable(
  'deletion_errands',
  {
    id: uuid().primaryKey().defaultRandom(),
    deletionId: uuid().references(() => deletions.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['mailDate', 'mailNoAccount', 'mailErased', 'revokeApple'] }).notNull(),
    /** The address or the token. */
    sealed: bytes().notNull(),
    /** Both are null while it waits for the erasure to finish. */
    firstTryAt: instant(),
    nextTryAt: instant(),
  },
  (table) => [index().on(table.deletionId)],
);

export const deletionActions = pgTable(
  'deletion_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    deletionId: uuid()
      .notNull()
      .references(() => deletions.id, { onDelete: 'cascade' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({ enum: DELETION_ACTIONS }).notNull(),
    reason: text().$type<EarlyErasureReason>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.deletionId),
    index().on(table.moderatorId),
  ],
);

/** One row: the number of the ledger's last entry that this database reflects. */
export const ledgerPosition = pgTable('ledger_position', {
  single: boolean().primaryKey().default(true),
  applied: integer().notNull(),
});

/** Sessions so new that they are as good as the proof that began them. */
export const freshSignIns = pgTable('fresh_sign_ins', {
  tokenHash: bytes().primaryKey(),
  expiresAt: instant().notNull(),
});
