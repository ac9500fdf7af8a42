import { ApiError } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { foundStation } from '../../dev/testing/stations';
import { capture, DESKTOP } from '../support/capture';
import { finishRun, run, saveFinishedRun, startRun } from '../support/running';
import { expect, test } from '../support/test';

test('the live run and its summary', async ({ server, openPhone }) => {
  const nora = await server.signUp('Nora Frick');
  await foundStation(nora, 'Städtle Corner', DEMO_HOME);
  const phone = await openPhone({ runner: nora });
  await startRun(phone);
  await phone.page.evaluate(() => preview.gps.runLoop(3420, Infinity));
  await capture(phone, 'live-run');
  await expect(phone.text('Auto-paused')).toBeVisible();
  await capture(phone, 'live-run-auto-paused');

  await phone.restart();
  await expect(phone.button('Resume')).toBeVisible();
  await capture(phone, 'live-run-interrupted');

  await finishRun(phone);
  await capture(phone, 'run-summary');
  await phone.tap('Save run');
  await capture(phone, 'run-summary-form');
});

test('a long run with trouble on the way', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick') });
  const setSignal = (signal) => phone.page.evaluate((to) => preview.gps.setSignal(to), signal);
  await setSignal('weak');
  await startRun(phone);
  await capture(phone, 'live-run-weak');

  await run(phone, 300);
  await setSignal('good');
  await run(phone, 12_345, 640);
  await setSignal('lost');
  await run(phone, 100);
  await capture(phone, 'live-run-lost');

  await phone.tap('Pause');
  await phone.page.evaluate(() => preview.gps.setAccess('off'));
  await capture(phone, 'live-run-locked');
  await finishRun(phone);
  await capture(phone, 'run-summary-uncounted');
});

test('runs that wait for the server, and the running settings', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick') });
  async function recordAndSave(distanceM) {
    await phone.openTab('Map');
    await startRun(phone);
    await run(phone, distanceM);
    await finishRun(phone);
    await saveFinishedRun(phone, 'Public');
  }
  await phone.setOnline(false);
  await recordAndSave(5200);
  await phone.page.evaluate(() => preview.skipDays(1.3));
  await recordAndSave(1800);
  await expect(phone.text('Upload failed')).toBeVisible();
  await capture(phone, 'pending-runs');

  const refusal = new ApiError('invalid', 'This run’s track holds an impossible time.');
  await phone.page.route(
    `${server.url}/runs`,
    (route) => route.fulfill({ status: refusal.status, json: refusal.toBody() }),
    { times: 1 },
  );
  await phone.setOnline(true);
  await expect(phone.text('Not accepted')).toBeVisible();
  await capture(phone, 'pending-run-refused');
  await phone.tap('Retry upload');
  await expect(phone.text('Not accepted')).toBeHidden();

  await phone.go('/settings');
  await phone.role('switch', /^Auto-pause/).click();
  await expect(phone.role('switch', /^Auto-pause/)).not.toBeChecked();
  await capture(phone, 'settings-running');
});

test('the panel, playing a GPX file with a pause in it', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), withPanel: true });
  const point = (step) =>
    `<trkpt lat="${47.14 + step * 0.00027}" lon="9.511"><time>${new Date(step * 10_000).toISOString()}</time></trkpt>`;
  const segment = (first) =>
    `<trkseg>${Array.from({ length: 11 }, (_, step) => point(first + step)).join('')}</trkseg>`;
  const panel = phone.page.getByRole('region', { name: 'Go for a run' });
  await panel.getByLabel('GPX file').setInputFiles({
    name: 'lunch.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(`<gpx><trk>${segment(0)}${segment(20)}</trk></gpx>`),
  });
  await expect(panel).toContainText('lunch.gpx');
  await startRun(phone);
  await panel.getByRole('button', { name: 'Play' }).click();
  await expect(phone.role('group', 'Distance: 0.60 km')).toBeVisible();
  await capture(phone, 'panel-run', DESKTOP);
});
