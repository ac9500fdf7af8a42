import {
  accountsApi,
  DAY_MS,
  identifiersApi,
  notificationsApi,
  operationsApi,
} from '@lamppost/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../../dev/testing/testServer';
import {
  addIdentifier,
  at,
  found,
  freshNumber,
  runnerWithNumber,
  server,
  startServerForFile,
} from './support';

startServerForFile();

const params = { kind: 'phone' };
const text = (runner, value) => runner.call(identifiersApi.sendCode, { params, body: { value } });
const verify = (runner, value, code) =>
  runner.call(identifiersApi.verify, { params, body: { value, code, audience: 'anyone' } });
const valuesOf = async (runner) =>
  (await runner.call(identifiersApi.list)).map(({ value }) => value);
const noticesOf = async ({ id }) =>
  (await server.query('select kind from notifications where user_id = $1', [id])).map(
    ({ kind }) => kind,
  );

test('a number matches once verified, and no longer once changed or removed', async () => {
  const [nora, mia] = [await server.signUp('Nora'), await server.signUp('Mia')];
  const [first, second] = ['+447400123456', freshNumber()];

  await text(mia, '+44 (0)7400 123 456');
  const { code } = server.inbox.lastTo(first);
  expect(await found(nora, [first])).toEqual([]);
  await expect(verify(nora, first, code)).rejects.toThrow('no longer works');
  await expect(verify(mia, second, code)).rejects.toThrow('no longer works');
  await verify(mia, first, code);

  await text(mia, second);
  expect(await found(nora, [first])).toEqual(['Mia']);
  await verify(mia, second, server.inbox.lastTo(second).code);
  expect([await found(nora, [first]), await found(nora, [second])]).toEqual([[], ['Mia']]);

  await mia.call(identifiersApi.remove, { params });
  expect(await found(nora, [second])).toEqual([]);
  expect(await valuesOf(mia)).toEqual([mia.email]);
});

test('an added address signs nobody in', async () => {
  const mia = await server.signUp('Mia');
  const email = 'mia.work@example.com';
  const signIn = () =>
    server.signedOut.call(accountsApi.signInWithCode, {
      body: { email, code: server.inbox.lastTo(email).code },
    });

  await mia.call(identifiersApi.sendCode, { params: { kind: 'email' }, body: { value: email } });
  await expect(signIn()).rejects.toMatchObject({ code: 'invalid' });

  await addIdentifier(server, mia, email);
  await server.signedOut.call(accountsApi.mailSignIn, { body: { email } });
  expect((await signIn()).account.id).not.toBe(mia.id);
});

test('an Apple relay address is no identifier', async () => {
  const robin = await server.signUp('Robin', { email: 'x7k2@privaterelay.appleid.com' });
  expect(await robin.call(identifiersApi.setAudience, { body: { audience: 'anyone' } })).toEqual(
    [],
  );
  expect(await found(await server.signUp('Nora'), [robin.email])).toEqual([]);
});

describe('the latest to verify', () => {
  test.each([freshNumber(), 'desk@example.com'])(
    'gets %s, and its earlier holder is told',
    async (value) => {
      const [mia, jon] = [await server.signUp('Mia'), await server.signUp('Jon')];
      await addIdentifier(server, mia, value);
      await addIdentifier(server, mia, value);
      expect(await noticesOf(mia)).toEqual([]);

      await addIdentifier(server, jon, value);
      expect(await found(await server.signUp('Nora'), [value])).toEqual(['Jon']);
      expect(await valuesOf(mia)).toEqual([mia.email]);
      const { items } = await mia.call(notificationsApi.inbox, { query: {} });
      expect(items).toMatchObject([{ kind: 'identifierTaken' }]);
    },
  );

  test.each(['suspended_at', 'deletion_requested_at'])(
    'gets it from a holder with %s',
    async (column) => {
      const mia = await runnerWithNumber('Mia');
      await server.query(`update users set ${column} = now() where id = $1`, [mia.id]);
      await addIdentifier(server, await server.signUp('Jon'), mia.number);
      await server.query(`update users set ${column} = null where id = $1`, [mia.id]);
      expect(await valuesOf(mia)).toEqual([mia.email]);
      expect(await noticesOf(mia)).toEqual(['identifierTaken']);
    },
  );

  test('is the only holder when several verify at once', async () => {
    const number = freshNumber();
    const claims = [];
    for (const name of ['Mia', 'Jon', 'Ada', 'Leo']) {
      const runner = await server.signUp(name);
      await text(runner, number);
      claims.push([runner, number, server.inbox.lastTo(number).code]);
    }
    await Promise.all(claims.map((claim) => verify(...claim)));
    expect(await found(await server.signUp('Nora'), [number])).toHaveLength(1);
  });

  test('cannot tell beforehand whether the number is taken', async () => {
    const [mia, jon] = [await runnerWithNumber('Mia'), await server.signUp('Jon')];
    const seen = [];
    for (const value of [mia.number, freshNumber()]) {
      const { statusCode, body } = await jon.send(identifiersApi.sendCode, {
        params,
        body: { value },
      });
      seen.push([statusCode, body, server.inbox.lastTo(value).text.slice(6)]);
    }
    expect(seen[0]).toEqual(seen[1]);
  });
});

