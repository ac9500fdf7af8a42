import type { Page } from '@playwright/test';
import { DESKTOP } from './capture';
import { expect, test as base } from './test';

export { expect };

/** `site` is a desktop browser on the server's website. An error in its console fails the test. */
export const test = base.extend<{ site: Page }>({
  async site({ browser, server }, use) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: DESKTOP[0],
      timezoneId: 'Europe/Vaduz',
    });
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs the server's refusals, and that it has no app to open.
      const isExpected = /^Failed to load resource|to launch 'lamppost:/.test(message.text());
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    await use(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

export const press = (scope, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export const caseCard = (site: Page, type: string) =>
  site.getByRole('article', { name: `Reported ${type}`, exact: true });

export async function askForCode(site: Page, email: string) {
  await site.getByLabel('E-mail').fill(email);
  await press(site, 'Send me a code');
  await expect(site.getByLabel('6-digit code')).toBeFocused();
}

export async function signInToConsole(site: Page, server, email: string) {
  await site.goto('/console/');
  await askForCode(site, email);
  await site.getByLabel('6-digit code').fill(server.inbox.lastTo(email).code);
  await press(site, 'Sign in');
}
