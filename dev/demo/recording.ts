import {
  metersBetween,
  pairsOf,
  pointBetween,
  SECOND_MS,
  type Fix,
  type LatLon,
  type Track,
} from '@lamppost/core';
import type { Dice } from './dice';

const FIX_INTERVAL_S = 5;
const VALLEY_FLOOR_M = 455;
const HILLSIDE_GRADE = 0.15;

export interface Effort {
  startedAt: number;
  paceSPerKm: number;
  wearsStrap: boolean;
  countsSteps: boolean;
}

/** The Rhine valley in outline: a floor that falls to the north, and a hillside east of it. */
function altitudeAt({ lat, lon }: LatLon): number {
  const northOfVaduz = lat - 47.14;
  const foot = { lat, lon: 9.5215 - northOfVaduz * (northOfVaduz > 0 ? 0.4 : 0.15) };
  const uphillM = lon > foot.lon ? metersBetween(foot, { lat, lon }) : 0;
  const swellM = 3 * Math.sin(lat * 700) * Math.cos(lon * 500);
  return VALLEY_FLOOR_M - northOfVaduz * 300 + swellM + uphillM * HILLSIDE_GRADE;
}

/** What a phone would record of a run along this line: slower and harder where it climbs. */
export function recordAlong(line: LatLon[], effort: Effort, dice: Dice): Track {
  const { startedAt } = effort;
  const flatMps = 1000 / effort.paceSPerKm;
  const [easyBpm, easySpm, mood] = [
    dice.between(135, 155),
    dice.between(160, 176),
    dice.between(0, 6),
  ];
  const samples: (Fix & { bpm: number; total: number })[] = [];
  let [intoWayM, strain, bpm, total] = [0, 0, 95, 0];

  for (const [from, to] of pairsOf(line)) {
    const wayM = metersBetween(from, to);
    while (intoWayM < wayM) {
      const elapsedS = samples.length * FIX_INTERVAL_S;
      const place = pointBetween(from, to, intoWayM / wayM);
      const t = startedAt + elapsedS * SECOND_MS;
      samples.push({ ...place, t, altM: altitudeAt(place), accuracyM: 5, bpm, total });

      const surge = 0.03 * Math.sin(mood + elapsedS / 140) + dice.between(-0.03, 0.03);
      strain += ((altitudeAt(to) - altitudeAt(from)) / wayM - strain) / 8;
      bpm += (easyBpm + 150 * (strain + surge) + elapsedS / 400 - bpm) / 10;
      total += ((easySpm + 60 * (surge - strain)) * FIX_INTERVAL_S) / 60;
      intoWayM += flatMps * (1 + surge - Math.max(-0.08, 2 * strain)) * FIX_INTERVAL_S;
    }
    intoWayM -= wayM;
  }

  return {
    startedAt,
    endedAt: samples.at(-1)?.t ?? startedAt,
    autoPause: true,
    pauses: [],
    fixes: samples,
    heartRate: effort.wearsStrap ? samples.map((s) => ({ t: s.t, bpm: Math.round(s.bpm) })) : [],
    steps: effort.countsSteps ? samples.map((s) => ({ t: s.t, total: Math.round(s.total) })) : [],
  };
}
