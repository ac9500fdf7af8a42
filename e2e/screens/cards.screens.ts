import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { clipOf } from '../../dev/testing/clips';
import { drawPng } from '../../dev/testing/pictures';
import { saveRun } from '../../dev/testing/tracks';
import { DEMO_HOME } from '../../dev/demo/people';
import { REPOSITORY } from '../../dev/tools';
import { capture } from '../support/capture';
import { dragStats, pick, shareWith } from '../support/cards';
import { finishRun, run, startRun } from '../support/running';
import { expect, test } from '../support/test';

const valley = await drawPng(
  1200,
  1600,
  `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5B9BD8"/><stop offset=".55" stop-color="#FFF0DA"/></linearGradient>
  <rect width="1200" height="1600" fill="url(#sky)"/><circle cx="880" cy="520" r="110" fill="white"/>
  <path d="M0 760 260 470 470 700 640 560 960 860 1200 690V1600H0Z" fill="#8FA3C4"/>
  <path d="M0 980Q360 800 700 980T1200 940V1600H0Z" fill="#6F9E63"/>
  <path d="M660 970Q500 1150 760 1280T520 1600H1040Q1140 1300 800 1190T690 970Z" fill="#E9DCC3"/>`,
);

async function exportAs(phone, name) {
  const { file } = await shareWith(phone, 'Share');
  await writeFile(path.join(REPOSITORY, 'screens', name), file);
}

test('the card editor, and the cards that it exports', async ({ server, openPhone }) => {
  const runner = await server.signUp('Nora Frick');
  const title = 'The long way around, with the whole crew from Schaan';
  const { id } = await saveRun(server, runner, {
    title,
    distanceM: 42_195,
    paceSPerKm: 610,
    laps: 1,
  });
  const phone = await openPhone({ runner, path: `/runs/${id}` });
  await expect(phone.button('Run card')).toBeVisible();
  await capture(phone, 'card-entry');
  await phone.tap('Run card');
  await expect(phone.button('Choose a photo or video')).toBeVisible();
  await capture(phone, 'card-empty');

  await pick(phone, 'Library', valley);
  for (const layout of ['Bold', 'Strip']) {
    await phone.role('tab', layout).click();
    await exportAs(phone, `card-exported-${layout.toLowerCase()}.png`);
  }
  await capture(phone, 'card-photo');

  await phone.role('tab', 'Ticket').click();
  await dragStats(phone, 300, -60);
  await pick(phone, 'Library', await clipOf(valley), 'video/mp4');
  await phone.setOnline(false);
  await phone.tap('Share');
  await expect(phone.role('alert')).toBeVisible();
  await capture(phone, 'card-video-offline');
  await phone.setOnline(true);
  await phone.page.route('**/cards/video*', () => undefined, { times: 1 });
  await phone.tap('Share');
  await expect(phone.button('Cancel')).toBeVisible();
  await capture(phone, 'card-video-sending');
  await phone.tap('Cancel');
  await exportAs(phone, 'card-exported-ticket.mp4');

  await expect(phone.button('Share again')).toHaveCount(3);
  await phone.text(/^Only you see these/).scrollIntoViewIfNeeded();
  await capture(phone, 'card-stored');
});

test('a card of a run that has not uploaded', async ({ server, openPhone }) => {
  const phone = await openPhone({ runner: await server.signUp('Nora Frick'), position: DEMO_HOME });
  await startRun(phone);
  await phone.setOnline(false);
  await run(phone, 1200);
  await finishRun(phone);
  await phone.role('radio', /^Public/).click();
  await capture(phone, 'card-after-run');
  await phone.tap('Save and make a card');
  await pick(
    phone,
    'Take a photo',
    await drawPng(800, 600, '<rect width="800" height="600" fill="snow"/>'),
  );
  await capture(phone, 'card-pending-in-snow');
  await phone.tap('Back');
  await expect(phone.button('Run card')).toBeVisible();
  await capture(phone, 'card-pending-entry');
});
