import { randomUUID } from 'node:crypto';
import { accountsApi, DAY_MS, deletionApi, HOUR_MS } from '@lamppost/core';
import { createClient } from '@lamppost/dev/server/client';
import { appleProof, signInAgain } from '@lamppost/dev/testing/deletion';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { findTraces } from '@lamppost/dev/testing/traces';
import { afterAll, afterEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
const { apple, inbox, signedOut } = server;

const setDown = (down) => void (apple.state.down = inbox.down.mail = down);
afterEach(() => setDown(false));

const RELAY = 'privaterelay.appleid.com';

async function signIn(account) {
  const body = await appleProof(server, account);
  const signedIn = await signedOut.call(accountsApi.signInWithApple, { body });
  return { ...createClient(server, signedIn), ...signedIn.account, subject: account.subject };
}

const appleRunner = (domain = 'example.com') =>
  signIn({ subject: randomUUID(), email: `${randomUUID()}@${domain}` });

async function leave(runner, when, account = runner) {
  const proof = { by: 'apple', ...(await appleProof(server, account)) };
  return runner.call(deletionApi.request, { body: { when, proof } });
}

const statusOf = async (runner) => (await runner.send(accountsApi.me)).statusCode;
const deliver = (payload) => signedOut.call(deletionApi.appleNotification, { body: { payload } });
const notice = (type, { subject }, claims) =>
  apple.sign({ events: JSON.stringify({ type, sub: subject }), ...claims });

test('Apple confirms for the account’s owner alone, and their token is revoked', async () => {
  const [mia, noah] = [await appleRunner(RELAY), await appleRunner()];
  await expect(leave(mia, 'now', noah)).rejects.toMatchObject({ code: 'invalid' });

  await leave(mia, 'later');
  await server.jobsDone();
  expect(inbox.lastTo(mia.email).text).toContain('sign in with Apple, and tap');
  expect(apple.state.revokedSubjects).toEqual([]);
  await server.skip(14 * DAY_MS);
  expect(apple.state.revokedSubjects).toEqual([mia.subject]);
});

test.each([
  { outage: DAY_MS, isDone: true },
  { outage: 2 * DAY_MS, isDone: false },
])('with Apple and mail down, erasure goes on: %j', async ({ outage, isDone }) => {
  const mia = await appleRunner();
  const markers = { id: mia.id, address: mia.email };
  await leave(mia, 'later');
  await server.jobsDone();

  setDown(true);
  await server.skip(14 * DAY_MS);
  expect((await findTraces(server, markers)).stored).toEqual(['address']);
  expect(await server.dump()).not.toMatch(new RegExp(`${mia.email}|refresh-`));

  await server.skip(outage);
  setDown(false);
  await server.skip(HOUR_MS);
  expect(apple.state.revokedSubjects.includes(mia.subject)).toBe(isDone);
  expect(inbox.lastTo(mia.email).subject.endsWith('is erased')).toBe(isDone);
  expect(await server.query('select from deletion_errands')).toEqual([]);
  expect(await findTraces(server, markers)).toEqual({ stored: [], logged: [] });
});

test('a revoked consent signs out, and other news changes nothing', async () => {
  const mia = await appleRunner(RELAY);
  await deliver(await notice('email-disabled', mia));
  await deliver(await notice('account-deleted', { subject: 'a stranger' }));
  expect(await statusOf(mia)).toBe(200);

  await deliver(await notice('consent-revoked', mia));
  expect(await statusOf(mia)).toBe(401);
  expect(await signIn(mia)).toMatchObject({ id: mia.id, standing: 'onboarding' });
});

test.each(['account-delete', 'account-deleted'])(
  '%s schedules deletion only where there is no other way in',
  async (type) => {
    const [hidden, known] = [await appleRunner(RELAY), await appleRunner()];
    for (const runner of [hidden, known, hidden]) await deliver(await notice(type, runner));
    await server.skip(13 * DAY_MS);
    expect([await statusOf(hidden), await statusOf(known)]).toEqual([401, 401]);

    await server.skip(DAY_MS);
    expect(await statusOf(hidden)).toBe(410);
    const back = await signInAgain(server, known);
    expect(await back.call(accountsApi.me)).toMatchObject({ id: known.id, hasApple: false });
  },
);

test('what Apple did not sign as a notification for this app is refused', async () => {
  const mia = await appleRunner(RELAY);
  const [header, claims] = (await notice('account-deleted', mia)).split('.');
  const payloads = [
    'nonsense',
    [header, claims, (await notice('email-enabled', mia)).split('.')[2]].join('.'),
    await notice('account-deleted', mia, { aud: 'another.app' }),
    await notice('account-deleted', mia, { events: '{' }),
    (await appleProof(server, mia)).identityToken,
  ];
  for (const payload of payloads) {
    await expect(deliver(payload)).rejects.toMatchObject({ code: 'invalid' });
  }
  expect(await statusOf(mia)).toBe(200);
});
