import { mediaApi, movedBy } from '@lamppost/core';
import { revokeModerator } from '@lamppost/server/moderation/commands';
import sharp from 'sharp';
import { DEMO_HOME, DEMO_NAMES, MODERATOR_EMAIL } from '../../dev/demo/people';
import { appointModerator, report } from '../../dev/testing/moderation';
import { commentOn } from '../../dev/testing/reactions';
import { foundStation } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { capture, DESKTOP } from '../support/capture';
import { askForCode, caseCard, expect, press, signInToConsole, test } from '../support/website';

const TALL = [{ width: 1200, height: 1700 }];

async function fillQueue(server) {
  const [mia, sam, ...others] = await Promise.all(
    ['Mia Kaiser', 'Sam Lee', ...DEMO_NAMES.slice(-7, -1)].map((name) => server.signUp(name)),
  );
  const station = await foundStation(mia, 'Städtle Corner', DEMO_HOME);
  const run = await saveRun(server, mia, { distanceM: 3400, laps: 1, paceSPerKm: 165 });
  await commentOn(others[0], run, 'What a pace! 🔥');
  const advert = await commentOn(sam, run, 'Cheap running shoes, <b>70% off</b> today only!!!');
  const photo = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  await sam.call(mediaApi.upload, {
    query: { kind: 'avatar' },
    body: await photo.png().toBuffer(),
  });

  await report(
    others[5],
    'run',
    run,
    'I saw her on a scooter for most of this, right past the post office.',
  );
  await report(others[1], 'run', run, 'Not done on foot');
  for (const runner of others) await report(runner, 'comment', advert);
  await report(others[2], 'station', station, 'An unsafe place to run');
  await report(mia, 'runner', sam, 'هذا الحساب ينشر إعلانات');
  return others[0];
}

test('reporting in the app', async ({ server, openPhone }) => {
  const [runner, sam] = await Promise.all([server.signUp('Nora Frick'), server.signUp('Sam Lee')]);
  const phone = await openPhone({ runner, path: `/report?type=runner&id=${sam.id}` });
  await phone.role('radio', 'Spam or advertising').click();
  await capture(phone, 'report');

  await phone.role('radio', 'Something else').click();
  await phone.type('Your reason', 'He keeps posting the same ad under all of my runs.');
  await phone.setOnline(false);
  await phone.tap('Send report');
  await capture(phone, 'report-offline');

  await phone.setOnline(true);
  await phone.tap('Send report');
  await expect(phone.button('Done')).toBeVisible();
  await capture(phone, 'report-sent');
});

test('the console', async ({ server, site: page }) => {
  const shoot = (name, sizes = DESKTOP) => capture({ page }, `console-${name}`, sizes);
  await appointModerator(server, MODERATOR_EMAIL);
  await page.goto('/console/');
  await shoot('sign-in');
  await askForCode(page, MODERATOR_EMAIL);
  await press(page, 'Sign in');
  await shoot('code');
  await signInToConsole(page, server, MODERATOR_EMAIL);
  await expect(page.getByText('All clear')).toBeVisible();
  await shoot('empty');

  const founder = await fillQueue(server);
  // The server draws each scheme's tiles when they are first asked for.
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.reload({ waitUntil: 'networkidle' });
  }
  await shoot('queue', TALL);
  await capture({ page }, 'console-queue-narrow');

  await press(caseCard(page, 'station'), 'Hide');
  await shoot('hide');
  await press(page.getByRole('dialog'), 'Hide');
  await expect(caseCard(page, 'station')).toHaveCount(0);
  await press(caseCard(page, 'comment'), 'Dismiss');
  await foundStation(founder, 'Post Office', movedBy(DEMO_HOME, 0, 120));
  await press(page, 'Hidden');
  await press(page, 'Restore');
  await expect(page.getByText('Post Office is 120 m away')).toBeVisible();
  await shoot('restore-refused');

  await page.route('**/moderation/log', (route) => route.abort(), { times: 1 });
  await page.goto('/console/log/');
  await shoot('offline');
  await press(page, 'Try again');
  await shoot('log');

  await revokeModerator.run(server.ctx, MODERATOR_EMAIL);
  await page.reload();
  await expect(page.getByText('no longer a moderator')).toBeVisible();
  await shoot('revoked');
});
