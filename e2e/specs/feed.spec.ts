import { decodeRoute, followingApi, metersBetween, movedBy, runsApi } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { commentOn } from '../../dev/testing/reactions';
import { foundStation, stationSeenBy } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { expect, test } from '../support/test';

async function noraFollowsMia(server) {
  const [nora, mia] = await Promise.all([server.signUp('Nora Frick'), server.signUp('Mia Kaiser')]);
  await nora.call(followingApi.follow, { body: { runnerId: mia.id } });
  return { nora, mia };
}

test('check 7: another runner sees a route that starts and ends about 200 m from the real ends', async ({
  server,
  openPhone,
}) => {
  const { nora, mia } = await noraFollowsMia(server);
  const run = await saveRun(server, mia, { distanceM: 5000 });
  const [noras, mias] = await Promise.all([
    openPhone({ runner: nora, path: '/feed' }),
    openPhone({ runner: mia, path: '/settings' }),
  ]);

  async function expectCutsAt(trimM) {
    const answer = noras.page.waitForResponse(
      (response) =>
        response.url() === `${server.url}/runs/${run.id}` && response.request().method() === 'GET',
    );
    await noras.tap(/^Morning run/);
    const { own, routePublic } = await (await answer).json();
    const points = decodeRoute(routePublic).flat();
    expect(own).toBeNull();
    for (const cutM of [
      metersBetween(DEMO_HOME, points[0]),
      metersBetween(movedBy(DEMO_HOME, 0, 5000), points.at(-1)),
    ]) {
      expect(cutM).toBeGreaterThan(trimM - 2);
      expect(cutM).toBeLessThan(trimM * 1.25 + 2);
    }
    await expect(noras.role('group', 'Map of the route')).toBeVisible();
    await expect(noras.text('The start and end are hidden.')).toBeVisible();
    await expect(noras.role('group', 'Distance: 5.00 km')).toBeVisible();
    await noras.tap('Back');
  }

  await expectCutsAt(200);
  const saved = mias.page.waitForResponse((response) => response.request().method() === 'PUT');
  await mias.role('tab', '500 m').click();
  await saved;
  await server.jobsDone();
  await expectCutsAt(500);
});

