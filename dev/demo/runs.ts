import { randomUUID } from 'node:crypto';
import { DAY_MS, encodeTrack, runsApi, stationsApi, type StationDetail } from '@lamppost/core';
import type { RunnerClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import type { Cast } from './cast';
import { diceFor } from './dice';
import { DEMO_NAMES } from './people';
import { HOME_STATION, OTHER_STATIONS, QUIET_STATION, type DemoStation } from './places';
import { recordAlong } from './recording';
import { streetLoop } from './streets';
import { outingsOf, type Outing } from './training';

function found(cast: Cast, { founder, ...body }: DemoStation): Promise<StationDetail> {
  return cast[founder].call(stationsApi.found, { body });
}

async function runAll(runner: RunnerClient, outings: Outing[]): Promise<void> {
  const dice = diceFor(runner.email);
  for (const { station, distanceM, title, visibility, ...effort } of outings) {
    const start = { lat: station.lat, lon: station.lon };
    const loop = await streetLoop(start, distanceM, Math.floor(dice.between(0, 1e6)));
    const track = encodeTrack(recordAlong(loop, effort, dice));
    await runner.call(runsApi.save, { body: { id: randomUUID(), title, visibility, track } });
  }
}

export async function seedRuns(server: DevServer, cast: Cast): Promise<void> {
  const { resetsAt } = await found(cast, HOME_STATION);
  await Promise.all([QUIET_STATION, ...OTHER_STATIONS].map((station) => found(cast, station)));

  const monday = resetsAt - 7 * DAY_MS;
  const now = server.clock.now();
  await Promise.all(DEMO_NAMES.map((name) => runAll(cast[name], outingsOf(name, monday, now))));
}
