import { DAY_MS, feedApi, followingApi, HOUR_MS, runsApi, VISIBILITIES } from '@lamppost/core';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { follows, mutes, runs, users } from '../../db/schema';

const server = await startTestServer();
afterAll(server.stop);

const follow = (runner, other) =>
  runner.call(followingApi.follow, { body: { runnerId: other.id } });

async function wholeFeed(viewer, betweenPages = async () => {}) {
  const seen = [];
  let cursor;
  do {
    const page = await viewer.call(feedApi.feed, { query: { cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await betweenPages(page);
  } while (cursor);
  return seen;
}
const titlesFor = async (viewer) => (await wholeFeed(viewer)).map(({ title }) => title);

test('follows, mutes and blocks change the feed at once', async () => {
  const [nora, mia, stranger] = await Promise.all(
    ['Nora', 'Mia', 'Sam'].map((name) => server.signUp(name)),
  );
  const story = [
    [nora, 'Own, private', 'private'],
    [mia, 'Public', 'public'],
    [mia, 'Private', 'private'],
    [mia, 'For followers', 'followers'],
    [stranger, 'Not followed', 'public'],
  ];
  for (const [index, [runner, title, visibility]] of story.entries()) {
    await saveRun(server, runner, {
      title,
      visibility,
      endedAt: server.clock.now() - index * HOUR_MS,
    });
  }
  const aboutMia = { params: { id: mia.id } };
  const withMia = ['Own, private', 'Public', 'For followers'];

  expect(await titlesFor(nora)).toEqual(['Own, private']);
  await follow(nora, mia);
  expect(await titlesFor(nora)).toEqual(withMia);
  await nora.call(followingApi.mute, aboutMia);
  expect(await titlesFor(nora)).toEqual(['Own, private']);
  await nora.call(followingApi.unmute, aboutMia);
  expect(await titlesFor(nora)).toEqual(withMia);
  await mia.call(followingApi.block, { params: { id: nora.id } });
  expect(await titlesFor(nora)).toEqual(['Own, private']);
});

test('paging has no repeats or holes while runs with equal times come and go', async () => {
  const [nora, ...club] = await Promise.all(
    ['Nora', 'Mia', 'Jon', 'Ada'].map((name) => server.signUp(name)),
  );
  const start = server.clock.now() - DAY_MS;
  const saved = [];
  for (const runner of club) {
    await follow(nora, runner);
    for (let day = 0; day < 8; day++) {
      saved.push(
        await saveRun(server, runner, { distanceM: 100, startedAt: start - day * DAY_MS }),
      );
    }
  }

  const seen = await wholeFeed(nora, async ({ items }) => {
    const { id, runner } = items.at(-1);
    await club.find((member) => member.id === runner.id).call(runsApi.remove, { params: { id } });
    await saveRun(server, club[0], { distanceM: 100 });
  });

  expect(seen.map(({ id }) => id)).toEqual(idsNewestFirst(saved));
});

function idsNewestFirst(list) {
  return [...list]
    .sort((a, b) => b.startedAt - a.startedAt || (a.id < b.id ? 1 : -1))
    .map(({ id }) => id);
}

const anyNeighbor = fc.record({
  tie: fc.constantFrom('followed', 'followed', 'followed', 'muted', 'suspended', 'requested'),
  history: fc.array(
    fc.record({
      hour: fc.nat(30),
      visibility: fc.constantFrom(...VISIBILITIES),
      hidden: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  ),
});

async function addNeighbor(viewer, { tie, history }) {
  const { db } = server.ctx;
  const id = randomUUID();
  await db.insert(users).values({
    id,
    displayName: 'Neighbor',
    createdAt: 1,
    suspendedAt: tie === 'suspended' ? 1 : null,
  });
  await db.insert(follows).values({
    followerId: viewer.id,
    followeeId: id,
    createdAt: 1,
    state: tie === 'requested' ? 'requested' : 'following',
  });
  if (tie === 'muted')
    await db.insert(mutes).values({ muterId: viewer.id, mutedId: id, createdAt: 1 });
  const figures = {
    userId: id,
    title: 'Run',
    creditedM: 0,
    distanceM: 1,
    movingTimeS: 1,
    endedAt: 1,
  };
  const rows = history.map(({ hour, ...run }) => ({
    ...run,
    ...figures,
    id: randomUUID(),
    startedAt: hour * HOUR_MS,
  }));
  await db.insert(runs).values(rows);
  return rows.filter((run) => tie === 'followed' && !run.hidden && run.visibility !== 'private');
}

test('in any neighborhood, the pages add up to every run that belongs in the feed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyNeighbor, { maxLength: 50, size: 'max' }), async (neighbors) => {
      const nora = await server.signUp('Nora');
      const expected = await Promise.all(neighbors.map((neighbor) => addNeighbor(nora, neighbor)));
      expect((await wholeFeed(nora)).map(({ id }) => id)).toEqual(idsNewestFirst(expected.flat()));
    }),
    { numRuns: 10 },
  );
});

test('a damaged cursor is refused with a way forward', async () => {
  const nora = await server.signUp('Nora');
  await expect(nora.call(feedApi.feed, { query: { cursor: 'nonsense' } })).rejects.toThrow(
    'Refresh it.',
  );
});
