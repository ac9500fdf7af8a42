import { accountsApi, contactsApi, DAY_MS, identifiersApi } from '@lamppost/core';
import { describe, expect, test } from 'vitest';
import { createClient } from '../../../../../dev/server/client';
import {
  addIdentifier,
  at,
  checkBook,
  found,
  freshNumber,
  hashesOf,
  namesIn,
  runnerWithNumber,
  server,
  startServerForFile,
  strangers,
} from './support';

startServerForFile();

const refresh = (viewer, keys) =>
  viewer.call(contactsApi.refresh, { body: { hashes: hashesOf(keys) } });
const budgetOf = async ({ id }) =>
  (await server.query('select remaining from contact_budgets where user_id = $1', [id]))[0]
    .remaining;

describe('who is found', () => {
  test('each account once, with every hash that found it, and never oneself', async () => {
    const [nora, mia] = [await runnerWithNumber('Nora'), await runnerWithNumber('Mia')];
    await addIdentifier(server, mia, 'mia.kaiser+run@gmail.com');
    expect(
      await checkBook(nora, [nora.number, mia.number, freshNumber(), 'miakaiser@gmail.com']),
    ).toEqual({
      matches: [
        { person: expect.objectContaining({ id: mia.id, outgoing: 'none' }), positions: [1, 3] },
      ],
      backlog: null,
    });
  });

  test('nobody, until they have said who can find them and who may follow', async () => {
    const [nora, mia] = [await server.signUp('Nora'), await server.signUp('Mia')];
    const jon = await server.signUp('Jon', { followPolicy: undefined });
    await jon.call(identifiersApi.setAudience, { body: { audience: 'anyone' } });
    expect(await found(nora, [mia.email, jon.email])).toEqual([]);

    await mia.call(identifiersApi.setAudience, { body: { audience: 'anyone' } });
    await jon.call(accountsApi.update, { body: { followPolicy: 'approved' } });
    expect(await found(nora, [mia.email, jon.email])).toEqual(['Mia', 'Jon']);
  });

  test('an open address does not give away a closed number', async () => {
    const nora = await server.signUp('Nora');
    for (const audience of ['nobody', 'contacts']) {
      const mia = await runnerWithNumber('Mia', audience);
      await mia.call(identifiersApi.setAudience, {
        body: { kind: 'signInEmail', audience: 'anyone' },
      });
      expect((await checkBook(nora, [mia.number, mia.email])).matches).toMatchObject([
        { positions: [1] },
      ]);
    }
  });

  test('“people in my contacts” goes by the latest book, and by none once disconnected', async () => {
    const mia = await runnerWithNumber('Mia', 'contacts');
    const [nora, jon] = [await runnerWithNumber('Nora', 'nobody'), await runnerWithNumber('Jon')];
    const whoFindsMia = async () => [
      await found(nora, [mia.number]),
      await found(jon, [mia.number]),
    ];

    expect(await whoFindsMia()).toEqual([[], []]);
    await checkBook(mia, [...strangers(500), nora.number]);
    expect(await whoFindsMia()).toEqual([['Mia'], []]);
    expect(await found(await server.signUp('No Identifier'), [mia.number])).toEqual([]);
    await checkBook(mia, [jon.number]);
    expect(await whoFindsMia()).toEqual([[], ['Mia']]);
    await mia.call(contactsApi.disconnect);
    expect(await whoFindsMia()).toEqual([[], []]);
    expect(await refresh(mia, [jon.number])).toEqual({ matches: [], connected: false });
  });

  test.each([
    ['has blocked the viewer', 'insert into blocks values ($1, $2, now())'],
    ['is blocked by the viewer', 'insert into blocks values ($2, $1, now())'],
    ['is suspended', 'update users set suspended_at = now() where id = $1 and id <> $2'],
    ['is leaving', 'update users set deletion_requested_at = now() where id = $1 and id <> $2'],
  ])('not someone who %s', async (_, change) => {
    const [nora, mia] = [await server.signUp('Nora'), await runnerWithNumber('Mia')];
    await checkBook(nora, [mia.number]);
    expect(namesIn(await refresh(nora, [mia.number]))).toEqual(['Mia']);
    await server.query(change, [mia.id, nora.id]);
    expect(namesIn(await refresh(nora, [mia.number]))).toEqual([]);
    expect(await found(nora, [mia.number])).toEqual([]);
  });

  test('a dismissal outlasts disconnecting, until it is taken back', async () => {
    const [nora, mia] = [await server.signUp('Nora'), await runnerWithNumber('Mia')];
    const params = { id: mia.id };
    await nora.call(contactsApi.dismiss, { params });
    await nora.call(contactsApi.dismiss, { params });
    await nora.call(contactsApi.disconnect);
    expect(await found(nora, [mia.number])).toEqual([]);
    await nora.call(contactsApi.undoDismissal, { params });
    expect(await found(nora, [mia.number])).toEqual(['Mia']);
  });
});

