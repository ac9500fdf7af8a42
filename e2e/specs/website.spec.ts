import { accountsApi } from '@lamppost/core';
import { expect, test } from '../support/website';

test('the mailed link’s page hands its token to the app, and spends nothing', async ({
  server,
  site,
}) => {
  await server.signedOut.call(accountsApi.mailSignIn, { body: { email: 'nora@example.com' } });
  const { link } = server.inbox.lastTo('nora@example.com');
  const linkToken = new URL(link).hash.slice(1);
  const sent = [];
  site.on('request', (request) => sent.push(request.url() + (request.postData() ?? '')));

  await site.goto(link, { waitUntil: 'commit' });
  await expect(site.getByRole('link', { name: 'Open Lamppost' })).toHaveAttribute(
    'href',
    `lamppost://sign-in#${linkToken}`,
  );
  await expect.poll(() => sent.join()).toContain('lamppost://sign-in');
  expect(sent.filter((text) => text.startsWith('http')).join()).not.toContain(linkToken);

  const { account } = await server.signedOut.call(accountsApi.signInWithLink, {
    body: { linkToken },
  });
  expect(account.email).toBe('nora@example.com');
});

test('a profile link offers the app and tells nothing about the runner', async ({
  server,
  site,
}) => {
  server.ctx.config.ANDROID_INSTALL_URL = 'https://store.example/lamppost';
  const { id } = await server.signUp('Mia Kaiser');

  await site.goto(`/runner?id=${id}`);
  await expect(site.getByRole('link', { name: 'Open Lamppost' })).toHaveAttribute(
    'href',
    `lamppost://runner?id=${id}`,
  );
  await expect(site.getByRole('link', { name: /^Get it for/ })).toHaveAttribute(
    'href',
    'https://store.example/lamppost',
  );
  expect(await site.content()).not.toContain('Kaiser');

  await site.goto(`/runner/?id=${id.slice(0, 20)}`);
  await expect(site.getByRole('heading', { name: 'This link is incomplete' })).toBeVisible();

  await site.getByRole('link', { name: 'Privacy' }).click();
  await expect(site.getByRole('link', { name: 'team@lamppost.example' })).toBeVisible();
});
