import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Waits until the offline map holds this many tiles of the scheme that is not being shown. */
export async function darkTilesKept({ page }: Phone, count: number) {
  const kept = () =>
    page.evaluate(
      async () =>
        (await (await caches.open('tiles')).keys()).filter(({ url }) => url.includes('/dark/'))
          .length,
    );
  await expect.poll(kept, { timeout: 40_000, intervals: [250] }).toBeGreaterThanOrEqual(count);
}
