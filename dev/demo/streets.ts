import { createHash } from 'node:crypto';
import { METERS_PER_DEGREE, metersBetween, movedBy, type LatLon } from '@lamppost/core';
import { lengthOf } from '@lamppost/server/maps/snapping/legs';
import { explore, readStreetNetwork, type Arrival, type Corner } from './streetNetwork';

const MAX_WALK_TO_STREET_M = 300;
const TRIES = 8;
const GOOD_ENOUGH = 0.06;

let network: Promise<Corner[]> | undefined;

const randomFraction = (...seeds: number[]): number =>
  createHash('sha1').update(seeds.join()).digest().readUInt32BE() / 2 ** 32;

function cornersBackFrom(arrival: Arrival): Corner[] {
  const corners: Corner[] = [];
  for (let step: Arrival | undefined = arrival; step; step = step.previous)
    corners.push(step.corner);
  return corners;
}

function nearestCorner(corners: Corner[], position: LatLon): Corner | undefined {
  let nearest: Corner | undefined;
  let nearestM = MAX_WALK_TO_STREET_M;
  for (const corner of corners) {
    if (Math.abs(corner.lat - position.lat) * METERS_PER_DEGREE > nearestM) continue;
    const meters = metersBetween(position, corner);
    if (meters < nearestM) [nearest, nearestM] = [corner, meters];
  }
  return nearest;
}

/** Corners a little under halfway, since the way back is the longer one. */
function turningPoints(origin: Corner, distanceM: number): Arrival[] {
  const turns: Arrival[] = [];
  for (const arrival of explore(origin)) {
    if (arrival.meters > distanceM * 0.48 && turns.length > 0) break;
    if (arrival.meters > distanceM * 0.42) turns.push(arrival);
  }
  return turns;
}

/** Out the shortest way, and home by other streets where there are any. */
function loopThrough(turn: Arrival, origin: Corner): LatLon[] {
  const out = cornersBackFrom(turn).reverse();
  for (const arrival of explore(origin, new Set(out))) {
    if (arrival.corner !== turn.corner) continue;
    return [...out, ...cornersBackFrom(arrival).slice(1)].map(({ lat, lon }) => ({ lat, lon }));
  }
  return [];
}

function circleFrom(start: LatLon, distanceM: number, bearing: number): LatLon[] {
  const radiusM = distanceM / (2 * Math.PI);
  const between = Array.from({ length: 99 }, (_, step) => {
    const angle = bearing + ((step + 1) / 100) * 2 * Math.PI;
    return movedBy(
      start,
      radiusM * (Math.cos(angle) - Math.cos(bearing)),
      radiusM * (Math.sin(angle) - Math.sin(bearing)),
    );
  });
  return [start, ...between, start];
}

/** A loop of about this length, the same for the same seed. Away from the bundled streets, a circle. */
export async function streetLoop(
  start: LatLon,
  distanceM: number,
  seed: number,
): Promise<LatLon[]> {
  const origin = nearestCorner(await (network ??= readStreetNetwork()), start);
  if (!origin) return circleFrom(start, distanceM, seed);

  const turns = turningPoints(origin, distanceM - 2 * metersBetween(start, origin));
  let best = { loop: circleFrom(start, distanceM, seed), miss: Infinity };
  for (let attempt = 0; attempt < TRIES && best.miss > GOOD_ENOUGH; attempt++) {
    const turn = turns[Math.floor(randomFraction(seed, attempt) * turns.length)];
    if (!turn) break;
    const loop = [start, ...loopThrough(turn, origin), start];
    const miss = Math.abs(lengthOf(loop) / distanceM - 1);
    if (miss < best.miss) best = { loop, miss };
  }
  return best.loop;
}
