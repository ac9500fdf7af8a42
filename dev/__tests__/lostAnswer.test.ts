import { accountsApi, HOUR_MS, movedBy, runsApi, unreachable } from '@lamppost/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNodePhone } from '../testing/nodePhone';
import { startTestServer } from '../testing/testServer';
import { travel } from '../waypoints';

const START = { lat: 46, lon: 8 };

test('after lost answers, the phone’s retries neither double a run nor bring a deleted one back', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const mia = await server.signUp('Mia Kaiser');
  const app = await (await createNodePhone(server.url)).launch();
  onTestFinished(app.kill);
  await app.session.begin({ token: mia.token, account: await mia.call(accountsApi.me) });

  const { call } = app.api;
  const lossy = vi
    .spyOn(app.api, 'call')
    .mockImplementation((...sent) => call(...sent).then(() => Promise.reject(unreachable())));
  const ids = [];
  for (const hoursAgo of [2, 1]) {
    await app.record([
      travel([START, movedBy(START, 0, 100)], 300, Date.now() - hoursAgo * HOUR_MS),
    ]);
    ids.push(await app.saveRun({ title: 'Run', visibility: 'private' }));
  }
  expect(await app.uploads.flush()).toBe(2);

  await mia.call(runsApi.remove, { params: { id: ids[0] } });
  lossy.mockRestore();
  expect(await app.uploads.flush()).toBe(0);
  const { items } = await mia.call(runsApi.ofRunner, { params: { id: mia.id }, query: {} });
  expect(items).toMatchObject([{ id: ids[1] }]);
});
