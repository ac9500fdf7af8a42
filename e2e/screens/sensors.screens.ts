import { capture } from '../support/capture';
import { finishRun, run, startRun } from '../support/running';
import { pairStrap, setBluetooth, setMotion, setStrap } from '../support/sensors';
import { expect, test } from '../support/test';

test('pairing a sensor, and running with it', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), path: '/settings' });
  await setMotion(phone, 'blocked');
  await capture(phone, 'sensors-settings');
  await setMotion(phone, 'granted');

  await phone.tap(/^Heart rate sensor/);
  await capture(phone, 'sensors-unpaired');
  await setBluetooth(phone, 'denied');
  await phone.tap('Search for sensors');
  await capture(phone, 'sensors-denied');
  await setBluetooth(phone, 'granted');
  await capture(phone, 'sensors-nearby');
  await pairStrap(phone);
  await capture(phone, 'sensors-paired');
  await setBluetooth(phone, 'off');
  await capture(phone, 'sensors-bluetooth-off');
  await setBluetooth(phone, 'granted');
  await phone.tap('Back');
  await phone.tap('Back');

  await startRun(phone);
  await run(phone, 1400);
  await capture(phone, 'sensors-live');
  await setStrap(phone, 'off');
  await run(phone, 700);
  await phone.tap('Pause');
  await capture(phone, 'sensors-lost');
  await phone.tap('Resume');
  await setStrap(phone, 'on');
  await phone.page.evaluate(() => preview.gps.runLoop(2000, 100));
  await finishRun(phone);
  await phone.role('img', /^Heart rate chart/).scrollIntoViewIfNeeded();
  await capture(phone, 'sensors-charts');
});

test('a search that finds nothing', async ({ server, openPhone }) => {
  const runner = await server.signUp('Nora Frick');
  const phone = await openPhone({ runner, path: '/settings/heart-rate' });
  await setStrap(phone, 'off');
  await phone.tap('Search for sensors');
  await expect(phone.text('No sensor found')).toBeVisible({ timeout: 40_000 });
  await capture(phone, 'sensors-none-found');
});
