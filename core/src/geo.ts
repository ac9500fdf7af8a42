export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function metersBetween(from: LatLon, to: LatLon): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(sinLat ** 2 + cosines * sinLon ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord));
}

export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Treats the ground as flat, which holds for the few kilometers of a neighborhood. */
export function movedBy(from: LatLon, eastM: number, northM: number): LatLon {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return {
    lat: from.lat + northM / METERS_PER_DEGREE,
    lon: wrapLongitude(from.lon + eastM / metersPerLonDegree),
  };
}

export function pointBetween(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
