import { cardsApi } from '@lamppost/core';
import { DEMO_HOME } from '../../dev/demo/people';
import { clipOf, firstFrameOf, skipsVideoTests } from '../../dev/testing/clips';
import { colorDistance, pixelsOf, quartered, QUARTERS } from '../../dev/testing/pictures';
import { saveRun } from '../../dev/testing/tracks';
import { dragStats, pick, shareWith, statsBox } from '../support/cards';
import { readDigits } from '../support/readDigits';
import { finishRun, run, startRun } from '../support/running';
import { expect, test } from '../support/test';

const LAMP = [255, 178, 36];
const FIVE_K = { distanceM: 5200, paceSPerKm: 310, laps: 1 };
const photo = await quartered(400, 300);

/** The card shows the photo, and the ticket where the preview has it. Returns the ticket's figures. */
async function readTicket(phone, card) {
  expect([card.width, card.height]).toEqual([1080, 1350]);
  const corners = [card.at(5, 5), card.at(1075, 5), card.at(5, 1345), card.at(1075, 1345)];
  corners.forEach((color, index) => expect(colorDistance(color, QUARTERS[index])).toBeLessThan(7));

  const plate = card.find(LAMP);
  for (const [side, shown] of Object.entries(await statsBox(phone))) {
    expect(Math.abs(plate[side] - shown), side).toBeLessThan(8);
  }
  const { left, top, right, bottom } = plate;
  return readDigits(card, {
    left: left + 20,
    top: top + 20,
    right: right - 20,
    bottom: bottom - 20,
  });
}

test('check 12: the share sheet receives a PNG with distance, time and pace over the photo', async ({
  server,
  openPhone,
}) => {
  const runner = await server.signUp('Nora');
  const { id } = await saveRun(server, runner, FIVE_K);
  const phone = await openPhone({ runner, path: `/runs/${id}` });
  await phone.tap('Run card');
  await pick(phone, 'Library', Buffer.from('not a photo'));
  await expect(phone.text('This photo can’t be opened. Pick another.')).toBeVisible();
  await pick(phone, 'Library', photo);
  await phone.role('tab', 'Ticket').click();
  const before = await statsBox(phone);
  await dragStats(phone, 330, -70);
  expect(await statsBox(phone)).toMatchObject({
    right: expect.closeTo(1080 - before.left, 0),
    top: expect.closeTo(before.top - (70 * 1080) / 350, -1),
  });

  const { file, mimeType } = await shareWith(phone, 'Share');
  expect([mimeType, file.toString('latin1', 1, 4)]).toEqual(['image/png', 'PNG']);
  expect(await readTicket(phone, await pixelsOf(file))).toEqual(['520', '2652', '510']);

  await phone.tap('Save to photos');
  await expect(phone.text('Saved to your photos')).toBeVisible();
  const again = await shareWith(phone, 'Share again');
  expect(await readTicket(phone, await pixelsOf(again.file))).toEqual(['520', '2652', '510']);
  await phone.tap('Delete card');
  await phone.answerDialog('Delete card');
  await expect(phone.button('Share again')).toBeHidden();
  expect(await runner.call(cardsApi.ofRun, { params: { id } })).toEqual({ cards: [] });
});

test('a card draws only the masked route, and only of one’s own run', async ({
  server,
  openPhone,
}) => {
  const [nora, mia] = await Promise.all([server.signUp('Nora'), server.signUp('Mia')]);
  const short = await saveRun(server, nora, { distanceM: 550 });
  expect(short.own.route).not.toEqual([]);
  const phone = await openPhone({ runner: nora, path: `/runs/${short.id}/card` });
  await expect(phone.text(/No route is shown/)).toBeVisible();
  await expect(phone.role('figure').locator('svg'), 'the signature alone').toHaveCount(1);

  await phone.go(`/runs/${(await saveRun(server, mia)).id}/card`);
  await expect(phone.text('This run isn’t available.')).toBeVisible();
});

test('offline, a card follows Save, and is stored with its run once both have uploaded', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ runner: await server.signUp('Nora'), position: DEMO_HOME });
  await startRun(phone);
  await phone.setOnline(false);
  await run(phone, 900);
  await finishRun(phone);
  await phone.role('radio', /^Private/).click();
  await phone.tap('Save and make a card');
  await expect(phone.text(/The route shows once the run uploads/)).toBeVisible();
  await pick(phone, 'Take a photo', photo);
  expect((await pixelsOf((await shareWith(phone, 'Share')).file)).width).toBe(1080);

  await phone.tap('Back');
  await phone.tap('Run card');
  await pick(phone, 'Library', photo);
  await phone.setOnline(true);
  await expect(phone.button('Share again')).toBeVisible();
  await expect(phone.text(/Start and end stay hidden/)).toBeVisible();
  await expect(phone.button('Share'), 'the picked photo outlasts the upload').toBeEnabled();
});

test('a video card looks like its preview', async ({ server, openPhone }) => {
  test.skip(skipsVideoTests, 'ffmpeg is not installed');
  const runner = await server.signUp('Nora');
  const { id } = await saveRun(server, runner, FIVE_K);
  const phone = await openPhone({ runner, path: `/runs/${id}/card` });
  await pick(
    phone,
    'Choose a photo or video',
    await clipOf(photo, '-an -s 32x24 -f webm', 42),
    'video/webm',
  );
  await expect(phone.text(/This video is 0:42 long/)).toBeVisible();

  await pick(phone, 'Record a video', await clipOf(photo), 'video/mp4');
  await phone.role('tab', 'Ticket').click();
  await dragStats(phone, 90, -50);
  const { file, mimeType } = await shareWith(phone, 'Share');
  expect(mimeType).toBe('video/mp4');
  expect(await readTicket(phone, await firstFrameOf(file))).toEqual(['520', '2652', '510']);
  await expect(phone.button('Share again')).toBeVisible();
});

test('where the server has no ffmpeg, the editor offers photos only', async ({
  server,
  openPhone,
}) => {
  const runner = await server.signUp('Nora');
  const { id } = await saveRun(server, runner);
  const phone = await openPhone({ runner, path: `/runs/${id}` });
  await phone.page.route('**/about', async (route) => {
    const response = await route.fetch();
    const about = await response.json();
    await route.fulfill({
      response,
      json: { ...about, offers: { ...about.offers, videoCards: false } },
    });
  });
  await Promise.all([phone.page.waitForResponse('**/about'), phone.tap('Run card')]);

  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a photo'),
  ]);
  expect(await chooser.element().getAttribute('accept')).toBe('image/*');
  await expect(phone.button('Record a video')).toBeHidden();
});
