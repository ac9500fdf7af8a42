import {
  CARDS_KEPT_PER_RUN,
  cardsApi,
  HOUR_MS,
  mediaApi,
  operationsApi,
  runsApi,
} from '@lamppost/core';
import { storeCardPicture } from '@lamppost/dev/testing/cards';
import { pixelsOf, quartered, QUARTERS } from '@lamppost/dev/testing/pictures';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { cardMaker } from './support';

const server = await startTestServer({ settings: { FFMPEG_PATH: 'no-such-ffmpeg' } });
afterAll(server.stop);

test('without ffmpeg, the server says so at start and in /about, and takes no video', async () => {
  expect(server.logLines.join()).toContain('Video cards are off');
  expect((await server.signedOut.call(operationsApi.about)).offers.videoCards).toBe(false);
  const mia = await cardMaker(server);
  await expect(mia.sendVideo(Buffer.of(1))).rejects.toThrow('Use a photo instead');
  expect(await mia.files()).toEqual([]);
});

test('a photo card is stored once, whole and without its metadata', async () => {
  const mia = await cardMaker(server);
  const png = await sharp(await quartered(1080, 1350))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 8/1 0/1' } })
    .toBuffer();
  const card = await mia.store({ png });
  await mia.store({ id: card.id });

  expect(await mia.list()).toMatchObject([
    { ...card, kind: 'photo', thumbnail: expect.stringMatching(/^data:image\/jpeg/) },
  ]);
  const { rawPayload, headers } = await mia.download(card);
  expect(headers['content-type']).toBe('image/png');
  expect((await sharp(rawPayload).metadata()).exif).toBeUndefined();
  expect((await pixelsOf(rawPayload)).at(1079, 1349)).toEqual(QUARTERS[3]);
});

test('nobody else can see, add to, replace or delete a runner’s cards', async () => {
  const [mia, jon] = await Promise.all([cardMaker(server), cardMaker(server)]);
  const params = await mia.store();

  for (const route of [cardsApi.detail, cardsApi.file, mediaApi.avatar]) {
    expect((await jon.send(route, { params })).statusCode).toBe(404);
  }
  expect((await server.signedOut.send(cardsApi.file, { params })).statusCode).toBe(401);
  for (const route of [cardsApi.ofRun, runsApi.remove]) {
    expect((await jon.send(route, { params: { id: mia.run.id } })).statusCode).toBe(404);
  }
  await expect(storeCardPicture(jon, mia.run)).rejects.toMatchObject({ code: 'notFound' });
  await expect(jon.store(params)).rejects.toMatchObject({ code: 'conflict' });
  await jon.call(cardsApi.remove, { params });
  expect((await mia.download(params)).statusCode).toBe(200);
});

test('a run keeps its newest cards, also when they arrive together', async () => {
  const mia = await cardMaker(server);
  await mia.store();
  const newest = await Promise.all(Array.from({ length: CARDS_KEPT_PER_RUN }, () => mia.store()));

  expect(await mia.list()).toHaveLength(CARDS_KEPT_PER_RUN);
  expect((await mia.files()).sort()).toEqual(newest.map(({ id }) => `${id}.png`).sort());
});

test('a card’s file goes when it is deleted, and with its run', async () => {
  const mia = await cardMaker(server);
  const kept = await storeCardPicture(
    mia,
    await saveRun(server, mia, { from: { lat: 0, lon: 0 } }),
  );
  const [params] = await Promise.all([mia.store(), mia.store()]);

  await mia.call(cardsApi.remove, { params });
  expect(await mia.files()).toHaveLength(2);
  await mia.call(runsApi.remove, { params: { id: mia.run.id } });
  await expect(mia.store()).rejects.toMatchObject({ code: 'notFound' });
  expect(await mia.files()).toEqual([`${kept.id}.png`]);
});

test('overlays that get no video are few, and go after an hour', async () => {
  const mia = await cardMaker(server);
  const rows = () => server.query('select state from cards where user_id = $1', [mia.id]);
  await mia.store();
  await Promise.all([1, 2, 3, 4].map(() => mia.store({ kind: 'overlay' })));
  expect(await rows()).toHaveLength(4);

  await server.skip(HOUR_MS);
  expect(await rows()).toEqual([{ state: 'ready' }]);
});

test('a card without its run, or that is no picture, is refused with the cause', async () => {
  const mia = await cardMaker(server);
  await expect(storeCardPicture(mia, {})).rejects.toMatchObject({ details: { field: 'runId' } });
  await expect(mia.store({ png: Buffer.from('words') })).rejects.toThrow('isn’t a picture');
});
