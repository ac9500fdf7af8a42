import { boundsOf, centerOfBounds, cornersAround, palettes, type Bounds } from '@lamppost/core';
import type { MapCamera } from './map';

const MIN_FIT_RADIUS_M = 100;
const FIT_MARGIN = 0.15;

/** A route's strokes, from the bottom up. The dark edge sets it off from amber main roads. */
export const ROUTE_STROKES = [
  { color: palettes.light.onLamp, width: 7 },
  { color: palettes.light.lamp, width: 4 },
];

/** The least that a map view has to show. */
export function cameraBounds(camera: MapCamera): Bounds {
  if ('center' in camera) return boundsOf(cornersAround(camera.center, camera.radiusM));
  const middle = cornersAround(centerOfBounds(boundsOf(camera.fit)), MIN_FIT_RADIUS_M);
  const { south, west, north, east } = boundsOf(camera.fit.concat(middle));
  const latMargin = (north - south) * FIT_MARGIN;
  const lonMargin = (east - west) * FIT_MARGIN;
  return {
    south: south - latMargin,
    west: west - lonMargin,
    north: north + latMargin,
    east: east + lonMargin,
  };
}
