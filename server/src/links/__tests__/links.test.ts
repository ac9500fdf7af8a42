import { linksApi } from '@lamppost/core';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer({
  settings: {
    APPLE_TEAM_ID: 'ABCDE12345',
    IOS_BUNDLE_ID: 'example.lamppost',
    ANDROID_PACKAGE: 'example.lamppost',
    ANDROID_CERT_SHA256: '14:6D:E9:83, a1b2c3d4',
  },
});
afterAll(server.stop);

test('iOS is told to open sign-in and profile links, and no other page', async () => {
  const response = await server.signedOut.send(linksApi.ios);
  expect(response.headers['content-type']).toMatch(/^application\/json/);
  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.example.lamppost'],
      components: ['/sign-in', '/sign-in/', '/runner', '/runner/'].map((path) => ({ '/': path })),
    },
  ]);
});

test('Android gets fingerprints in its own spelling, whichever tool printed them', async () => {
  const [{ target }] = await server.signedOut.call(linksApi.android);
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'example.lamppost',
    sha256_cert_fingerprints: ['14:6D:E9:83', 'A1:B2:C3:D4'],
  });
});

test('a server that names no app vouches for none', async ({ onTestFinished }) => {
  const bare = await startTestServer();
  onTestFinished(bare.stop);
  for (const route of Object.values(linksApi)) {
    expect((await bare.signedOut.send(route)).statusCode).toBe(404);
  }
});
