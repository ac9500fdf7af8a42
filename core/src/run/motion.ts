import { metersBetween, type LatLon } from '../geo';
import { SECOND_MS } from '../time';
import type { Fix } from './track';

const MAX_ACCURACY_M = 30;
export const MAX_SPEED_MPS = 12;
export const GPS_LOST_AFTER_S = 15;

export type Sighting = LatLon & { t: number };

/** Phones report an unknown accuracy as 0 or less. */
export function isAccurate({ accuracyM }: Pick<Fix, 'accuracyM'>): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

export function secondsBetween(one: { t: number }, other: { t: number }): number {
  return Math.abs(other.t - one.t) / SECOND_MS;
}

export function speedBetween(one: Sighting, other: Sighting): number {
  return metersBetween(one, other) / secondsBetween(one, other);
}
