import { followingApi, HOUR_MS, runsApi, stationsApi, toPositionParam } from '@lamppost/core';
import {
  boardSeenBy,
  foundStation,
  freshSite,
  skipToMidweek,
} from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
skipToMidweek(server);

async function stationWith(...names) {
  const runners = await Promise.all(names.map((name) => server.signUp(name)));
  const station = await foundStation(runners[0], 'Corner', freshSite());
  return {
    station,
    runners,
    run: (runner, distanceM, plan = {}) =>
      saveRun(server, runner, { from: station, distanceM, ...plan }),
    rows: async (viewer) =>
      (await boardSeenBy(viewer, station)).items.map((row) => [
        row.rank,
        row.runner?.displayName ?? null,
        row.distanceM,
        row.runCount,
      ]),
    async pin(viewer) {
      const { stations } = await viewer.call(stationsApi.nearby, {
        query: { near: toPositionParam(station) },
      });
      return [stations[0].runnerCount, ...stations[0].runners.map((runner) => runner.displayName)];
    },
  };
}

test('a tie goes to whoever reached the distance first, whenever they uploaded', async () => {
  const {
    runners: [mia, jon, ada, leo],
    run,
    rows,
    pin,
  } = await stationWith('Mia', 'Jon', 'Ada', 'Leo');
  const hoursAgo = (hours) => ({ endedAt: server.clock.now() - hours * HOUR_MS });
  await run(mia, 1000, hoursAgo(9));
  await run(mia, 2000, hoursAgo(1));
  await run(jon, 3000, hoursAgo(5));
  await run(ada, 4000);
  await run(leo, 1000);

  expect(await rows(leo)).toEqual([
    [1, 'Ada', 4000, 1],
    [2, 'Jon', 3000, 1],
    [3, 'Mia', 3000, 2],
    [4, 'Leo', 1000, 1],
  ]);
  expect(await pin(leo)).toEqual([4, 'Ada', 'Jon', 'Mia']);
});

test('a runner is named to whoever may see one counted run, and their runs are numbered to whoever may see all', async () => {
  const {
    runners: [mia, follower, stranger],
    run,
    rows,
    pin,
  } = await stationWith('Mia', 'Jon', 'Ada');
  await follower.call(followingApi.follow, { body: { runnerId: mia.id } });

  await run(mia, 2000, { visibility: 'followers' });
  await run(mia, 400, { visibility: 'public' });
  expect(await rows(follower)).toEqual([[1, 'Mia', 2000, 1]]);
  expect(await rows(stranger)).toEqual([[1, null, 2000, null]]);
  expect([await pin(follower), await pin(stranger)]).toEqual([[1, 'Mia'], [1]]);

  await run(mia, 1000, { visibility: 'private' });
  expect(await rows(mia)).toEqual([[1, 'Mia', 3000, 2]]);
  expect(await rows(follower)).toEqual([[1, 'Mia', 3000, null]]);

  await follower.call(followingApi.unfollow, { params: { id: mia.id } });
  expect(await rows(follower)).toEqual([[1, null, 3000, null]]);
});

test('the name goes when the one public run is made private or deleted', async () => {
  const {
    runners: [mia, ada],
    run,
    rows,
  } = await stationWith('Mia', 'Ada');
  await run(mia, 1000, { visibility: 'private' });
  const params = { id: (await run(mia, 2000)).id };

  await mia.call(runsApi.edit, { params, body: { visibility: 'private' } });
  expect(await rows(ada)).toEqual([[1, null, 3000, null]]);
  await mia.call(runsApi.edit, { params, body: { visibility: 'public' } });
  expect(await rows(ada)).toEqual([[1, 'Mia', 3000, null]]);
  await mia.call(runsApi.remove, { params });
  expect(await rows(ada)).toEqual([[1, null, 1000, null]]);
});

test('across a block the row is left out both ways, and leaves no gap', async () => {
  const {
    station,
    runners: [mia, jon, ada],
    run,
    rows,
    pin,
  } = await stationWith('Mia', 'Jon', 'Ada');
  await run(mia, 3000);
  await run(jon, 2000, { visibility: 'private' });
  await run(ada, 1000);
  await mia.call(followingApi.block, { params: { id: jon.id } });

  expect(await rows(mia)).toEqual([
    [1, 'Mia', 3000, 1],
    [2, 'Ada', 1000, 1],
  ]);
  expect(await rows(jon)).toEqual([
    [1, 'Jon', 2000, 1],
    [2, 'Ada', 1000, 1],
  ]);
  expect((await boardSeenBy(jon, station)).own.rank).toBe(1);
  expect(await pin(jon)).toEqual([3, 'Jon', 'Ada']);
  expect(await rows(ada)).toHaveLength(3);
});

test('a long board is paged, gives one’s own row at once, and tells nothing of private runners', async () => {
  const { station, runners, run } = await stationWith(
    ...Array.from({ length: 28 }, (_, n) => `Runner ${n}`),
  );
  const start = server.clock.now() - HOUR_MS;
  await Promise.all(
    runners.map((runner, n) =>
      run(runner, 1000, { visibility: 'private', endedAt: start + n * 1000 }),
    ),
  );

  const first = await boardSeenBy(runners[26], station);
  const second = await boardSeenBy(runners[26], station, { cursor: first.nextCursor });
  expect(first.own).toMatchObject({ rank: 27, runner: { id: runners[26].id }, runCount: 1 });
  expect([...first.items, ...second.items]).toEqual(
    runners.map((_, n) =>
      n === 26 ? first.own : { rank: n + 1, distanceM: 1000, runner: null, runCount: null },
    ),
  );
  expect(Buffer.from(first.nextCursor, 'base64url').toString()).toBe('[25]');
  expect(second.nextCursor).toBeNull();
  await expect(boardSeenBy(runners[0], station, { cursor: 'nonsense' })).rejects.toMatchObject({
    code: 'invalid',
  });
});
