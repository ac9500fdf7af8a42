import { test as base, expect } from '@playwright/test';
import { servePreviewExport } from '../../dev/testing/previewExport';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { startPhone, type Phone, type PhoneOptions } from './phone';

export { expect };

interface Fixtures {
  /** Each test has a server, a database and a clock of its own. */
  server: TestServer;
  /** Each call is another phone. An error in its console fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, use) => {
      const preview = await servePreviewExport();
      await use(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    server.app.server.closeAllConnections();
    await server.stop();
  },

  async openPhone({ browser, previewUrl, server }, use) {
    const phones = [];
    const errors = [];
    await use(async (options = {}) => {
      const phone = await startPhone(browser, previewUrl, server.url, options, (text) =>
        errors.push(text),
      );
      phones.push(phone);
      return phone;
    });
    const seen = [...errors];
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(seen).toEqual([]);
  },
});
