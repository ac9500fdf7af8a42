import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY_MS, feedApi, notificationsApi } from '@lamppost/core';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { saveRun } from '../../../../dev/testing/tracks';
import { transaction } from '../../db/database';
import {
  act,
  follow,
  setSuspended,
  startTestServer,
  tapFollow,
} from '../../friends/following/__tests__/support';
import { notify } from '../notify';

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

const inboxOf = async (runner) => (await runner.call(notificationsApi.inbox, { query: {} })).items;
const unreadOf = async (runner) => (await runner.call(notificationsApi.unread)).count;
const tell = (occasion) => transaction(server.ctx.db, (tx) => notify(server.ctx, tx, occasion));

/** The returned function gives all that was pushed before a last push of its own. */
async function listen({ id, token }) {
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const pushes = [];
  socket.on('push', (message) => pushes.push(message));
  await once(socket, 'connect');
  return async () => {
    await tell({ kind: 'numberExpiring', userId: id });
    await expect.poll(() => pushes.at(-1)?.path).toBe('/settings/discovery');
    return pushes.slice(0, -1);
  };
}

test('following and unfollowing in a loop notifies once, and again only after 30 days', async () => {
  const pushed = await listen(nora);
  for (let round = 0; round < 3; round++) {
    await follow(jon, nora);
    expect(await inboxOf(nora)).toMatchObject([{ kind: 'follow', actor: { id: jon.id } }]);
    await act(jon, 'unfollow', nora);
    expect([await inboxOf(nora), await unreadOf(nora)]).toEqual([[], 0]);
  }
  server.clock.advance(30 * DAY_MS);
  await follow(jon, nora);
  expect(await pushed()).toEqual(
    Array(2).fill({ text: 'Jon started following you', path: `/runners/${jon.id}` }),
  );
});

test('a request and its approval are told, but not a decline, removal or block', async () => {
  const pushed = await Promise.all([ada, nora, jon].map(listen));
  await follow(nora, ada);
  await tapFollow(jon, ada);
  await act(ada, 'decline', jon);
  expect(await inboxOf(ada)).toMatchObject([
    { kind: 'request', actor: { id: nora.id, incoming: 'following' } },
  ]);
  expect(await inboxOf(nora)).toMatchObject([{ kind: 'approval' }]);

  await act(ada, 'removeFollower', nora);
  await act(ada, 'block', jon);
  const texts = await Promise.all(pushed.map(async (all) => (await all()).map(({ text }) => text)));
  expect(texts).toEqual([
    ['Nora asked to follow you', 'Jon asked to follow you'],
    ['Ada approved your request'],
    [],
  ]);
});

test('cheers and comments show while they stand, and not across a block or from the absent', async () => {
  const params = {
    id: (
      await saveRun(server, nora, { visibility: 'public', title: 'Rhine loop', distanceM: 1000 })
    ).id,
  };
  await Promise.all([nora, jon].map((runner) => runner.call(feedApi.cheer, { params })));
  await ada.call(feedApi.comment, { params, body: { id: randomUUID(), text: 'Quick!' } });
  expect(await inboxOf(nora)).toMatchObject([
    { kind: 'comment', excerpt: 'Quick!', runId: params.id },
    { kind: 'cheer', excerpt: 'Rhine loop', actor: { id: jon.id } },
  ]);

  await Promise.all([act(ada, 'block', nora), setSuspended(server, jon, true)]);
  expect([await inboxOf(nora), await unreadOf(nora)]).toEqual([[], 0]);
  await setSuspended(server, jon, false);
  expect(await unreadOf(nora)).toBe(1);
  await jon.call(feedApi.uncheer, { params });
  expect(await unreadOf(nora)).toBe(0);
});

test('nothing is pushed across a block or from an absent runner', async () => {
  const pushed = await listen(nora);
  await Promise.all([act(nora, 'block', ada), setSuspended(server, jon, true)]);
  for (const { id } of [ada, jon]) await tell({ kind: 'follow', userId: nora.id, actorId: id });
  expect(await pushed()).toEqual([]);
});

test('reading marks what was shown, and nothing that comes later', async () => {
  const markRead = (through) => nora.call(notificationsApi.markRead, { body: { through } });
  await follow(jon, nora);
  const [{ createdAt }] = await inboxOf(nora);
  await follow(ada, nora);
  await markRead(createdAt);
  await markRead(0);
  expect((await inboxOf(nora)).map(({ unread }) => unread)).toEqual([true, false]);

  await markRead(createdAt + DAY_MS);
  server.clock.advance(1);
  await tell({ kind: 'identifierTaken', userId: nora.id });
  expect(await unreadOf(nora)).toBe(1);
});

test('a switch silences its own kind alone', async () => {
  const set = (kind, on) =>
    nora.call(notificationsApi.setSwitch, { params: { kind }, body: { on } });
  await Promise.all([set('follow', false), set('follow', false), set('approval', false)]);
  expect(await set('approval', true)).toEqual({ switchedOff: ['follow'] });
  await Promise.all([follow(jon, nora), follow(nora, ada)]);
  expect(await inboxOf(nora)).toMatchObject([{ kind: 'approval' }]);
});
