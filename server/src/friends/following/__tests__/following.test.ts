import { randomUUID } from 'node:crypto';
import { accountsApi, DAY_MS, followingApi } from '@lamppost/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  act,
  follow,
  namesIn,
  setSuspended,
  startTestServer,
  tapFollow,
  wholeList,
} from './support';

let server, nora, jon, ada;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [nora, jon, ada] = await Promise.all([
    server.signUp('Nora'),
    server.signUp('Jon'),
    server.signUp('Ada', { followPolicy: 'approved' }),
  ]);
});
afterAll(() => server.stop());

const gone = { code: 'notFound' };
const fiveAtOnce = (call) => Promise.all(Array.from({ length: 5 }, call));

test('a follow sent five times at once counts once, and so does its end', async () => {
  expect(await fiveAtOnce(() => tapFollow(nora, jon))).toEqual(Array(5).fill('following'));
  expect(await act(nora, 'profile', jon)).toMatchObject({
    outgoing: 'following',
    incoming: 'none',
    followerCount: 1,
    followingCount: 0,
  });
  expect(await act(jon, 'profile', nora)).toMatchObject({
    incoming: 'following',
    followingCount: 1,
  });

  await fiveAtOnce(() => act(nora, 'unfollow', jon));
  expect(await act(nora, 'profile', jon)).toMatchObject({ outgoing: 'none', followerCount: 0 });
});

test('a request opens nothing until it is approved, and removal closes it again', async () => {
  expect(await tapFollow(nora, ada)).toBe('requested');
  expect(await act(nora, 'profile', ada)).toMatchObject({ showsLists: false, followerCount: 0 });
  await expect(wholeList(nora, 'followers', ada)).rejects.toMatchObject(gone);
  expect(await ada.call(followingApi.requests, { query: {} })).toMatchObject({
    total: 1,
    items: [{ id: nora.id }],
  });

  await fiveAtOnce(() => act(ada, 'approve', nora));
  await act(ada, 'decline', nora);
  expect(await act(nora, 'profile', ada)).toMatchObject({ showsLists: true, followerCount: 1 });
  expect(await namesIn(nora, 'followers', ada)).toEqual(['Nora']);

  await act(ada, 'removeFollower', nora);
  await expect(wholeList(nora, 'following', ada)).rejects.toMatchObject(gone);
});

test('a canceled or declined request cannot be approved', async () => {
  await Promise.all([tapFollow(nora, ada), tapFollow(jon, ada)]);
  await act(nora, 'unfollow', ada);
  await act(ada, 'decline', jon);
  await Promise.all([act(ada, 'approve', nora), act(ada, 'approve', jon)]);
  expect(await wholeList(ada, 'followers')).toEqual([]);
});

test('opening an account approves nobody until its owner says so', async () => {
  await Promise.all([tapFollow(nora, ada), tapFollow(jon, ada)]);
  await ada.call(accountsApi.update, { body: { followPolicy: 'anyone' } });
  expect(await tapFollow(nora, ada)).toBe('requested');

  await ada.call(followingApi.approveAll);
  expect((await namesIn(ada, 'followers')).sort()).toEqual(['Jon', 'Nora']);
  expect(await act(ada, 'profile', ada)).toMatchObject({ followerCount: 2 });
});

test('a runner who has not said who may follow gets requests', async () => {
  const undecided = await server.signUp('Uma', { followPolicy: undefined });
  expect(await tapFollow(nora, undecided)).toBe('requested');
  expect(await act(nora, 'profile', undecided)).toMatchObject({ showsLists: false });
});

test('a block ends both follows, hides both runners, and gives nothing back when lifted', async () => {
  await Promise.all([follow(nora, jon), follow(jon, nora), follow(nora, ada), follow(jon, ada)]);
  await fiveAtOnce(() => act(nora, 'block', jon));

  for (const [viewer, other] of [
    [nora, jon],
    [jon, nora],
  ]) {
    await expect(act(viewer, 'profile', other)).rejects.toMatchObject(gone);
    await act(viewer, 'unfollow', other);
    await expect(tapFollow(viewer, other)).rejects.toMatchObject(gone);
    expect(await namesIn(viewer, 'followers', ada)).toEqual([viewer.name]);
    expect(await act(viewer, 'profile', viewer)).toMatchObject({
      followerCount: 0,
      followingCount: 1,
    });
  }
  expect(await namesIn(nora, 'blocked')).toEqual(['Jon']);
  expect(await namesIn(jon, 'blocked')).toEqual([]);

  await act(nora, 'unblock', jon);
  expect(await act(nora, 'profile', jon)).toMatchObject({ outgoing: 'none', incoming: 'none' });
  expect(await tapFollow(jon, nora)).toBe('following');
});

