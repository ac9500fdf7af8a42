import {
  accountsApi,
  DAY_MS,
  deletionApi,
  HOUR_MS,
  MINUTE_MS,
  movedBy,
  runsApi,
} from '@lamppost/core';
import axios from 'axios';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteAccount, lastCodeTo, signInAgain } from '../testing/deletion';
import { createNodePhone } from '../testing/nodePhone';
import { startTestServer } from '../testing/testServer';
import { travel } from '../waypoints';

const START = { lat: 46, lon: 8 };
const NOTHING = { keys: [], runs: 0 };

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

async function launch(phone) {
  const app = await phone.launch();
  onTestFinished(app.kill);
  await app.departures.catchUp();
  return app;
}

const signIn = async (app, runner) =>
  app.session.begin({ token: runner.token, account: await runner.call(accountsApi.me) });

/** Lets calls to one path fail: before they reach the server, or after. */
function cutOff(path, when, then = () => {}) {
  const { request } = axios;
  return vi.spyOn(axios, 'request').mockImplementation(async (config) => {
    if (!config.url.endsWith(path)) return request(config);
    if (when === 'after') await request(config);
    then();
    throw new Error('Connection reset');
  });
}

/** A phone of its own for the runner, with a cache and a run that awaits its summary. */
async function phoneOf(runner) {
  const phone = await createNodePhone(server.url);
  const app = await launch(phone);
  await signIn(app, await signInAgain(server, runner));
  await app.record([travel([START, movedBy(START, 0, 100)], 300, server.clock.now() - HOUR_MS)]);
  await app.storage.write(runner.id, 'cache', 'Kept for offline');
  phone.clock.set(server.clock.now());
  return { phone, app };
}

async function heldBy(phone, { id }) {
  const keys = (await phone.keyValue.getAllKeys()).filter((key) => key.includes(id));
  const runs = await phone.database.getAllAsync('SELECT id FROM runs WHERE account_id = ?', [id]);
  return { keys, runs: runs.length };
}

async function request(app, runner, when) {
  await app.api.call(deletionApi.mailCode);
  return app.departures.request(when, { by: 'code', code: lastCodeTo(server, runner.email) });
}

async function scene() {
  const mia = await server.signUp('Mia Kaiser');
  return { mia, ...(await phoneOf(mia)) };
}

describe('the phone that asks', () => {
  test('stops recording, keeps nothing, and drops late writes until the runner is back', async () => {
    const { mia, phone, app } = await scene();
    await app.recorder.discard().then(app.recorder.start);
    await request(app, mia, 'later');
    await app.storage.write(mia.id, 'cache', 'Late');
    expect([await phone.keyValue.getAllKeys(), await phone.keychain.getAllKeys()]).toEqual([
      [],
      [],
    ]);
    expect([await heldBy(phone, mia), phone.gps.isUpdating]).toEqual([NOTHING, false]);

    const back = await signInAgain(server, mia);
    const { dueAt } = await back.call(deletionApi.state);
    expect(app.departures.state.getState().farewell).toEqual({ dueAt, isWiped: true });
    await signIn(app, back);
    await app.storage.write(mia.id, 'cache', 'New');
    expect(await app.storage.read(mia.id, 'cache')).toBe('New');
  });

  test('finishes a wipe that a kill interrupted, even offline', async () => {
    const { mia, phone, app } = await scene();
    await new Promise((killed) => {
      app.session.onAccountChange(() => killed(app.kill()));
      void request(app, mia, 'now');
    });
    expect((await heldBy(phone, mia)).runs).toBe(1);

    phone.online.setState(false);
    const next = await launch(phone);
    expect([await heldBy(phone, mia), next.session.accountId()]).toEqual([NOTHING, null]);
    expect(next.departures.state.getState().farewell).toEqual({ dueAt: null, isWiped: true });
  });

  test('wipes the rest when one store fails, and that one at the next opportunity', async () => {
    const { mia, phone, app } = await scene();
    const stubborn = vi.fn().mockRejectedValueOnce(new Error('Busy')).mockResolvedValue(undefined);
    app.storage.onWipe(stubborn);
    await request(app, mia, 'later');
    await app.departures.catchUp();
    expect([await heldBy(phone, mia), stubborn.mock.calls.length]).toEqual([NOTHING, 2]);
  });

  test('wipes at once when only the answer was lost', async () => {
    const { mia, phone, app } = await scene();
    cutOff('/me/deletion', 'after');
    await request(app, mia, 'later');
    expect(await heldBy(phone, mia)).toEqual(NOTHING);
    expect(app.departures.state.getState().farewell.dueAt).toBe(phone.clock.now() + 14 * DAY_MS);
  });

  test('wipes at the next launch when the connection went with the answer', async () => {
    const { mia, phone, app } = await scene();
    cutOff('/me/deletion', 'after', () => phone.online.setState(false));
    await expect(request(app, mia, 'later')).rejects.toThrow('We didn’t hear back');
    app.kill();
    phone.online.setState(true);
    await launch(phone);
    expect(await heldBy(phone, mia)).toEqual(NOTHING);
  });

  test.each(['by hand', 'by the server'])(
    'keeps all if the request never arrived, when later signed out %s',
    async (how) => {
      const { mia, phone, app } = await scene();
      cutOff('/me/deletion', 'before');
      await expect(request(app, mia, 'now')).rejects.toMatchObject({ code: 'offline' });
      if (how === 'by hand') await app.session.end();
      else {
        phone.clock.set(phone.clock.now() + 10 * MINUTE_MS);
        await app.departures.catchUp();
        await deleteAccount(server, mia, 'later');
      }
      await app.departures.catchUp().then(app.departures.catchUp);
      expect((await heldBy(phone, mia)).runs).toBe(1);
    },
  );

  test('keeps all after a wrong code, and when its sign-in had already ended', async () => {
    const { mia, phone, app } = await scene();
    const ask = () => app.departures.request('now', { by: 'code', code: '000000' });
    await expect(ask()).rejects.toMatchObject({ code: 'invalid' });
    await app.api.call(accountsApi.signOut);
    await expect(ask()).rejects.toMatchObject({ code: 'signedOut' });
    await app.departures.catchUp();
    expect((await heldBy(phone, mia)).runs).toBe(1);
  });
});