test('check 10: a cheer and a comment raise the counts by 1 for both runners', async ({
  server,
  openPhone,
}) => {
  const { nora, mia } = await noraFollowsMia(server);
  await saveRun(server, mia);
  const [noras, mias] = await Promise.all(
    [nora, mia].map((runner) => openPhone({ runner, path: '/feed' })),
  );
  await expect(mias.button('Cheer, 0 cheers')).toBeVisible();

  // Three taps show on both screens before the server has heard of the first.
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await noras.page.route('**/cheer', (route) => held.then(() => route.continue()));
  for (const label of ['Cheer, 0 cheers', 'Cheered, 1 cheer', 'Cheer, 0 cheers'])
    await noras.tap(label);
  await noras.tap('0 comments');
  await expect(noras.button('Cheered')).toBeVisible();
  await expect(noras.text('No comments yet.')).toBeInViewport();
  letThrough();

  await noras.type('Comment', '🏃'.repeat(501));
  await expect(noras.text('501 / 500')).toBeVisible();
  await noras.tap('Send');
  await expect(noras.role('alert')).toHaveText('A comment can have at most 500 characters.');

  // The comment arrives, but its answer is lost.
  const words = '<b>100%</b> جري رائع 🎉';
  await noras.page.route('**/comments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await noras.type('Comment', words);
  await noras.tap('Send');
  await expect(noras.role('alert')).toContainText('Can’t reach Lamppost');
  await noras.tap('Back');
  await noras.answerDialog('Keep editing');
  await expect(noras.role('textbox', 'Comment')).toHaveValue(words);
  await noras.tap('Send');
  await expect(noras.role('textbox', 'Comment')).toHaveValue('');
  await expect(noras.role('article', 'Comment by Nora Frick')).toBeInViewport();
  await expect(noras.text('1 cheer · 1 comment')).toBeVisible();
  await noras.tap('Back');
  await expect(noras.button('Cheered, 1 cheer')).toBeVisible();
  await expect(noras.button('1 comment')).toBeVisible();

  await mias.openTab('Friends');
  await mias.openTab('Feed');
  await expect(mias.button('Cheer, 1 cheer')).toBeVisible();
  await mias.tap('1 comment');
  await expect(mias.text(words)).toBeInViewport();
  await mias.tap('Comment options');
  await mias.answerDialog('Delete comment');
  await expect(mias.text('1 cheer · 0 comments')).toBeVisible();
});

test('the owner reads a run’s comments, edits it and deletes it', async ({ server, openPhone }) => {
  const { nora, mia } = await noraFollowsMia(server);
  const station = await foundStation(mia, 'Städtle Corner', DEMO_HOME);
  const run = await saveRun(server, mia, { distanceM: 3400 });
  for (let number = 1; number <= 21; number++) await commentOn(nora, run, `Lap ${number}.`);
  const phone = await openPhone({ runner: mia, path: '/feed' });

  await phone.tap(/^Morning run/);
  await expect(phone.text('Checked in and added 3.40 km')).toBeVisible();
  await expect(phone.role('rowheader')).toHaveText(['1', '2', '3', /0\.40\s*Partial/]);
  await commentOn(nora, run, 'Well done!');
  await phone.tap('View');
  await expect(phone.text('Well done!')).toBeInViewport();
  await phone.tap('Show earlier comments');
  await expect(phone.role('article').first()).toContainText('Lap 1.');

  await phone.tap('Run options');
  await phone.answerDialog('Edit run');
  await phone.type('Title', ' ');
  await phone.tap('Save');
  await expect(phone.role('alert')).toHaveText('The title cannot be empty.');
  await phone.type('Title', ' <i>Hills</i>  & 100% ');
  await phone.role('radio', /^Private/).click();
  await phone.tap('Save');
  await expect(phone.role('heading', '<i>Hills</i> & 100%')).toBeVisible();
  await expect(nora.call(runsApi.detail, { params: { id: run.id } })).rejects.toThrow(
    'isn’t available',
  );

  await phone.type('Comment', 'Half a thought');
  await phone.tap('Run options');
  await phone.answerDialog('Delete run');
  await phone.answerDialog('Delete for good');
  await expect(phone.text('Follow runners or run at a station')).toBeVisible();
  expect((await stationSeenBy(mia, station)).totalDistanceM).toBe(0);
  await phone.tap('Find friends');
  await expect(phone.page).toHaveURL(/\/friends$/);
});

test('the feed mutes, pages to its end, and stays readable offline', async ({
  server,
  openPhone,
}) => {
  const { nora, mia } = await noraFollowsMia(server);
  for (let number = 1; number <= 23; number++)
    await saveRun(server, mia, { title: `Run ${number}`, distanceM: 300 });
  const phone = await openPhone({ runner: nora, path: '/feed' });

  await phone.button('Run options').first().click();
  await phone.answerDialog('Mute runner');
  await expect(phone.text('Follow runners or run at a station')).toBeVisible();
  await phone.tap('Undo');

  await phone.role('article', 'Run 1').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.role('article', 'Run 23')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await phone.page.waitForFunction(() => Object.values(localStorage).join().includes('Run 1'));
  await phone.page.route(`${server.url}/feed*`, (route) => route.abort());
  await phone.restart();
  await phone.setOnline(false);
  await expect(phone.text('You’re offline. This may be out of date.')).toBeVisible();

  const cheer = phone.role('article', 'Run 1').getByRole('button', { name: /^Cheer/ });
  await cheer.click();
  await expect(phone.text('Can’t reach Lamppost')).toBeVisible();
  await expect(cheer).toHaveAccessibleName('Cheer, 0 cheers');
});
