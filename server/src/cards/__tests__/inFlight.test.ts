import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { PassThrough } from 'node:stream';
import { cardsApi, runsApi } from '@lamppost/core';
import { clipOf, skipsVideoTests } from '@lamppost/dev/testing/clips';
import { deleteAccount } from '@lamppost/dev/testing/deletion';
import { quartered } from '@lamppost/dev/testing/pictures';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { findTraces } from '@lamppost/dev/testing/traces';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { cardMaker } from './support';

// The real ffmpeg, which then stays busy for as long as the file `hold` is there, and reports its text.
const folder = await mkdtemp(`${tmpdir()}/lamppost-ffmpeg-`);
const hold = `${folder}/hold`;
const script = `#!/bin/sh\nffmpeg "$@" >/dev/null\necho frame=1\nwhile cat '${hold}'; do sleep 0.05; done`;
await writeFile(`${folder}/ffmpeg`, script, { mode: 0o755 });

const server = await startTestServer({ settings: { FFMPEG_PATH: `${folder}/ffmpeg` } });
afterAll(() => rm(folder, { recursive: true }).then(server.stop));

const clip = skipsVideoTests ? null : await clipOf(await quartered(64, 80));
const until = (holds) => vi.waitUntil(holds, 30_000);

async function halfRendered(mia, report) {
  await writeFile(hold, report);
  const card = await mia.sendVideo(clip);
  await until(async () => (await mia.read(card)).progress > 0);
  expect(await mia.read(card)).toMatchObject({
    state: 'rendering',
    progress: expect.closeTo(0.5, 0.5),
  });
  return card;
}

async function erase(mia) {
  await deleteAccount(server, mia, 'now');
  await until(
    async () => (await server.query('select from users where id = $1', [mia.id])).length === 0,
  );
}

describe.skipIf(skipsVideoTests)('video cards in the making, which need ffmpeg', () => {
  test('no trace: finished cards, and one that finishes rendering after the erasure', async () => {
    const mia = await cardMaker(server);
    const [photo, video] = await Promise.all([mia.store(), mia.sendVideo(clip)]);
    await server.jobsDone();
    expect((await mia.files()).sort()).toEqual([`${photo.id}.png`, `${video.id}.mp4`].sort());
    const markers = {
      runner: mia.id,
      png: (await mia.download(photo)).rawPayload,
      mp4: (await mia.download(video)).rawPayload,
      thumbnail: Buffer.from((await mia.read(video)).thumbnail.split(',')[1], 'base64'),
      rendering: (await halfRendered(mia, '')).id,
      upload: clip,
    };
    expect((await findTraces(server, markers)).stored).toEqual(Object.keys(markers).sort());

    await erase(mia);
    await rm(hold);
    await server.jobsDone();
    expect(await findTraces(server, markers)).toEqual({ stored: [], logged: [] });
  });

  test('no trace: a video that is still arriving', async () => {
    const mia = await cardMaker(server);
    const upload = new PassThrough();
    upload.write(clip.subarray(0, 100));
    const sending = mia.sendVideo(upload);
    await until(async () => (await mia.files()).length > 0);

    await erase(mia);
    upload.end(clip.subarray(100));
    await expect(sending).rejects.toMatchObject({ code: 'erased' });
    expect(await findTraces(server, { runner: mia.id })).toEqual({ stored: [], logged: [] });
  });

  test.each([
    ['the card', (mia, { id }) => mia.call(cardsApi.remove, { params: { id } })],
    ['its run', (mia) => mia.call(runsApi.remove, { params: { id: mia.run.id } })],
  ])('deleting %s stops ffmpeg and leaves no file', async (_, remove) => {
    const mia = await cardMaker(server);
    await remove(mia, await halfRendered(mia, 'frame=1\n'));

    await server.jobsDone();
    expect(await mia.files()).toEqual([]);
  });
});
