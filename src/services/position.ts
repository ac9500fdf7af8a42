import { GPS_LOST_AFTER_S, SECOND_MS, type LatLon } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { Unsubscribe } from '@/src/devices/observable';
import { toFixes } from './runs/fixes';

const FRESH_FOR_MS = GPS_LOST_AFTER_S * SECOND_MS;

export interface Position extends LatLon {
  /** Infinite once the fix is old, since the runner may be anywhere by then. */
  accuracyM: number;
}

export const aged = ({ lat, lon }: LatLon): Position => ({ lat, lon, accuracyM: Infinity });

export function watchPosition(
  { location, clock }: Pick<Devices, 'location' | 'clock'>,
  listener: (position: Position) => void,
): Unsubscribe {
  let aging: ReturnType<typeof setTimeout> | undefined;

  const stop = location.watch((raw) => {
    const [fix] = toFixes([raw]);
    if (!fix) return;
    const { t, lat, lon, accuracyM } = fix;
    // The system's first answer is often one that it remembers from another place.
    listener(clock.now() - t > FRESH_FOR_MS ? aged(fix) : { lat, lon, accuracyM });
    clearTimeout(aging);
    aging = setTimeout(() => listener(aged(fix)), FRESH_FOR_MS);
  });

  return () => {
    clearTimeout(aging);
    stop();
  };
}
