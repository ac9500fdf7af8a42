import { z } from 'zod';
import { UNCOUNTED_REASONS } from '../run/eligibility';
import { runChartsSchema, runFiguresSchema, splitSchema } from '../run/figures';
import { PRIVACY_TRIM_M, VISIBILITIES } from '../run/privacy';
import { MAX_TRACK_BLOB_BYTES } from '../run/trackBlob';
import { typedText } from '../text';
import { accountSchema } from './accounts';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, runnerSchema } from './common';
import { defineRoute } from './route';

const runTitleSchema = typedText({ subject: 'The title', min: 1, max: 60 });
const visibilitySchema = z.enum(VISIBILITIES, 'Choose who can see this run.');

export const runFormSchema = z.object({ title: runTitleSchema, visibility: visibilitySchema });
export type RunForm = z.infer<typeof runFormSchema>;

const runUploadSchema = runFormSchema.extend({
  id: idSchema.describe('Made by the phone, so that a repeated request counts once'),
  track: z.string('This run has no track.').describe('The gzip track blob, in base64'),
});
export type RunUpload = z.infer<typeof runUploadSchema>;

/** Each segment is an encoded polyline: see `decodeRoute`. */
const routeSchema = z.array(z.string());

export const runViewSchema = z.object({
  id: idSchema,
  runner: runnerSchema,
  title: z.string(),
  visibility: visibilitySchema,
  hidden: z.boolean().describe('Hidden by a moderator, so that only its owner sees it'),
  startedAt: instantSchema,
  station: z.object({ id: idSchema, name: z.string() }).nullable(),
  ...runFiguresSchema.pick({ distanceM: true, movingTimeS: true, avgPaceSPerKm: true }).shape,
  sketch: routeSchema.describe('The masked route in few points, for a thumbnail'),
  cheerCount: z.int(),
  commentCount: z.int(),
  cheered: z.boolean().describe('By the viewer'),
});
export type RunView = z.infer<typeof runViewSchema>;

export const runDetailSchema = runViewSchema.extend({
  ...runFiguresSchema.shape,
  endedAt: instantSchema,
  splits: z.array(splitSchema),
  charts: runChartsSchema,
  routePublic: routeSchema.describe('The masked route. Empty if all of it is hidden'),
  own: z
    .object({
      route: routeSchema.describe('The whole route, along the streets once it is snapped'),
      creditedM: z.int().describe('What the run adds to its station'),
      uncounted: z.enum(UNCOUNTED_REASONS).nullable().describe('Why it adds nothing'),
    })
    .nullable()
    .describe('Null for anyone but the owner'),
});
export type RunDetail = z.infer<typeof runDetailSchema>;

const weekTotalSchema = z.object({
  monday: z.iso.date().describe('The week’s first day'),
  distanceM: z.int(),
  movingTimeS: z.int(),
  runCount: z.int(),
});
export type WeekTotal = z.infer<typeof weekTotalSchema>;

const { min, max } = PRIVACY_TRIM_M;
const trimSchema = z.int(`The privacy zone can be ${min} to ${max} m.`).min(min).max(max);

export const runsApi = {
  save: defineRoute({
    method: 'POST',
    path: '/runs',
    summary: 'Save a run. A repeat answers the saved run, or 404 once that has been deleted.',
    access: 'runner',
    body: runUploadSchema,
    maxBodyBytes: MAX_TRACK_BLOB_BYTES,
    response: runDetailSchema,
  }),
  detail: defineRoute({
    method: 'GET',
    path: '/runs/:id',
    summary: 'A run with its analysis. Only its owner gets the whole route.',
    access: 'runner',
    params: idParams,
    response: runDetailSchema,
  }),
  edit: defineRoute({
    method: 'PATCH',
    path: '/runs/:id',
    summary: 'Change the title or visibility of one’s run.',
    access: 'runner',
    params: idParams,
    body: runFormSchema.partial(),
    response: runDetailSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/runs/:id',
    summary: 'Delete one’s run, and take back what it added to its station. Safe to repeat.',
    access: 'runner',
    params: idParams,
  }),
  ofRunner: defineRoute({
    method: 'GET',
    path: '/runners/:id/runs',
    summary: 'The runs of a runner that the viewer may see, newest first.',
    access: 'runner',
    params: idParams,
    query: pageQuery,
    response: pageOf(runViewSchema),
  }),
  weeklyTotals: defineRoute({
    method: 'GET',
    path: '/runners/:id/weeks',
    summary: 'The totals of those runs for this week and the seven before it, newest first.',
    access: 'runner',
    params: idParams,
    query: z.object({ timezone: z.string().max(64).describe('The viewer’s IANA time zone') }),
    response: z.object({ weeks: z.array(weekTotalSchema) }),
  }),
  setPrivacyZone: defineRoute({
    method: 'PUT',
    path: '/me/privacy-zone',
    summary: 'Set how much of each route’s start and end is hidden, for old runs too.',
    access: 'runner',
    body: z.object({ trimM: trimSchema }),
    response: accountSchema,
  }),
};
