import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS, MINUTE_MS, movedBy, notFound, runsApi } from '@lamppost/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { boardSeenBy, foundStation, stationSeenBy } from '@/dev/testing/stations';
import { startTestServer, type TestServer } from '@/dev/testing/testServer';
import { saveRun, steadyTrack, uploadOf } from '@/dev/testing/tracks';
import { transaction } from '../../db/database';
import { setRunHidden } from '../changes';

const BRISBANE = { lat: -27.47, lon: 153.02 };
const A_THURSDAY = Date.UTC(2099, 0, 8);

let server: TestServer;
let sites = 0;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.advance(A_THURSDAY - server.clock.now());
});
afterAll(() => server.stop());

async function runnerAtStation() {
  const runner = await server.signUp('Mia Kaiser');
  const from = movedBy(BRISBANE, 1000 * sites++, 0);
  const station = await foundStation(runner, 'River Steps', from);
  const totalM = async () => (await stationSeenBy(runner, station)).totalDistanceM;
  const body = uploadOf(steadyTrack(server.clock.now() - HOUR_MS, { from }));
  return { runner, from, station, totalM, body };
}

test('one run sent five times at once counts once', async () => {
  const { runner, station, totalM, body } = await runnerAtStation();
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => runner.call(runsApi.save, { body })));
  for (const answer of answers) {
    expect(answer).toMatchObject({
      id: body.id,
      distanceM: 2000,
      movingTimeS: 600,
      avgPaceSPerKm: 300,
      station: { id: station.id, name: 'River Steps' },
      own: { creditedM: 2000, uncounted: null },
    });
  }
  expect(await totalM()).toBe(2000);
});

test('of overlapping runs sent at once, one counts and all are kept', async () => {
  const { runner, from, totalM } = await runnerAtStation();
  const endedAt = server.clock.now();
  const saved = await Promise.all(
    [0, 1, 2].map((minutes) =>
      saveRun(server, runner, { from, endedAt: endedAt - minutes * MINUTE_MS }),
    ),
  );
  expect(saved.map((run) => run.own?.uncounted).sort()).toEqual([null, 'overlap', 'overlap']);
  expect(await totalM()).toBe(2000);
});

test('a run that does not count is kept, with the reason', async () => {
  const { runner, from, totalM } = await runnerAtStation();
  const reasonFor = async (plan: object) =>
    (await saveRun(server, runner, { from, ...plan })).own?.uncounted;
  expect(await reasonFor({ from: movedBy(from, 150, 0) })).toBe('noStation');
  expect(await reasonFor({ distanceM: 400 })).toBe('tooShort');
  expect(await reasonFor({ paceSPerKm: 140 })).toBe('vehicle');
  expect(await reasonFor({ endedAt: server.clock.now() + 11 * MINUTE_MS })).toBe('future');
  expect(await totalM()).toBe(0);
  const endedAt = server.clock.now() + 9 * MINUTE_MS;
  expect(await reasonFor({ from: movedBy(from, 80, 0), endedAt })).toBeNull();
});

test('a late retry does not bring a deleted run back', async () => {
  const { runner, totalM, body } = await runnerAtStation();
  const params = { id: body.id };
  await runner.call(runsApi.save, { body });
  await Promise.all([
    runner.call(runsApi.remove, { params }),
    runner.call(runsApi.remove, { params }),
  ]);
  await expect(runner.call(runsApi.save, { body })).rejects.toEqual(notFound('run'));
  expect(await totalM()).toBe(0);
  expect(await server.query('select from run_details where run_id = $1', [body.id])).toEqual([]);
});

test('nobody else can save over, edit or delete a run', async () => {
  const { runner, body } = await runnerAtStation();
  const other = await server.signUp('Jon Beck');
  const params = { id: body.id };
  await runner.call(runsApi.save, { body });
  await expect(other.call(runsApi.save, { body })).rejects.toMatchObject({ code: 'conflict' });
  await expect(other.call(runsApi.edit, { params, body: { title: 'Mine' } })).rejects.toEqual(
    notFound('run'),
  );
  await expect(other.call(runsApi.remove, { params })).rejects.toEqual(notFound('run'));
  expect(await runner.call(runsApi.detail, { params })).toMatchObject({ title: body.title });
});

test('an edit changes only what it names, and a retry of the upload does not undo it', async () => {
  const { runner, body } = await runnerAtStation();
  const params = { id: body.id };
  const title = '<b>100%</b> جري 🏃';
  await runner.call(runsApi.save, { body });
  await runner.call(runsApi.edit, { params, body: { title: ` ${title} ` } });
  await runner.call(runsApi.edit, { params, body: { visibility: 'private' } });
  await runner.call(runsApi.edit, { params, body: {} });
  expect(await runner.call(runsApi.save, { body })).toMatchObject({ title, visibility: 'private' });
});

