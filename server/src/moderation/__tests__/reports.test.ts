import { randomUUID } from 'node:crypto';
import { decodeRoute, followingApi, metersBetween, moderationApi, runsApi } from '@lamppost/core';
import { appointModerator, caseAbout, decideOn, report } from '@lamppost/dev/testing/moderation';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { setScene } from './scene';

const server = await startTestServer();
afterAll(server.stop);
const moderator = await appointModerator(server);

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('the queue shows each kind of target in context, with its reports grouped', async () => {
  const { mia, jon, eva, station, run, comment } = await setScene(server);
  const reply = await commentOn(mia, run, 'Go away');
  await report(eva, 'station', station);
  await report(eva, 'run', run);
  await report(eva, 'runner', jon);
  await report(eva, 'comment', reply, 'Rude');
  await report(jon, 'comment', reply, 'Very rude');

  const targetOf = async (target) => (await caseAbout(moderator, target)).target;
  expect(await targetOf(station)).toMatchObject({
    name: 'Old Mill',
    founder: { displayName: 'Mia' },
    totalDistanceM: run.distanceM,
    runnerCount: 1,
  });
  expect(await targetOf(run)).toMatchObject({ title: 'Loop', stationName: 'Old Mill' });
  expect(await targetOf(jon)).toMatchObject({
    displayName: 'Jon',
    runCount: 0,
    comments: [comment],
  });
  expect(await caseAbout(moderator, reply)).toMatchObject({
    state: 'open',
    target: { text: 'Go away', run: { title: 'Loop' }, earlier: [comment] },
    reportCount: 2,
    reports: [
      { reason: 'Very rude', reporter: { id: jon.id } },
      { reason: 'Rude', reporter: { id: eva.id } },
    ],
  });
});

test('a moderator gets the masked route, also right after its zone has grown', async () => {
  const { mia, eva, site, run } = await setScene(server);
  await report(eva, 'run', run);
  async function nearestToDoorM() {
    const points = decodeRoute((await caseAbout(moderator, run)).target.sketch).flat();
    return Math.min(...points.map((point) => metersBetween(point, site)));
  }

  expect(await nearestToDoorM()).toSatisfy((meters) => meters > 195 && meters < 300);
  await mia.call(runsApi.setPrivacyZone, { body: { trimM: 400 } });
  expect(await nearestToDoorM()).toBeGreaterThan(395);
});

test('a reported runner’s notes on their own private runs stay private', async () => {
  const { mia, eva } = await setScene(server, { visibility: 'private' });
  await report(eva, 'runner', mia);
  expect((await caseAbout(moderator, mia)).target.comments).toEqual([]);
});

test('a runner reports a target once, however fast they repeat it', async () => {
  const { eva, run } = await setScene(server);
  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => report(eva, 'run', run)));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(3).fill('You have already reported this run.'),
  );
  await decideOn(moderator, run, 'dismiss');
  await refused(report(eva, 'run', run), 'conflict');
  expect(await caseAbout(moderator, run)).toMatchObject({ state: 'kept', reportCount: 1 });
});

test('what a runner cannot see answers as if it were not there', async () => {
  const closed = await setScene(server, { visibility: 'followers' });
  await refused(report(closed.eva, 'run', closed.run), 'notFound');
  await refused(report(closed.eva, 'comment', closed.comment), 'notFound');

  const { mia, jon, eva, station, run, comment } = await setScene(server);
  await jon.call(followingApi.block, { params: { id: eva.id } });
  await refused(report(eva, 'runner', jon), 'notFound');
  await refused(report(eva, 'comment', comment), 'notFound');
  await jon.call(followingApi.unblock, { params: { id: eva.id } });
  await mia.call(followingApi.block, { params: { id: jon.id } });
  await refused(report(eva, 'comment', comment), 'notFound');
  await refused(report(eva, 'station', run), 'notFound');
  await report(mia, 'station', station);
  await decideOn(moderator, station, 'hide');
  await refused(report(eva, 'station', station), 'notFound');
});

test('nobody reports themselves, their run or their comment', async () => {
  const { mia, jon, run, comment } = await setScene(server);
  await refused(report(mia, 'runner', mia), 'forbidden');
  await refused(report(mia, 'run', run), 'forbidden');
  await refused(report(jon, 'comment', comment), 'forbidden');
});

test.each([
  [' \n ', 'Your reason cannot be empty.'],
  ['a\0b', 'Your reason has a character that cannot be saved.'],
  ['🏃'.repeat(501), 'Your reason can have at most 500 characters.'],
])('a bad reason is refused with its cause (%#)', async (reason, message) => {
  const [jon, eva] = await Promise.all([server.signUp('Jon'), server.signUp('Eva')]);
  await expect(report(eva, 'runner', jon, reason)).rejects.toThrow(message);
  expect(await caseAbout(moderator, jon)).toBeNull();
});

test('the 31st report of a day is refused', async () => {
  const eva = await server.signUp('Eva');
  const reportNothing = () => report(eva, 'run', { id: randomUUID() });
  for (let count = 0; count < 30; count++) await refused(reportNothing(), 'notFound');
  await refused(reportNothing(), 'rateLimited');
});

test('reports about an erased runner go, and theirs and the log stay without them', async () => {
  const { mia, jon, eva, run, comment } = await setScene(server);
  const colleague = await appointModerator(server);
  await report(eva, 'comment', comment);
  await report(eva, 'runner', jon);
  await report(jon, 'run', run, 'By bike');
  await decideOn(colleague, comment, 'hide');

  await server.query('delete from users where id = any($1)', [[jon.id, colleague.id]]);
  expect(await caseAbout(moderator, jon)).toBeNull();
  expect(await caseAbout(moderator, comment)).toBeNull();
  const { id, reports } = await caseAbout(moderator, run);
  expect(reports).toMatchObject([{ reason: 'By bike', reporter: null }]);
  expect((await moderator.call(moderationApi.log, { query: {} })).items[0]).toMatchObject({
    action: 'hide',
    targetType: 'comment',
    targetText: null,
    moderatorEmail: null,
  });

  await mia.call(runsApi.remove, { params: { id: run.id } });
  await refused(
    moderator.call(moderationApi.decide, { params: { id }, body: { decision: 'hide' } }),
    'notFound',
  );
});

test('a long queue is paged, oldest first, with no repeats or holes', async () => {
  const eva = await server.signUp('Eva');
  const runners = await Promise.all(Array.from({ length: 22 }, () => server.signUp('Sam')));
  for (const runner of runners) await report(eva, 'runner', runner);

  const pageAt = (cursor) =>
    moderator.call(moderationApi.cases, { query: { state: 'open', cursor } });
  const first = await pageAt(undefined);
  const items = [...first.items, ...(await pageAt(first.nextCursor)).items];
  expect(items).toHaveLength(first.total);
  expect(items.slice(-22).map(({ target }) => target.id)).toEqual(runners.map(({ id }) => id));
});
