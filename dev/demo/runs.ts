import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  encodeTrack,
  runsApi,
  stationsApi,
  toPositionParam,
  type StationDetail,
} from '@lamppost/core';
import type { RunnerClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import type { Cast } from './cast';
import { diceFor } from './dice';
import { DEMO_HOME, DEMO_NAMES } from './people';
import { HOME_STATION, OTHER_STATIONS, QUIET_STATION, type DemoStation } from './places';
import { recordAlong } from './recording';
import { streetLoop } from './streets';
import { outingsOf, type Outing } from './training';

function found(cast: Cast, { founder, ...body }: DemoStation): Promise<StationDetail> {
  return cast[founder].call(stationsApi.found, { body });
}

async function runAll(runner: RunnerClient, outings: Outing[]): Promise<void> {
  for (const { station, distanceM, title, visibility, ...effort } of outings) {
    const dice = diceFor(`${runner.email} ${effort.startedAt}`);
    const start = { lat: station.lat, lon: station.lon };
    const loop = await streetLoop(start, distanceM, Math.floor(dice.between(0, 1e6)));
    const track = encodeTrack(recordAlong(loop, effort, dice));
    await runner.call(runsApi.save, { body: { id: randomUUID(), title, visibility, track } });
  }
}

/** Saves the runs that the cast would have gone on from then until now. */
export async function trainSince(
  { clock }: DevServer,
  cast: Partial<Cast>,
  since: number,
): Promise<void> {
  const query = { near: toPositionParam(DEMO_HOME) };
  const station = (await Object.values(cast)[0]?.call(stationsApi.nearby, { query }))?.stations[0];
  if (!station) return;
  const period = { monday: station.resetsAt - 7 * DAY_MS, since, now: clock.now() };
  await Promise.all(
    DEMO_NAMES.map(async (name) => {
      if (cast[name]) await runAll(cast[name], outingsOf(name, period));
    }),
  );
}

export async function seedRuns(server: DevServer, cast: Cast): Promise<void> {
  const stations = [HOME_STATION, QUIET_STATION, ...OTHER_STATIONS];
  await Promise.all(stations.map((station) => found(cast, station)));
  await trainSince(server, cast, 0);
}
