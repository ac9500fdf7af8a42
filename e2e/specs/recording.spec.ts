import { movedBy, runsApi } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { foundStation, stationSeenBy } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { figure, finishRun, run, saveFinishedRun, startRun } from '../support/running';
import { expect, test } from '../support/test';

const runsOf = async (runner) =>
  (await runner.call(runsApi.ofRunner, { params: { id: runner.id }, query: {} })).items;

async function atStation(server, openPhone, options = {}) {
  const nora = await server.signUp('Nora Frick');
  const station = await foundStation(nora, 'Städtle Corner', DEMO_HOME);
  const phone = await openPhone({ runner: nora, position: movedBy(DEMO_HOME, 80, 0), ...options });
  await expect(phone.text('Checks in at Städtle Corner')).toBeVisible();
  return { nora, station, phone };
}

test('check 1: a start 80 m from a station checks in, and one at 150 m does not', async ({
  server,
  openPhone,
}) => {
  const { nora, phone } = await atStation(server, openPhone);
  const chip = phone.role('status', 'Check-in');
  await startRun(phone);
  await expect(chip).toHaveText('Städtle Corner');

  // Neither a short press nor Back ends the run, and Discard asks first.
  await phone.tap('Hold to finish');
  await phone.tap('Back');
  await phone.tap('Back to your run');
  await finishRun(phone);
  await expect(phone.text('once it reaches 500 m and 3 minutes')).toBeVisible();
  await phone.tap('Discard');
  await phone.answerDialog('Discard run');

  await phone.page.evaluate((to) => preview.gps.moveTo(to), movedBy(DEMO_HOME, 0, -150));
  await startRun(phone);
  await expect(chip).toHaveText('No station');
  await run(phone, 150);
  await expect(figure(phone, 'Distance: 0.15 km')).toBeVisible();
  await expect(chip).toHaveText('No station');
  expect(await runsOf(nora)).toEqual([]);
});

test('check 2: a saved 5.2 km run raises the station’s week and puts the runner on its board', async ({
  server,
  openPhone,
}) => {
  const { phone } = await atStation(server, openPhone);
  await saveRun(server, await server.signUp('Mia Kaiser'), { from: DEMO_HOME, distanceM: 3000 });
  await phone.tap(/^Checks in at/);
  await expect(figure(phone, 'This week: 3.0 km')).toBeVisible();

  await phone.tap('Start run here');
  await expect(phone.button('Pause')).toBeVisible();
  await run(phone, 5200);
  await finishRun(phone);
  await phone.tap('Save run');
  await expect(phone.text('Choose who can see this run.')).toBeVisible();
  await expect(phone.role('radio', /^Private/)).toBeInViewport();
  await saveFinishedRun(phone, 'Public');
  await expect(phone.role('tab', 'Feed')).toHaveAttribute('aria-selected', 'true');

  await phone.openTab('Map');
  await phone.page.evaluate((to) => preview.gps.moveTo(to), DEMO_HOME);
  await phone.tap(/^Checks in at/);
  await expect(figure(phone, 'This week: 8.2 km')).toBeVisible();
  await expect(phone.button('1. You, 5.2 km, 1 run')).toBeVisible();
});

