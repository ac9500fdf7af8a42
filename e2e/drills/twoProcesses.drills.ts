import assert from 'node:assert/strict';
import { accountsApi, dataExportApi } from '@lamppost/core';
import { createClient } from '../../dev/server/client';
import { follow } from '../../dev/testing/following';
import { foundStation, freshSite } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { holdTable, isWaitedFor } from './faults/database';
import { startPair } from './faults/pair';
import { watchStation } from './faults/sockets';
import { until, via } from './support';

export default {
  async 'a socket on one process hears a run, a follow and a sign-out on the other'(deployment) {
    const pair = await startPair(deployment);
    const [ada, ben] = [await pair.signUp('Ada'), await pair.signUp('Ben')];
    const station = await foundStation(ada, 'Old Bridge', freshSite());
    const { socket, count } = await watchStation(pair.two, ben, station);

    await saveRun(pair, ada, { from: station });
    await follow(ada, ben);
    const events = ['leaderboard:update', 'runner:active', 'push'];
    await until('the events have crossed', () => events.every(count));
    await ben.call(accountsApi.signOut);
    await until('the socket is turned away', () => !socket.active);
    assert.deepEqual(events.map(count), [1, 1, 1]);
  },

  async 'two processes count toward one rate limit'(deployment) {
    const { one, two, inbox } = await startPair(deployment);
    const body = { email: 'eager@example.com' };
    const answers = await Promise.all(
      [one, two, one, two, one, two, one, two].map((server) =>
        createClient(server).send(accountsApi.mailSignIn, { body }),
      ),
    );
    const statuses = answers.map(({ statusCode }) => statusCode).sort();
    assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429, 429, 429]);
    assert.equal(inbox.messages.length, 5);
  },

  async 'a job that a killed process had queued is done by the other'(deployment) {
    const doomed = await deployment.start();
    const [ada, ben] = await Promise.all(
      ['Ada', 'Ben'].map((name) => deployment.signUp(doomed, name)),
    );
    // Ada's export keeps the process busy, so Ben's has to wait in the queue.
    const release = await holdTable(deployment, 'comments');
    await ada.call(dataExportApi.request);
    await until('the first export is under way', () => isWaitedFor(deployment, 'comments'));
    const params = await ben.call(dataExportApi.request);

    const { call, send } = via(await deployment.start(), ben);
    await doomed.stop('SIGKILL');
    await release();
    await until(
      'the zip is ready',
      async () => (await call(dataExportApi.latest)).latest.state === 'ready',
    );
    assert.match((await send(dataExportApi.file, { params })).body, /^PK/);
  },
};