test('after concurrent saves, deletes, hides and restores, the station equals a recount', async () => {
  const { runner, from, station, totalM } = await runnerAtStation();
  const runners = [runner, await server.signUp('Jon Beck'), await server.signUp('Ada Ritter')];
  const hide = (id: string, hidden: boolean) =>
    transaction(server.ctx.db, (tx) => setRunHidden(server.ctx, tx, id, hidden));
  const fates = fc.sample(fc.constantFrom('kept', 'deleted', 'hidden', 'restored'), 18);

  const left = await Promise.all(
    fates.map(async (fate, index) => {
      const owner = runners[index % runners.length];
      const { id, distanceM } = await saveRun(server, owner, {
        from,
        distanceM: 1000 + 37 * index,
      });
      if (fate === 'hidden' || fate === 'restored') await hide(id, true);
      if (fate === 'restored') await hide(id, false);
      if (fate === 'deleted') await owner.call(runsApi.remove, { params: { id } });
      return fate === 'kept' || fate === 'restored' ? distanceM : 0;
    }),
  );

  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const byRunner = runners.map((_, own) =>
    sum(left.filter((_, index) => index % runners.length === own)),
  );
  const board = await boardSeenBy(runner, station);
  expect(board.items.map((row) => row.distanceM)).toEqual(
    byRunner.filter(Boolean).sort((a, b) => b - a),
  );
  expect(await totalM()).toBe(sum(left));
});

describe('bad input is refused by name and stores nothing', () => {
  const gzip = (content: string | Buffer) => gzipSync(content, { level: 1 }).toString('base64');
  const empty = {
    version: 1,
    startedAt: 0,
    endedAt: 10 * DAY_MS,
    autoPause: true,
    pauses: [],
    fixes: [],
    heartRate: [],
    steps: [],
  };
  const blob = (changes: object) => gzip(JSON.stringify({ ...empty, ...changes }));
  const farNorth = Array.from({ length: 1000 }, (_, step) => [
    step * 100_000,
    step / 100,
    9,
    null,
    5,
  ]);

  test.each<[string, number, () => object]>([
    ['isn’t whole gzip data', 400, () => ({ track: 'not base64!' })],
    ['isn’t whole gzip data', 400, () => ({ track: '' })],
    ['isn’t whole gzip data', 400, () => ({ track: blob({}).slice(0, 60) })],
    ['unpacks to more than 24 MB', 413, () => ({ track: gzip(Buffer.alloc(25e6, ' ')) })],
    ['isn’t JSON', 400, () => ({ track: gzip('<gpx/>') })],
    ['more than 200,000 points', 413, () => ({ track: gzip('['.repeat(4e6)) })],
    ['The limit is 8 MB', 413, () => ({ track: 'A'.repeat(8e6) })],
    [
      'more than 200,000 points',
      413,
      () => ({ track: blob({ fixes: Array(200_001).fill([0, 47, 9, null, 5]) }) }),
    ],
    ['impossible coordinates', 400, () => ({ track: blob({ fixes: [[0, 91, 9, null, 5]] }) })],
    ['impossible coordinates', 400, () => ({ track: blob({ fixes: [[0, 47, null, null, 5]] }) })],
    ['a part of it is missing', 400, () => ({ track: blob({ steps: undefined }) })],
    ['a format that this server doesn’t know', 400, () => ({ track: blob({ version: 2 }) })],
    ['ends before it starts', 400, () => ({ track: blob({ startedAt: 11 * DAY_MS }) })],
    ['an impossible time', 400, () => ({ track: blob({ endedAt: 1e18 }) })],
    ['at most 30 days', 400, () => ({ track: blob({ endedAt: 2 ** 32 * 1000 }) })],
    ['at most 1,000 km', 400, () => ({ track: blob({ fixes: farNorth }) })],
    ['cannot be saved', 400, () => ({ title: 'a\0b' })],
    ['Choose who can see', 400, () => ({ visibility: undefined })],
  ])('%s', async (cause, status, fault) => {
    const runner = await server.signUp('Leo Sele');
    const body = {
      id: randomUUID(),
      title: 'Run',
      visibility: 'public',
      track: blob({}),
      ...fault(),
    };
    const response = await runner.send(runsApi.save, { body });
    expect([response.statusCode, response.json().error?.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(await server.query('select from runs where user_id = $1', [runner.id])).toEqual([]);
  });

  test('but absurd sensor readings only stay empty', async () => {
    const runner = await server.signUp('Eva Wolf');
    const clean = steadyTrack(server.clock.now() - HOUR_MS, { from: BRISBANE });
    const track = {
      ...clean,
      fixes: clean.fixes.map((fix, index) => ({ ...fix, altM: (index + 1) * 1e12 })),
      heartRate: clean.fixes.map(({ t }) => ({ t, bpm: 1e12 })),
      steps: clean.fixes.map(({ t }, index) => ({ t, total: index * 1e12 })),
    };
    expect(await saveRun(server, runner, { track })).toMatchObject({
      distanceM: 2000,
      elevGainM: null,
      maxHr: null,
      avgCadenceSpm: null,
    });
  });
});
