import {
  accountsApi,
  contactsApi,
  DAY_MS,
  deletionApi,
  feedApi,
  followingApi,
  HOUR_MS,
  identifiersApi,
  mediaApi,
  MINUTE_MS,
} from '@lamppost/core';
import { addIdentifier, checkBook } from '@lamppost/dev/testing/contacts';
import { deleteAccount, lastCodeTo, signInAgain } from '@lamppost/dev/testing/deletion';
import { follow } from '@lamppost/dev/testing/following';
import { markRunner } from '@lamppost/dev/testing/markedRunner';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

const statusOf = async (client, ...call) => (await client.send(...call)).statusCode;
const subjectsTo = (email) =>
  server.inbox.messages
    .filter(({ to, code }) => to === email && !code)
    .map(({ subject }) => subject);

test('a leaving runner vanishes at once, and comes back without their book and a lost number', async () => {
  const { runner, friend, markers } = await markRunner(server);
  const guarded = await server.signUp('Guarded', { followPolicy: 'approved' });
  await follow(runner, guarded);
  const footprint = await runner.call(deletionApi.footprint);
  expect(footprint).toMatchObject({
    goes: {
      runs: 1,
      leaderboardEntries: 1,
      cheersGiven: 1,
      commentsWritten: 1,
      cheersReceived: 1,
      commentsReceived: 1,
      followers: 1,
      following: 2,
      cards: 1,
    },
    stays: { stations: 1, reports: 1 },
  });
  const socket = io(server.url, { auth: { token: runner.token }, transports: ['websocket'] });
  onTestFinished(() => void socket.close());
  await expect.poll(() => socket.connected).toBe(true);
  const sightings = async () => [
    (await friend.call(followingApi.search, { query: { name: runner.name } })).items.length,
    (await checkBook(friend, [runner.email])).matches.length,
    await statusOf(friend, mediaApi.avatar, { params: { id: markers['avatar id'] } }),
  ];
  expect(await sightings()).toEqual([1, 1, 200]);

  await deleteAccount(server, runner, 'later');
  expect(await sightings()).toEqual([0, 0, 404]);
  expect(await statusOf(runner, accountsApi.me)).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await addIdentifier(server, friend, markers['added phone']);

  const back = await signInAgain(server, runner);
  await expect(back.call(feedApi.feed, { query: {} })).rejects.toMatchObject({ code: 'leaving' });
  expect(await back.call(deletionApi.footprint)).toEqual(footprint);
  expect(await sightings()).toEqual([0, 0, 404]);

  await back.call(deletionApi.keep);
  expect((await back.call(deletionApi.keep)).standing).toBe('active');
  await server.skip(15 * DAY_MS);
  expect(await sightings()).toEqual([1, 1, 200]);
  expect((await back.call(identifiersApi.list)).map(({ kind }) => kind)).not.toContain('phone');
  expect((await back.call(contactsApi.refresh, { body: { hashes: '' } })).connected).toBe(false);
  expect((await back.call(followingApi.blocked, { query: {} })).items).toHaveLength(1);
  expect(await back.call(followingApi.profile, { params: guarded })).toMatchObject({
    outgoing: 'requested',
    followerCount: 0,
  });
  expect(await statusOf(runner, accountsApi.me)).toBe(401);
});

test('a token alone, a sign-in code, and another account’s code delete nothing', async () => {
  const [mia, noah] = [await server.signUp('Mia'), await server.signUp('Noah')];
  await mia.call(deletionApi.mailCode);
  await noah.call(deletionApi.mailCode);
  await mia.call(accountsApi.mailSignIn, { body: { email: mia.email } });

  const codes = [mia, noah].map(({ email }) => ({ by: 'code', code: lastCodeTo(server, email) }));
  for (const proof of [undefined, {}, ...codes]) {
    expect(await statusOf(mia, deletionApi.request, { body: { when: 'now', proof } })).toBe(400);
  }
  expect(await statusOf(mia, deletionApi.eraseNow)).toBe(404);
  expect((await mia.call(accountsApi.me)).standing).toBe('active');
});

test('it waits 14 days, mails the date and the end, and then answers old tokens with 410', async () => {
  const mia = await server.signUp('Mia');
  const { dueAt } = await deleteAccount(server, mia, 'later');
  await server.skip(14 * DAY_MS - HOUR_MS);
  const day = new Date(dueAt).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  expect(server.inbox.lastTo(mia.email).text).toContain(`sign in with your address ${mia.email}`);
  expect(await statusOf(mia, accountsApi.me)).toBe(401);

  const back = await signInAgain(server, mia);
  expect(await back.call(deletionApi.state)).toMatchObject({ dueAt, canKeep: true });
  server.clock.advance(HOUR_MS);
  expect([409, 410]).toContain(await statusOf(back, deletionApi.keep));

  await server.skip(0);
  for (const phone of [mia, back]) expect(await statusOf(phone, accountsApi.me)).toBe(410);
  expect(subjectsTo(mia.email)).toEqual([
    `Your Lamppost account will be erased on ${day}`,
    'Your Lamppost account is erased',
  ]);
  await server.skip(180 * DAY_MS);
  expect(await statusOf(mia, accountsApi.me)).toBe(401);
});

test('“Erase now” takes a fresh sign-in, and asking again never puts the date off', async () => {
  const mia = await server.signUp('Mia');
  const { dueAt } = await deleteAccount(server, mia, 'later');
  const stale = await signInAgain(server, mia);
  server.clock.advance(16 * MINUTE_MS);
  expect((await stale.call(deletionApi.state)).freshUntil).toBeNull();
  expect(await statusOf(stale, deletionApi.eraseNow)).toBe(403);
  expect(await deleteAccount(server, stale, 'later')).toEqual({ dueAt });

  await (await signInAgain(server, mia)).call(deletionApi.eraseNow);
  await server.jobsDone();
  expect(await statusOf(mia, accountsApi.me)).toBe(410);
});

test('keeping an account does not lift its suspension', async () => {
  const mia = await server.signUp('Mia');
  await server.query('update users set suspended_at = now() where id = $1', [mia.id]);
  await deleteAccount(server, mia, 'later');
  const back = await signInAgain(server, mia);
  expect((await back.call(deletionApi.keep)).standing).toBe('suspended');
});

test('the public page answers alike for any address, and only the mailbox learns more', async () => {
  const mia = await server.signUp('Mia');
  const [known, unknown] = await Promise.all(
    [mia.email, 'nobody@example.com'].map(async (email) => {
      const post = async (route, more) => {
        const body = { email: ` ${email.toUpperCase()}`, when: 'now', ...more };
        const answer = await server.signedOut.send(route, { body });
        return [answer.statusCode, answer.body];
      };
      const asked = await post(deletionApi.mailPublicCode);
      const code = lastCodeTo(server, email);
      const wrong = await post(deletionApi.requestByMail, {
        code: code === '000000' ? '000001' : '000000',
      });
      const right = await post(deletionApi.requestByMail, { code });
      return [asked, wrong, right, await post(deletionApi.requestByMail, { code })];
    }),
  );
  expect(unknown).toEqual(known);
  expect(known.map(([status]) => status)).toEqual([204, 400, 204, 400]);

  await server.jobsDone();
  expect(await statusOf(mia, accountsApi.me)).toBe(410);
  expect(subjectsTo('nobody@example.com')).toEqual(['No Lamppost account uses this address']);
});
