import { AUDIENCES, IDENTIFIER_KINDS } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { bytes, instant } from './columns';

/** The verified numbers and addresses by which runners can be found. */
export const identifiers = pgTable(
  'identifiers',
  {
    userId: userRef(),
    kind: text({ enum: IDENTIFIER_KINDS }).notNull(),
    /** The contact hash, keyed with the server's secret. */
    lookupKey: bytes().notNull(),
    valueSealed: bytes().notNull(),
    audience: text({ enum: AUDIENCES }).notNull(),
    /** Only numbers expire. */
    expiresAt: instant(),
    /** Null once the reminder is sent. */
    remindAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind] }),
    index().on(table.lookupKey),
    // Two spellings of one Gmail address can each sign in to an account of their own.
    uniqueIndex('identifiers_one_holder')
      .on(table.lookupKey)
      .where(sql`kind <> 'signInEmail'`),
    index()
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
  ],
);

/** All that is kept of an address book: its latest tokens, sorted and packed. */
export const addressBooks = pgTable('address_books', {
  userId: userRef().primaryKey(),
  tokens: bytes().notNull(),
});

/** How many new hashes an account may still check. It outlasts disconnecting. */
export const contactBudgets = pgTable('contact_budgets', {
  userId: userRef().primaryKey(),
  remaining: integer().notNull(),
  refillsAt: instant().notNull(),
});

/** The same for all accounts at one network address together, for one day. It names no account. */
export const contactCeilings = pgTable('contact_ceilings', {
  callerHash: bytes().primaryKey(),
  remaining: integer().notNull(),
  refillsAt: instant().notNull(),
});

export const contactDismissals = pgTable(
  'contact_dismissals',
  { userId: userRef(), dismissedId: userRef() },
  (table) => [
    primaryKey({ columns: [table.userId, table.dismissedId] }),
    index().on(table.dismissedId),
  ],
);
