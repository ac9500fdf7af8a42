import { accountsApi, DAY_MS, HOUR_MS } from '@lamppost/core';
import { seedDeletion } from '../../dev/demo/deletion';
import { deleteAccount, lastCodeTo } from '../../dev/testing/deletion';
import { appointModerator } from '../../dev/testing/moderation';
import { breakDataFolder } from '../support/leaving';
import { askForCode, expect, press, signInToConsole, test } from '../support/website';

test('deletion: the web page takes a mailed code, and answers an unknown address alike', async ({
  server,
  site,
}) => {
  const nora = await server.signUp('Nora Frick');
  const shown = [];
  for (const email of [nora.email, 'nobody@example.com']) {
    await site.goto('/privacy/');
    await site.getByRole('link', { name: 'Delete your account' }).click();
    await site.getByRole('radio', { name: /^Now/ }).check();
    await askForCode(site, ` ${email.toUpperCase()} `);
    await site.getByLabel('6-digit code').fill('000000');
    await press(site, 'Erase my account now');
    await expect(site.getByRole('main').getByRole('alert')).toContainText('code');
    const refused = await site.getByRole('main').innerText();

    await site.getByLabel('6-digit code').fill(lastCodeTo(server, email));
    await press(site, 'Erase my account now');
    await expect(site.getByRole('link', { name: server.ctx.config.OPERATOR_EMAIL })).toBeVisible();
    shown.push([refused.replace(email, ''), await site.getByRole('main').innerText()]);
  }

  expect(shown[0]).toEqual(shown[1]);
  await expect.poll(() => server.inbox.lastTo(nora.email).subject).toContain('is erased');
  await expect
    .poll(() => server.inbox.lastTo('nobody@example.com').subject)
    .toContain('No Lamppost account');
  expect((await nora.send(accountsApi.me)).statusCode).toBe(410);
});

test('deletion: the console retries a failed one, processes one now, and keeps receipts', async ({
  server,
  site,
}) => {
  const [mia, jon] = [await server.signUp('<b>Mia</b>'), await server.signUp('Jon Beck')];
  await seedDeletion(server, { 'Felix Oehri': await server.signUp('Felix Oehri') });
  await deleteAccount(server, mia, 'later');
  const mend = breakDataFolder(server);
  await deleteAccount(server, jon, 'now');
  await server.skip(2 * HOUR_MS);

  await signInToConsole(site, server, (await appointModerator(server)).email);
  await site.getByRole('link', { name: 'Deletions' }).click();
  const rows = site.locator('tbody tr');
  await expect(rows).toContainText([
    /Failed.*%.*read-only.*Overdue/,
    /Urs Marxer.*Waiting/,
    '<b>Mia</b>',
  ]);

  mend();
  await press(site, 'Retry');
  await expect(rows).toHaveCount(2);
  await press(rows.last(), 'Process now');
  const dialog = site.getByRole('dialog');
  await expect(dialog.getByRole('button', { name: 'Erase now' })).toBeDisabled();
  await dialog.getByLabel('The runner asked us not to wait').check();
  await press(dialog, 'Erase now');
  await expect(rows).toHaveCount(1);

  await server.skip(14 * DAY_MS);
  await press(site, 'Receipts');
  await expect(rows).toContainText([
    /3 runs.*1 comment, 3 cheers, 2 follows/,
    'asked us not to wait',
    'An empty account',
  ]);
  await expect(site.getByRole('main')).not.toContainText(/Urs|Mia|Jon/);
});
