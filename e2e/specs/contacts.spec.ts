import { checkBook } from '../../dev/testing/contacts';
import { follow } from '../../dev/testing/following';
import { connectContacts, growBook, signUpContact, typeCode } from '../support/contacts';
import { expect, test } from '../support/test';

const setAccess = ({ page }, access) =>
  page.evaluate((to) => preview.contacts.setAccess(to), access);

test('check 11: a contact who verified their number is listed with Follow', async ({
  server,
  openPhone,
}) => {
  const [mia, nora] = [await server.signUp('Mia Kaiser'), await server.signUp('Nora Frick')];
  const phone = await openPhone({ runner: mia, path: '/friends' });
  await phone.tap(/^Add your number/);
  await phone.role('radio', 'Anyone who has it').click();
  await phone.type('Mobile number', '555-0101');
  await phone.tap('Text me a code');
  await expect(phone.role('alert')).toContainText('Include its area code');
  await phone.type('Mobile number', '202.555.0101');
  await phone.tap('Text me a code');
  await typeCode(phone, server, '+12025550101');
  await expect(phone.text('Your number is verified.')).toBeVisible();

  // She is a suggestion too, and still has one row.
  const jon = await server.signUp('Jon Beck');
  await Promise.all([follow(nora, jon), follow(jon, mia)]);
  const other = await openPhone({ runner: nora, path: '/friends' });
  await expect(other.text('Followed by Jon Beck')).toBeVisible();
  await connectContacts(other);
  await expect(other.role('group', 'Mia Kaiser')).toContainText('Saved as Mia (work)');
  await other.tap('Follow');
  await expect(other.button('Following')).toBeVisible();
  await expect
    .poll(() => server.query('select follower_id, followee_id, state from follows'))
    .toContainEqual({ follower_id: nora.id, followee_id: mia.id, state: 'following' });
});

test('each contacts permission has its own state, and search works without any', async ({
  server,
  openPhone,
}) => {
  await Promise.all(['Mia Kaiser', 'Leo Sele'].map((name) => signUpContact(server, name)));
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), path: '/friends' });
  const leo = phone.role('group', 'Leo Sele');

  await connectContacts(phone, 'denied');
  await expect(phone.text('You didn’t allow contacts')).toBeVisible();
  await connectContacts(phone, 'blocked', 'Allow access');
  await expect(phone.text('Contacts are off for Lamppost')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.type('Search by name', 'leo');
  await expect(leo).toBeVisible();
  await phone.tap('Clear search');

  await setAccess(phone, 'limited');
  await connectContacts(phone);
  await expect(phone.text('4 contacts checked just now')).toBeVisible();
  await expect(leo).toHaveCount(0);
  await phone.tap('Choose more');
  await expect(leo).toBeVisible();

  await setAccess(phone, 'blocked');
  await expect(phone.text('Contacts access was turned off')).toBeVisible();
  await setAccess(phone, 'granted');
  await expect(phone.text('26 contacts checked just now')).toBeVisible();

  await phone.setOnline(false);
  await phone.page.evaluate(() => preview.contacts.setBook([]));
  await phone.tap('Check again');
  await expect(phone.text('We’ll catch up when you’re back.')).toBeVisible();
  await expect(leo).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.text('No contacts to check')).toBeVisible();

  await server.query('update contact_budgets set remaining = 40');
  await growBook(phone, 50);
  await expect(phone.text('No matches yet')).toBeVisible();
  await expect(phone.text(/^20 contacts are left.* We check the rest on \w+ \d+/)).toBeVisible();
});

test('a friend who joins is new until seen, and disconnecting erases both copies', async ({
  server,
  openPhone,
}) => {
  await signUpContact(server, 'Mia Kaiser');
  const phone = await openPhone({
    runner: await server.signUp('Nora Frick'),
    path: '/friends',
    withPanel: true,
  });
  const hannah = phone.role('group', 'Hannah Brunhart');
  await connectContacts(phone);
  await phone.tap('Dismiss Mia Kaiser');
  await expect(phone.button('Undo')).toBeVisible();
  await phone.openTab('Feed');

  await phone.page.getByRole('button', { name: 'Make a contact join' }).click();
  await expect(phone.page.getByText('has joined')).toBeVisible();
  await phone.page.evaluate(() => preview.skipDays(1));
  await phone.role('tab', 'Friends, 1 new').click();
  await phone.tap(/^Hannah Brunhart/);
  await phone.tap('Back');
  await expect(hannah).toContainText('New · Hannah Brunhart');
  await expect(phone.role('group', 'Mia Kaiser')).toHaveCount(0);
  await phone.openTab('Feed');
  await phone.role('tab', 'Friends').click();
  await expect(hannah).toContainText('Saved as Hannah Brunhart');

  const keptByApp = () =>
    phone.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('app.'))
        .join(),
    );
  expect(await keptByApp()).toContain('Hannah');
  await phone.go('/settings');
  await phone.tap(/^Disconnect contacts/);
  await phone.answerDialog('Disconnect');
  await expect(phone.button(/^Connect contacts/)).toBeVisible();
  await expect.poll(keptByApp).not.toContain('Hannah');
  expect(await server.query('select from address_books')).toEqual([]);
});

test('Settings adds an address, narrows who finds it, and removes it', async ({
  server,
  openPhone,
}) => {
  const [nora, jon] = [await server.signUp('Nora Frick'), await server.signUp('Jon Beck')];
  const address = 'nora.work@example.org';
  const foundByJon = async () => (await checkBook(jon, [address])).matches.length;
  const phone = await openPhone({ runner: nora, path: '/settings' });

  await phone.tap(/^Who can find you/);
  await phone.tap('Add an address');
  await phone.type('E-mail', ' Nora.Work@example.org');
  await phone.tap('E-mail me a code');
  await expect(phone.role('alert')).toHaveText('First choose who can find you by it.');
  await phone.role('radio', 'Anyone who has it').click();
  await phone.tap('E-mail me a code');
  await typeCode(phone, server, address);
  await phone.tap(/^nora.work/);
  expect(await foundByJon()).toBe(1);

  await phone.role('radio', 'Only people in my contacts').click();
  await expect(phone.text('means nobody')).toBeVisible();
  await expect.poll(foundByJon).toBe(0);
  await phone.tap('Remove address');
  await phone.answerDialog('Remove');
  await expect(phone.button('Add an address')).toBeVisible();
});
