import { METERS_PER_KM, type RunFigures, type Split } from './figures';

const MIN_DISTANCE_M = 500;
const MIN_MOVING_TIME_S = 180;
const FASTEST_AVERAGE_S_PER_KM = 150;
const FASTEST_SPLIT_S = 120;

export const UNCOUNTED_REASONS = ['vehicle', 'tooShort', 'noStation', 'future', 'overlap'] as const;
export type UncountedReason = (typeof UNCOUNTED_REASONS)[number];

export const UNCOUNTED_SENTENCES: Record<UncountedReason, string> = {
  vehicle: 'Part of this run was as fast as a vehicle, so it doesn’t count on a leaderboard.',
  tooShort: 'A run counts on a leaderboard once it reaches 500 m and 3 minutes.',
  noStation:
    'This run didn’t check in at a station. To count on a leaderboard, start within 100 m of one, with a good GPS signal.',
  future:
    'This run ended in the future, so it doesn’t count on a leaderboard. Check your phone’s date and time.',
  overlap: 'This run overlaps another of yours that had already counted on a leaderboard.',
};

interface Effort extends Pick<RunFigures, 'distanceM' | 'movingTimeS'> {
  splits: Split[];
  /** Whether the track holds a long stretch that is too fast to be measured as running. */
  hasRide: boolean;
}

/** Why a run could not count at any station. The server knows the other reasons. */
export function whyIneligible(effort: Effort): 'vehicle' | 'tooShort' | null {
  const { distanceM, movingTimeS, splits, hasRide } = effort;
  if (hasRide) return 'vehicle';
  if (distanceM < MIN_DISTANCE_M) return 'tooShort';
  const fastOnAverage = movingTimeS * METERS_PER_KM < FASTEST_AVERAGE_S_PER_KM * distanceM;
  const fastSplit = splits.some(({ partial, timeS }) => !partial && timeS < FASTEST_SPLIT_S);
  if (fastOnAverage || fastSplit) return 'vehicle';
  return movingTimeS < MIN_MOVING_TIME_S ? 'tooShort' : null;
}
