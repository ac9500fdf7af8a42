import { follow, tapFollow } from '../../dev/testing/following';
import { capture } from '../support/capture';
import {
  connectContacts,
  growBook,
  reachPrivacyStep,
  signUpContact,
  typeCode,
} from '../support/contacts';
import { expect, test } from '../support/test';

async function captureAt(phone, text, name) {
  await phone.text(text).scrollIntoViewIfNeeded();
  await capture(phone, name);
}

test('the Friends tab with matches', async ({ server, openPhone }) => {
  const nora = await signUpContact(server, 'Nora Frick', { followPolicy: 'approved' });
  await follow(await signUpContact(server, 'Leo Sele'), nora);
  await follow(nora, await signUpContact(server, 'Jon Beck'));
  await tapFollow(nora, await signUpContact(server, 'Ada Ritter', { followPolicy: 'approved' }));
  await tapFollow(await server.signUp('Eva Wolf'), nora);

  const phone = await openPhone({ runner: nora, path: '/friends' });
  await connectContacts(phone);
  await expect(phone.text('Saved as Leo')).toBeVisible();
  await signUpContact(server, 'Mia Kaiser');
  await phone.tap('Check again');
  await captureAt(phone, 'Mia (work)', 'friends');

  await phone.setOnline(false);
  await captureAt(phone, 'We’ll catch up', 'contacts-offline');
  await phone.setOnline(true);
  await phone.page.evaluate(() => preview.contacts.setAccess('limited'));
  await captureAt(phone, '4 contacts checked', 'contacts-limited');
  await phone.page.evaluate(() => preview.contacts.setAccess('blocked'));
  await captureAt(phone, 'was turned off', 'contacts-revoked');
});

test('the Friends tab without matches', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), path: '/friends' });
  await captureAt(phone, 'Add your number', 'contacts-unconnected');
  await phone.tap('Connect contacts');
  await captureAt(phone, 'See who you already know', 'contacts-explanation');
  await phone.tap('Search by name instead');
  await connectContacts(phone, 'denied');
  await captureAt(phone, 'You didn’t allow', 'contacts-denied');
  await connectContacts(phone, 'blocked', 'Allow access');
  await captureAt(phone, 'Contacts are off', 'contacts-blocked');

  await phone.page.evaluate(() => {
    preview.contacts.setBook([]);
    preview.contacts.setAccess('granted');
  });
  await connectContacts(phone);
  await captureAt(phone, 'No contacts to check', 'contacts-empty');

  const held = new Promise((hold) => phone.page.route('**/contacts/match', hold));
  await growBook(phone, 12_000);
  await captureAt(phone, 'Looking for friends', 'contacts-progress');
  await (await held).continue();
  await captureAt(phone, 'contacts are left', 'contacts-backlog');
});

test('the end of onboarding', async ({ server, openPhone }) => {
  await signUpContact(server, 'Mia Kaiser');
  await signUpContact(server, 'Lina Marxer', { displayName: 'Maximiliane Batliner-Hohenberg' });
  const phone = await openPhone();
  await reachPrivacyStep(phone);
  await capture(phone, 'onboarding-privacy');
  await phone.role('radio', 'Anyone who has it').click();
  await phone.role('radio', /^Only people I approve/).click();
  await phone.tap('Continue');
  await captureAt(phone, 'What’s your number?', 'onboarding-number');
  await phone.type('Mobile number', '202 555 0100');
  await phone.tap('Text me a code');
  await captureAt(phone, 'Check your texts', 'onboarding-number-code');
  await typeCode(phone, server, '+12025550100');
  await captureAt(phone, 'See who you already know', 'onboarding-contacts');
  await phone.tap('Continue');
  await captureAt(phone, 'Mia Kaiser', 'onboarding-matches');
});

test('identifiers in Settings', async ({ server, openPhone }) => {
  const runner = await signUpContact(server, 'Nora Frick', {
    email: 'nora.frick.running@example.com',
  });
  await server.query(`update identifiers set audience = 'contacts', expires_at = now() + '9 days'`);
  const phone = await openPhone({ runner, path: '/settings' });
  await captureAt(phone, 'Connect contacts', 'settings-contacts');
  await phone.tap(/^Who can find you/);
  await captureAt(phone, 'still yours', 'identifiers');
  await phone.tap(/^\+1/);
  await captureAt(phone, 'Verified until', 'identifier');
  await phone.tap('Change number');
  await phone.type('Mobile number', '555-0177');
  await phone.tap('Text me a code');
  await captureAt(phone, 'too short', 'identifier-change');
});
