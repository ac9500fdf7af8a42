import sharp from 'sharp';
import { foundStation } from '../../dev/testing/stations';
import { darkTilesKept } from '../support/map';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const VADUZ = { lat: 47.141, lon: 9.521 };
const BALZERS = { lat: 47.066, lon: 9.503 };
const WOODS = { light: 'cde5be', dark: '162b29' };

async function shareOfScreen({ page }: Phone, color: string) {
  await expect(page.locator('[data-drawing]')).toHaveCount(0);
  const pixels = (
    await sharp(await page.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer()
  )
    .toString('hex')
    .match(/.{6}/g);
  return pixels.filter((pixel) => pixel === color).length / pixels.length;
}

test('offline, the map shows the tiles that were kept, and asks for no others', async ({
  server,
  openPhone,
}) => {
  const runner = await server.signUp('Mia Kaiser');
  await foundStation(runner, 'Städtle Corner', { lat: 47.142, lon: 9.52 });
  const phone = await openPhone({ runner, position: VADUZ });
  await expect(phone.text('© OpenStreetMap contributors')).toBeVisible();
  await darkTilesKept(phone, 6);
  expect(await shareOfScreen(phone, WOODS.light)).toBeGreaterThan(0.02);

  await phone.setOnline(false);
  const tileRequests = [];
  phone.page.on(
    'request',
    (request) => request.url().includes('/map/') && tileRequests.push(request.url()),
  );
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => shareOfScreen(phone, WOODS.dark)).toBeGreaterThan(0.02);
  await expect(phone.button(/^Städtle Corner, 0 runners/)).toBeVisible();

  await phone.page.evaluate((to) => preview.gps.moveTo(to), BALZERS);
  await expect(async () => {
    await phone.tap('Center the map on me');
    expect(await shareOfScreen(phone, WOODS.dark)).toBe(0);
  }).toPass({ timeout: 15_000 });
  expect(tileRequests).toEqual([]);

  await phone.setOnline(true);
  await expect.poll(() => tileRequests.some((url) => url.includes('/dark/'))).toBe(true);
});
