import { followingApi } from '@lamppost/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { act, setSuspended, startTestServer, wholeList } from './support';

const CLUB_SIZE = 5;
const WEIGHTS = {
  follow: 10,
  approve: 3,
  approveAll: 2,
  decline: 1,
  unfollow: 2,
  removeFollower: 2,
  block: 2,
  unblock: 6,
  suspend: 1,
  restore: 4,
};

let server, club;
beforeAll(async () => {
  server = await startTestServer();
  club = await Promise.all(
    Array.from({ length: CLUB_SIZE }, (_, n) =>
      server.signUp(`Runner ${n}`, { followPolicy: n % 2 ? 'approved' : 'anyone' }),
    ),
  );
});
afterAll(() => server.stop());

const steps = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  who: fc.nat(CLUB_SIZE - 1),
  stride: fc.integer({ min: 1, max: CLUB_SIZE - 1 }),
});

async function take({ action, who, stride }) {
  if (action === 'suspend' || action === 'restore')
    return setSuspended(server, club[who], action === 'suspend');
  const { id } = club[(who + stride) % CLUB_SIZE];
  const route = followingApi[action];
  const { statusCode } = await club[who].send(route, {
    params: { id },
    body: route.body && { runnerId: id },
  });
  expect([200, 204, 403, 404]).toContain(statusCode);
}

async function expectConsistent() {
  const blockedPairs = `select blocker_id, blocked_id from blocks union select blocked_id, blocker_id from blocks order by 1, 2`;
  const barredPairs = `select follower_id as blocker_id, followee_id as blocked_id from follows where state = 'barred' order by 1, 2`;
  // A pair has one row each way, so a barred one is neither a follow nor a request.
  expect(await server.query(barredPairs)).toEqual(await server.query(blockedPairs));

  const present = (await server.query('select id from users where present')).map(({ id }) => id);
  await Promise.all(
    club
      .filter(({ id }) => present.includes(id))
      .map(async (runner) =>
        expect(await act(runner, 'profile', runner)).toMatchObject({
          followerCount: (await wholeList(runner, 'followers')).length,
          followingCount: (await wholeList(runner, 'following')).length,
        }),
      ),
  );
}

test('follows that race a block never outlast it', async () => {
  const there = { who: 0, stride: 2 };
  const back = { who: 2, stride: CLUB_SIZE - 2 };
  for (let headStartMs = 0; headStartMs < 12; headStartMs++) {
    const late = (step) =>
      new Promise((resolve) => setTimeout(resolve, headStartMs)).then(() => take(step));
    await Promise.all([
      take({ action: 'block', ...there }),
      late({ action: 'follow', ...there }),
      late({ action: 'follow', ...back }),
    ]);
    await expectConsistent();
    await take({ action: 'unblock', ...there });
  }
});

test('after random concurrent changes, counts equal the lists and no follow crosses a block', async () => {
  for (const round of fc.sample(fc.array(steps, { minLength: 40, maxLength: 40 }), {
    numRuns: 15,
    unbiased: true,
  })) {
    await Promise.all(round.map(take));
    await expectConsistent();
  }
});
