import {
  analyzeTrack,
  ApiError,
  DAY_MS,
  decodeTrack,
  encodeRoute,
  formatKm,
  SECOND_MS,
  whyIneligible,
  type ErrorBody,
  type LatLon,
  type PrivacyZone,
  type RunFigures,
  type UncountedReason,
} from '@lamppost/core';
import type { runDetails, runs } from '../db/schema';
import { maskStoredRoute } from './maskedRoutes';

const MAX_DISTANCE_M = 1_000_000;
const MAX_MOVING_DAYS = 30;

export interface MeasuredRun {
  run: Pick<
    typeof runs.$inferSelect,
    'startedAt' | 'endedAt' | 'distanceM' | 'movingTimeS' | 'sketch' | 'maskedTrimM'
  >;
  details: Omit<typeof runDetails.$inferSelect, 'runId' | 'track'>;
  checkInFix: LatLon | null;
  ineligible: UncountedReason | null;
}

function requireStorable({ distanceM, movingTimeS }: RunFigures): void {
  const tooLong = (limit: string): ApiError =>
    new ApiError('invalid', `A run can be at most ${limit} long.`, { field: 'track' });
  if (distanceM > MAX_DISTANCE_M) throw tooLong(`${formatKm(MAX_DISTANCE_M, 0)} km`);
  if (movingTimeS * SECOND_MS > MAX_MOVING_DAYS * DAY_MS) throw tooLong(`${MAX_MOVING_DAYS} days`);
}

function measure(blob: string, zone: PrivacyZone): MeasuredRun {
  const track = decodeTrack(blob);
  const analysis = analyzeTrack(track);
  requireStorable(analysis);

  const { distanceM, movingTimeS, elevGainM, avgCadenceSpm, avgHr, maxHr, splits, charts } =
    analysis;
  const route = encodeRoute(analysis.route);
  const trueEnds = encodeRoute([analysis.trueEnds]);
  const { routePublic, ...masked } = maskStoredRoute({ route, trueEnds, distanceM, zone });
  const routes = { routeRaw: route, routeMatched: route, routePublic, trueEnds };
  return {
    run: { startedAt: track.startedAt, endedAt: track.endedAt, distanceM, movingTimeS, ...masked },
    details: { elevGainM, avgCadenceSpm, avgHr, maxHr, splits, charts, ...routes },
    checkInFix: analysis.checkInFix,
    ineligible: whyIneligible(analysis),
  };
}

/** Returns a refusal, since a thrown one would lose its class on the way out of the worker. */
export function measureUpload(upload: {
  blob: string;
  zone: PrivacyZone;
}): MeasuredRun | ErrorBody {
  try {
    return measure(upload.blob, upload.zone);
  } catch (error) {
    if (error instanceof ApiError) return error.toBody();
    throw error;
  }
}
