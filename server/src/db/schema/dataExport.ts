import { bigint, boolean, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { instant } from './columns';

/** A runner's latest copy of their data. The zip lies in their `exports` store, under this id. */
export const dataExports = pgTable('data_exports', {
  id: uuid().primaryKey().defaultRandom(),
  userId: userRef().unique('data_exports_user_id_unique'),
  state: text({ enum: ['building', 'ready', 'failed'] })
    .notNull()
    .default('building'),
  progress: real().notNull().default(0),
  bytes: bigint({ mode: 'number' }).notNull().default(0),
  requestedAt: instant().notNull(),
  expiresAt: instant().notNull(),
  /** The last sign of life from the job that builds it. Null while no job has taken it up. */
  workedAt: instant(),
  /** The other runners in the zip. It is built again when one of them is erased. */
  named: uuid().array().notNull().default([]),
  downloaded: boolean().notNull().default(false),
});
