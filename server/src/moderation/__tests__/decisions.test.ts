import { once } from 'node:events';
import {
  accountsApi,
  feedApi,
  followingApi,
  moderationApi,
  movedBy,
  runsApi,
} from '@lamppost/core';
import { appointModerator, caseAbout, decideOn, report } from '@lamppost/dev/testing/moderation';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { boardSeenBy, foundStation, stationSeenBy } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { io } from 'socket.io-client';
import { afterAll, expect, test } from 'vitest';
import { setScene } from './scene';

const server = await startTestServer();
afterAll(server.stop);
const moderator = await appointModerator(server);

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const runSeenBy = (viewer, { id }) => viewer.call(runsApi.detail, { params: { id } });

test('a hidden run leaves the board, a restored one returns, and both are logged', async () => {
  const { mia, eva, station, run } = await setScene(server);
  const before = await boardSeenBy(eva, station);
  expect(before.items).toHaveLength(1);
  await report(eva, 'run', run);

  await decideOn(moderator, run, 'hide');
  expect((await boardSeenBy(eva, station)).items).toEqual([]);
  expect((await stationSeenBy(eva, station)).totalDistanceM).toBe(0);
  await refused(runSeenBy(eva, run), 'notFound');
  expect((await runSeenBy(mia, run)).hidden).toBe(true);
  expect(await caseAbout(moderator, run)).toMatchObject({
    state: 'hidden',
    reports: [{ status: 'actioned' }],
  });

  await decideOn(moderator, run, 'restore');
  expect(await boardSeenBy(eva, station)).toEqual(before);
  const entry = { moderatorEmail: moderator.email, targetType: 'run', targetText: 'Loop' };
  expect((await moderator.call(moderationApi.log, { query: {} })).items).toMatchObject([
    { ...entry, action: 'restore' },
    { ...entry, action: 'hide' },
  ]);
});

test('a hidden comment leaves its run’s list and count', async () => {
  const { eva, run, comment } = await setScene(server);
  const seen = async () => [
    (await eva.call(feedApi.comments, { params: { id: run.id }, query: {} })).items.length,
    (await runSeenBy(eva, run)).commentCount,
  ];
  await report(eva, 'comment', comment);
  await decideOn(moderator, comment, 'hide');
  expect(await seen()).toEqual([0, 0]);
  await decideOn(moderator, comment, 'restore');
  expect(await seen()).toEqual([1, 1]);
});

test('a station is not restored while another stands within 300 m', async () => {
  const { jon, eva, site, station } = await setScene(server);
  await report(eva, 'station', station);
  await decideOn(moderator, station, 'hide');
  const newer = await foundStation(jon, 'New Mill', movedBy(site, 250, 0));

  await expect(decideOn(moderator, station, 'restore')).rejects.toThrow('New Mill is 250 m away');
  expect((await caseAbout(moderator, station)).state).toBe('hidden');
  expect((await moderator.call(moderationApi.log, { query: {} })).items[0].action).toBe('hide');

  await report(eva, 'station', newer);
  await decideOn(moderator, newer, 'hide');
  await decideOn(moderator, station, 'restore');
  expect((await boardSeenBy(eva, station)).items).toHaveLength(1);
});

test('a suspended runner leaves every count, and comes back whole', async () => {
  const { mia, jon, eva, site, station, run } = await setScene(server);
  await saveRun(server, jon, { from: site, distanceM: 1000 });
  await jon.call(feedApi.cheer, { params: { id: run.id } });
  await jon.call(followingApi.follow, { body: { runnerId: mia.id } });
  await mia.call(followingApi.follow, { body: { runnerId: jon.id } });
  async function counts() {
    const { cheerCount, commentCount } = await runSeenBy(eva, run);
    const profile = await eva.call(followingApi.profile, { params: { id: mia.id } });
    const { runnerCount } = (await stationSeenBy(eva, station)).thisWeek;
    return [cheerCount, commentCount, profile.followerCount, profile.followingCount, runnerCount];
  }

  await report(eva, 'runner', jon);
  await decideOn(moderator, jon, 'hide');
  expect(await counts()).toEqual([0, 0, 0, 0, 1]);
  expect((await jon.call(accountsApi.me)).standing).toBe('suspended');
  await refused(commentOn(jon, run, 'Still here'), 'suspended');

  await decideOn(moderator, jon, 'restore');
  expect(await counts()).toEqual([1, 1, 1, 1, 2]);
  expect((await jon.call(accountsApi.me)).standing).toBe('active');
});

test('suspension drops the runner’s socket, and keeps it out', async ({ onTestFinished }) => {
  const [jon, eva] = await Promise.all([server.signUp('Jon'), server.signUp('Eva')]);
  const socket = io(server.url, { transports: ['websocket'], auth: { token: jon.token } });
  onTestFinished(() => void socket.close());
  await once(socket, 'connect');

  const dropped = once(socket, 'disconnect');
  await report(eva, 'runner', jon);
  await decideOn(moderator, jon, 'hide');
  expect((await dropped)[0]).toBe('io server disconnect');
  expect((await once(socket.connect(), 'connect_error'))[0].message).toBe('suspended');
});

test('dismissing changes nothing for runners, and a new report opens the case again', async () => {
  const { jon, eva, run } = await setScene(server);
  await report(eva, 'run', run);
  await decideOn(moderator, run, 'dismiss');
  expect((await runSeenBy(eva, run)).hidden).toBe(false);

  await report(jon, 'run', run);
  expect(await caseAbout(moderator, run)).toMatchObject({
    state: 'open',
    reports: [{ status: 'open' }, { status: 'dismissed' }],
  });
});

test('of moderators who decide at once, one does and the others are told', async () => {
  const { eva, run } = await setScene(server);
  await report(eva, 'run', run);
  const { id } = await caseAbout(moderator, run);
  const send = (decision) =>
    moderator.send(moderationApi.decide, { params: { id }, body: { decision } });

  const answers = await Promise.all(['hide', 'hide', 'hide'].map(send));
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409, 409]);
  expect((await send('dismiss')).statusCode).toBe(409);
  expect(
    await server.query('select from moderation_actions where case_id = $1', [id]),
  ).toHaveLength(1);
});

test('a moderator cannot suspend themselves', async () => {
  const [jon, eva] = await Promise.all([server.signUp('Jon'), server.signUp('Eva')]);
  await report(eva, 'runner', jon);
  await refused(decideOn(await appointModerator(server, jon.email), jon, 'hide'), 'forbidden');
});
