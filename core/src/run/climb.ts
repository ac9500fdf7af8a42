const SMOOTHING_POINTS = 5;
const MIN_CLIMB_M = 3;
const LAND_M = { lowest: -500, highest: 9000 };

export interface Climb {
  /** The latest altitudes as they were reported. */
  window: readonly number[];
  /** Their median, once the window is full. */
  altitudeM: number | null;
  /** The net rise since the start, without what changed during manual pauses. */
  heightM: number;
  climbing: boolean;
  /** The height of the peak so far while climbing, and otherwise that of the valley. */
  turnM: number;
  gainM: number | null;
}

export const NO_CLIMB: Climb = {
  window: [],
  altitudeM: null,
  heightM: 0,
  climbing: false,
  turnM: 0,
  gainM: null,
};

/** Forgets the altitude, so that a lift taken during a pause gains nothing. */
export function interrupted(climb: Climb): Climb {
  return { ...climb, window: [], altitudeM: null };
}

export function withAltitude(climb: Climb, reportedM: number | null): Climb {
  if (reportedM === null || !(reportedM >= LAND_M.lowest && reportedM <= LAND_M.highest)) {
    return climb;
  }
  const window = [...climb.window, reportedM].slice(-SMOOTHING_POINTS);
  if (window.length < SMOOTHING_POINTS) return { ...climb, window };

  const altitudeM = [...window].sort((a, b) => a - b)[SMOOTHING_POINTS >> 1] ?? reportedM;
  const heightM = climb.heightM + (altitudeM - (climb.altitudeM ?? altitudeM));
  const riseM = heightM - climb.turnM;
  const climbing = climb.climbing ? riseM > -MIN_CLIMB_M : riseM >= MIN_CLIMB_M;
  return {
    window,
    altitudeM,
    heightM,
    climbing,
    turnM: (climbing ? Math.max : Math.min)(climb.turnM, heightM),
    gainM: (climb.gainM ?? 0) + (climbing ? Math.max(0, riseM) : 0),
  };
}
