import { DAY_MS, followingApi, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { cheerOn, commentOn } from '../../dev/testing/reactions';
import { foundStation } from '../../dev/testing/stations';
import { saveRun, steadyTrack } from '../../dev/testing/tracks';
import { capture } from '../support/capture';
import { expect, test } from '../support/test';

const WHOLE_LENGTH = [390, 320].map((width) => ({ width, height: 2500 }));

/** Hills, a changing pace, steps, and a heart rate sensor that is lost for a while. */
function livelyTrack(startedAt) {
  const track = steadyTrack(startedAt, { distanceM: 5400, laps: 1 });
  const wave = (index, count) => Math.sin((Math.PI * count * index) / (track.fixes.length - 1));
  const fixes = track.fixes.map((fix, index) => ({
    ...fix,
    t: fix.t + Math.round(5000 * wave(index, 7)),
    altM: 470 + 18 * wave(index, 3),
  }));
  const heartRate = fixes.map(({ t }, index) => ({
    t,
    bpm: Math.round(150 + 12 * wave(index, 5)),
  }));
  heartRate.splice(150, 40);
  const steps = fixes.map(({ t }, index) => ({ t, total: 14 * index }));
  return { ...track, fixes, heartRate, steps };
}

test('the feed and someone else’s run', async ({ server, openPhone }) => {
  const names = ['Nora Frick', 'Mia Kaiser', 'Maximiliane Batliner-Hohenberg'];
  const [nora, mia, maxi] = await Promise.all(names.map((name) => server.signUp(name)));
  const phone = await openPhone({ runner: nora, path: '/feed' });
  await expect(phone.button('Find friends')).toBeVisible();
  await capture(phone, 'feed-empty');

  const now = server.clock.now();
  await foundStation(mia, 'Städtle Corner', DEMO_HOME);
  for (const { id } of [mia, maxi])
    await nora.call(followingApi.follow, { body: { runnerId: id } });
  const run = await saveRun(server, mia, { track: livelyTrack(now - HOUR_MS) });
  const title = 'The long way around, with the whole crew from Schaan';
  await saveRun(server, maxi, {
    title,
    distanceM: 42_195,
    paceSPerKm: 610,
    laps: 1,
    endedAt: now - DAY_MS,
  });
  await Promise.all([cheerOn(nora, run), cheerOn(maxi, run)]);
  await commentOn(maxi, run, 'Nice loop! Mind if I join you next time? 🙌');
  server.clock.advance(12 * MINUTE_MS);
  await commentOn(mia, run, 'أهلا وسهلا، في أي وقت!');
  await phone.restart();
  await expect(phone.button('2 comments')).toBeVisible();
  await capture(phone, 'feed');

  await phone.button('Run options').first().click();
  await capture(phone, 'feed-menu');
  await phone.answerDialog('Cancel');

  await phone.tap('Cheered, 2 cheers');
  await phone.tap(/^Morning run/);
  await expect(phone.role('table', 'Splits')).toBeVisible();
  await capture(phone, 'run-detail', WHOLE_LENGTH);

  await phone.type('Comment', 'Strong finish!');
  await phone.tap('Send');
  await expect(phone.role('textbox', 'Comment')).toHaveValue('');
  await phone.setOnline(false);
  await phone.type('Comment', 'Same time on Thursday? I’ll bring Jon along.');
  await phone.tap('Send');
  await capture(phone, 'run-comment-failed');

  await phone.tap('Back');
  await phone.answerDialog('Discard');
  await expect(phone.button('Retry')).toBeVisible();
  await capture(phone, 'feed-offline');
});

test('one’s own runs', async ({ server, openPhone }) => {
  const nora = await server.signUp('Nora Frick');
  for (const [week, distanceM] of [8200, 21_100, 12_400, 0, 15_000, 6100].entries()) {
    const endedAt = server.clock.now() - week * 7 * DAY_MS;
    if (distanceM > 0)
      await saveRun(server, nora, { distanceM, laps: 1, endedAt, visibility: 'followers' });
  }
  const hidden = await saveRun(server, nora, {
    distanceM: 400,
    laps: 1,
    title: 'Around the block',
  });
  await server.query('update runs set hidden = true where id = $1', [hidden.id]);

  const phone = await openPhone({ runner: nora, path: `/runs/${hidden.id}` });
  await expect(phone.text('A moderator hid this run')).toBeVisible();
  await capture(phone, 'run-detail-hidden');
  await phone.tap('Run options');
  await phone.answerDialog('Edit run');
  await capture(phone, 'run-edit');

  await phone.go(`/runs/${nora.id}`);
  await expect(phone.text('This run isn’t available.')).toBeVisible();
  await capture(phone, 'run-gone');

  await phone.go('/settings');
  await phone.text('That stops a glance').scrollIntoViewIfNeeded();
  await capture(phone, 'privacy-zone');

  await phone.go('/profile');
  await phone.text('Weekly totals').scrollIntoViewIfNeeded();
  await capture(phone, 'weekly-totals');
});
