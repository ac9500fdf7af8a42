import { Readable } from 'node:stream';
import { MAX_VIDEO_BYTES, operationsApi } from '@lamppost/core';
import {
  clipOf,
  contentsOf,
  ffmpeg,
  firstFrameOf,
  IN_BT709,
  skipsVideoTests,
} from '@lamppost/dev/testing/clips';
import { colorDistance, drawPng, quartered, QUARTERS } from '@lamppost/dev/testing/pictures';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { cardMaker } from './support';

const server = await startTestServer();
afterAll(server.stop);

const picture = await quartered(64, 96);
const plate = '<rect x="100" y="900" width="300" height="200" fill="rgb(255,178,36)"/>';
const overlay = await drawPng(1080, 1350, plate);

async function cardFrom(clip) {
  const mia = await cardMaker(server);
  const card = await mia.sendVideo(await clip, overlay);
  await vi.waitUntil(async () => (await mia.read(card)).state !== 'rendering', 60_000);
  expect(await mia.list()).toMatchObject([{ id: card.id, kind: 'video', progress: 1 }]);
  return (await mia.download(card)).rawPayload;
}

function expectUprightInTrueColors({ at }) {
  const corners = [at(60, 60), at(1020, 60), at(60, 1290), at(1020, 1290)];
  const errors = corners.map((color, index) => colorDistance(color, QUARTERS[index]));
  expect(Math.max(...errors), corners.join(' ')).toBeLessThan(7);
}

const asHdr = (transfer) => `
  -vf format=gbrp,zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le
  -c:v libx265 -x265-params log-level=none -tag:v hvc1
  -colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer} -f mov`;

/** As a phone held upright records: the picture on its side, and a matrix in the track's header. */
async function rotatedClip(output) {
  const clip = await clipOf(await sharp(picture).rotate(-90).toBuffer(), output);
  const matrix = clip.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => clip.writeInt32BE(value << 16, matrix + 4 * index));
  return clip;
}

