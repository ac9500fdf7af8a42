import { runsApi } from '@lamppost/core';
import { figure, finishRun, run, saveFinishedRun, startRun } from '../support/running';
import { pairStrap, setBluetooth, setMotion, setStrap } from '../support/sensors';
import { expect, test } from '../support/test';

const RUNNING_PULSE = /^Heart rate: 1[45]\d bpm$/;
const RUNNING_CADENCE = /^Cadence: 1[67]\d spm$/;

test('check 8: a sensor that is switched off mid-run shows as lost, and the run records on', async ({
  server,
  openPhone,
}) => {
  const nora = await server.signUp('Nora Frick');
  const phone = await openPhone({ runner: nora, path: '/settings' });
  await phone.tap(/^Heart rate sensor/);
  await phone.tap('Search for sensors');
  await pairStrap(phone);
  await expect(figure(phone, 'Battery: 82 %')).toBeVisible();

  await setMotion(phone, 'undetermined');
  await phone.go('/');
  await startRun(phone);
  await run(phone, 900);
  await expect(figure(phone, /^Cadence: 1\d\d spm$/)).toBeVisible();
  await expect(figure(phone, /^Heart rate: 1\d\d bpm$/)).toBeVisible();

  await setStrap(phone, 'off');
  await expect(phone.text('Sensor lost')).toBeVisible();
  await run(phone, 1200);
  await expect(figure(phone, 'Distance: 2.10 km')).toBeVisible();
  await expect(phone.text('Sensor lost')).toBeVisible();

  await setStrap(phone, 'on');
  await run(phone, 1300);
  await expect(phone.text('Sensor lost')).toBeHidden();
  await finishRun(phone);

  await expect(figure(phone, RUNNING_PULSE)).toBeVisible();
  await expect(figure(phone, /^Max heart rate: 1[56]\d bpm$/)).toBeVisible();
  await expect(figure(phone, RUNNING_CADENCE)).toBeVisible();
  await expect(phone.role('table', 'Splits').locator('[role=cell]:last-child')).toHaveText([
    /^1\d\d$/,
    '–',
    /^1\d\d$/,
    /^1\d\d$/,
  ]);
  await expect(phone.role('img', /^Heart rate chart/)).toBeVisible();
  await expect(phone.role('img', /^Cadence chart/)).toBeVisible();

  await saveFinishedRun(phone, 'Private');
  const savedRuns = async () =>
    (await nora.call(runsApi.ofRunner, { params: { id: nora.id }, query: {} })).items;
  await expect.poll(savedRuns).toHaveLength(1);
  const [{ id }] = await savedRuns();
  await phone.go(`/runs/${id}`);
  await expect(figure(phone, RUNNING_PULSE)).toBeVisible();
  await expect(figure(phone, RUNNING_CADENCE)).toBeVisible();
});

test('cadence is hidden while motion is denied, and outlasts a locked screen and a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick') });
  await setMotion(phone, 'blocked');
  await startRun(phone);
  await run(phone, 300);
  await expect(figure(phone, 'Distance: 0.30 km')).toBeVisible();
  await expect(phone.text(/^(Cadence|Heart rate)$/)).toHaveCount(0);

  await setMotion(phone, 'granted');
  await run(phone, 300);
  await expect(figure(phone, /^Cadence: 1\d\d spm$/)).toBeVisible();
  await phone.page.evaluate(() => preview.foreground.setState(false));
  await run(phone, 2000, 270);
  await phone.restart();
  await finishRun(phone);
  // Only the locked stretch was quick enough to lift the average over 170.
  await expect(figure(phone, /^Cadence: 17\d spm$/)).toBeVisible();
});

test('pairing waits for Bluetooth, and a sensor stays paired until it is forgotten', async ({
  server,
  openPhone,
}) => {
  const runner = await server.signUp('Nora Frick');
  const phone = await openPhone({ runner, path: '/settings/heart-rate' });
  await setBluetooth(phone, 'blocked');
  await phone.tap('Search for sensors');
  await expect(phone.button('Open settings')).toBeVisible();
  await setBluetooth(phone, 'off');
  await expect(phone.text('Bluetooth is off')).toBeVisible();
  await setBluetooth(phone, 'granted');
  await pairStrap(phone);

  await phone.restart();
  await phone.tap('Forget this sensor');
  await phone.answerDialog('Forget sensor');
  await expect(phone.button('Search for sensors')).toBeVisible();
});
