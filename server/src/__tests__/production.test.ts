import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { accountsApi, moderationApi, operationsApi, systemClock } from '@lamppost/core';
import { createClient } from '@lamppost/dev/server/client';
import { deleteAccount } from '@lamppost/dev/testing/deletion';
import { buildServer, deploy } from '@lamppost/dev/testing/deployment';
import { foundStation, freshSite, stationSeenBy } from '@lamppost/dev/testing/stations';
import { saveRun } from '@lamppost/dev/testing/tracks';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { packagePath } from '../platform/packagePath';

await buildServer();
const deployment = await deploy();
afterAll(deployment.remove);

// Both find an empty database, and migrate it between them.
const [server, second] = await Promise.all([deployment.start(), deployment.start()]);

test('the build holds nothing from dev/, and serves no dev route', async () => {
  const maps = (await readdir(packagePath('dist'))).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(packagePath('dist', name), 'utf8')));
  const sources = texts.flatMap((text) => JSON.parse(text).sources);
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => source.includes('dev/'))).toEqual([]);

  for (const path of ['logins', 'clock', 'apple', 'streets']) {
    for (const method of ['GET', 'POST']) {
      expect((await fetch(`${server.url}/dev/${path}`, { method })).status).toBe(404);
    }
  }
});

test('answers carry security headers, and every log line is JSON', async () => {
  const { headers } = await fetch(`${server.url}/about?near=47.1399,9.5217`);
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');

  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ route: '/about', status: 200 }));
  expect(server.logLines.join()).not.toContain('47.1399');
});

test.each([
  [{ SERVER_SECRET: '' }, /^SERVER_SECRET must be 32 or more random characters/],
  [{ SERVER_SECRET: 'a'.repeat(64) }, /^SERVER_SECRET must be 32 or more random characters/],
  [{ APPLE_KEY_ID: 'KEY' }, /^APPLE_PRIVATE_KEY must be set with APPLE_KEY_ID$/],
  [{ TRUSTED_PROXIES: 'nginx' }, /^TRUSTED_PROXIES must list/],
  [
    { DATABASE_URL: deployment.databaseUrl.replace('lamppost_test', 'no_such') },
    /^DATABASE_URL does not work: .*does not exist$/,
  ],
])('%j stops the start with a line that names it', async (settings, line) => {
  await expect(deployment.start(settings)).rejects.toThrow(line);
});

test('X-Forwarded-For is believed from the trusted proxy alone, and only its own entry', async () => {
  const direct = await deployment.start({ TRUSTED_PROXIES: '192.0.2.200' });
  async function callersCounted(target, addresses) {
    await deployment.query('delete from rate_limits');
    for (const address of addresses)
      await createClient(target, { address }).call(operationsApi.about);
    return (await deployment.query('select from rate_limits')).length;
  }

  expect(await callersCounted(server, ['192.0.2.1', '192.0.2.2', undefined])).toBe(3);
  expect(await callersCounted(direct, ['192.0.2.1', '192.0.2.2, 192.0.2.200', undefined])).toBe(1);
  expect(await callersCounted(server, ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'])).toBe(1);
  expect(await callersCounted(server, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'])).toBe(2);
  expect(await callersCounted(server, ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:50001'])).toBe(
    1,
  );
  expect(await callersCounted(server, ['2001:db8::1', '[2001:db8::2]:50002'])).toBe(1);
  await direct.stop();
});

test('the built operator command grants the moderator role, and names a mistake', async () => {
  const operator = (...words) =>
    promisify(execFile)(process.execPath, [packagePath('dist/operator.js'), ...words], {
      env: { ...process.env, ...deployment.settings },
    });
  const { email, send } = await deployment.signUp(server, 'Mo');
  expect((await send(moderationApi.log)).statusCode).toBe(404);

  await expect(operator('grant-moderator', email.toUpperCase())).resolves.toMatchObject({
    stdout: expect.stringContaining(
      `${email} can now sign in at https://lamppost.example/console/`,
    ),
  });
  expect((await send(moderationApi.log)).statusCode).toBe(200);
  await expect(operator('revoke-moderator', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'nobody@example.com is not a moderator.\n',
  });
});

test('SIGTERM lets a request under way finish', async () => {
  const holder = new pg.Client(deployment.databaseUrl);
  await holder.connect();
  await holder.query('begin; lock codes');
  const request = createClient(second).send(accountsApi.mailSignIn, {
    body: { email: 'last@example.com' },
  });
  await expect
    .poll(() =>
      deployment.query(`select from pg_locks where relation = 'codes'::regclass and not granted`),
    )
    .not.toEqual([]);

  const exitCode = second.stop();
  await expect
    .poll(() =>
      fetch(`${second.url}/about`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await holder.end();
  expect((await request).statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('a runner signs in by mail, founds a station, uploads a run and deletes the account', async () => {
  const [mia, noah] = await Promise.all(
    ['Mia', 'Noah'].map((name) => deployment.signUp(server, name)),
  );
  const station = await foundStation(mia, 'Old Bridge', freshSite());
  await saveRun({ clock: systemClock }, mia, { from: station, distanceM: 5200 });
  expect(await stationSeenBy(noah, station)).toMatchObject({
    founder: { id: mia.id },
    totalDistanceM: 5200,
  });

  await deleteAccount(deployment, mia, 'now');
  await expect.poll(() => deployment.inbox.lastTo(mia.email).subject).toMatch(/is erased$/);
  await expect(mia.call(accountsApi.me)).rejects.toMatchObject({ status: 410 });
  expect(await stationSeenBy(noah, station)).toMatchObject({
    founder: 'former',
    totalDistanceM: 0,
  });
  expect(await noah.call(operationsApi.health)).toEqual({ status: 'ok', overdueDeletions: 0 });
});
