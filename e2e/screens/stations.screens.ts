import { randomUUID } from 'node:crypto';
import { DAY_MS, movedBy } from '@lamppost/core';
import { DEMO_HOME, DEMO_NAMES } from '../../dev/demo/people';
import { foundStation, skipToMidweek } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { capture } from '../support/capture';
import { expect, test } from '../support/test';

const at = (eastM, northM) => movedBy(DEMO_HOME, eastM, northM);
const walkTo = (phone, position) => phone.page.evaluate((to) => preview.gps.moveTo(to), position);

async function fillTown(server) {
  skipToMidweek(server);
  const names = ['Maximiliane von Hohenschwangau', ...DEMO_NAMES];
  const runners = await Promise.all(names.map((name) => server.signUp(name)));
  const me = runners.at(-1);
  const busy = await foundStation(runners[1], 'Städtle Corner', at(50, -62));
  const quiet = await foundStation(runners[2], 'Red House', at(-230, 380));
  const dark = await foundStation(me, 'The Old Wooden Bridge Across the Rhine', at(-300, -380));
  await Promise.all(
    runners.map(async (runner, n) => {
      const visibility = n === 2 ? 'private' : 'public';
      await saveRun(server, runner, { from: busy, distanceM: 11_000 - n * 300, visibility });
      if (n % 8 === 1) await saveRun(server, runner, { from: quiet });
      if (n < 5 || runner === me) {
        const endedAt = server.clock.now() - 7 * DAY_MS;
        await saveRun(server, runner, { from: busy, distanceM: 3000 + (n % 7) * 650, endedAt });
      }
    }),
  );
  return { me, busy, dark };
}

test('the map', async ({ server, openPhone }) => {
  const { me } = await fillTown(server);
  const phone = await openPhone({ runner: me, position: DEMO_HOME });
  await expect(phone.button(/^Checks in at/)).toBeVisible();
  await capture(phone, 'map');

  await walkTo(phone, at(-300, -160));
  await phone.setOnline(false);
  await capture(phone, 'map-offline');
  await phone.setOnline(true);
  await walkTo(phone, at(-480, 40));
  await capture(phone, 'map-no-station');

  await phone.page.evaluate(() => preview.gps.setAccess('denied'));
  await phone.page.evaluate((id) => preview.services.storage.remove(id, 'stations'), me.id);
  await phone.restart();
  await expect(phone.text('Running is locked')).toBeVisible();
  await capture(phone, 'map-locked');
});

test('a station', async ({ server, openPhone }) => {
  const { me, busy, dark } = await fillTown(server);
  const phone = await openPhone({ runner: me, position: at(0, 400), path: `/stations/${busy.id}` });
  await expect(phone.role('region', 'Your place')).toBeVisible();
  await capture(phone, 'station');

  await phone.button(/^2\. /).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.role('region', 'Your place')).toBeHidden({ timeout: 500 });
  }).toPass();
  await expect(phone.button(/\. You, /)).toBeInViewport();
  await phone.page.mouse.wheel(0, -9000);

  await phone.openTab('Past weeks');
  await capture(phone, 'station-past-weeks');
  await phone.tap(/6 runners/);
  await capture(phone, 'station-past-board');

  await phone.setOnline(false);
  await phone.go(`/stations/${dark.id}`);
  await capture(phone, 'station-offline');
  await phone.setOnline(true);
  await expect(phone.text('No runs yet this week')).toBeVisible();
  await capture(phone, 'station-empty');
  await phone.tap('Start run here');
  await capture(phone, 'station-from-afar');
  await phone.answerDialog('Cancel');
  await phone.tap('Rename station');
  await capture(phone, 'station-rename');
  await phone.go(`/stations/${randomUUID()}`);
  await capture(phone, 'station-gone');
});

test('founding a station', async ({ server, openPhone }) => {
  const me = await server.signUp('Nora Frick');
  await foundStation(me, 'Städtle Corner', DEMO_HOME);
  const phone = await openPhone({ runner: me, position: at(-230, 380), path: '/stations/found' });
  await expect(phone.role('textbox', 'Station name')).toHaveValue('Vaduz');
  await capture(phone, 'found-station');
  await walkTo(phone, at(-150, 200));
  await expect(phone.button('Go to this station')).toBeVisible();
  await capture(phone, 'found-station-blocked');

  await phone.page.evaluate(() => preview.gps.setSignal('weak'));
  await phone.restart();
  await expect(phone.text('Finding your exact spot…')).toBeVisible();
  await capture(phone, 'found-station-weak-gps');
});
