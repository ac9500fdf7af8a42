import {
  metersBetween,
  METERS_PER_DEGREE,
  pointBetween,
  SECOND_MS,
  type Fix,
  type LatLon,
} from '@lamppost/core';
import type { RawLocation } from '@/src/devices/location';

/** Where a pretend runner truly is at an instant. */
export type Waypoint = Omit<Fix, 'accuracyM'>;

/** As a phone reports it, where an unknown altitude is 0 with a negative accuracy. */
export function toRawLocation({ t, lat, lon, altM }: Waypoint, accuracy = 5): RawLocation {
  const height =
    altM === null ? { altitude: 0, altitudeAccuracy: -1 } : { altitude: altM, altitudeAccuracy: 3 };
  return { timestamp: t, coords: { latitude: lat, longitude: lon, accuracy, ...height } };
}

/** Made-up rolling ground, at about the height of Vaduz. */
function altitudeAt({ lat, lon }: LatLon): number {
  return (
    460 +
    6 * Math.sin((lat * METERS_PER_DEGREE) / 170) +
    9 * Math.sin((lon * METERS_PER_DEGREE) / 420)
  );
}

/** A point for each second along the line and one at its end, at a steady pace. */
export function travel(line: LatLon[], paceSPerKm: number, startAt = 0): Waypoint[] {
  const points: Waypoint[] = [];
  const pass = (place: LatLon, afterMs: number): void =>
    void points.push({
      lat: place.lat,
      lon: place.lon,
      t: startAt + afterMs,
      altM: altitudeAt(place),
    });

  let legStartMs = 0;
  for (const [index, from] of line.entries()) {
    const to = line[index + 1];
    if (!to) {
      pass(from, legStartMs);
      break;
    }
    // Seconds per kilometer are milliseconds per meter.
    const legMs = Math.round(metersBetween(from, to) * paceSPerKm);
    for (let ms = points.length * SECOND_MS; ms < legStartMs + legMs; ms += SECOND_MS)
      pass(pointBetween(from, to, (ms - legStartMs) / legMs), ms);
    legStartMs += legMs;
  }
  return points;
}
