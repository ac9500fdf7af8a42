import { accountsApi, MINUTE_MS } from '@lamppost/core';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

async function proofFor(account, claims) {
  const { nonce } = await server.signedOut.call(accountsApi.appleNonce);
  return server.apple.authorize(account, nonce, claims);
}
const signIn = (body) => server.signedOut.call(accountsApi.signInWithApple, { body });
const refused = { code: 'invalid' };

test('an account goes by Apple’s subject, whatever its address becomes', async () => {
  const first = await signIn(await proofFor({ subject: 'one', email: 'old@example.com' }));
  const second = await signIn(await proofFor({ subject: 'one', email: 'new@example.com' }));
  expect(second.account).toMatchObject({ id: first.account.id, hasApple: true });
});

test('Apple joins an existing account only on a verified address', async () => {
  const { id, email } = await server.signUp('Mia');
  const unverified = await signIn(
    await proofFor({ subject: 'two', email }, { email_verified: 'false' }),
  );
  const verified = await signIn(
    await proofFor({ subject: 'three', email }, { email_verified: true }),
  );

  expect(unverified.account.id).not.toBe(id);
  expect(unverified.account.email).toBeNull();
  expect(verified.account.id).toBe(id);
});

test.each([
  { iss: 'https://example.com' },
  { aud: 'another.app' },
  { nonce: 'made up' },
  { exp: 1 },
  { exp: undefined },
])('a token with %j is refused', async (claims) => {
  await expect(signIn(await proofFor({ subject: 'four' }, claims))).rejects.toMatchObject(refused);
});

test('a changed, repeated, mismatched or stale proof is refused', async () => {
  const [mine, theirs, stale] = await Promise.all(
    ['a', 'b', 'c'].map((subject) => proofFor({ subject })),
  );
  const [header, , signature] = mine.identityToken.split('.');
  const identityToken = [header, theirs.identityToken.split('.')[1], signature].join('.');
  await expect(signIn({ ...theirs, identityToken })).rejects.toMatchObject(refused);

  await signIn(mine);
  await expect(signIn(mine)).rejects.toMatchObject(refused);

  const { authorizationCode } = await proofFor({ subject: 'a' });
  await expect(signIn({ ...theirs, authorizationCode })).rejects.toMatchObject(refused);

  server.clock.advance(6 * MINUTE_MS);
  await expect(signIn(stale)).rejects.toMatchObject(refused);
});

test('the refresh token is kept encrypted, and Apple takes it for revoking', async () => {
  const { account } = await signIn(await proofFor({ subject: 'five' }));
  const [{ sealed }] = await server.query(
    'select refresh_token_sealed as sealed from apple_ids where user_id = $1',
    [account.id],
  );

  expect(sealed.toString()).not.toContain('refresh-');
  await server.ctx.apple.revoke(server.ctx.secrets.unseal(sealed));
  expect(server.apple.state.revokedSubjects).toEqual(['five']);
});

test('the runner is told when Apple is down', async () => {
  const proof = await proofFor({ subject: 'six' });
  server.apple.state.down = true;
  await expect(signIn(proof)).rejects.toMatchObject({ code: 'unavailable' });
});
