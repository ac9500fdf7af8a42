import { z } from 'zod';

export const METERS_PER_KM = 1000;

/** Over a shorter way, a pace says more about GPS than about the runner. */
const MIN_PACE_DISTANCE_M = 10;

export function paceOf(distanceM: number, timeS: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : timeS / (distanceM / METERS_PER_KM);
}

/** What was not measured is null, never 0. */
export const runFiguresSchema = z.object({
  distanceM: z.int(),
  movingTimeS: z.int(),
  avgPaceSPerKm: z.number().nullable(),
  elevGainM: z.int().nullable(),
  avgCadenceSpm: z.int().nullable(),
  avgHr: z.int().nullable(),
  maxHr: z.int().nullable(),
});
export type RunFigures = z.infer<typeof runFiguresSchema>;

export const splitSchema = z.object({
  index: z.int().describe('Counts from 1'),
  distanceM: z.int(),
  timeS: z.int(),
  paceSPerKm: z.number().nullable(),
  elevDeltaM: z.int().nullable(),
  avgHr: z.int().nullable(),
  partial: z.boolean(),
});
export type Split = z.infer<typeof splitSchema>;

const seriesSchema = z
  .array(z.number().nullable())
  .describe('A value for each `stepM` of the run: null in a gap, and none if nothing was measured');

export const runChartsSchema = z.object({
  stepM: z.number(),
  pace: seriesSchema,
  elevation: seriesSchema,
  cadence: seriesSchema,
  heartRate: seriesSchema,
});
export type RunCharts = z.infer<typeof runChartsSchema>;
