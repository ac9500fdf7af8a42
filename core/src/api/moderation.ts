import { z } from 'zod';
import { VISIBILITIES } from '../run/privacy';
import { typedText } from '../text';
import { codeSchema, emailSchema, signInSchema } from './accounts';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, runnerSchema } from './common';
import { DELETION_ACTIONS } from './deletion';
import { defineRoute } from './route';

export const TARGET_TYPES = ['station', 'run', 'comment', 'runner'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

/** A case is one target with all the reports about it. A new report opens a kept one again. */
export const CASE_STATES = ['open', 'hidden', 'kept'] as const;
export type CaseState = (typeof CASE_STATES)[number];

export const DECISIONS = ['hide', 'restore', 'dismiss'] as const;
export type Decision = (typeof DECISIONS)[number];

export const DECISIONS_BY_STATE: Record<CaseState, readonly Decision[]> = {
  open: ['dismiss', 'hide'],
  hidden: ['restore'],
  kept: ['hide'],
};

export const targetRefSchema = z.object({ type: z.enum(TARGET_TYPES), id: idSchema });
export type TargetRef = z.infer<typeof targetRefSchema>;

export const newReportSchema = targetRefSchema.extend({
  reason: typedText({ subject: 'Your reason', min: 1, max: 500, multiline: true }),
});
export type NewReport = z.infer<typeof newReportSchema>;

const remarkSchema = z.object({
  id: idSchema,
  author: runnerSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type Remark = z.infer<typeof remarkSchema>;

const caseTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('station'),
    id: idSchema,
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    neighborhood: z.string().nullable(),
    founder: runnerSchema.nullable(),
    createdAt: instantSchema,
    totalDistanceM: z.int(),
    runnerCount: z.int(),
  }),
  z.object({
    type: z.literal('run'),
    id: idSchema,
    runner: runnerSchema,
    title: z.string(),
    visibility: z.enum(VISIBILITIES),
    stationName: z.string().nullable(),
    startedAt: instantSchema,
    distanceM: z.int(),
    movingTimeS: z.int(),
    sketch: z.array(z.string()).describe('The masked route, as other runners get it'),
  }),
  remarkSchema.extend({
    type: z.literal('comment'),
    run: z.object({ title: z.string(), runner: runnerSchema }),
    earlier: z.array(remarkSchema).describe('The comments just before it, oldest first'),
  }),
  runnerSchema.extend({
    type: z.literal('runner'),
    createdAt: instantSchema,
    runCount: z.int(),
    hiddenCount: z.int().describe('Their runs and comments that are hidden'),
    comments: z.array(remarkSchema).describe('Their latest, oldest first'),
  }),
]);
export type CaseTarget<Type extends TargetType = TargetType> = Extract<
  z.infer<typeof caseTargetSchema>,
  { type: Type }
>;

const caseSchema = z.object({
  id: idSchema,
  state: z.enum(CASE_STATES),
  since: instantSchema.describe('When it came into this state'),
  target: caseTargetSchema,
  reportCount: z.int(),
  reports: z
    .array(
      z.object({
        id: idSchema,
        reporter: runnerSchema.nullable().describe('Null once they have left'),
        reason: z.string(),
        status: z.enum(REPORT_STATUSES),
        createdAt: instantSchema,
      }),
    )
    .describe('The latest, newest first'),
});
export type ModerationCase = z.infer<typeof caseSchema>;

const loggedDecisionSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  moderatorEmail: z.string().nullable().describe('Null once their account is erased'),
  action: z.enum(DECISIONS),
  targetType: z.enum(TARGET_TYPES),
  targetText: z.string().nullable().describe('Its name, title or text. Null once it is deleted'),
});

const loggedActionSchema = z.discriminatedUnion('targetType', [
  loggedDecisionSchema,
  loggedDecisionSchema.extend({
    action: z.enum(DELETION_ACTIONS),
    targetType: z.literal('deletion'),
  }),
]);
export type LoggedAction = z.infer<typeof loggedActionSchema>;

export const moderationApi = {
  report: defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a station, run, comment or runner that one can see. Each takes one report.',
    access: 'runner',
    body: newReportSchema,
  }),
  mailCode: defineRoute({
    method: 'POST',
    path: '/auth/console/email',
    summary: 'Mail a code for the console. All addresses get the same answer.',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/console/code',
    summary: 'Spend that code. It signs in moderators alone, and never starts an account.',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: signInSchema,
  }),
  cases: defineRoute({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'The report queue: open cases oldest first, decided ones newest first.',
    access: 'moderator',
    query: pageQuery.extend({ state: z.enum(CASE_STATES) }),
    response: pageOf(caseSchema).extend({ total: z.int() }),
  }),
  decide: defineRoute({
    method: 'POST',
    path: '/moderation/cases/:id/decision',
    summary:
      'Hide or restore a case’s target, or dismiss its reports. Hiding a runner suspends them.',
    access: 'moderator',
    params: idParams,
    body: z.object({ decision: z.enum(DECISIONS) }),
  }),
  log: defineRoute({
    method: 'GET',
    path: '/moderation/log',
    summary: 'What the moderators did, newest first.',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(loggedActionSchema),
  }),
};
