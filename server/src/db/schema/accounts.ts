import { FOLLOW_POLICIES, PRIVACY_TRIM_M } from '@lamppost/core';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A sixteenth of all runners. A common name fills its results from their small index alone. */
export const inSearchSample = sql`id < '10000000-0000-0000-0000-000000000000'`;

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: bytes().unique('users_email_hash_unique'),
    emailSealed: bytes(),
    emailIsRelay: boolean().notNull().default(false),
    displayName: text(),
    /** `searchKeysOf` the display name. */
    searchName: tsvector(),
    avatarId: uuid().unique('users_avatar_id_unique'),
    privacyTrimM: integer().notNull().default(PRIVACY_TRIM_M.default),
    /** Fixes the secret offset of this runner's hidden zones. It never leaves the server. */
    maskSeed: uuid().notNull().defaultRandom(),
    autoPause: boolean().notNull().default(true),
    followPolicy: text({ enum: FOLLOW_POLICIES }),
    listed: boolean().notNull().default(true),
    isModerator: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    onboardedAt: instant(),
    suspendedAt: instant(),
    deletionRequestedAt: instant(),
    /** Whether the runner exists for other people. */
    present: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`display_name is not null and suspended_at is null and deletion_requested_at is null`,
      ),
  },
  (table) => [
    index('users_absent_index')
      .on(table.id)
      .where(sql`not present`),
    // With fastupdate, every search would read through a list of recent changes.
    index().using('gin', table.searchName).with({ fastupdate: 'off' }),
    index('users_search_sample_index')
      .using('gin', table.searchName)
      .with({ fastupdate: 'off' })
      .where(inSearchSample),
  ],
);

/** A column for the runner that a row belongs to. The row cannot outlive them. */
export const userRef = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytes().primaryKey(),
    /** Null once the account is erased, which tells its other phones to wipe themselves. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    revoked: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Single-use proofs that someone can read a mailbox or a phone's texts. */
export const codes = pgTable(
  'codes',
  {
    /** Of the purpose, the address and the account together: each has one live code. */
    slotHash: bytes().primaryKey(),
    addressHash: bytes().notNull(),
    addressSealed: bytes().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    codeHash: bytes().notNull(),
    linkHash: bytes().notNull().unique('codes_link_hash_unique'),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const appleIds = pgTable(
  'apple_ids',
  {
    subjectHash: bytes().primaryKey(),
    userId: userRef(),
    refreshTokenSealed: bytes().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const appleNonces = pgTable('apple_nonces', {
  nonceHash: bytes().primaryKey(),
  expiresAt: instant().notNull(),
});
