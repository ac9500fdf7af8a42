import { MINUTE_MS, SECOND_MS } from '../time';
import { paceOf, type RunFigures } from './figures';
import { createFixLog } from './fixLog';
import { GPS_LOST_AFTER_S, isAccurate } from './motion';
import type { Progress } from './progress';
import { createStopwatch } from './stopwatch';
import type { Fix, Span, Track } from './track';
import { lookBack, type TrailPoint } from './trail';

const CHECK_IN_WINDOW_MS = MINUTE_MS;
const CURRENT_PACE_WINDOW_S = 20;

export type GpsState = 'searching' | 'good' | 'weak' | 'lost';

type Totals = Pick<RunFigures, 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm' | 'elevGainM'>;

export interface LiveFigures extends Totals {
  currentPaceSPerKm: number | null;
  paused: 'manual' | 'auto' | null;
  gps: GpsState;
  /** The first accurate fix, if it came within a minute of Start. */
  checkInFix: Fix | null;
  /** Whether that fix may still come. */
  checkInOpen: boolean;
}

/** Its figures depend on what it was given, never on the order or the time of delivery. */
export interface RunMeter {
  addFixes: (fixes: readonly Fix[]) => void;
  pause: (at: number) => void;
  resume: (at: number) => void;
  read: (now: number) => LiveFigures;
  progress: () => Progress;
}

type RunStart = Pick<Track, 'startedAt' | 'autoPause'> & { pauses?: readonly Span[] };

function totalsOf(trail: TrailPoint | null, clockS: number): Totals {
  // The clock runs on after the last fix, since lost GPS is not a pause.
  const sinceFixS = trail?.stopped ? 0 : Math.max(0, clockS - (trail?.fix.clockS ?? 0));
  const movingTimeS = Math.round((trail?.movingS ?? 0) + sinceFixS);
  const distanceM = Math.round(trail?.distanceM ?? 0);
  const gainM = trail?.climb.gainM ?? null;
  return {
    distanceM,
    movingTimeS,
    avgPaceSPerKm: paceOf(distanceM, movingTimeS),
    elevGainM: gainM === null ? null : Math.round(gainM),
  };
}

function currentPaceOf(last: TrailPoint): number | null {
  const [first] = lookBack(last, CURRENT_PACE_WINDOW_S);
  return paceOf(last.distanceM - first.distanceM, last.measuredS - first.measuredS);
}

export function createRunMeter({ startedAt, autoPause, pauses: past = [] }: RunStart): RunMeter {
  const log = createFixLog(autoPause);
  const pauses = past.map((pause) => ({ ...pause }));
  let stopwatch = createStopwatch(startedAt, pauses);
  let lastHeardAt = -Infinity;

  function pausesChanged(at: number): void {
    stopwatch = createStopwatch(startedAt, pauses);
    log.reconsiderFrom(at);
  }

  function gpsAt(now: number): GpsState {
    const freshSince = now - GPS_LOST_AFTER_S * SECOND_MS;
    const lastAccurate = log.fixes.at(-1);
    if (lastAccurate && lastAccurate.t >= freshSince) return 'good';
    if (lastHeardAt >= freshSince) return 'weak';
    return lastAccurate ? 'lost' : 'searching';
  }

  return {
    addFixes(fixes) {
      for (const fix of fixes.filter(({ t }) => t >= startedAt).sort((a, b) => a.t - b.t)) {
        lastHeardAt = Math.max(lastHeardAt, fix.t);
        if (isAccurate(fix)) log.add(fix);
      }
    },

    pause(at) {
      if (pauses.at(-1)?.to === Infinity) return;
      pauses.push({ from: at, to: Infinity });
      pausesChanged(at);
    },

    resume(at) {
      const open = pauses.at(-1);
      if (open?.to !== Infinity) return;
      open.to = at;
      pausesChanged(at);
    },

    read(now) {
      const { trail } = log.measure(stopwatch);
      const { clockS, leg } = stopwatch(now);
      const gps = gpsAt(now);
      const autoPaused = trail?.stopped ? 'auto' : null;
      const paused = pauses.at(-1)?.to === Infinity ? 'manual' : autoPaused;
      const underWay = paused === null && gps === 'good' && trail?.fix.leg === leg;
      const [first] = log.fixes;
      const checkInEndsAt = startedAt + CHECK_IN_WINDOW_MS;
      return {
        ...totalsOf(trail, clockS),
        currentPaceSPerKm: underWay ? currentPaceOf(trail) : null,
        paused,
        gps,
        checkInFix: first && first.t <= checkInEndsAt ? first : null,
        checkInOpen: !first && now <= checkInEndsAt,
      };
    },

    progress: () => log.measure(stopwatch),
  };
}
