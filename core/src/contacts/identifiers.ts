import { DAY_MS } from '../time';

/** What a runner can add to be found by. Neither ever signs anyone in. */
export const ADDED_KINDS = ['phone', 'email'] as const;
export type AddedKind = (typeof ADDED_KINDS)[number];

export const IDENTIFIER_KINDS = ['signInEmail', ...ADDED_KINDS] as const;
export type IdentifierKind = (typeof IDENTIFIER_KINDS)[number];

/** Who can find a runner by an identifier. `contacts` means the people in the runner's own book. */
export const AUDIENCES = ['anyone', 'contacts', 'nobody'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** A contact hash is the first half of a match key's SHA-256, which is one cipher block. */
export const CONTACT_HASH_BYTES = 16;

/** Carriers recycle numbers, so a runner confirms theirs each year. */
export const NUMBER_LIFETIME_MS = 365 * DAY_MS;
export const NUMBER_REMINDER_LEAD_MS = 30 * DAY_MS;
