import { foundStation } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { capture } from '../support/capture';
import { darkTilesKept } from '../support/map';
import { expect, test } from '../support/test';

const VADUZ = { lat: 47.141, lon: 9.521 };

test('the street map', async ({ server, openPhone }) => {
  const runner = await server.signUp('Mia Kaiser');
  await foundStation(runner, 'Städtle Corner', VADUZ);
  const run = await saveRun(server, runner, { from: VADUZ, distanceM: 3000, visibility: 'public' });
  const phone = await openPhone({ runner, position: { lat: 47.142, lon: 9.519 } });
  await darkTilesKept(phone, 20);
  await phone.setOnline(false);
  await capture(phone, 'street-map-offline');

  await phone.setOnline(true);
  await phone.go(`/runs/${run.id}`);
  await expect(phone.text(/^Splits$/i)).toBeVisible();
  await capture(phone, 'street-map-route');
});
