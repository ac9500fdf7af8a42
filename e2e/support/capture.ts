import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { REPOSITORY } from '../../dev/tools';

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
export const DESKTOP = [{ width: 1200, height: 800 }];

const SETTLE_MS = 350;

async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('body').analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map((node) => `${node.html.slice(0, 160)} ${node.failureSummary}`).join('\n')}`,
    );
  expect.soft(serious, `axe on ${name}`).toEqual([]);
}

/** Saves `screens/NAME.png`, with light and dark at each size side by side, and checks both with axe. */
export async function capture({ page }: { page: Page }, name: string, sizes = PHONES) {
  const before = page.viewportSize();
  const shots = [];
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await expect(page.locator('[data-drawing]:visible')).toHaveCount(0);
      shots.push(await page.screenshot());
      if (size === sizes[0]) await expectAccessible(page, `${name}, ${colorScheme}`);
    }
  }
  await page.setViewportSize(before);
  await page.emulateMedia({ colorScheme: 'light' });

  const folder = path.join(REPOSITORY, 'screens');
  await mkdir(folder, { recursive: true });
  await sharp(shots, { join: { across: shots.length, shim: 16, background: '#8A8F9C' } }).toFile(
    path.join(folder, `${name}.png`),
  );
}
