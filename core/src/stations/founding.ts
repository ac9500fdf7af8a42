import { metersBetween, pointBetween, type LatLon } from '../geo';
import { typedText } from '../text';

export const STATION_SPACING_M = 300;
export const PIN_REACH_M = 30;
export const FOUNDING_LIMIT = { stations: 3, days: 7 };
export const RENAME_HOURS = 24;
export const RENAME_RULE = `Only its founder can rename a station, and only in its first ${RENAME_HOURS} hours.`;
export const STATION_NAME_MAX = 40;

export const stationNameSchema = typedText({ subject: 'The name', min: 3, max: STATION_NAME_MAX });

/** A pin that is dragged too far from the runner stops at the edge of their reach. */
export function pinWithinReach(runner: LatLon, dragged: LatLon): LatLon {
  const distanceM = metersBetween(runner, dragged);
  return distanceM <= PIN_REACH_M
    ? dragged
    : pointBetween(runner, dragged, PIN_REACH_M / distanceM);
}
