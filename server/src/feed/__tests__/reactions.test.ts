import { randomUUID } from 'node:crypto';
import {
  feedApi,
  followingApi,
  notificationMessage,
  notificationsApi,
  runsApi,
} from '@lamppost/core';
import { cheerOn, commentOn } from '@lamppost/dev/testing/reactions';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { afterAll, expect, test } from 'vitest';
import { transaction } from '../../db/database';
import { changeStanding } from '../../standing/changeStanding';
import { setCommentHidden } from '../commentRemoval';

const server = await startTestServer();
afterAll(server.stop);

async function runOfMia(plan) {
  const [mia, nora, jon] = await Promise.all(
    ['Mia', 'Nora', 'Jon'].map((name) => server.signUp(name)),
  );
  const run = await saveRun(server, mia, plan);
  return { mia, nora, jon, run, params: { id: run.id } };
}

const fiveTimes = (act) => Promise.all(Array.from({ length: 5 }, act));
const remove = (runner, { id }) => runner.call(feedApi.deleteComment, { params: { id } });
const textsSeenBy = async (viewer, params) =>
  (await viewer.call(feedApi.comments, { params, query: {} })).items.map(({ text }) => text);
const inboxOf = async (runner) =>
  (await runner.call(notificationsApi.inbox, { query: {} })).items.map(
    ({ kind, actor }) => `${kind} ${actor.displayName}`,
  );

test('cheering and taking it back can be repeated, and tell the runner once', async () => {
  const { mia, nora, run, params } = await runOfMia();
  await cheerOn(mia, run);

  expect(await fiveTimes(() => cheerOn(nora, run))).toEqual(
    Array(5).fill({ cheered: true, cheerCount: 2 }),
  );
  expect(await fiveTimes(() => nora.call(feedApi.uncheer, { params }))).toEqual(
    Array(5).fill({ cheered: false, cheerCount: 1 }),
  );
  expect(await inboxOf(mia)).toEqual([]);

  await cheerOn(nora, run);
  expect(await nora.call(runsApi.detail, { params })).toMatchObject({
    cheered: true,
    cheerCount: 2,
  });
  expect(await inboxOf(mia)).toEqual(['cheer Nora']);
});

test('a repeated comment counts once, and a late retry does not bring it back', async () => {
  const { mia, nora, run, params } = await runOfMia();
  const id = randomUUID();
  const answers = await fiveTimes(() => commentOn(nora, run, 'Strong!', id));

  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect((await mia.call(runsApi.detail, { params })).commentCount).toBe(1);
  expect(await inboxOf(mia)).toEqual(['comment Nora']);

  await Promise.allSettled([
    remove(mia, { id }),
    ...[1, 2, 3].map(() => commentOn(nora, run, 'Strong!', id)),
  ]);
  await expect(commentOn(nora, run, 'Strong!', id)).rejects.toMatchObject({ code: 'conflict' });
  expect(await textsSeenBy(mia, params)).toEqual([]);
  expect((await mia.call(runsApi.detail, { params })).commentCount).toBe(0);
  expect(await inboxOf(mia)).toEqual([]);
});

test('a comment is deleted by its author or the run’s owner, and changed by nobody', async () => {
  const { mia, nora, jon, run, params } = await runOfMia();
  const [first, second] = [await commentOn(nora, run, 'One'), await commentOn(nora, run, 'Two')];

  await expect(remove(jon, first)).rejects.toMatchObject({ code: 'notFound' });
  for (const runner of [jon, nora]) {
    await expect(commentOn(runner, run, 'Other', first.id)).rejects.toMatchObject({
      code: 'conflict',
    });
  }
  await remove(mia, second);
  expect(await textsSeenBy(mia, params)).toEqual(['One']);

  await mia.call(runsApi.edit, { params, body: { visibility: 'private' } });
  await remove(nora, first);
  expect(await textsSeenBy(mia, params)).toEqual([]);
});

test('losing a follow ends access to a run’s cheers and comments at once', async () => {
  const { mia, nora, run, params } = await runOfMia({ visibility: 'followers' });
  const attempts = [
    () => cheerOn(nora, run),
    () => nora.call(feedApi.uncheer, { params }),
    () => commentOn(nora, run, 'Hello'),
    () => textsSeenBy(nora, params),
  ];
  await nora.call(followingApi.follow, { body: { runnerId: mia.id } });
  for (const attempt of attempts) await attempt();

  await mia.call(followingApi.removeFollower, { params: { id: nora.id } });
  for (const attempt of attempts)
    await expect(attempt()).rejects.toMatchObject({ code: 'notFound' });
});

