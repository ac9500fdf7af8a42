import { ApiError } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { commentOn } from '../../dev/testing/reactions';
import { foundStation } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { capture } from '../support/capture';
import { finishRun, startRun } from '../support/running';
import { expect, test } from '../support/test';

async function visit(phone, path, awaited, name) {
  await phone.go(path);
  await phone.text(awaited).scrollIntoViewIfNeeded();
  await capture(phone, name);
}

test('a list that loads, and then fails', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick') });
  const failure = new ApiError('unavailable', 'Lamppost is busy. Please try again in a moment.');
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await phone.page.route(`${server.url}/feed*`, async (route) => {
    await failing;
    await route.fulfill({ status: failure.status, json: failure.toBody() });
  });
  await phone.openTab('Feed');
  await capture(phone, 'feed-loading');
  fail();
  await expect(phone.button('Try again')).toBeVisible();
  await capture(phone, 'feed-failed');
});

test('what a newcomer has not filled yet', async ({ server, openPhone }) => {
  const runner = await server.signUp('Nora Frick');
  const station = await foundStation(runner, 'Städtle Corner', DEMO_HOME);
  const phone = await openPhone({ runner, path: `/stations/${station.id}` });
  await phone.openTab('Past weeks');
  await capture(phone, 'station-no-past-weeks');
  await visit(phone, '/runners/requests', 'Nobody is waiting', 'requests-empty');
  await visit(phone, '/settings/blocked', 'Nobody is blocked', 'settings-blocked-empty');
  await visit(phone, '/settings/data', 'In one zip', 'export');
  await visit(phone, '/settings/discovery/verify?kind=email', 'Add an e-mail', 'identifier-add');

  await phone.page.evaluate(() => preview.gps.setAccess('blocked'));
  await phone.restart();
  await visit(phone, '/stations/found', 'Running is locked', 'found-station-locked');
});

test('an open run, and the questions before a run is lost', async ({ server, openPhone }) => {
  const runner = await server.signUp('Nora Frick');
  const phone = await openPhone({ runner });
  await startRun(phone);
  await phone.tap('Back');
  await expect(phone.text('You have a run open')).toBeVisible();
  await capture(phone, 'map-open-run');
  await phone.go('/live-run');
  await finishRun(phone);
  await capture(phone, 'run-summary-empty');
  await phone.tap('Discard');
  await capture(phone, 'run-discard');
  await phone.answerDialog('Discard run');
  await expect(phone.button('Start run')).toBeVisible();

  const run = await saveRun(server, runner);
  await commentOn(runner, run, 'Felt good today.');
  await phone.go(`/runs/${run.id}`);
  await phone.tap('Comment options');
  await capture(phone, 'run-comment-menu');
  await phone.answerDialog('Cancel');
  await phone.tap('Run options');
  await phone.answerDialog('Delete run');
  await capture(phone, 'run-delete');
});
