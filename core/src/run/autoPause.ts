import { metersBetween } from '../geo';
import { secondsBetween, speedBetween } from './motion';
import { centerOf, scatterOf } from './scatter';
import { extend, lookBack, type Stretch, type TrailPoint } from './trail';

const STOP = { belowMps: 0.5, forS: 10 };
const GO = { aboveMps: 1, forS: 3 };
/** Scattered fixes seem to move. So many times their scatter is put down to GPS. */
const SCATTER = { overS: 20, inAStop: 3, onLeaving: 1.5 };

const scatterAt = (last: TrailPoint): number => scatterOf(lookBack(last, SCATTER.overS));
const olderHalf = (window: Stretch): TrailPoint[] => window.slice(0, Math.ceil(window.length / 2));
const newerHalf = (window: Stretch): TrailPoint[] => window.slice(Math.floor(window.length / 2));

function isStill(window: Stretch, last: TrailPoint): boolean {
  const [first] = window;
  const driftMps = speedBetween(centerOf(olderHalf(window)), centerOf(newerHalf(window)));
  if (driftMps >= STOP.belowMps) return false;
  const reachM =
    STOP.belowMps * secondsBetween(first.fix, last.fix) + SCATTER.inAStop * scatterAt(last);
  // A runner who turns around also ends up where they were, but has gone there and back.
  return window.every(
    ({ fix }) => metersBetween(first.fix, fix) + metersBetween(fix, last.fix) < reachM,
  );
}

function hasLeft(window: Stretch, last: TrailPoint): boolean {
  const [recent, ...since] = lookBack(last, GO.forS);
  const moving = speedBetween(recent.fix, last.fix) > GO.aboveMps && !isStill(window, last);
  if (!moving) return false;
  const stood = centerOf(olderHalf(window));
  const clearM = SCATTER.onLeaving * scatterAt(last);
  return since.every(({ fix }) => metersBetween(stood, fix) >= clearM);
}

/** Where the movement at one end of the window meets the standing in the rest of it. */
function edgeOfMovement(window: Stretch, end: TrailPoint): TrailPoint {
  const leadM = ({ fix }: TrailPoint): number =>
    metersBetween(end.fix, fix) - GO.aboveMps * secondsBetween(end.fix, fix);
  return window.reduce((edge, point) => (leadM(point) > leadM(edge) ? point : edge), end);
}

function backdate(window: Stretch, edge: TrailPoint, stopped: boolean): TrailPoint {
  const since = window.slice(window.indexOf(edge) + 1);
  return since.reduce((trail, point) => extend(trail, point, stopped), edge);
}

function stopIfStill(window: Stretch, last: TrailPoint): TrailPoint {
  const [first, ...rest] = window;
  const watched =
    secondsBetween(first.fix, last.fix) >= STOP.forS && rest.every(({ link }) => link === 'step');
  if (!watched || !isStill(window, last)) return last;
  // What seemed like moving on from a stop, and led nowhere, was GPS wandering.
  const edge = window.find(({ stopped }) => stopped) ?? edgeOfMovement(window, first);
  return backdate(window, edge, true);
}

function goIfMoving(window: Stretch, last: TrailPoint): TrailPoint {
  if (!hasLeft(window, last)) return last;
  const edge = edgeOfMovement(window, last);
  return secondsBetween(edge.fix, last.fix) >= GO.forS ? backdate(window, edge, false) : last;
}

/** Begins or ends a stop if the newest point shows one, as of when it really began or ended. */
export function withAutoPause(last: TrailPoint): TrailPoint {
  return (last.stopped ? goIfMoving : stopIfStill)(lookBack(last, STOP.forS), last);
}
