import { z } from 'zod';
import { ADDED_KINDS, AUDIENCES, CONTACT_HASH_BYTES, IDENTIFIER_KINDS } from '../contacts';
import { formatNumber } from '../format';
import { codeSchema } from './accounts';
import { idParams, instantSchema } from './common';
import { personSchema } from './following';
import { defineRoute } from './route';

const MAX_HASHES = 200_000;
const HASH_LENGTH = CONTACT_HASH_BYTES * 2;
const NOT_HASHES = `Contact hashes are ${HASH_LENGTH} lowercase hex digits each.`;

const audienceSchema = z.enum(AUDIENCES, 'Choose who can find you.');

const identifierSchema = z.object({
  kind: z.enum(IDENTIFIER_KINDS),
  value: z.string().describe('An e-mail address, or a number in E.164 form'),
  audience: audienceSchema.nullable().describe('Null until the runner has chosen'),
  expiresAt: instantSchema
    .nullable()
    .describe('When a number stops matching unless confirmed again'),
});
export type Identifier = z.infer<typeof identifierSchema>;

const matchSchema = z.object({
  person: personSchema,
  positions: z.array(z.int()).describe('Of the hashes that found this runner'),
});
export type HashMatch = z.infer<typeof matchSchema>;

const backlogSchema = z.object({
  positions: z.array(z.int()).describe('Of the hashes that were not checked'),
  resumesAt: instantSchema,
  finishesAt: instantSchema.describe('When the budget will have covered them all'),
});
export type HashBacklog = z.infer<typeof backlogSchema>;

const ownIdentifiers = { access: 'runner', response: z.array(identifierSchema) } as const;
const addedKindParams = z.object({ kind: z.enum(ADDED_KINDS) });
const valueSchema = z
  .string()
  .max(300)
  .describe('An e-mail address, or a number with its country code');

const withHashes = {
  method: 'POST',
  access: 'runner',
  maxBodyBytes: MAX_HASHES * HASH_LENGTH + 100,
  body: z.object({
    hashes: z
      .string()
      .max(
        MAX_HASHES * HASH_LENGTH,
        `We can check an address book of up to ${formatNumber(MAX_HASHES)} numbers and addresses.`,
      )
      .refine((hex) => hex.length % HASH_LENGTH === 0 && !/[^\da-f]/.test(hex), NOT_HASHES)
      .describe(
        `The first ${CONTACT_HASH_BYTES} bytes of each match key’s SHA-256, in hex, end to end`,
      ),
  }),
} as const;

export const identifiersApi = {
  list: defineRoute({
    ...ownIdentifiers,
    method: 'GET',
    path: '/me/identifiers',
    summary: 'The number and addresses by which one can be found.',
  }),
  sendCode: defineRoute({
    method: 'POST',
    path: '/me/identifiers/:kind/code',
    summary: 'Text or mail a code. The answer is the same whether or not the identifier is taken.',
    access: 'runner',
    params: addedKindParams,
    body: z.object({ value: valueSchema }),
  }),
  verify: defineRoute({
    ...ownIdentifiers,
    method: 'PUT',
    path: '/me/identifiers/:kind',
    summary: 'Spend the code to add, change or confirm an identifier. An earlier holder loses it.',
    params: addedKindParams,
    body: z.object({ value: valueSchema, code: codeSchema, audience: audienceSchema }),
  }),
  setAudience: defineRoute({
    ...ownIdentifiers,
    method: 'PATCH',
    path: '/me/identifiers',
    summary: 'Choose who can find one by an identifier, or by all of them if no kind is given.',
    body: z.object({ kind: z.enum(IDENTIFIER_KINDS).optional(), audience: audienceSchema }),
  }),
  remove: defineRoute({
    ...ownIdentifiers,
    method: 'DELETE',
    path: '/me/identifiers/:kind',
    summary: 'Remove an added identifier.',
    params: addedKindParams,
  }),
};

const dismissal = { path: '/contacts/dismissals/:id', access: 'runner', params: idParams } as const;

export const contactsApi = {
  match: defineRoute({
    ...withHashes,
    path: '/contacts/match',
    summary: 'Check a whole address book, which replaces the last. New hashes use up the budget.',
    response: z.object({ matches: z.array(matchSchema), backlog: backlogSchema.nullable() }),
  }),
  refresh: defineRoute({
    ...withHashes,
    path: '/contacts/refresh',
    summary: 'Look up again some hashes of the last checked book. Any others find nobody.',
    response: z.object({
      matches: z.array(matchSchema),
      connected: z.boolean().describe('Whether the server holds a book for this account'),
    }),
  }),
  disconnect: defineRoute({
    method: 'DELETE',
    path: '/contacts',
    summary: 'Erase what is kept of the address book. It refills no budget.',
    access: 'runner',
  }),
  dismiss: defineRoute({
    ...dismissal,
    method: 'PUT',
    summary: 'Leave a runner out of one’s matches for good.',
  }),
  undoDismissal: defineRoute({ ...dismissal, method: 'DELETE', summary: 'Take a dismissal back.' }),
};