test('when two block each other, neither list tells of it, and both must lift theirs', async () => {
  await act(nora, 'block', jon);
  server.clock.advance(1000);
  await act(jon, 'block', nora);
  expect(await namesIn(nora, 'blocked')).toEqual(['Jon']);
  expect(await namesIn(jon, 'blocked')).toEqual([]);
  await act(nora, 'unblock', jon);
  expect(await namesIn(jon, 'blocked')).toEqual(['Nora']);
  await expect(tapFollow(nora, jon)).rejects.toMatchObject(gone);
  await act(jon, 'unblock', nora);
  expect(await tapFollow(nora, jon)).toBe('following');
});

test('every route answers a blocked runner as it would for an account that never was', async () => {
  await act(nora, 'block', jon);
  for (const route of Object.values(followingApi)) {
    const answerFor = async (id) => {
      const { statusCode, body } = await jon.send(route, {
        params: { id },
        query: { name: 'Nobody' },
        body: route.body && { runnerId: id },
      });
      return { statusCode, body };
    };
    expect(await answerFor(nora.id), route.summary).toEqual(await answerFor(randomUUID()));
  }
});

test('nobody follows, mutes or blocks themselves', async () => {
  await expect(tapFollow(nora, nora)).rejects.toThrow('You can’t follow yourself.');
  await expect(act(nora, 'mute', nora)).rejects.toThrow('You can’t mute yourself.');
  await expect(act(nora, 'block', { id: nora.id.toUpperCase() })).rejects.toThrow(
    'You can’t block yourself.',
  );
});

test('a mute shows to the muter alone, and leaves the follow', async () => {
  await follow(nora, jon);
  await fiveAtOnce(() => act(nora, 'mute', jon));
  expect(await act(nora, 'profile', jon)).toMatchObject({ muted: true, outgoing: 'following' });
  expect(await act(jon, 'profile', nora)).toMatchObject({ muted: false });
  expect(await namesIn(nora, 'muted')).toEqual(['Jon']);
  await act(nora, 'unmute', jon);
  expect(await namesIn(nora, 'muted')).toEqual([]);
});

test('an unlisted follower shows only to the list’s owner and to themselves', async () => {
  const shy = await server.signUp('Shy', { listed: false });
  await follow(shy, jon);
  expect(await namesIn(jon, 'followers')).toEqual(['Shy']);
  expect(await namesIn(shy, 'followers', jon)).toEqual(['Shy']);
  expect(await namesIn(nora, 'followers', jon)).toEqual([]);
});

test('an absent runner leaves lists and counts, and is not approved unseen', async () => {
  await Promise.all([follow(jon, nora), follow(nora, jon), tapFollow(jon, ada)]);
  await setSuspended(server, jon, true);
  await act(nora, 'unfollow', jon);
  await ada.call(followingApi.approveAll);
  expect(await act(nora, 'profile', nora)).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await namesIn(nora, 'followers')).toEqual([]);

  await setSuspended(server, jon, false);
  expect(await act(nora, 'profile', nora)).toMatchObject({ followerCount: 1, followingCount: 0 });
  expect(await namesIn(ada, 'requests')).toEqual(['Jon']);
});

test('followers who were approved in one instant page without repeats or holes', async () => {
  const club = await Promise.all(
    Array.from({ length: 23 }, (_, n) => server.signUp(`Runner ${n}`)),
  );
  await Promise.all(club.map((runner) => tapFollow(runner, ada)));
  expect(await wholeList(ada, 'requests')).toHaveLength(23);
  await ada.call(followingApi.approveAll);
  expect((await namesIn(ada, 'followers')).sort()).toEqual(club.map(({ name }) => name).sort());
});

test('the 401st follow of a day is refused, while a repeat is free', async () => {
  await tapFollow(nora, jon);
  await server.query('update follow_quotas set used = 399 where user_id = $1', [nora.id]);
  await tapFollow(nora, jon);
  expect(await tapFollow(nora, ada)).toBe('requested');

  await act(nora, 'unfollow', jon);
  await expect(tapFollow(nora, jon)).rejects.toMatchObject({
    code: 'rateLimited',
    message: 'You can follow 400 runners a day. Try again in 24 hours.',
  });
  expect(await tapFollow(nora, ada)).toBe('requested');
  server.clock.advance(DAY_MS);
  expect(await tapFollow(nora, jon)).toBe('following');
});
