import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude, type LatLon } from '../geo';

/** How a straight way passes a place, on ground that is taken as flat around that place. */
export interface Passing {
  lengthM: number;
  /** How far along the way's line it comes closest. That may lie before or beyond the way. */
  alongM: number;
  /** How close the line then comes. */
  asideM: number;
}

export function passingOf(from: LatLon, to: LatLon, place: LatLon): Passing {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(place.lat * RADIANS_PER_DEGREE);
  const wayEast = wrapLongitude(to.lon - from.lon) * metersPerLonDegree;
  const wayNorth = (to.lat - from.lat) * METERS_PER_DEGREE;
  const placeEast = wrapLongitude(place.lon - from.lon) * metersPerLonDegree;
  const placeNorth = (place.lat - from.lat) * METERS_PER_DEGREE;
  const lengthM = Math.sqrt(wayEast ** 2 + wayNorth ** 2);
  if (lengthM === 0) return { lengthM, alongM: 0, asideM: Math.hypot(placeEast, placeNorth) };
  return {
    lengthM,
    alongM: (placeEast * wayEast + placeNorth * wayNorth) / lengthM,
    asideM: Math.abs(placeEast * wayNorth - placeNorth * wayEast) / lengthM,
  };
}

export function metersFromWay(from: LatLon, to: LatLon, place: LatLon): number {
  const { lengthM, alongM, asideM } = passingOf(from, to, place);
  return Math.sqrt(asideM ** 2 + Math.max(0, -alongM, alongM - lengthM) ** 2);
}