describe('texts', () => {
  const statusesOf = (calls) =>
    Promise.all(
      calls.map((call) =>
        call.then(
          () => 'sent',
          ({ code }) => code,
        ),
      ),
    );
  const sentOf = async (calls) =>
    (await statusesOf(calls)).filter((status) => status === 'sent').length;
  const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

  test('go only to the operator’s countries, which a shared +1 does not widen', async () => {
    const mia = await server.signUp('Mia');
    for (const number of ['+33612345678', '+18762101234']) {
      await expect(text(mia, number)).rejects.toThrow('that country');
      expect(server.inbox.lastTo(number)).toBeUndefined();
    }
  });

  test('are limited per account, per number and per caller', async () => {
    const mia = await server.signUp('Mia');
    expect(await sentOf(times(12, () => text(mia, freshNumber())))).toBe(10);

    const many = await Promise.all(times(20, () => server.signUp('Farm Hand')));
    const number = freshNumber();
    expect(await sentOf(many.map((runner) => text(runner, number)))).toBe(5);

    const numbers = times(40, freshNumber);
    expect(
      await sentOf(times(155, (nth) => text(at('192.0.2.9', many[nth % 20]), numbers[nth % 40]))),
    ).toBe(150);
  });

  test('are limited per day for the whole server', async () => {
    await text(await server.signUp('Jon'), freshNumber());
    await server.query(`update rate_limits set points = 999 where key like 'text-server:%'`);
    onTestFinished(() => server.query(`delete from rate_limits where key like 'text-server:%'`));
    const mia = await server.signUp('Mia');
    await text(mia, freshNumber());
    await expect(text(mia, freshNumber())).rejects.toThrow('any more texts today');
  });

  test('cost no tries while the gateway is down', async () => {
    const [mia, number] = [await server.signUp('Mia'), freshNumber()];
    server.inbox.down.sms = true;
    await expect(text(mia, number)).rejects.toMatchObject({ code: 'unavailable' });
    server.inbox.down.sms = false;
    expect(await sentOf(times(5, () => text(mia, number)))).toBe(5);
  });

  test('are not offered without a gateway, and the rest works', async () => {
    const plain = await startTestServer({ world: { sms: null } });
    onTestFinished(() => plain.stop());
    const [nora, mia] = [await plain.signUp('Nora'), await plain.signUp('Mia')];
    expect((await mia.call(operationsApi.about)).offers.phoneNumbers).toBe(false);
    await expect(text(mia, freshNumber())).rejects.toThrow('aren’t offered');
    await addIdentifier(plain, mia, 'mia@example.org');
    expect(await found(nora, ['mia@example.org'])).toEqual(['Mia']);
  });
});

test('a number stops matching after a year and a reminder, until it is confirmed again', async () => {
  const [nora, mia] = [await server.signUp('Nora'), await runnerWithNumber('Mia')];
  async function afterDays(days) {
    await server.skip(days * DAY_MS);
    const { items } = await mia.call(notificationsApi.inbox, { query: {} });
    return [await found(nora, [mia.number]), items.map(({ kind }) => kind)];
  }
  await afterDays(167);
  expect(await afterDays(167)).toEqual([['Mia'], []]);
  expect(await afterDays(1)).toEqual([['Mia'], ['numberExpiring']]);
  expect(await afterDays(30)).toEqual([[], ['numberExpiring']]);

  await addIdentifier(server, mia, mia.number);
  expect(await afterDays(0)).toEqual([['Mia'], []]);
});