test('a block takes comments out of list and count for the two, and for all on their runs', async () => {
  const { mia, nora, jon, run, params } = await runOfMia();
  await nora.call(followingApi.follow, { body: { runnerId: mia.id } });
  await commentOn(jon, run, 'Slow');
  const hidden = await commentOn(jon, run, 'Rude');
  await transaction(server.ctx.db, (tx) => setCommentHidden(tx, hidden.id, true));

  async function expectSeenBy(viewer, texts) {
    const { items } = await viewer.call(feedApi.feed, { query: {} });
    const detail = await viewer.call(runsApi.detail, { params });
    expect(await textsSeenBy(viewer, params)).toEqual(texts);
    expect([items[0].commentCount, detail.commentCount]).toEqual([texts.length, texts.length]);
  }

  await nora.call(followingApi.block, { params: { id: jon.id } });
  await expectSeenBy(nora, []);
  await expectSeenBy(mia, ['Slow']);

  await jon.call(followingApi.block, { params: { id: mia.id } });
  await expectSeenBy(nora, []);
  await nora.call(followingApi.unblock, { params: { id: jon.id } });
  await expectSeenBy(nora, []);
  await expectSeenBy(mia, []);

  await jon.call(followingApi.unblock, { params: { id: mia.id } });
  await expectSeenBy(nora, ['Slow']);

  await mia.call(followingApi.block, { params: { id: jon.id } });
  await transaction(server.ctx.db, (tx) =>
    changeStanding(server.ctx, tx, jon.id, { suspendedAt: 1 }),
  );
  await expectSeenBy(mia, []);
});

test('a comment’s notification opens the run at its comments, and a cheer’s at its top', async () => {
  const { mia, nora, run } = await runOfMia();
  await cheerOn(nora, run);
  await commentOn(nora, run, 'Strong!');

  const { items } = await mia.call(notificationsApi.inbox, { query: {} });
  const paths = items.map((item) => [item.kind, notificationMessage(item).path]);
  expect(Object.fromEntries(paths)).toEqual({
    cheer: `/runs/${run.id}`,
    comment: `/runs/${run.id}?show=comments`,
  });
});

test('comments stop at the limit, and page without repeats or holes at equal times', async () => {
  const { mia, nora, run, params } = await runOfMia();
  const made = await Promise.all(
    Array.from({ length: 60 }, (_, n) => commentOn(nora, run, `No. ${n}`)),
  );
  await expect(commentOn(nora, run, 'One more')).rejects.toMatchObject({ code: 'rateLimited' });
  await server.query(`update comments set created_at = '2020-01-01' where run_id = $1`, [run.id]);

  const seen = [];
  let cursor;
  do {
    const page = await mia.call(feedApi.comments, { params, query: { cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await commentOn(mia, run, 'Meanwhile');
  } while (cursor);
  expect(seen).toEqual(
    made
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
});

test('titles and comments stay as typed, or are refused with the cause', async () => {
  const { mia, nora, run, params } = await runOfMia();
  const retitle = (title) => mia.call(runsApi.edit, { params, body: { title } });

  for (const typed of [
    '<img src=x onerror=alert(1)> &amp;',
    "100% _fast_ \\ '; --",
    '👨‍👩‍👧 🏃🏽‍♀️ 🇱🇮',
    'جري رائع! ריצה טובה',
  ]) {
    await retitle(typed);
    await commentOn(nora, run, typed);
    expect((await mia.call(feedApi.feed, { query: {} })).items[0].title).toBe(typed);
    expect(await textsSeenBy(mia, params)).toContain(typed);
  }
  for (const [typed, cause] of [
    ['a\0b', 'cannot be saved'],
    ['a\ud83c', 'cannot be saved'],
    [' \n\u200b ', 'cannot be empty'],
  ]) {
    await expect(retitle(typed)).rejects.toThrow(cause);
    await expect(commentOn(nora, run, typed)).rejects.toThrow(cause);
  }

  expect((await commentOn(nora, run, ' One\r\nTwo ')).text).toBe('One\nTwo');
  expect((await commentOn(nora, run, '🏃'.repeat(500))).text).toHaveLength(1000);
  await expect(commentOn(nora, run, '🏃'.repeat(501))).rejects.toThrow('at most 500 characters');
});