test('check 5: two paused minutes and 100 m of walking count for nothing', async ({
  server,
  openPhone,
}) => {
  const { nora, phone } = await atStation(server, openPhone);
  await startRun(phone);
  await run(phone, 1000, 300);
  await phone.tap('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await run(phone, 100, 1200);
  await phone.tap('Resume');
  await run(phone, 1000, 300);

  // A keyboard or a screen reader cannot hold.
  await phone.button('Hold to finish').press('Enter');
  await phone.answerDialog('Finish run');
  await saveFinishedRun(phone, 'Private');

  await expect.poll(() => runsOf(nora)).toMatchObject([{ distanceM: 2000 }]);
  const [{ id }] = await runsOf(nora);
  const { movingTimeS, startedAt, endedAt } = await nora.call(runsApi.detail, { params: { id } });
  expect(movingTimeS).toBeGreaterThanOrEqual(595);
  expect(movingTimeS).toBeLessThanOrEqual(Math.ceil((endedAt - startedAt) / 1000) - 120);
});

test('check 6: a 3.4 km run shows three full splits and a partial one of 0.4 km', async ({
  server,
  openPhone,
}) => {
  const { phone } = await atStation(server, openPhone);
  await startRun(phone);
  await run(phone, 3400);
  await finishRun(phone);
  await expect(phone.role('rowheader')).toHaveText(['1', '2', '3', /^0\.40?\s*(km)?\s*Partial/]);
  await expect(phone.text('Saving adds 3.40 km to Städtle Corner.')).toBeVisible();
});

test('check 9: a run saved in airplane mode is pending, and uploads once the connection returns', async ({
  server,
  openPhone,
}) => {
  const { nora, station, phone } = await atStation(server, openPhone);
  await phone.setOnline(false);
  await phone.restart();
  await startRun(phone);
  await expect(phone.role('status', 'Check-in')).toHaveText('Städtle Corner');
  await run(phone, 1500);
  await finishRun(phone);
  await phone.type('Title', 'Up in the air');
  await phone.tap('Back');
  await phone.tap('Save your last run');
  await saveFinishedRun(phone, 'Followers');
  await expect(phone.role('article', 'Up in the air')).toContainText('Pending');
  expect(await runsOf(nora)).toEqual([]);

  await phone.setOnline(true);
  await expect(phone.text('Pending')).toBeHidden();
  await expect(phone.text('Up in the air')).toBeVisible();
  expect(await runsOf(nora)).toMatchObject([{ distanceM: 1500, station: { id: station.id } }]);
});

test('a reload in mid-run loses no fix, even after the token has expired', async ({
  server,
  openPhone,
}) => {
  const { nora, phone } = await atStation(server, openPhone);
  const journaled = () =>
    phone.page.evaluate(async () => (await preview.services.recorder.track()).fixes);
  await startRun(phone);
  await run(phone, 1200);
  await server.query('delete from sessions');
  await phone.page.evaluate(() => preview.services.api.refreshAccount().catch(() => undefined));
  await run(phone, 300);
  const before = await journaled();

  await phone.page.goto('/');
  await expect(phone.text('Lamppost was closed, but your run is safe')).toBeVisible();
  await expect(figure(phone, 'Distance: 1.50 km')).toBeVisible();
  expect((await journaled()).slice(0, before.length)).toEqual(before);

  await phone.tap('Resume');
  await run(phone, 500);
  await finishRun(phone);
  await phone.restart();
  await saveFinishedRun(phone, 'Public');
  await expect(phone.button('Send me a sign-in link')).toBeVisible();
  await phone.page.evaluate((email) => preview.signInAs(email), nora.email);
  await expect
    .poll(() => server.query('select distance_m from runs'))
    .toEqual([{ distance_m: 2000 }]);
  await expect(phone.button('Start run')).toBeVisible();
});

test('the panel leads to the leaderboard with a sped-up run, and the next run counts too', async ({
  server,
  openPhone,
}) => {
  const { nora, station, phone } = await atStation(server, openPhone, { withPanel: true });
  const panel = phone.page.getByRole('region', { name: 'Go for a run' });
  await startRun(phone);
  await panel.getByLabel('Route').selectOption('Street loop, about 1 km');
  await panel.getByRole('button', { name: 'Play' }).click();
  await expect(panel).toContainText('Hold to finish');
  await finishRun(phone);
  await saveFinishedRun(phone, 'Public');
  await expect(panel).toContainText('That counted.');

  await phone.openTab('Map');
  await startRun(phone);
  await run(phone, 1000);
  await finishRun(phone);
  await saveFinishedRun(phone);
  await expect
    .poll(async () => (await stationSeenBy(nora, station)).totalDistanceM)
    .toBeGreaterThan(1900);
});
