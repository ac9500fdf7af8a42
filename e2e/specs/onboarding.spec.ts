import { accountsApi, followingApi, identifiersApi } from '@lamppost/core';
import { createClient } from '../../dev/server/client';
import { reachPrivacyStep, signUpContact, typeCode } from '../support/contacts';
import { expect, test } from '../support/test';

test('onboarding asks both questions, takes a number, and ends with a friend to follow', async ({
  server,
  openPhone,
}) => {
  await signUpContact(server, 'Paul Wanger');
  const phone = await openPhone();
  await reachPrivacyStep(phone);
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await phone.role('radio', 'Only people in my contacts').click();
  await expect(phone.text('means nobody')).toBeVisible();
  await expect(phone.button('Answer both to continue')).toBeDisabled();
  await phone.role('radio', /^Only people I approve/).click();
  await phone.tap('Continue');

  await phone.type('Mobile number', '(202) 555-0100');
  await phone.tap('Text me a code');
  await typeCode(phone, server, '+12025550100');
  await expect(phone.text('See who you already know')).toBeVisible();
  expect(await phone.page.evaluate(() => preview.contacts.consent.getState().access)).toBe(
    'undetermined',
  );
  await phone.tap('Continue');

  // He is saved without an area code, so it takes Nora's own number to find him.
  await expect(phone.role('group', 'Paul Wanger')).toContainText('Saved as Paul next door');
  await expect(phone.button(/^Paul Wanger/)).toHaveCount(0);
  await phone.tap('Follow');
  await phone.tap('Done');
  await phone.openTab('Friends');
  await expect(phone.button('Following')).toBeVisible();

  const nora = createClient(server, {
    token: await phone.page.evaluate(() => preview.services.session.token()),
  });
  expect(await nora.call(accountsApi.me)).toMatchObject({
    standing: 'active',
    followPolicy: 'approved',
  });
  expect(await nora.call(identifiersApi.list)).toMatchObject([
    { value: 'nora@example.com', audience: 'contacts' },
    { value: '+12025550100', audience: 'contacts' },
  ]);
});

test('nobody finds a newcomer before both answers, and the steps after them can be skipped', async ({
  server,
  openPhone,
}) => {
  const jon = await server.signUp('Jon Beck');
  const found = async () =>
    (await jon.call(followingApi.search, { query: { name: 'nora' } })).items;
  const phone = await openPhone();
  await reachPrivacyStep(phone);
  await phone.role('radio', /^Anyone Any runner/).click();
  await phone.role('radio', 'Nobody').click();
  expect(await found()).toEqual([]);
  await phone.tap('Continue');
  await phone.tap('Skip for now');
  expect(await found()).toHaveLength(1);
  await expect(phone.text('See who you already know')).toBeVisible();
  await phone.tap('Skip for now');

  await phone.openTab('Friends');
  await expect(phone.button('Connect contacts')).toBeVisible();
  await phone.tap('Skip adding a number');
  await expect(phone.button(/^Add your number/)).toHaveCount(0);
});
