import {
  decodeRoute,
  feedApi,
  followingApi,
  movedBy,
  notFound,
  runsApi,
  VISIBILITIES,
  type RunDetail,
} from '@lamppost/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_HOME } from '@/dev/demo/people';
import type { RunnerClient } from '@/dev/server/client';
import { boardSeenBy, foundStation } from '@/dev/testing/stations';
import { startTestServer, type TestServer } from '@/dev/testing/testServer';
import { nearestApproachM, saveRun } from '@/dev/testing/tracks';
import { updateUser } from '../../accounts/account';

const BRISBANE = { lat: -27.47, lon: 153.02 };
/** Europe's clocks went forward on the Sunday before. */
const A_THURSDAY = Date.UTC(2099, 3, 2);

let server: TestServer;
let stranger: RunnerClient;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.advance(A_THURSDAY - server.clock.now());
  stranger = await server.signUp('Leo Sele');
});
afterAll(() => server.stop());

const detailOf = (viewer: RunnerClient, { id }: RunDetail) =>
  viewer.call(runsApi.detail, { params: { id } });
const runsOf = (viewer: RunnerClient, { id }: RunnerClient, cursor?: string) =>
  viewer.call(runsApi.ofRunner, { params: { id }, query: { cursor } });
const weeksOf = async (viewer: RunnerClient, { id }: RunnerClient, timezone = 'UTC') =>
  (await viewer.call(runsApi.weeklyTotals, { params: { id }, query: { timezone } })).weeks;

async function ownerAndFollower() {
  const [owner, follower] = await Promise.all([
    server.signUp('Mia Kaiser'),
    server.signUp('Jon Beck'),
  ]);
  await follower.call(followingApi.follow, { body: { runnerId: owner.id } });
  return { owner, follower };
}

/** Every list of strings in an answer, under whatever name, read as a route. */
function routesIn(answer: unknown): string[] {
  if (typeof answer !== 'object' || answer === null) return [];
  expect(answer).not.toHaveProperty('lat');
  const strings = Array.isArray(answer) ? answer.filter((item) => typeof item === 'string') : [];
  return [...strings, ...Object.values(answer).flatMap(routesIn)];
}

const nearestIn = (answer: unknown, place = DEMO_HOME) =>
  nearestApproachM(decodeRoute(routesIn(answer)), place);

test('no answer to anyone but the owner reaches into the hidden zone, snapped or not', async () => {
  const { owner, follower } = await ownerAndFollower();
  const run = await saveRun(server, owner, { distanceM: 6000, laps: 3 });
  const answers = () =>
    Promise.all([
      detailOf(stranger, run),
      detailOf(follower, run),
      runsOf(stranger, owner),
      follower.call(feedApi.feed, { query: {} }),
    ]);

  const atOnce = await answers();
  await server.jobsDone();
  for (const answer of [...atOnce, ...(await answers())]) {
    expect(nearestIn(answer)).toBeGreaterThan(200);
    expect(nearestIn(answer)).toBeLessThan(250);
  }
  expect((await detailOf(follower, run)).own).toBeNull();
  expect(nearestIn(await detailOf(owner, run))).toBeLessThan(30);
});

test('changing the zone masks all old runs again, both ways', async () => {
  const owner = await server.signUp('Ada Ritter');
  const runs = await Promise.all(
    Array.from({ length: 21 }, () => saveRun(server, owner, { from: BRISBANE, distanceM: 1300 })),
  );
  await server.jobsDone();

  for (const trimM of [500, 100]) {
    const account = await owner.call(runsApi.setPrivacyZone, { body: { trimM } });
    expect(account.privacyTrimM).toBe(trimM);
    await server.jobsDone();
    for (const run of [runs[0], runs[20]]) {
      const cutM = nearestIn(await detailOf(stranger, run), BRISBANE);
      expect(cutM).toBeGreaterThan(trimM);
      expect(cutM).toBeLessThan(trimM * 1.25);
    }
  }
  await expect(owner.call(runsApi.setPrivacyZone, { body: { trimM: 99 } })).rejects.toThrow(
    'The privacy zone can be 100 to 500 m.',
  );
});

