import polyline from '@mapbox/polyline';
import type { LatLon } from '../geo';

/** A route breaks where the runner paused, where GPS was lost for long, and where it is hidden. */
export type RouteSegments = LatLon[][];

export function encodeRoute(segments: RouteSegments): string[] {
  return segments.map((segment) => polyline.encode(segment.map(({ lat, lon }) => [lat, lon])));
}

export function decodeRoute(encoded: readonly string[]): RouteSegments {
  return encoded.map((segment) => polyline.decode(segment).map(([lat, lon]) => ({ lat, lon })));
}
