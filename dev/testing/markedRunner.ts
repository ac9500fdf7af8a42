import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import {
  accountsApi,
  cardsApi,
  contactsApi,
  dataExportApi,
  encodeTrack,
  feedApi,
  followingApi,
  HOUR_MS,
  identifiersApi,
  mediaApi,
  notificationsApi,
  operationsApi,
  runsApi,
  type RunDetail,
  type StationDetail,
} from '@lamppost/core';
import { lookupKeyOf } from '@lamppost/server/friends/contacts/keys';
import type { Context } from '@lamppost/server/platform/context';
import sharp from 'sharp';
import type { RunnerClient } from '../server/client';
import { storeCardPicture } from './cards';
import { addIdentifier, checkBook } from './contacts';
import { appleProof } from './deletion';
import { follow, tapFollow } from './following';
import { report } from './moderation';
import { cheerOn, commentOn } from './reactions';
import type { Site } from './site';
import { foundStation, freshSite } from './stations';
import type { Markers } from './traces';
import { saveRun, steadyTrack } from './tracks';

export interface MarkedRunner {
  runner: RunnerClient;
  /** Follows the runner back, and shares the station, cheers and comments with them. */
  friend: RunnerClient;
  station: StationDetail;
  run: RunDetail;
  friendsRun: RunDetail;
  markers: Markers;
}

/** What `findTraces` answers once a marked runner is erased. */
export const NO_TRACE = { stored: ['station name'], logged: [] };

let numbersGiven = 0;

const madeUpWord = (): string => `zq${randomBytes(5).toString('hex')}`;

function mark(markers: Markers, label: string, value = madeUpWord()): string {
  markers[label] = value;
  return value;
}

const limitKeyOf = ({ ctx }: Site, subject: string): string =>
  ctx.secrets.hash('limit', subject).toString('base64url', 0, 18);

async function markAccount(site: Site, { runner, markers }: MarkedRunner): Promise<void> {
  const { app, apple, ctx } = site;
  const { id, email } = runner;
  await runner.call(accountsApi.mailSignIn, { body: { email } });
  Object.assign(markers, {
    id,
    'limits by id': limitKeyOf(site, id),
    'limits by address': limitKeyOf(site, email),
    'address hash': ctx.secrets.hash('sign-in address', email),
    'unspent code': ctx.secrets.hash('code address', email),
  });

  const noise = sharp(randomBytes(8 * 8 * 3), { raw: { width: 8, height: 8, channels: 3 } });
  const body = await noise.png().toBuffer();
  const params = await runner.call(mediaApi.upload, { query: { kind: 'avatar' }, body });
  markers['avatar id'] = params.id;
  markers.avatar = (await runner.send(mediaApi.avatar, { params })).rawPayload;

  if (!apple) return;
  const subject = madeUpWord();
  const proof = await appleProof({ app, apple }, { subject, email });
  await runner.call(accountsApi.signInWithApple, { body: proof });
  markers['Apple ID hash'] = ctx.secrets.hash('apple subject', subject);
}

async function markContacts(site: Site, { runner, friend, markers }: MarkedRunner): Promise<void> {
  const { offers } = await runner.call(operationsApi.about);
  const values = {
    email: `${madeUpWord()}@example.org`,
    phone: `+12025550${199 - numbersGiven++}`,
  };
  for (const kind of offers.phoneNumbers ? (['email', 'phone'] as const) : (['email'] as const)) {
    await addIdentifier(site, runner, mark(markers, `added ${kind}`, values[kind]));
    markers[`${kind} lookup key`] = lookupKeyOf(site.ctx as Context, kind, values[kind]);
    markers[`limits by added ${kind}`] = limitKeyOf(site, values[kind]);
  }
  const value = mark(markers, 'unconfirmed address', `${madeUpWord()}@example.net`);
  await runner.call(identifiersApi.sendCode, { params: { kind: 'email' }, body: { value } });
  await runner.call(identifiersApi.setAudience, { body: { audience: 'anyone' } });
  await checkBook(runner, [friend.email]);
  await checkBook(friend, [runner.email, ...Object.values(values)]);
}

async function markRelations(site: Site, { runner, friend }: MarkedRunner): Promise<void> {
  await follow(runner, friend);
  await follow(friend, runner);
  await tapFollow(runner, await site.signUp('Guarded', { followPolicy: 'approved' }));
  const foe = await site.signUp('Foe');
  for (const route of [contactsApi.dismiss, followingApi.mute, followingApi.block]) {
    await runner.call(route, { params: { id: foe.id } });
    await foe.call(route, { params: { id: runner.id } });
  }
  await runner.call(notificationsApi.markRead, { body: { through: site.clock.now() } });
}

async function markCards(_site: Site, { runner, run, markers }: MarkedRunner): Promise<void> {
  const params = await storeCardPicture(runner, run);
  markers['card id'] = params.id;
  markers.card = (await runner.send(cardsApi.file, { params })).rawPayload;
}

async function markReactions(site: Site, marked: MarkedRunner): Promise<void> {
  const { runner, friend, station, run, friendsRun, markers } = marked;
  await cheerOn(runner, friendsRun);
  await cheerOn(friend, run);
  const comment = await commentOn(runner, friendsRun, mark(markers, 'comment'));
  await commentOn(friend, run, mark(markers, 'comment on their run'));

  const regretted = await commentOn(runner, friendsRun, 'Oops');
  const scrapped = await saveRun(site, runner, { from: station });
  await runner.call(feedApi.deleteComment, { params: { id: regretted.id } });
  await runner.call(runsApi.remove, { params: { id: scrapped.id } });
  Object.assign(markers, { 'deleted comment': regretted.id, 'deleted run': scrapped.id });

  await report(runner, 'run', friendsRun, mark(markers, 'report by them'));
  await report(friend, 'runner', runner, mark(markers, 'report on them'));
  await report(friend, 'run', run, mark(markers, 'report on their run'));
  await report(friend, 'comment', comment, mark(markers, 'report on their comment'));
}

/** The friend's zip names the runner too. */
async function markExports(_site: Site, { runner, friend, markers }: MarkedRunner): Promise<void> {
  await friend.call(dataExportApi.request);
  markers['export id'] = (await runner.call(dataExportApi.request)).id;
  for (const owner of [runner, friend]) {
    while ((await owner.call(dataExportApi.latest)).latest?.state === 'building') await sleep(50);
  }
}

/** A runner who has used every feature through the real routes, and left a marker in each. */
export async function markRunner(site: Site): Promise<MarkedRunner> {
  const markers: Markers = {};
  const email = mark(markers, 'address', `${madeUpWord()}@example.com`);
  const runner = await site.signUp(mark(markers, 'name'), { email });
  const friend = await site.signUp('Friend');
  const station = await foundStation(runner, mark(markers, 'station name'), freshSite());

  const track = steadyTrack(site.clock.now() - HOUR_MS, { from: station, distanceM: 3000 });
  const run = await saveRun(site, runner, { track, title: mark(markers, 'run title') });
  markers['run id'] = run.id;
  markers.track = gunzipSync(Buffer.from(encodeTrack(track), 'base64'));
  const friendsRun = await saveRun(site, friend, { from: station, startedAt: track.startedAt });

  const marked = { runner, friend, station, run, friendsRun, markers };
  for (const leaveMarks of [
    markAccount,
    markContacts,
    markRelations,
    markReactions,
    markCards,
    markExports,
  ]) {
    await leaveMarks(site, marked);
  }
  return marked;
}
