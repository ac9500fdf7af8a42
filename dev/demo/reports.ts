import { runsApi, stationsApi, toPositionParam, type RunView } from '@lamppost/core';
import type { RunnerClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import { appointModerator, decideOn, report } from '../testing/moderation';
import { commentOn } from '../testing/reactions';
import type { Cast } from './cast';
import { DEMO_HOME, MODERATOR_EMAIL } from './people';

const ADVERT = 'Cheap running shoes, 70% off today only!!! Go to shoe-deals.example';

async function latestPublicRuns(runners: RunnerClient[]): Promise<RunView[]> {
  const pages = await Promise.all(
    runners.map(({ id, call }) => call(runsApi.ofRunner, { params: { id }, query: {} })),
  );
  return pages.flatMap(({ items }) => items.find((run) => run.visibility === 'public') ?? []);
}

/** One open case of each kind, and one that is already decided. */
export async function seedReports(server: DevServer, cast: Cast): Promise<void> {
  const moderator = await appointModerator(server, MODERATOR_EMAIL);
  const { 'Sam Lee': spammer, 'Clara Hilti': clara, 'Paul Wanger': paul } = cast;

  const [spammed, spammedBefore, doubted] = await latestPublicRuns([
    cast['Felix Oehri'],
    cast['Luca Ferrari'],
    cast['Ben Walser'],
    cast['Jonas Kindle'],
    cast['Elias Vogt'],
    cast['David Gassner'],
  ]);
  const near = toPositionParam(DEMO_HOME);
  const farthest = (await paul.call(stationsApi.nearby, { query: { near } })).stations.at(-1);
  if (!spammed || !spammedBefore || !doubted || !farthest) {
    throw new Error('The demo has too few public runs or stations to report');
  }

  const oldAdvert = await commentOn(spammer, spammedBefore, ADVERT);
  await report(paul, 'comment', oldAdvert);
  await decideOn(moderator, oldAdvert, 'hide');

  const advert = await commentOn(spammer, spammed, ADVERT);
  await report(paul, 'comment', advert);
  await report(clara, 'comment', advert, 'The same ad keeps turning up under runs.');
  await report(clara, 'run', doubted, 'I think I saw him on a scooter for half of this.');
  await report(paul, 'station', farthest, 'The pin is on a busy road with no sidewalk.');
  await report(clara, 'runner', spammer);
}
