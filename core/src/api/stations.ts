import { z } from 'zod';
import type { LatLon } from '../geo';
import { stationNameSchema } from '../stations';
import {
  idParams,
  idSchema,
  instantSchema,
  latSchema,
  lonSchema,
  pageOf,
  pageQuery,
  runnerSchema,
} from './common';
import { defineRoute } from './route';

/** How many stations' rooms one socket may be in. */
export const MAX_WATCHED_STATIONS = 200;

const NOT_A_POSITION = 'Give the position as latitude,longitude, like 47.141,9.521.';
const positionSchema = z.object({ lat: latSchema, lon: lonSchema });

const positionParam = z
  .string(NOT_A_POSITION)
  .max(64, NOT_A_POSITION)
  .regex(/^ *[\d.e+-]+ *, *[\d.e+-]+ *$/, NOT_A_POSITION)
  .transform((text): LatLon => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .refine((position) => positionSchema.safeParse(position).success, NOT_A_POSITION);

export function toPositionParam({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}

const weekKeySchema = z.string().describe('An ISO week in the station’s time zone, like 2026-W43');

const weekKeyParam = weekKeySchema
  .trim()
  .toUpperCase()
  .regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/, 'Give the week like 2026-W43.');

const stationSchema = positionSchema.extend({
  id: idSchema,
  name: z.string(),
  neighborhood: z.string().nullable().describe('Null outside the server’s map area'),
});
export type Station = z.infer<typeof stationSchema>;

const nearbyStationSchema = stationSchema.extend({
  runnerCount: z.int().describe('This week'),
  runners: z.array(runnerSchema).describe('The first few whom this week’s board names'),
  resetsAt: instantSchema,
});
export type NearbyStation = z.infer<typeof nearbyStationSchema>;

const stationWeekSchema = z.object({
  weekKey: weekKeySchema,
  totalDistanceM: z.int(),
  runnerCount: z.int(),
});
export type StationWeek = z.infer<typeof stationWeekSchema>;

const stationDetailSchema = stationSchema.extend({
  timezone: z.string(),
  founder: z
    .union([runnerSchema, z.literal('former')])
    .nullable()
    .describe('Null if the viewer may not see them'),
  totalDistanceM: z.int(),
  thisWeek: stationWeekSchema,
  resetsAt: instantSchema,
  renameUntil: instantSchema.nullable().describe('Set while the viewer may rename the station'),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;

const boardRowSchema = z.object({
  rank: z.int(),
  distanceM: z.int(),
  runner: runnerSchema.nullable().describe('Null unless the viewer may see one of the runs'),
  runCount: z.int().nullable().describe('Null unless the viewer may see all of the runs'),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

const leaderboardSchema = pageOf(boardRowSchema).extend({
  weekKey: weekKeySchema,
  own: boardRowSchema.nullable().describe('The viewer’s row, on whichever page it stands'),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const foundingPreviewSchema = z.object({
  neighborhood: z.string().nullable(),
  inTheWay: stationSchema.nullable(),
});
export type FoundingPreview = z.infer<typeof foundingPreviewSchema>;

const newStationSchema = positionSchema.extend({ name: stationNameSchema });
export type NewStation = z.infer<typeof newStationSchema>;

export const stationsApi = {
  nearby: defineRoute({
    method: 'GET',
    path: '/stations',
    summary: 'The stations within 5 km, nearest first, with this week’s runners.',
    access: 'runner',
    query: z.object({ near: positionParam }),
    response: z.object({ stations: z.array(nearbyStationSchema) }),
  }),
  preview: defineRoute({
    method: 'GET',
    path: '/stations/preview',
    summary: 'The neighborhood of a position, and the station that blocks founding there.',
    access: 'runner',
    query: z.object({ at: positionParam }),
    response: foundingPreviewSchema,
  }),
  found: defineRoute({
    method: 'POST',
    path: '/stations',
    summary: 'Found a station over 300 m from any other, at most 3 in 7 days.',
    access: 'runner',
    body: newStationSchema,
    response: stationDetailSchema,
  }),
  detail: defineRoute({
    method: 'GET',
    path: '/stations/:id',
    summary: 'A station, its founder and its totals.',
    access: 'runner',
    params: idParams,
    response: stationDetailSchema,
  }),
  rename: defineRoute({
    method: 'PATCH',
    path: '/stations/:id',
    summary: 'Rename a station, as its founder, in its first 24 hours.',
    access: 'runner',
    params: idParams,
    body: z.object({ name: stationNameSchema }),
    response: stationDetailSchema,
  }),
  leaderboard: defineRoute({
    method: 'GET',
    path: '/stations/:id/leaderboard',
    summary: 'A week’s leaderboard. Without a week, the current one.',
    access: 'runner',
    params: idParams,
    query: pageQuery.extend({ week: weekKeyParam.optional() }),
    response: leaderboardSchema,
  }),
  pastWeeks: defineRoute({
    method: 'GET',
    path: '/stations/:id/weeks',
    summary: 'The past weeks in which a run counted, newest first.',
    access: 'runner',
    params: idParams,
    query: pageQuery,
    response: pageOf(stationWeekSchema),
  }),
};
