import { ApiError, DAY_MS, decodeTrack, MINUTE_MS, notFound } from '@lamppost/core';
import axios from 'axios';
import { phoneOfMia, settle, signInOf, START, stretch } from './phones';

const CONFIRMED = { status: 200, data: '{"title":"Lunch run"}' };
const answerOf = (error) => ({ status: error.status, data: JSON.stringify(error.toBody()) });
const refusal = (code, details?) => answerOf(new ApiError(code, 'Not this one.', details));
const pending = (app) => app.uploads.pending.getState();
const journaledFixes = async (phone) =>
  (await phone.database.getAllAsync('SELECT t FROM fixes', [])).length;

async function afterSaving(answer) {
  const request = jest.spyOn(axios, 'request').mockResolvedValue(answer);
  const { phone, app, relaunch } = await phoneOfMia();
  await app.record([stretch(0, 100, START)]);
  const id = await app.saveRun({ title: '  Lunch   run ', visibility: 'followers' });
  await settle();

  async function wait(milliseconds) {
    phone.clock.set(phone.clock.now() + milliseconds);
    await jest.advanceTimersByTimeAsync(milliseconds);
  }
  return { phone, app, relaunch, request, id, wait };
}

test('a saved run is sent once, and then leaves the phone', async () => {
  const { phone, app, request, id } = await afterSaving(CONFIRMED);
  expect(await app.uploads.flush()).toBe(0);
  expect(request).toHaveBeenCalledTimes(1);
  const { track, ...form } = request.mock.calls[0][0].data;
  expect(form).toEqual({ id, title: 'Lunch run', visibility: 'followers' });
  expect(decodeTrack(track).fixes).toHaveLength(31);
  expect(await journaledFixes(phone)).toBe(0);
  expect([await app.lastVisibility('mia'), await app.lastVisibility('jon')]).toEqual([
    'followers',
    null,
  ]);
});

test('failed uploads wait longer each time, up to a quarter of an hour', async () => {
  const { phone, app, request, wait } = await afterSaving(refusal('internal'));
  const waits = [];
  while (waits.length < 12) {
    waits.push(pending(app)[0].nextTryAt - phone.clock.now());
    await wait(waits.at(-1) - 1);
    expect(request).toHaveBeenCalledTimes(waits.length);
    await wait(1);
  }
  expect(waits.slice(0, 8)).toEqual(waits.slice(0, 8).sort((a, b) => a - b));
  expect(waits.at(-1)).toBeGreaterThan(7 * MINUTE_MS);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15 * MINUTE_MS);
});

test('after a day of failure it is syncFailed, also across a restart, and a retry sends it', async () => {
  const { phone, relaunch, request, id } = await afterSaving(refusal('unavailable'));
  const failedAt = phone.clock.now();
  expect(pending(await relaunch(() => phone.clock.set(failedAt + DAY_MS - 1)))).toMatchObject([
    { status: 'pending' },
  ]);
  const app = await relaunch(() => phone.clock.set(failedAt + DAY_MS));
  expect(pending(app)).toMatchObject([{ status: 'syncFailed' }]);

  const confirmed = jest.fn();
  app.uploads.onConfirmed(confirmed);
  request.mockResolvedValue(CONFIRMED);
  await app.uploads.retry(id);
  expect(confirmed.mock.calls).toEqual([[{ title: 'Lunch run' }]]);
  expect(pending(app)).toEqual([]);
});

test.each([
  ['a timeout', { status: 408, data: '' }, 1000],
  ['a Wi-Fi portal’s page', { status: 200, data: '<html>' }, 1000],
  ['a rate limit', refusal('rateLimited', { retryAfterS: 90 }), 90_000],
])('%s is no refusal', async (_, answer, leastWaitMs) => {
  const { phone, app } = await afterSaving(answer);
  expect(pending(app)).toMatchObject([{ status: 'pending' }]);
  expect(pending(app)[0].nextTryAt - phone.clock.now()).toBeGreaterThanOrEqual(leastWaitMs);
});

test.each([refusal('invalid'), answerOf(notFound('page'))])(
  'a run refused with $status stays, unsent, until it is discarded',
  async (answer) => {
    const { phone, relaunch, request, id, wait } = await afterSaving(answer);
    await wait(DAY_MS);
    const app = await relaunch();
    expect(await app.uploads.flush()).toBe(1);
    expect(request).toHaveBeenCalledTimes(1);
    expect(pending(app)).toMatchObject([{ status: 'refused' }]);
    await app.uploads.discard(id);
    expect([pending(app), await journaledFixes(phone)]).toEqual([[], 0]);
  },
);

test('a late retry of a run that was deleted drops it', async () => {
  const { phone, app } = await afterSaving(answerOf(notFound('run')));
  expect([pending(app), await journaledFixes(phone)]).toEqual([[], 0]);
});

test('after a 401 it waits for its own runner, and never shows or uploads under another', async () => {
  const { app, request, wait } = await afterSaving(refusal('signedOut'));
  request.mockClear().mockResolvedValue(CONFIRMED);
  const uploads = () => request.mock.calls.filter(([{ url }]) => url.endsWith('/runs'));
  await app.session.begin(signInOf('jon'));
  await wait(DAY_MS);
  expect([pending(app), uploads()]).toEqual([[], []]);

  await app.session.begin(signInOf('mia'));
  await settle();
  expect(uploads()).toMatchObject([[{ headers: { authorization: 'Bearer token of mia' } }]]);
});

test.each([null, '[{"id":'])(
  'an entry that became %s is made again, and goes at reconnect',
  async (text) => {
    const { phone, relaunch, request, id } = await afterSaving(refusal('internal'));
    const key = (await phone.keyValue.getAllKeys()).find((name) => name.includes('uploads'));
    phone.online.setState(false);
    const app = await relaunch(() =>
      text ? phone.keyValue.setItem(key, text) : phone.keyValue.removeItem(key),
    );
    expect(pending(app)).toMatchObject([{ id, title: 'Lunch run', distanceM: 100, failures: 1 }]);

    request.mockResolvedValue(CONFIRMED);
    phone.online.setState(true);
    await settle();
    expect(pending(app)).toEqual([]);
  },
);

test('a run that is discarded while it waits its turn is not sent', async () => {
  const { app, request } = await afterSaving(refusal('internal'));
  await app.record([stretch(0, 100, START + DAY_MS)]);
  const second = await app.saveRun({ title: 'Second', visibility: 'public' });
  await settle();
  request.mockClear().mockImplementation(() => app.uploads.discard(second).then(() => CONFIRMED));
  expect(await app.uploads.flush()).toBe(0);
  expect(request).toHaveBeenCalledTimes(1);
});

test('an upload that fails after a wipe leaves nothing behind', async () => {
  let answer;
  const { phone, app } = await afterSaving(new Promise((resolve) => (answer = resolve)));
  await app.session.end();
  await app.storage.wipe('mia');
  await app.session.former.forget('mia');
  answer(refusal('internal'));
  await settle();
  expect([await phone.keyValue.getAllKeys(), await journaledFixes(phone)]).toEqual([[], 0]);
});
