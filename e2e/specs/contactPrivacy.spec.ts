import { emailMatchKeys, phoneMatchKeys } from '@lamppost/core';
import { savedContact } from '../../dev/demo/addressBook';
import { addIdentifier, hashesOf } from '../../dev/testing/contacts';
import { connectContacts } from '../support/contacts';
import { expect, test } from '../support/test';

const BOOK = [
  savedContact('Quirinius Zwiebelkopf', '(415) 555-0161', 'Zwiebelkopf@example.org'),
  savedContact('Xanthippe Mondschein', '+44 7400 123456', 'xanthippe@example.net'),
];

function recordTraffic(page) {
  const seen = [];
  page.on('request', (request) =>
    seen.push(request.url(), request.postData(), JSON.stringify(request.headers())),
  );
  page.on('response', (response) => {
    if (response.headers()['content-type']?.includes('json'))
      seen.push(response.text().catch(() => ''));
  });
  page.on('websocket', (socket) => {
    for (const event of ['framesent', 'framereceived'])
      socket.on(event, ({ payload }) => seen.push(payload));
  });
  return async () => (await Promise.all(seen)).join('\n');
}

const foundIn = (text, needles) =>
  needles.filter((needle) => text.toLowerCase().includes(needle.toLowerCase()));

test('a sync leaves no contact in traffic, logs or the database, and no bare hash at rest', async ({
  server,
  openPhone,
}) => {
  const friend = await server.signUp('Mia Kaiser');
  await addIdentifier(server, friend, '+14155550161');
  await addIdentifier(server, friend, 'zwiebelkopf@example.org');
  // The panel would fetch the friend's codes.
  server.inbox.messages.length = 0;

  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), path: '/friends' });
  await phone.page.evaluate((book) => preview.contacts.setBook(book), BOOK);
  const readTraffic = recordTraffic(phone.page);
  await phone.restart();
  await connectContacts(phone);
  await expect(phone.text('Saved as Quirinius Zwiebelkopf')).toBeVisible();
  const refreshed = phone.page.waitForResponse('**/contacts/refresh');
  await phone.tap('Follow');
  await refreshed;

  const keys = BOOK.flatMap(({ phones, emails }) => [
    ...phoneMatchKeys(phones[0], { region: 'US' }),
    ...emailMatchKeys(emails[0]),
  ]);
  const personal = [
    ...BOOK.flatMap(({ name, phones, emails }) => [...name.split(' '), ...phones, ...emails]),
    ...keys,
    '4155550161',
    '7400123456',
  ].flatMap((text) => [text, encodeURIComponent(text), Buffer.from(text).toString('hex')]);
  const hashes = keys.map((key) => hashesOf([key]));
  const hashSpellings = hashes.flatMap((hex) => [
    hex.slice(0, 12),
    ...['base64', 'base64url'].map((encoding) => Buffer.from(hex, 'hex').toString(encoding, 0, 15)),
  ]);

  const [traffic, logs, dump] = [
    await readTraffic(),
    server.logLines.join(''),
    await server.dump(),
  ];
  expect(foundIn(traffic, hashes)).toHaveLength(4);
  expect(logs).toContain('/contacts/match');
  expect(dump).toMatch(/COPY public.address_books .*\n\S+\t\\\\x[\da-f]{48}\n/);

  expect(foundIn(traffic + logs + dump, personal)).toEqual([]);
  expect(foundIn(logs + dump, hashSpellings)).toEqual([]);
});
