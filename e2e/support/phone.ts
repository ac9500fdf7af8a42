import type { LatLon } from '@lamppost/core';
import type { Browser, Page } from '@playwright/test';
import { accountsApi } from '@lamppost/core';
import type { RunnerClient } from '../../dev/server/client';

export interface PhoneOptions {
  /** Starts signed in as this runner, with location allowed. */
  runner?: RunnerClient;
  path?: string;
  position?: LatLon;
  /** Wide enough to show the panel. */
  withPanel?: boolean;
}

/** Finds what a runner sees. Covered screens stay in the page, and so does the panel. */
function handle(page: Page) {
  const app = page.locator('body');
  const role = (kind, name?: string | RegExp) =>
    app.getByRole(kind, { name, exact: true }).filter({ visible: true });
  const uncovered = page.locator(':not([aria-hidden="true"] *)');
  return {
    page,
    role,
    text: (text: string | RegExp) => app.getByText(text).and(uncovered).filter({ visible: true }),
    button: (name: string | RegExp) => role('button', name),
    tap: (name: string | RegExp) => role('button', name).click(),
    type: (label: string | RegExp, text: string) => role('textbox', label).fill(text),
    openTab: (name: string) => role('tab', new RegExp(`^${name}`)).click(),
    answerDialog: (name: string) =>
      app.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    go: (path: string) => page.evaluate((to) => preview.router.navigate(to), path),
    setOnline: (isOnline: boolean) => page.evaluate((on) => preview.online.setState(on), isOnline),
    async restart() {
      await page.reload();
      await page.waitForFunction(() => 'preview' in window);
    },
  };
}

export type Phone = ReturnType<typeof handle>;

export async function startPhone(
  browser: Browser,
  previewUrl: string,
  serverUrl: string,
  { runner, path = '/', position, withPanel }: PhoneOptions,
  onError: (text: string) => void,
): Promise<Phone> {
  const stored = {
    'preview.server': serverUrl,
    // Steps make a run slower to play and to draw, so a test asks for them with `setMotion`.
    ...(!withPanel && {
      'preview.motion': JSON.stringify({ access: 'unsupported', system: 'ios' }),
    }),
    ...(runner && {
      'app.signedInAccount': JSON.stringify(await runner.call(accountsApi.me)),
      'keychain.sessionToken': runner.token,
    }),
  };
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: withPanel ? { width: 1280, height: 900 } : { width: 390, height: 844 },
    timezoneId: 'Europe/Vaduz',
    locale: 'en-US',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: Object.entries(stored).map(([name, value]) => ({ name, value })),
        },
      ],
    },
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => onError(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs every refusal of the server's, also those that a test asks for.
    const isRefusal = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRefusal) onError(message.text());
  });

  await page.goto(path);
  await page.waitForFunction(() => 'preview' in window);
  if (position) await page.evaluate((to) => preview.gps.moveTo(to), position);
  if (runner) await page.evaluate(() => preview.gps.setAccess('granted'));
  return handle(page);
}
