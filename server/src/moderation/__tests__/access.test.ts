import { randomUUID } from 'node:crypto';
import { moderationApi } from '@lamppost/core';
import { createClient } from '@lamppost/dev/server/client';
import { appointModerator, decideOn, report } from '@lamppost/dev/testing/moderation';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { findUserByEmail } from '../../accounts/account';
import { grantModerator, revokeModerator } from '../commands';

const server = await startTestServer();
afterAll(server.stop);

async function signInToConsole(email) {
  await server.signedOut.call(moderationApi.mailCode, { body: { email } });
  const body = { email, code: server.inbox.lastTo(email).code };
  return createClient(server, await server.signedOut.call(moderationApi.signIn, { body }));
}

const logStatusFor = async (client) => (await client.send(moderationApi.log)).statusCode;

test.each(Object.values(moderationApi).filter(({ path }) => path.startsWith('/moderation/')))(
  '$path gives nothing to a runner or a stranger',
  async (route) => {
    const input = { params: { id: randomUUID() }, query: { state: 'open' } };
    const runner = await server.signUp('Eva');
    expect((await server.signedOut.send(route, input)).statusCode).toBe(401);
    expect((await runner.send(route, input)).json()).toEqual({
      error: { code: 'notFound', message: 'This page isn’t available.' },
    });
  },
);

test('the operator grants the role to an address as typed, and revoking it works at once', async () => {
  expect(await grantModerator.run(server.ctx, ' Kim@Example.com ')).toBe(
    `kim@example.com can now sign in at ${server.url}/console/`,
  );
  const kim = await signInToConsole('kim@example.com');
  expect(await logStatusFor(kim)).toBe(200);

  await revokeModerator.run(server.ctx, 'KIM@example.com');
  expect(await logStatusFor(kim)).toBe(404);
  await expect(signInToConsole('kim@example.com')).rejects.toThrow('isn’t a moderator’s');
});

test('the commands name the operator’s mistakes', async () => {
  await expect(grantModerator.run(server.ctx, 'kim')).rejects.toThrow('not an e-mail address');
  await expect(revokeModerator.run(server.ctx, 'no@example.com')).rejects.toThrow(
    'not a moderator',
  );
});

test('trying the console starts no account', async () => {
  await expect(signInToConsole('who@example.com')).rejects.toThrow('isn’t a moderator’s');
  expect(await findUserByEmail(server.ctx, server.ctx.db, 'who@example.com')).toBeUndefined();
});

test('a suspended moderator is shut out', async () => {
  const [jon, eva] = await Promise.all([server.signUp('Jon'), server.signUp('Eva')]);
  await grantModerator.run(server.ctx, jon.email);
  await report(eva, 'runner', jon);
  await decideOn(await appointModerator(server), jon, 'hide');

  expect(await logStatusFor(jon)).toBe(403);
  await expect(signInToConsole(jon.email)).rejects.toThrow('suspended');
});