test('two equal books share no token', async () => {
  const books = [];
  for (const name of ['Nora', 'Mia']) {
    const runner = await server.signUp(name);
    await checkBook(runner, strangers(200));
    const [{ tokens }] = await server.query('select tokens from address_books where user_id = $1', [
      runner.id,
    ]);
    books.push(...tokens.toString('hex').match(/.{12}/g));
  }
  expect(new Set(books).size).toBe(400);
});

test.each([
  ['a raw number', '+12025550143', 'invalid'],
  ['half a hash', 'ab'.repeat(8), 'invalid'],
  ['a repeated hash', 'ab'.repeat(32), 'invalid'],
  ['too many hashes', 'ab'.repeat(16 * 201_000), 'tooLarge'],
])('%s is refused', async (_, hashes, code) => {
  const nora = await server.signUp('Nora');
  await expect(nora.call(contactsApi.match, { body: { hashes } })).rejects.toMatchObject({ code });
});

describe('the budget', () => {
  test('covers 15,000 new hashes, then 100 a day, and says when the rest is checked', async () => {
    const [nora, mia] = [
      at('192.0.2.1', await server.signUp('Nora')),
      await runnerWithNumber('Mia'),
    ];
    const book = [...strangers(15_249), mia.number];

    const { matches, backlog } = await checkBook(nora, book);
    expect(matches).toEqual([]);
    expect(backlog.positions).toEqual([...book.keys()].slice(15_000));
    expect((backlog.resumesAt - server.clock.now()) / DAY_MS).toBeCloseTo(1);
    expect(backlog.finishesAt - backlog.resumesAt).toBe(2 * DAY_MS);
    expect((await refresh(nora, [mia.number])).matches).toEqual([]);
    expect((await checkBook(nora, book)).backlog).toEqual(backlog);

    await server.skip(2 * DAY_MS);
    expect((await checkBook(nora, book)).backlog.positions).toHaveLength(50);
    await server.skip(DAY_MS);
    expect(await checkBook(nora, book)).toMatchObject({
      matches: [{ positions: [15_249] }],
      backlog: null,
    });

    const crowded = await checkBook(nora, [...strangers(60, 'b'), mia.number]);
    expect(crowded.backlog.positions).toHaveLength(10);
    expect(crowded.matches).toMatchObject([{ positions: [60] }]);
  });

  test('charges only what is new, saves up no more than 15,000, and gets nothing from disconnecting', async () => {
    const nora = await server.signUp('Nora');
    await Promise.all([1, 2, 3].map(() => checkBook(nora, strangers(300))));
    await checkBook(nora, strangers(310));
    expect(await budgetOf(nora)).toBe(15_000 - 310);

    await nora.call(contactsApi.disconnect);
    await checkBook(nora, strangers(310));
    expect(await budgetOf(nora)).toBe(15_000 - 620);

    await server.skip(30 * DAY_MS);
    await checkBook(nora, strangers(311));
    expect(await budgetOf(nora)).toBe(14_999);
  });

  test('accounts at one address share 100,000 a day, also when they ask at once', async () => {
    const farm = await Promise.all(strangers(7).map(() => server.signUp('Farm Hand')));
    const book = strangers(15_000);
    const answers = await Promise.all(
      farm.map((runner) => checkBook(at('192.0.2.2', runner), book)),
    );
    expect(answers.flatMap(({ backlog }) => backlog?.positions ?? [])).toHaveLength(5000);

    const nora = await server.signUp('Nora');
    expect((await checkBook(at('192.0.2.2', nora), strangers(5))).backlog.positions).toHaveLength(
      5,
    );
    expect(await budgetOf(nora)).toBe(15_000);
    expect((await checkBook(at('192.0.2.3', nora), strangers(5))).backlog).toBeNull();
    server.clock.advance(DAY_MS);
    expect((await checkBook(at('192.0.2.2', nora), strangers(9))).backlog).toBeNull();
  });
});

test('a club of 40 behind one address signs up, verifies numbers and finds each other', async () => {
  const address = '192.0.2.40';
  const signedOut = createClient(server, { address });
  const numbers = Array.from({ length: 40 }, freshNumber);

  const club = await Promise.all(
    numbers.map(async (value, index) => {
      const email = `club${index}@example.com`;
      await signedOut.call(accountsApi.mailSignIn, { body: { email } });
      const { code } = server.inbox.lastTo(email);
      const member = at(
        address,
        await signedOut.call(accountsApi.signInWithCode, { body: { email, code } }),
      );
      await member.call(accountsApi.update, {
        body: { displayName: `Member ${index}`, followPolicy: 'anyone' },
      });
      // Everyone is impatient, and asks for the text twice.
      await member.call(identifiersApi.sendCode, { params: { kind: 'phone' }, body: { value } });
      await addIdentifier(server, member, value);
      return member;
    }),
  );

  const body = { hashes: hashesOf([...strangers(1500), ...numbers]) };
  for (const { matches, backlog } of await Promise.all(
    club.map((member) => member.call(contactsApi.match, { body })),
  )) {
    expect(matches).toHaveLength(39);
    expect(backlog).toBeNull();
  }
});
