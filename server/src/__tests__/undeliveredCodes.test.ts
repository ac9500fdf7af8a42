import { accountsApi, identifiersApi } from '@lamppost/core';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
const { call, email } = await server.signUp('Ada');
const value = '+12025550142';
const params = { kind: 'phone' } as const;

describe.each([
  {
    channel: 'mail',
    to: email,
    ask: () => call(accountsApi.mailSignIn, { body: { email } }),
    spend: (code) => call(accountsApi.signInWithCode, { body: { email, code } }),
  },
  {
    channel: 'sms',
    to: value,
    ask: () => call(identifiersApi.sendCode, { params, body: { value } }),
    spend: (code) =>
      call(identifiersApi.verify, { params, body: { value, code, audience: 'anyone' } }),
  },
])('asking again while $channel is down', ({ channel, to, ask, spend }) => {
  async function askInVain() {
    server.inbox.down[channel] = true;
    await expect(ask()).rejects.toMatchObject({ code: 'unavailable' });
    server.inbox.down[channel] = false;
  }

  test('leaves the code that did arrive working', async () => {
    await ask();
    await askInVain();
    await expect(spend(server.inbox.lastTo(to).code)).resolves.toBeDefined();
  });

  test('gives no new code to guess at, since it costs nothing of the limit', async () => {
    await askInVain();
    await expect(spend('000000')).rejects.toThrow('This code no longer works.');
  });
});