test('a route that still waits for a larger zone is not served', async () => {
  const owner = await server.signUp('Eva Wolf');
  const run = await saveRun(server, owner, { from: BRISBANE });
  await server.jobsDone();
  await updateUser(server.ctx.db, owner.id, { privacyTrimM: 300 });
  expect(routesIn([await detailOf(stranger, run), await runsOf(stranger, owner)])).toEqual([]);
});

test('details, lists and totals hold only what the viewer may see', async () => {
  const { owner, follower } = await ownerAndFollower();
  const runs = await Promise.all(
    VISIBILITIES.map((visibility) => saveRun(server, owner, { from: BRISBANE, visibility })),
  );

  for (const [index, viewer] of [stranger, follower, owner].entries()) {
    const runCount = index + 1;
    const { items } = await runsOf(viewer, owner);
    expect(items.map((run) => run.visibility)).toEqual(VISIBILITIES.slice(0, runCount));
    expect((await weeksOf(viewer, owner))[0]).toEqual({
      monday: '2099-03-30',
      runCount,
      distanceM: 2000 * runCount,
      movingTimeS: 600 * runCount,
    });
    for (const run of runs.slice(runCount))
      await expect(detailOf(viewer, run)).rejects.toEqual(notFound('run'));
  }

  await owner.call(followingApi.block, { params: { id: follower.id } });
  await expect(detailOf(follower, runs[0])).rejects.toEqual(notFound('run'));
  await expect(runsOf(follower, owner)).rejects.toEqual(notFound('runner'));
  await expect(weeksOf(follower, owner)).rejects.toEqual(notFound('runner'));
});

test('making a run private takes the name off the board, and leaves the distance', async () => {
  const owner = await server.signUp('Tim Ospelt');
  const from = movedBy(BRISBANE, 5000, 0);
  const station = await foundStation(owner, 'River Steps', from);
  const { id } = await saveRun(server, owner, { from });
  expect((await boardSeenBy(stranger, station)).items).toMatchObject([
    { runner: { id: owner.id } },
  ]);
  await owner.call(runsApi.edit, { params: { id }, body: { visibility: 'private' } });
  expect((await boardSeenBy(stranger, station)).items).toMatchObject([
    { runner: null, distanceM: 2000 },
  ]);
});

test('pages have no repeats or holes, also among runs that started together', async () => {
  const owner = await server.signUp('Lina Marxer');
  const plan = { from: BRISBANE, distanceM: 50, endedAt: server.clock.now() };
  const runs = await Promise.all(Array.from({ length: 22 }, () => saveRun(server, owner, plan)));
  const first = await runsOf(stranger, owner);
  const second = await runsOf(stranger, owner, first.nextCursor!);
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    runs
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
});

test('weeks begin on Monday in the viewer’s zone, also across a clock change', async () => {
  const owner = await server.signUp('Sara Nigg');
  for (const start of ['2099-03-22T23:30+01:00', '2099-03-30T00:30+02:00']) {
    await saveRun(server, owner, { from: BRISBANE, startedAt: Date.parse(start) });
  }
  const countsIn = async (zone: string) =>
    (await weeksOf(stranger, owner, zone)).map((week) => week.runCount);
  expect(await countsIn('Europe/Vaduz')).toEqual([1, 0, 1, 0, 0, 0, 0, 0]);
  expect(await countsIn('Asia/Calcutta')).toEqual([1, 1, 0, 0, 0, 0, 0, 0]);
  expect(await countsIn('America/Denver')).toEqual([0, 1, 1, 0, 0, 0, 0, 0]);
  await expect(countsIn('Mars/Olympus')).rejects.toMatchObject({ code: 'invalid' });
});
