import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  accountsApi,
  cardsApi,
  dataExportApi,
  deletionApi,
  identifiersApi,
  mediaApi,
  operationsApi,
} from '@lamppost/core';
import { plainPicture, storeCardPicture } from '../../dev/testing/cards';
import { addIdentifier } from '../../dev/testing/contacts';
import { signInAgain } from '../../dev/testing/deletion';
import { foundStation, freshSite, stationSeenBy } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { holdTable, isWaitedFor, whileDatabaseIsDown } from './faults/database';
import { startKannel } from './faults/kannel';
import { startPair } from './faults/pair';
import { watchStation } from './faults/sockets';
import { until, via } from './support';

/** More tries than any limit on codes allows, since those that fail must not use it up. */
const TRIES = 12;

async function assertUnavailable({ one, two }, runner, message, attempt) {
  for (let count = 0; count < TRIES; count++) {
    await assert.rejects(attempt(via([one, two][count % 2], runner)), {
      code: 'unavailable',
      message,
    });
  }
}

async function exportEndsAs(state, { call }) {
  await until(
    `the export is ${state}`,
    async () => (await call(dataExportApi.latest)).latest.state === state,
  );
}

export default {
  async 'mail goes down and comes back'(deployment) {
    const pair = await startPair(deployment);
    const ada = await pair.signUp('Ada');
    const message = /^We couldn’t send the e-mail/;

    pair.inbox.down.mail = true;
    await assertUnavailable(pair, ada, message, ({ call, email }) =>
      call(accountsApi.mailSignIn, { body: { email } }),
    );
    await assertUnavailable(pair, ada, message, ({ call }) => call(deletionApi.mailCode));
    await assertUnavailable(pair, ada, message, (runner) =>
      addIdentifier(pair, runner, 'ada@example.org'),
    );

    pair.inbox.down.mail = false;
    assert.equal((await signInAgain(pair, ada)).id, ada.id);
    assert.equal((await addIdentifier(pair, ada, 'ada@example.org')).length, 2);
  },

  async 'the SMS gateway refuses, then is gone, then comes back'(deployment) {
    const kannel = await startKannel(deployment.inbox);
    const pair = await startPair(deployment, { SMS_GATEWAY_URL: kannel.url });
    const ada = await pair.signUp('Ada');
    const number = '+12025550142';
    const addNumber = (runner) => addIdentifier(pair, runner, number);

    pair.inbox.down.sms = true;
    await assertUnavailable(pair, ada, /^We couldn’t send the text/, addNumber);
    pair.inbox.down.sms = false;
    await kannel.stop();
    await assertUnavailable(pair, ada, /^We couldn’t send the text/, addNumber);

    await kannel.start();
    await addNumber(ada);
    assert((await ada.call(identifiersApi.list)).some(({ value }) => value === number));
    assert.doesNotMatch(
      [...pair.one.logLines, ...pair.two.logLines].join(),
      /2025550142|kannelpassword/,
    );
    await kannel.stop();
  },

  async 'the data folder becomes unwritable and comes back'(deployment) {
    const pair = await startPair(deployment);
    const ada = await pair.signUp('Ada');
    const station = await foundStation(ada, 'Old Bridge', freshSite());
    const body = await plainPicture();
    const setAvatar = ({ call }) => call(mediaApi.upload, { query: { kind: 'avatar' }, body });

    // A file in the folder's place stops root too, which permissions would not.
    const folder = pair.settings.DATA_DIR;
    await mkdir(folder, { recursive: true });
    await rename(folder, `${folder}.away`);
    await writeFile(folder, '');
    await assertUnavailable(pair, ada, /^We can’t store files right now/, setAvatar);
    await ada.call(dataExportApi.request);
    await exportEndsAs('failed', ada);
    const run = await saveRun(pair, via(pair.two, ada), { from: station });
    assert.equal((await stationSeenBy(ada, station)).totalDistanceM, run.distanceM);
    assert.equal((await ada.call(accountsApi.me)).avatarUrl, null);
    const card = { id: randomUUID() };
    const storeCard = (runner) => storeCardPicture(runner, run, card);
    await assertUnavailable(pair, ada, /^We can’t store files right now/, storeCard);

    await rm(folder);
    await rename(`${folder}.away`, folder);
    const params = await setAvatar(ada);
    assert.equal((await via(pair.two, ada).send(mediaApi.avatar, { params })).statusCode, 200);
    assert.equal((await ada.send(cardsApi.file, { params: await storeCard(ada) })).statusCode, 200);
    await foundStation(via(pair.two, ada), 'New Bridge', freshSite());
    await ada.call(dataExportApi.request);
    await exportEndsAs('ready', ada);
    await pair.jobsDone();
  },

  async 'the database goes down in the middle of a job and comes back'(deployment) {
    const pair = await startPair(deployment);
    const ada = await pair.signUp('Ada');
    await holdTable(pair, 'comments');
    await ada.call(dataExportApi.request);
    await until('the export is under way', () => isWaitedFor(pair, 'comments'));

    await whileDatabaseIsDown(pair, async () => {
      await assertUnavailable(pair, ada, /^The database does not answer/, ({ call }) =>
        call(operationsApi.health),
      );
      await assertUnavailable(pair, ada, /^Lamppost is unavailable/, (runner) =>
        saveRun(pair, runner),
      );
    });

    await saveRun(pair, via(pair.two, ada));
    await pair.jobsDone();
    const exitCodes = Promise.all([pair.one.stop(), pair.two.stop()]);
    assert.deepEqual(await Promise.race([exitCodes, sleep(20_000, 'still running')]), [0, 0]);
  },

  async 'sockets catch up on what they missed while the database was down'(deployment) {
    const pair = await startPair(deployment);
    const [ada, ben] = [await pair.signUp('Ada'), await pair.signUp('Ben')];
    const station = await foundStation(ada, 'Old Bridge', freshSite());
    const adas = await watchStation(pair.two, ada, station);
    const bens = await watchStation(pair.two, ben, station);

    // A sign-out of which no process hears.
    await pair.query('update sessions set revoked = true where user_id = $1', [ben.id]);
    await whileDatabaseIsDown(pair, () => sleep(500));
    await until('the signed-out socket is turned away', () => !bens.socket.active);
    await until(
      'the other has reconnected, on which the app refetches',
      () => adas.count('connect') === 2,
    );

    await saveRun(pair, ada, { from: station });
    await until('events cross again', () => adas.count('leaderboard:update') === 1);
    adas.socket.close();
  },
};