describe.skipIf(skipsVideoTests).concurrent('video cards, which need ffmpeg', () => {
  test('a card is H.264 with its sound and no location, and its overlay lies where it was placed', async () => {
    expect((await server.signedOut.call(operationsApi.about)).offers.videoCards).toBe(true);
    const tags = ['location', 'com.apple.quicktime.location.ISO6709']
      .map((name) => `-metadata ${name}=+47.1410+009.5215/`)
      .join(' ');
    const clip = await clipOf(picture, `${IN_BT709} ${tags} -movflags use_metadata_tags -f mov`);
    expect(clip.includes('47.1410')).toBe(true);

    const mp4 = await cardFrom(clip);
    const [contents, frame] = await Promise.all([contentsOf(mp4), firstFrameOf(mp4)]);
    expect(contents.streams).toMatchObject([
      { codec_name: 'h264', width: 1080, height: 1350, pix_fmt: 'yuv420p', nb_frames: '2' },
      { codec_name: 'aac' },
    ]);
    expect(JSON.stringify(contents) + mp4.toString('latin1')).not.toMatch(/47\.141|ISO6709/);
    expectUprightInTrueColors(frame);
    const { left, top, right, bottom } = frame.find([255, 178, 36]);
    expect([left, top, right, bottom]).toEqual(
      [100, 900, 400, 1100].map((px) => expect.closeTo(px, -1)),
    );
    expect(colorDistance(frame.at(250, 1000), [255, 178, 36])).toBeLessThan(4);
  });

  test('an iPhone’s rotated 10-bit HDR HEVC comes out upright, in standard range', async () => {
    const mp4 = await cardFrom(rotatedClip(asHdr('arib-std-b67')));
    expectUprightInTrueColors(await firstFrameOf(mp4));
    const [video] = (await contentsOf(mp4)).streams;
    expect(video).toMatchObject({
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
      color_primaries: 'bt709',
    });
    expect(video.side_data_list).toBeUndefined();
  });

  test.each([
    ['HDR10', () => clipOf(picture, asHdr('smpte2084'))],
    ['silent, in untagged BT.601', () => clipOf(picture, '-an -pix_fmt yuv420p -f mp4')],
    ['in full range', () => clipOf(picture, '-pix_fmt yuvj420p -f mp4')],
    [
      'odd-sized, wide, and a WebM that does not state its length',
      async () => clipOf(await quartered(161, 75), `${IN_BT709} -an -live 1 -f webm`),
    ],
  ])('a video that is %s keeps its picture and colors', async (_, make) => {
    expectUprightInTrueColors(await firstFrameOf(await cardFrom(make())));
  });

  test('what does not fit is cut off, and pixels that are not square stretch nothing', async () => {
    const square =
      '<rect width="100%" height="100%"/><rect x="60" y="30" width="40" height="40" fill="white"/>';
    const squeezed = clipOf(
      await drawPng(160, 100, square),
      '-vf scale=320:100 -pix_fmt yuv420p -f mp4',
    );
    const { left, top, right, bottom } = (await firstFrameOf(await cardFrom(squeezed))).find([
      255, 255, 255,
    ]);
    expect([left, top, right, bottom]).toEqual(
      [270, 405, 810, 945].map((px) => expect.closeTo(px, -1.4)),
    );
  });

  const megabyte = Buffer.alloc(1e6);
  test.each([
    ['too long', () => clipOf(picture, '-an -f mp4', 42), 'is 0:42 long'],
    [
      'too long without saying so',
      () => clipOf(picture, '-an -live 1 -f matroska', 42),
      'is 0:42 long',
    ],
    ['too large', () => Readable.from(Array(MAX_VIDEO_BYTES / 1e6 + 1).fill(megabyte)), '200 MB'],
    ['text', () => Buffer.from('not a video'), 'isn’t a video'],
    ['empty', () => Buffer.alloc(0), 'isn’t a video'],
    ['a photo', () => picture, 'isn’t a video'],
    ['sound alone', () => clipOf(picture, '-vn -f mp4'), 'isn’t a video'],
    ['an AVI', () => clipOf(picture, '-f avi'), 'Use an MP4, MOV or WebM'],
    ['cut short', async () => (await clipOf(picture)).subarray(0, 900), 'isn’t a video'],
  ])('a file that is %s is refused with its cause, and leaves nothing', async (_, make, cause) => {
    const mia = await cardMaker(server);
    await expect(mia.sendVideo(await make())).rejects.toThrow(cause);
    expect(await mia.files()).toEqual([]);
    expect(await server.query('select from cards where user_id = $1', [mia.id])).toEqual([]);
  });

  test('a playlist is no video, even if the file that it names is one', async () => {
    const mia = await cardMaker(server);
    const named = { userId: mia.id, store: 'temporary', name: 'part.ts' };
    await server.ctx.files.write(
      named,
      await ffmpeg(await clipOf(picture), '-i in -c copy -f mpegts'),
    );
    const lines = [
      '#EXTM3U',
      '#EXT-X-TARGETDURATION:1',
      '#EXTINF:1,',
      server.ctx.files.pathOf(named),
      '#EXT-X-ENDLIST',
    ];

    await expect(mia.sendVideo(Buffer.from(lines.join('\n')))).rejects.toThrow('isn’t a video');
    expect(await mia.files()).toEqual(['part.ts']);
  });

  test('a video whose pictures are damaged fails, and leaves no file', async () => {
    const clip = await clipOf(picture, `${IN_BT709} -an -f mp4`);
    clip.fill(0, clip.indexOf('mdat') + 4, clip.indexOf('moov') - 4);
    const mia = await cardMaker(server);
    const card = await mia.sendVideo(clip);

    await vi.waitUntil(async () => (await mia.files()).length === 0, 60_000);
    expect((await mia.read(card)).state).toBe('failed');
    expect(server.logLines.join()).not.toContain(mia.id);
  });
});
