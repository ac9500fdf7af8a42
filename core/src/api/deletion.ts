import { z } from 'zod';
import { accountSchema, appleProofSchema, codeSchema, emailSchema } from './accounts';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { defineRoute } from './route';

export const DELETION_GRACE_DAYS = 14;

export const DELETION_ACTIONS = ['retry', 'processNow'] as const;

/** By this, a runner who writes in and a moderator can tell that they mean the same request. */
export const deletionReference = (id: string): string => id.slice(0, 8).toUpperCase();

const timingSchema = z.enum(['later', 'now'], 'Choose when to erase your account.');
export type DeletionTiming = z.infer<typeof timingSchema>;

/** A fixed list, since a moderator's own words could name the runner in a log that outlives them. */
export const EARLY_ERASURE_REASONS = {
  runnerAsked: 'The runner asked us not to wait',
  guardianAsked: 'A parent or guardian asked',
  safety: 'Someone’s safety is at risk',
  legalDuty: 'The law or an authority requires it',
} as const;
export type EarlyErasureReason = keyof typeof EARLY_ERASURE_REASONS;

const reasonSchema = z.enum(
  Object.keys(EARLY_ERASURE_REASONS) as EarlyErasureReason[],
  'Choose a reason.',
);

const proofSchema = z.discriminatedUnion(
  'by',
  [
    z.object({ by: z.literal('code'), code: codeSchema }),
    appleProofSchema.extend({ by: z.literal('apple') }),
  ],
  'Confirm with a mailed code or with Apple.',
);
export type DeletionProof = z.infer<typeof proofSchema>;

const footprintSchema = z.object({
  goes: z.object({
    runs: z.int(),
    leaderboardEntries: z.int(),
    cheersGiven: z.int(),
    commentsWritten: z.int(),
    cheersReceived: z.int(),
    commentsReceived: z.int(),
    followers: z.int(),
    following: z.int(),
    cards: z.int(),
  }),
  stays: z.object({
    stations: z.int().describe('Shown as founded by a former runner'),
    reports: z.int().describe('Kept for the moderators, without the reporter’s name or words'),
  }),
});
export type Footprint = z.infer<typeof footprintSchema>;

const ownDeletionSchema = z.object({
  requestedAt: instantSchema,
  dueAt: instantSchema,
  canKeep: z.boolean().describe('False once it is due'),
  freshUntil: instantSchema
    .nullable()
    .describe('Until then, this sign-in may erase the account without a further proof'),
});
export type OwnDeletion = z.infer<typeof ownDeletionSchema>;

const listedDeletionSchema = z.object({
  id: idSchema,
  reference: z.string().describe('As in the mails to the runner'),
  requestedAt: instantSchema,
  dueAt: instantSchema,
  reason: reasonSchema.nullable().describe('Why a moderator processed it early'),
});

const queuedDeletionSchema = listedDeletionSchema.extend({
  displayName: z.string().nullable().describe('Null once erasure has begun'),
  state: z.enum(['waiting', 'erasing', 'failed']),
  overdue: z.boolean(),
  progress: z.number().describe('From 0 to 1'),
  lastError: z.string().nullable(),
});
export type QueuedDeletion = z.infer<typeof queuedDeletionSchema>;

const receiptSchema = listedDeletionSchema.extend({
  erasedAt: instantSchema,
  counts: footprintSchema,
});
export type DeletionReceipt = z.infer<typeof receiptSchema>;

export const deletionApi = {
  footprint: defineRoute({
    method: 'GET',
    path: '/me/footprint',
    summary: 'What deleting one’s account would remove, and what it would leave.',
    access: 'account',
    response: footprintSchema,
  }),
  mailCode: defineRoute({
    method: 'POST',
    path: '/me/deletion/code',
    summary: 'Mail a code that confirms deletion to one’s sign-in address.',
    access: 'account',
  }),
  request: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    summary:
      'Delete one’s account, which ends every sign-in. Asking again can only bring the date forward.',
    access: 'account',
    body: z.object({ when: timingSchema, proof: proofSchema }),
    response: z.object({ dueAt: instantSchema }),
  }),
  state: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    summary: 'One’s waiting deletion.',
    access: 'account',
    response: ownDeletionSchema,
  }),
  eraseNow: defineRoute({
    method: 'POST',
    path: '/me/deletion/now',
    summary: 'Stop waiting. Any sign-in but a fresh one gets 403, and asks again with a proof.',
    access: 'account',
  }),
  keep: defineRoute({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Cancel a deletion that is not yet due. This sign-in goes on.',
    access: 'account',
    response: accountSchema,
  }),
  mailPublicCode: defineRoute({
    method: 'POST',
    path: '/deletions/code',
    summary: 'Mail a code for the public page. Every address gets the same answer and mail.',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  requestByMail: defineRoute({
    method: 'POST',
    path: '/deletions',
    summary: 'Spend that code. Only a mail tells the date, or that the address has no account.',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema, when: timingSchema }),
  }),
  appleNotification: defineRoute({
    method: 'POST',
    path: '/auth/apple/notifications',
    summary: 'Where Apple reports a revoked consent or a deleted Apple Account.',
    access: 'public',
    body: z.object({ payload: z.string().max(8192) }),
    response: z.object({}),
  }),
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/deletions',
    summary: 'Unfinished deletions: overdue and failed ones first, then by due date.',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(queuedDeletionSchema).extend({ total: z.int() }),
  }),
  retry: defineRoute({
    method: 'POST',
    path: '/moderation/deletions/:id/retry',
    summary: 'Try a failed or overdue erasure again at once.',
    access: 'moderator',
    params: idParams,
  }),
  processNow: defineRoute({
    method: 'POST',
    path: '/moderation/deletions/:id/now',
    summary: 'Erase a waiting account before its date. The reason is logged.',
    access: 'moderator',
    params: idParams,
    body: z.object({ reason: reasonSchema }),
  }),
  receipts: defineRoute({
    method: 'GET',
    path: '/moderation/receipts',
    summary: 'Finished deletions, newest first. They identify nobody.',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(receiptSchema).extend({ total: z.int() }),
  }),
};
