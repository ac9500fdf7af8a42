import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { accountsApi, MAX_PICTURE_BYTES, mediaApi } from '@lamppost/core';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 8/1 0/1' } })
  .jpeg()
  .toBuffer();

const upload = (runner, body) => runner.call(mediaApi.upload, { query: { kind: 'avatar' }, body });
const fetchAvatar = ({ id }) => server.signedOut.send(mediaApi.avatar, { params: { id } });
const filesOf = (runner) =>
  readdir(`${server.ctx.files.root}/${runner.id}/avatars`).catch(() => []);

test('an avatar is served square and without its metadata', async () => {
  const runner = await server.signUp('Mia');
  const avatar = await upload(runner, photo);

  expect((await runner.call(accountsApi.me)).avatarUrl).toBe(avatar.url);
  const { width, height, exif } = await sharp((await fetchAvatar(avatar)).rawPayload).metadata();
  expect({ width, height, exif }).toEqual({ width: 320, height: 320, exif: undefined });
});

test('replacing or removing an avatar removes its file', async () => {
  const runner = await server.signUp('Jon');
  const first = await upload(runner, photo);
  await Promise.all([upload(runner, photo), upload(runner, photo)]);
  expect((await fetchAvatar(first)).statusCode).toBe(404);
  expect(await filesOf(runner)).toHaveLength(1);

  await runner.call(mediaApi.removeAvatar);
  expect(await filesOf(runner)).toEqual([]);
});

test.each([
  ['text', Buffer.from('not a picture'), 'isn’t a picture'],
  ['an empty file', Buffer.alloc(0), 'isn’t a picture'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'isn’t a picture',
  ],
  ['half a photo', photo.subarray(0, photo.length / 2), 'isn’t a picture'],
  ['a huge file', Buffer.alloc(MAX_PICTURE_BYTES + 1), 'The limit is 20 MB'],
  ['a huge stream', Readable.from([Buffer.alloc(MAX_PICTURE_BYTES), photo]), 'The limit is 20 MB'],
])('%s is refused with its cause, and nothing is stored', async (_, body, cause) => {
  const runner = await server.signUp('Ada');
  await expect(upload(runner, body)).rejects.toThrow(cause);
  expect(await filesOf(runner)).toEqual([]);
});
