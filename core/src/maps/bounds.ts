import { movedBy, wrapLongitude, type LatLon } from '../geo';

/** Across the date line, a side lies beyond ±180°, so that west is always less than east. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function boundsOf(points: LatLon[]): Bounds {
  const { lat, lon } = points[0] ?? { lat: 0, lon: 0 };
  const bounds = { south: lat, west: lon, north: lat, east: lon };
  for (const point of points) {
    const nearLon = lon + wrapLongitude(point.lon - lon);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
    bounds.west = Math.min(bounds.west, nearLon);
    bounds.east = Math.max(bounds.east, nearLon);
  }
  return bounds;
}

export function cornersAround(center: LatLon, radiusM: number): LatLon[] {
  return [movedBy(center, -radiusM, -radiusM), movedBy(center, radiusM, radiusM)];
}

export function centerOfBounds({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

export function isInBounds({ lat, lon }: LatLon, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
