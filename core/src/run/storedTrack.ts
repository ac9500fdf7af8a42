import { z } from 'zod';
import { ApiError } from '../api/errors';
import { formatNumber } from '../format';
import { hasMoreValuesThan } from '../json';
import type { Track } from './track';

const VERSION = 1;
const MAX_TRACK_POINTS = 200_000;
/** The brackets and commas that a row of each kind takes in all, and one to spare. */
const MARKS_PER_POINT = 16;

const holds = (what: string): string => `This run’s track holds ${what}.`;
const between = (min: number, max: number, what: string): z.ZodNumber =>
  z.number(holds(what)).min(min).max(max);

const END_OF_2199 = 7_258_118_399_999;
const instant = between(0, END_OF_2199, 'an impossible time');
// Samples from before Start or after Finish are ignored rather than refused, and so are readings
// that no sensor can mean: a phone's quirk must not cost the runner the run.
const offset = z.number(holds('an impossible time'));
const reading = z.number(holds('a reading that isn’t a number'));

const fixRow = z.tuple([
  offset,
  between(-90, 90, 'impossible coordinates'),
  between(-180, 180, 'impossible coordinates'),
  reading.nullable(),
  reading,
]);
const pauseRow = z.tuple([offset, offset]);
const sampleRow = z.tuple([offset, reading]);
const rows = z.custom<unknown[]>(Array.isArray);

const storedTrackSchema = z
  .object({
    version: z.literal(VERSION, 'This run’s track is in a format that this server doesn’t know.'),
    startedAt: instant.transform(Math.round),
    endedAt: instant.transform(Math.round),
    autoPause: z.boolean(),
    pauses: rows,
    fixes: rows,
    heartRate: rows,
    steps: rows,
  })
  .refine(({ startedAt, endedAt }) => endedAt >= startedAt, 'This run ends before it starts.');

const WRONG_SHAPE = { error: () => 'This run’s track is damaged: a part of it is missing.' };

function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(value, WRONG_SHAPE);
  if (error) throw new ApiError('invalid', error.issues[0]?.message ?? '', { field: 'track' });
  return data;
}

function tooManyPoints(): ApiError {
  const message = holds(`more than ${formatNumber(MAX_TRACK_POINTS)} points`);
  return new ApiError('tooLarge', message, { field: 'track' });
}

function parseJson(json: string): unknown {
  if (hasMoreValuesThan(json, MAX_TRACK_POINTS * MARKS_PER_POINT)) throw tooManyPoints();
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError('invalid', 'This run’s track is damaged: it isn’t JSON.', {
      field: 'track',
    });
  }
}

/** Row by row, so that the first bad one ends the work. */
function parseRows<Row extends z.ZodType>(row: Row, given: unknown[]): z.output<Row>[] {
  if (given.length > MAX_TRACK_POINTS) throw tooManyPoints();
  // Parsing with our own messages takes twice as long, so only a bad row gets them.
  return given.map((value) => row.safeParse(value).data ?? parse(row, value));
}

const rounded = (value: number, perUnit: number): number => Math.round(value * perUnit) / perUnit;

export function toStoredTrack(track: Track): z.input<typeof storedTrackSchema> {
  const startedAt = Math.round(track.startedAt);
  const since = (t: number): number => Math.round(t) - startedAt;
  return {
    version: VERSION,
    startedAt,
    endedAt: Math.round(track.endedAt),
    autoPause: track.autoPause,
    pauses: track.pauses.map(({ from, to }) => [since(from), since(Math.min(to, track.endedAt))]),
    fixes: track.fixes.map(({ t, lat, lon, altM, accuracyM }) => [
      since(t),
      rounded(lat, 1e7),
      rounded(lon, 1e7),
      altM === null ? null : rounded(altM, 100),
      // Rounding down could make a fix pass that the phone left out.
      Number.isFinite(accuracyM) ? Math.ceil(accuracyM) : 0,
    ]),
    heartRate: track.heartRate.map(({ t, bpm }) => [since(t), bpm]),
    steps: track.steps.map(({ t, total }) => [since(t), total]),
  };
}

export function fromStoredTrack(json: string): Track {
  const { startedAt, endedAt, autoPause, ...stored } = parse(storedTrackSchema, parseJson(json));
  const at = (offsetMs: number): number => startedAt + Math.round(offsetMs);
  return {
    startedAt,
    endedAt,
    autoPause,
    pauses: parseRows(pauseRow, stored.pauses).map(([from, to]) => ({
      from: at(from),
      to: at(to),
    })),
    fixes: parseRows(fixRow, stored.fixes).map(([t, lat, lon, altM, accuracyM]) => ({
      t: at(t),
      lat,
      lon,
      altM,
      accuracyM,
    })),
    heartRate: parseRows(sampleRow, stored.heartRate).map(([t, bpm]) => ({ t: at(t), bpm })),
    steps: parseRows(sampleRow, stored.steps).map(([t, total]) => ({ t: at(t), total })),
  };
}
