import { capture } from '../support/capture';
import { expect, test } from '../support/test';

test('sign-in and the start of onboarding', async ({ server, openPhone }) => {
  const phone = await openPhone();
  await expect(phone.button('Sign in with Apple')).toBeVisible();
  await capture(phone, 'sign-in');

  await phone.type('E-mail', 'nora');
  await phone.tap('Send me a sign-in link');
  await capture(phone, 'sign-in-refused');

  await phone.type('E-mail', 'nora@example.com');
  await phone.tap('Send me a sign-in link');
  await phone.type('6-digit code', '123');
  await phone.tap('Sign in');
  await capture(phone, 'sign-in-code');

  await phone.type('6-digit code', server.inbox.lastTo('nora@example.com').code);
  await phone.tap('Sign in');
  await phone.type('Your name', 'Nora Frick');
  await capture(phone, 'onboarding-name');

  await phone.tap('Continue');
  await expect(phone.text('Runs need your location')).toBeVisible();
  await capture(phone, 'onboarding-location');
  await phone.page.evaluate(() => preview.gps.setAccess('approximate'));
  await capture(phone, 'onboarding-location-locked');
});

test('the sign-out dialog, and a link to nowhere', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), path: '/settings' });
  await phone.tap(/^Sign out/);
  await capture(phone, 'sign-out');
  await phone.answerDialog('Cancel');
  await phone.go('/nowhere');
  await capture(phone, 'not-found');
  await phone.tap('Back to Lamppost');
  await expect(phone.role('tab', 'Map')).toBeVisible();
});