describe('another phone', () => {
  async function queueRun(phone, app) {
    phone.online.setState(false);
    await app.saveRun({ title: 'Run', visibility: 'private' });
    await app.uploads.flush();
  }

  const runsOf = async ({ id, call }) =>
    (await call(runsApi.ofRunner, { params: { id }, query: {} })).items;

  test('keeps its queued run through a 401, and uploads it once the account is kept', async () => {
    const { mia, phone, app } = await scene();
    await queueRun(phone, app);
    await deleteAccount(server, mia, 'later');
    phone.online.setState(true);
    await app.uploads.flush().then(app.departures.catchUp);
    expect([app.session.accountId(), (await heldBy(phone, mia)).runs]).toEqual([null, 1]);

    const back = await signInAgain(server, mia);
    await signIn(app, back).then(app.uploads.flush);
    await back.call(deletionApi.keep);
    await app.uploads.flush();
    expect(await runsOf(back)).toHaveLength(1);
  });

  test('that signed out long before wipes that account alone, under someone else’s sign-in', async () => {
    const { mia, phone, app } = await scene();
    const jon = await server.signUp('Jon Beck');
    await app.session.end();
    await signIn(app, jon).then(app.recorder.start);
    await deleteAccount(server, mia, 'later');
    await app.departures.catchUp();
    expect((await heldBy(phone, mia)).runs).toBe(1);

    await server.skip(14 * DAY_MS);
    for (const isInFront of [false, true]) phone.foreground.setState(isInFront);
    await expect.poll(() => heldBy(phone, mia), { timeout: 10_000 }).toEqual(NOTHING);
    expect([app.session.accountId(), (await heldBy(phone, jon)).runs]).toEqual([jon.id, 1]);
    expect(phone.gps.isUpdating).toBe(true);
  });

  test('gives no old run to a new account with the same address', async () => {
    const { mia, phone, app } = await scene();
    await queueRun(phone, app);
    await deleteAccount(server, mia, 'now').then(server.jobsDone);
    const anew = await server.signUp('Mia Kaiser', { email: mia.email });
    await signIn(app, anew);
    phone.online.setState(true);
    await app.uploads.flush().then(app.departures.catchUp);
    expect([await runsOf(anew), await heldBy(phone, mia)]).toEqual([[], NOTHING]);
  });

  test.each(['stays away', 'is back first'])(
    'that signed out offline ends that sign-in later, if its runner %s',
    async (runner) => {
      const { mia, phone, app } = await scene();
      const withToken = await app.session.token();
      phone.online.setState(false);
      await app.session.end();
      if (runner === 'is back first') await signIn(app, mia);
      phone.online.setState(true);
      await app.departures.catchUp();
      await expect(app.api.call(accountsApi.me, { withToken })).rejects.toMatchObject({
        code: 'signedOut',
      });
      expect((await mia.send(accountsApi.me)).statusCode).toBe(200);
    },
  );

  test('that signed out sends nothing that the server refuses', async () => {
    const { app } = await scene();
    await app.departures.catchUp();
    const requests = vi.spyOn(axios, 'request');
    await app.session.end();
    await app.departures.catchUp().then(app.departures.catchUp);
    await expect(app.api.call(accountsApi.me)).rejects.toMatchObject({ code: 'signedOut' });
    const statuses = requests.mock.settledResults.map(({ value }) => value.status);
    expect(new Set(statuses)).toEqual(new Set([204]));
  });
});
