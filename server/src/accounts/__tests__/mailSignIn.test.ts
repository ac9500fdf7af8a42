import { accountsApi, DAY_MS, MINUTE_MS } from '@lamppost/core';
import { createClient } from '@lamppost/dev/server/client';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
const { call, send } = server.signedOut;

async function mailTo(email) {
  await call(accountsApi.mailSignIn, { body: { email } });
  const { code, link } = server.inbox.messages.at(-1);
  return { code, linkToken: new URL(link).hash.slice(1) };
}
const withCode = (email, code) => call(accountsApi.signInWithCode, { body: { email, code } });
const withLink = (linkToken) => call(accountsApi.signInWithLink, { body: { linkToken } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('the link signs in once, and spends the code with it', async () => {
  const { code, linkToken } = await mailTo('link@example.com');
  const attempts = await Promise.allSettled([1, 2, 3].map(() => withLink(linkToken)));

  const signIns = attempts.filter(({ status }) => status === 'fulfilled');
  expect(signIns).toHaveLength(1);
  expect(signIns[0].value.account).toMatchObject({
    email: 'link@example.com',
    standing: 'onboarding',
  });
  await expect(withCode('link@example.com', code)).rejects.toThrow('no longer works');
});

test('an address and a code are the same however they are typed', async () => {
  const first = await withCode('mia@example.com', (await mailTo('mia@example.com')).code);
  for (const typed of [
    '  MIA@Example.com ',
    'Mia K <mia@example.com>',
    'mailto:mia@example.com\u200b',
  ]) {
    const { code } = await mailTo(typed);
    const again = await withCode(typed, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(again.account.id).toBe(first.account.id);
  }
});

test.each(['', 'mia', 'mia@example', 'a@example.com,b@example.com', 'mia\0@example.com'])(
  '%j is refused beside its field',
  async (email) => {
    const response = await send(accountsApi.mailSignIn, { body: { email } });
    expect(response.json().error).toMatchObject({ code: 'invalid', field: 'email' });
  },
);

test('a code has five tries', async () => {
  for (const [wrongTries, outcome] of [
    [4, 'fulfilled'],
    [5, 'rejected'],
  ]) {
    const { code } = await mailTo('tries@example.com');
    for (let n = 0; n < wrongTries; n++) {
      await expect(withCode('tries@example.com', otherThan(code))).rejects.toThrow('isn’t right');
    }
    const [last] = await Promise.allSettled([withCode('tries@example.com', code)]);
    expect(last.status).toBe(outcome);
  }
});

test('the link and the code expire after 15 minutes', async () => {
  const { code, linkToken } = await mailTo('late@example.com');
  server.clock.advance(15 * MINUTE_MS);
  await expect(withLink(linkToken)).rejects.toThrow('expired');
  await expect(withCode('late@example.com', code)).rejects.toThrow('no longer works');
});

test('an address gets five mails in a row, and failed ones do not count', async () => {
  server.inbox.down.mail = true;
  await expect(mailTo('eager@example.com')).rejects.toMatchObject({ code: 'unavailable' });
  server.inbox.down.mail = false;

  for (let n = 0; n < 5; n++) await mailTo('eager@example.com');
  await expect(mailTo('eager@example.com')).rejects.toThrow('Try again in 15 minutes');
});

test('neither the database nor the log holds an address, a link or a token', async () => {
  const { token } = await withLink((await mailTo('secret@example.com')).linkToken);
  const { linkToken } = await mailTo('secret@example.com');
  const stored = (await server.dump()) + server.logLines.join('');
  for (const secret of ['secret@example.com', token, linkToken]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('signing out ends that sign-in alone, and can be repeated', async () => {
  const phone = await server.signUp('Two Phones');
  const tablet = createClient(server, await withLink((await mailTo(phone.email)).linkToken));
  await phone.call(accountsApi.signOut);
  expect((await phone.send(accountsApi.signOut)).statusCode).toBe(204);

  await expect(phone.call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
  expect((await tablet.call(accountsApi.me)).id).toBe(phone.id);
});

test('a sign-in lasts while it is used, and ends after 180 idle days', async () => {
  const runner = await server.signUp('Steady');
  for (let n = 0; n < 2; n++) {
    await server.skip(170 * DAY_MS);
    expect((await runner.call(accountsApi.me)).id).toBe(runner.id);
  }
  await server.skip(181 * DAY_MS);
  await expect(runner.call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
});
