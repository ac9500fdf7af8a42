import { HOUR_MS, metersBetween, movedBy, stationsApi, toPositionParam } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { foundStation, skipToMidweek } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { finishRun, run, saveFinishedRun, startRun } from '../support/running';
import { expect, test } from '../support/test';

const south = (meters) => movedBy(DEMO_HOME, 0, -meters);
const walkTo = (phone, position) => phone.page.evaluate((to) => preview.gps.moveTo(to), position);

test('check 3: at Monday 00:00 an open board empties, and its week is in the archive', async ({
  server,
  openPhone,
}) => {
  skipToMidweek(server);
  const mia = await server.signUp('Mia Kaiser');
  const station = await foundStation(mia, 'South Bank', { lat: -27.48, lon: 153.02 });
  await saveRun(server, mia, { from: station, distanceM: 5200 });
  server.clock.advance(station.resetsAt - server.clock.now() - 3 * HOUR_MS);

  const phone = await openPhone({ runner: mia, path: `/stations/${station.id}` });
  await expect(phone.button('1. You, 5.2 km, 1 run')).toBeVisible();
  await expect(phone.text('resets in 3 hours')).toBeVisible();

  await phone.page.evaluate(
    (to) => preview.skipTime(to - preview.clock.now()),
    station.resetsAt - 1500,
  );
  await expect(phone.text('No runs yet this week')).toBeVisible();
  await expect(phone.role('group', 'This week: 0.0 km')).toBeVisible();
  await expect(phone.role('group', 'All time: 5.2 km')).toBeVisible();

  await phone.openTab('Past weeks');
  await phone.tap(/5\.2 km · 1 runner/);
  await expect(phone.page).toHaveURL(new RegExp(station.thisWeek.weekKey));
  await expect(phone.button('1. You, 5.2 km, 1 run')).toBeVisible();
});

test('check 4: founding is blocked 250 m from a station, which is shown, and works farther off', async ({
  server,
  openPhone,
}) => {
  await foundStation(await server.signUp('Jon Beck'), 'Städtle Corner', DEMO_HOME);
  const mia = await server.signUp('Mia Kaiser');
  const phone = await openPhone({ runner: mia, position: south(250) });
  await expect(phone.button(/^Städtle Corner is 250 m away/)).toBeVisible();

  await phone.go('/stations/found');
  await expect(phone.role('alert')).toContainText('Städtle Corner is 250 m away');
  await expect(phone.role('img', 'Städtle Corner')).toBeInViewport();
  await expect(phone.button('Found station')).toBeHidden();
  await phone.tap('Go to this station');
  await expect(phone.text('founded by Jon Beck')).toBeVisible();
  await phone.tap('Start run here');
  await expect(phone.role('dialog')).toContainText('Städtle Corner is 250 m away');
  await phone.answerDialog('Cancel');
  await phone.tap('Back');

  await walkTo(phone, south(500));
  await phone.tap(/^No station nearby – found one/);
  await expect(phone.role('textbox', 'Station name')).toHaveValue('Vaduz');
  await phone.role('img', 'Your station’s pin').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(360, 420, { steps: 4 });
  await phone.page.mouse.up();
  await phone.type('Station name', 'Ca');
  await phone.tap('Found station');
  await expect(phone.text('The name needs at least 3 characters.')).toBeVisible();
  await phone.tap('Back');
  await phone.answerDialog('Keep editing');
  await phone.type('Station name', 'Catedral Steps');
  await phone.tap('Found station');

  await phone.tap('Rename station');
  await phone.type('Station name', 'Cathedral Steps');
  await phone.tap('Save name');
  await expect(phone.role('heading', 'Cathedral Steps')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^Checks in at Cathedral Steps/)).toBeVisible();
  const { stations } = await mia.call(stationsApi.nearby, {
    query: { near: toPositionParam(south(500)) },
  });
  expect(metersBetween(stations[0], south(500))).toBeCloseTo(30, 0);
});

test('an open map and board follow other runners’ saves, also across a dropped connection', async ({
  server,
  openPhone,
}) => {
  skipToMidweek(server);
  const [mia, jon, ada] = await Promise.all(
    ['Mia Kaiser', 'Jon Beck', 'Ada Ritter'].map((name) => server.signUp(name)),
  );
  const from = await foundStation(jon, 'Städtle Corner', DEMO_HOME);
  const phone = await openPhone({ runner: mia, position: south(80) });
  await expect(phone.button('Städtle Corner, 0 runners this week')).toBeVisible();

  await saveRun(server, jon, { from, distanceM: 2000 });
  await phone.tap('Städtle Corner, 1 runner this week');
  await expect(phone.button('1. Jon Beck, 2.0 km, 1 run')).toBeVisible();

  const adasPhone = await openPhone({ runner: ada, position: from });
  await startRun(adasPhone);
  await run(adasPhone, 3000);
  await finishRun(adasPhone);
  await saveFinishedRun(adasPhone, 'Private');
  await expect(phone.role('group', '1. Private runner, 3.0 km')).toBeVisible();

  await phone.page.evaluate(() => void preview.services.realtime.socket.disconnect());
  await saveRun(server, jon, { from, distanceM: 2000 });
  await phone.page.evaluate(() => void preview.services.realtime.socket.connect());
  await expect(phone.button('1. Jon Beck, 4.0 km, 2 runs')).toBeVisible();
  await saveRun(server, jon, { from, distanceM: 1000 });
  await expect(phone.role('group', 'This week: 8.0 km')).toBeVisible();

  await phone.tap('1. Jon Beck, 5.0 km, 3 runs');
  await expect(phone.page).toHaveURL(`/runners/${jon.id}`);
});

test('offline, the map shows the saved stations under a banner, and they check a run in', async ({
  server,
  openPhone,
}) => {
  const mia = await server.signUp('Mia Kaiser');
  await foundStation(mia, 'Städtle Corner', DEMO_HOME);
  await foundStation(mia, 'Rhine Bridge', south(2000));
  const phone = await openPhone({ runner: mia, position: south(80) });
  await expect(phone.text('80 m away · GPS ready')).toBeVisible();

  await phone.setOnline(false);
  await phone.restart();
  await expect(phone.text('You’re offline')).toBeVisible();
  await expect(phone.button(/^Städtle Corner, /)).toBeInViewport();

  await walkTo(phone, south(9000));
  await expect(phone.text('No stations saved for here')).toBeVisible();
  await walkTo(phone, south(2050));
  await expect(phone.button(/^Checks in at Rhine Bridge/)).toBeVisible();
  await startRun(phone);
  await expect(phone.text('Rhine Bridge')).toBeVisible();
});
