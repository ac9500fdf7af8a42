import { randomUUID } from 'node:crypto';
import { capture, DESKTOP } from '../support/capture';
import { test } from '../support/website';

test('the public pages', async ({ server, site: page }) => {
  await page.goto('/404.html');
  await capture({ page }, 'site-not-found');
  await page.goto('/runner/');
  await capture({ page }, 'site-broken-link');

  server.ctx.config.IOS_INSTALL_URL = 'https://store.example/ios';
  server.ctx.config.ANDROID_INSTALL_URL = 'https://store.example/android';
  for (const [name, path] of Object.entries({ home: '/', privacy: '/privacy/' })) {
    await page.goto(path);
    await capture({ page }, `site-${name}`);
    await capture({ page }, `site-${name}-wide`, DESKTOP);
  }
  await page.goto(`/runner/?id=${randomUUID()}`);
  await capture({ page }, 'site-runner');
  await page.goto('/sign-in/#token', { waitUntil: 'commit' });
  await page.getByRole('link', { name: 'Open Lamppost' }).waitFor();
  await capture({ page }, 'site-sign-in');
});
