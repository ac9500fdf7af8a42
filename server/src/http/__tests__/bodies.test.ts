import { once } from 'node:events';
import { request } from 'node:http';
import { contactsApi, mediaApi, MAX_COMMENT_CHARACTERS, urlOf } from '@lamppost/core';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
const ada = await server.signUp('Ada');

test('JSON of very many values is refused, and a text of commas is not', async () => {
  const body = { hashes: '', padding: Array(10_000).fill(0) };
  await expect(ada.call(contactsApi.match, { body })).rejects.toMatchObject({
    code: 'tooLarge',
    message: 'This request has too many parts.',
  });
  const text = ','.repeat(MAX_COMMENT_CHARACTERS);
  expect(await commentOn(ada, await saveRun(server, ada), text)).toMatchObject({ text });
});

test('an upload that its phone breaks off is not logged as a fault of ours', async () => {
  const arrived = once(server.app.server, 'request');
  const upload = request(server.url + urlOf(mediaApi.upload, { query: { kind: 'avatar' } }), {
    method: 'POST',
    headers: { authorization: `Bearer ${ada.token}`, 'content-type': 'application/octet-stream' },
  });
  upload.on('error', () => undefined).write('the first bytes');
  const [incoming] = await arrived;
  await expect.poll(() => incoming.readableDidRead).toBe(true);

  upload.destroy();
  await expect.poll(() => incoming.closed).toBe(true);
  await server.jobsDone();
  expect(server.logLines.join()).not.toContain('request failed');
});
