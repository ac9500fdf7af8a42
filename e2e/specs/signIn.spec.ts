import sharp from 'sharp';
import { expect, test } from '../support/test';

async function askForMail(phone, email) {
  await phone.type('E-mail', email);
  await phone.tap('Send me a sign-in link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
}

test('a newcomer signs in with the mailed code, and gives a name and a photo', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.type('E-mail', 'nora');
  await phone.tap('Send me a sign-in link');
  await expect(phone.role('alert')).toContainText('Enter an e-mail address');

  await askForMail(phone, ' Nora@Example.com ');
  await phone.type('6-digit code', server.inbox.lastTo('nora@example.com').code);
  await phone.tap('Sign in');

  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo');
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(phone.page.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 320);

  await phone.type('Your name', 'N');
  await phone.tap('Continue');
  await expect(phone.role('alert')).toHaveText('Your name needs at least 2 characters.');
  await phone.type('Your name', 'Nora Frick');
  await phone.tap('Continue');

  await expect(phone.text('Runs need your location')).toBeVisible();
  await phone.page.evaluate(() => preview.gps.state.setState({ answer: 'blocked' }));
  await phone.tap('Continue');
  await expect(phone.text('Running is locked')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
});

test('the mailed link takes a known runner to the map, until they sign out', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.signUp('Mia Kaiser');
  const phone = await openPhone({ withPanel: true });
  await askForMail(phone, email);
  await phone.page.getByRole('button', { name: 'Open the link' }).click();
  await expect(phone.role('tab', 'Map')).toBeVisible();

  await phone.restart();
  await expect(phone.role('tab', 'Map')).toBeVisible();
  await phone.go('/settings');
  await phone.tap(/^Sign out/);
  await phone.answerDialog('Sign out');
  await expect(phone.button('Send me a sign-in link')).toBeVisible();
  await expect(phone.role('alert')).toHaveCount(0);

  await phone.page.getByRole('button', { name: 'Open the link' }).click();
  await expect(phone.role('alert')).toContainText('already used');
});

test('Apple’s name is offered in onboarding', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Sign in with Apple');
  await expect(phone.role('textbox', 'Your name')).toHaveValue('Robin Apfel');
});

test('an expired sign-in returns to the sign-in screen', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Jon Beck'), path: '/settings' });
  await expect(phone.button(/^Sign out/)).toBeVisible();
  await phone.page.evaluate(() => preview.skipDays(200));
  await expect(phone.button('Send me a sign-in link')).toBeVisible();
});

test('a second tab of the preview says why it cannot open', async ({ openPhone }) => {
  const { page } = await openPhone();
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
});
