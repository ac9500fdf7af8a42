import type { Fix } from '@lamppost/core';
import type { RawLocation } from '@/src/devices/location';

const isKnown = (accuracy: number | null): accuracy is number =>
  accuracy !== null && accuracy > 0 && Number.isFinite(accuracy);

/** The systems report what they do not know as 0 or less. Without an accuracy, there is no fix. */
export function toFixes(batch: RawLocation[]): Fix[] {
  return batch.flatMap(({ timestamp, coords }) => {
    const { latitude: lat, longitude: lon, accuracy, altitude, altitudeAccuracy } = coords;
    const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    if (!isOnEarth || !isKnown(accuracy)) return [];
    const altM = isKnown(altitudeAccuracy) && Number.isFinite(altitude) ? altitude : null;
    return { t: Math.round(timestamp), lat, lon, altM, accuracyM: accuracy };
  });
}
