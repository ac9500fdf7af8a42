import { metersBetween, type LatLon } from '../geo';

export const CHECK_IN_RADIUS_M = 100;
export const NEARBY_RADIUS_M = 5000;

export interface Nearest<Place> {
  place: Place;
  distanceM: number;
}

export function nearestWithin<Place extends LatLon>(
  places: readonly Place[],
  position: LatLon,
  radiusM: number,
): Nearest<Place> | null {
  let nearest: Nearest<Place> | null = null;
  for (const place of places) {
    const distanceM = metersBetween(position, place);
    if (distanceM <= (nearest?.distanceM ?? radiusM)) nearest = { place, distanceM };
  }
  return nearest;
}
