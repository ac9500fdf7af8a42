import { accountsApi, DAY_MS, HOUR_MS } from '@lamppost/core';
import { seedDeletion } from '../../dev/demo/deletion';
import { DEMO_HOME } from '../../dev/demo/people';
import { appleProof, deleteAccount } from '../../dev/testing/deletion';
import { follow } from '../../dev/testing/following';
import { appointModerator } from '../../dev/testing/moderation';
import { cheerOn, commentOn } from '../../dev/testing/reactions';
import { foundStation } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { capture, DESKTOP } from '../support/capture';
import { breakDataFolder, queueRun, signInAs, suspend, typeDeletionCode } from '../support/leaving';
import { askForCode, expect, press, signInToConsole, test } from '../support/website';

test('leaving and coming back', async ({ server, openPhone }) => {
  const nora = await server.signUp('Nora Frick', { email: 'nora.frick@example.com' });
  const mia = await server.signUp('Mia Kaiser');
  await foundStation(nora, 'Städtle Corner', DEMO_HOME);
  await follow(mia, nora);
  for (const runner of [nora, nora, nora, mia, mia]) {
    const run = await saveRun(server, runner);
    await commentOn(nora, run, 'Nice');
    if (runner === mia) await cheerOn(nora, run);
  }
  const phone = await openPhone({ runner: nora, path: '/settings' });
  const shoot = async (name, words) => {
    await expect(phone.text(words)).toBeVisible();
    await capture(phone, name);
  };

  await phone.button('Delete account').scrollIntoViewIfNeeded();
  await capture(phone, 'settings-account');
  await phone.tap('Delete account');
  await shoot('delete-account', 'What is erased');
  await phone.tap('Not now');
  await phone.tap(/^Download my data/);
  await phone.tap('Download my data');
  await shoot('export-ready', /^Save my data/);
  await server.query(`update data_exports set state = 'building', progress = 0.4`);
  await phone.tap('Back');
  await queueRun(phone, 'Evening run');
  await phone.tap('Delete account');
  await shoot('delete-account-unfinished', /^Packing/);
  await phone.tap('Delete my account');
  await capture(phone, 'delete-account-question');
  await phone.answerDialog('Go on anyway');
  await typeDeletionCode(phone, server, nora);
  await capture(phone, 'delete-account-code');
  await phone.tap('Delete my account');
  await shoot('delete-account-farewell', 'This phone is cleared');

  await server.query(`update data_exports set state = 'ready'`);
  await signInAs(phone, nora);
  await shoot('leaving', /^Save my data/);
  await phone.tap('Keep my account');
  await shoot('leaving-welcome-back', 'Welcome back');
});

test('suspended, and leaving with Apple', async ({ server, openPhone }) => {
  const sam = await server.signUp('Sam Lee');
  const body = await appleProof(server, { subject: '001234.preview', email: sam.email });
  await sam.call(accountsApi.signInWithApple, { body });
  await suspend(server, sam);
  const phone = await openPhone({ runner: sam });
  await expect(phone.button('Write to us')).toBeVisible();
  await capture(phone, 'suspended');
  await phone.setOnline(false);
  await phone.tap('Delete account');
  await capture(phone, 'delete-account-offline');
  await phone.setOnline(true);
  await phone.role('radio', /^Now/).click();
  await phone.tap('Delete my account');
  await capture(phone, 'delete-account-apple');
  await phone.tap('Sign in with Apple');
  await expect(phone.text('This phone is cleared')).toBeVisible();
  await capture(phone, 'delete-account-erased');
});

test('deletion on the website', async ({ server, site: page }) => {
  await page.goto('/delete-account/');
  await capture({ page }, 'site-delete-account');
  await askForCode(page, 'nora@example.com');
  await page.getByLabel('6-digit code').fill(server.inbox.lastTo('nora@example.com').code);
  await capture({ page }, 'site-delete-account-wide', DESKTOP);
  await press(page, 'Delete my account');
  await page.getByText('We have your request').waitFor();
  await capture({ page }, 'site-delete-account-done');

  await seedDeletion(server, { 'Felix Oehri': await server.signUp('Felix Oehri') });
  await deleteAccount(server, await server.signUp('Maximiliane Batliner-Hohenberg'), 'later');
  const mend = breakDataFolder(server);
  await deleteAccount(server, await server.signUp('Jon Beck'), 'now');
  await server.skip(2 * HOUR_MS);
  await signInToConsole(page, server, (await appointModerator(server)).email);
  await page.getByRole('link', { name: 'Deletions' }).click();
  await page.getByText('Urs Marxer').waitFor();
  await capture({ page }, 'console-deletions', DESKTOP);
  await press(page.getByRole('row').last(), 'Process now');
  await page.getByRole('radio', { name: 'A parent or guardian asked' }).check();
  await capture({ page }, 'console-deletions-reason', DESKTOP);
  mend();
  await press(page, 'Erase now');
  await page.getByText('Erasing the account.').waitFor();
  await server.skip(14 * DAY_MS);
  await press(page, 'Receipts');
  await page.getByText('3 runs').waitFor();
  await capture({ page }, 'console-receipts', DESKTOP);
});
