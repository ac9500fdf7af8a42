import {
  CHECK_IN_RADIUS_M,
  formatKm,
  inSentence,
  isAccurate,
  metersBetween,
  type Station,
} from '@lamppost/core';
import type { Position } from '@/src/location/usePosition';

/** "80 m", or "1.2 km", never broken across lines. */
export function formatAway(meters: number): string {
  const whole = Math.round(meters);
  return whole < 1000 ? `${whole}\u00a0m` : `${formatKm(whole, 1)}\u00a0km`;
}

/** What a run that started here would do at the station, in the runner's words. */
export function checkInOutlook(
  station: Station,
  position: Position,
): { checksIn: boolean; title: string; detail: string } {
  const distanceM = metersBetween(position, station);
  if (distanceM > CHECK_IN_RADIUS_M) {
    // Rounding must not put the runner on the very line that they are told to cross.
    const away = formatAway(Math.max(distanceM, CHECK_IN_RADIUS_M + 1));
    return {
      checksIn: false,
      title: `${inSentence(station.name)} is ${away} away`,
      detail: `Start within ${CHECK_IN_RADIUS_M} m to check in`,
    };
  }
  return {
    checksIn: true,
    title: `Checks in at ${inSentence(station.name)}`,
    detail: `${formatAway(distanceM)} away · ${isAccurate(position) ? 'GPS ready' : 'GPS is still weak'}`,
  };
}
