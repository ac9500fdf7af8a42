import { existsSync } from 'node:fs';
import path from 'node:path';
import { dataExportApi, DAY_MS, MINUTE_MS, runsApi } from '@lamppost/core';
import { deleteAccount, signInAgain } from '@lamppost/dev/testing/deletion';
import { report } from '@lamppost/dev/testing/moderation';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { findTraces } from '@lamppost/dev/testing/traces';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { exportFeature } from '../feature';
import { exportOf, packedFor } from './support';

const server = await startTestServer({ world: { logStream: { write() {} } } });
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const latestOf = async (runner) => (await runner.call(dataExportApi.latest)).latest;
const storedFor = async ({ id }) =>
  (await server.ctx.files.list(id, 'exports')).map(({ name }) => name);

async function runnerWithRuns(count = 1) {
  const runner = await server.signUp('Mia Kaiser');
  const runs = [];
  while (runs.length < count)
    runs.push(await saveRun(server, runner, { from: { lat: 46, lon: 8 } }));
  await server.jobsDone();
  return { ...runner, runs };
}

/** Does something while the job is at its first run. */
function inMidExport(interlude) {
  const { runLean } = server.ctx.workers;
  vi.spyOn(server.ctx.workers, 'runLean').mockImplementationOnce((...task) =>
    interlude().then(() => runLean(...task)),
  );
}

test('the zip is its owner’s alone, replaces the last one, and expires with its file', async () => {
  const [mia, jon] = [await runnerWithRuns(), await server.signUp('Jon Beck')];
  const [first, second] = [await packedFor(server, mia), await packedFor(server, mia)];
  const statusOf = async (client, input) =>
    (await client.send(dataExportApi.file, input)).statusCode;
  expect(await statusOf(mia, first)).toBe(404);
  expect(await statusOf(jon, second)).toBe(404);
  expect(await statusOf(server.signedOut, second)).toBe(401);
  expect((await jon.send(dataExportApi.markDownloaded, second)).statusCode).toBe(404);

  const { rawPayload } = await mia.send(dataExportApi.file, second);
  expect(await latestOf(mia)).toMatchObject({
    state: 'ready',
    bytes: rawPayload.length,
    downloaded: false,
  });
  expect(await storedFor(mia)).toEqual([`${second.params.id}.zip`]);

  server.clock.advance(7 * DAY_MS);
  expect([await statusOf(mia, second), await latestOf(mia)]).toEqual([404, null]);
  await server.sweep();
  expect(await storedFor(mia)).toEqual([]);
});

test('requests at once make one export, and too many are refused without costing the last', async () => {
  const mia = await runnerWithRuns();
  const both = Promise.all([mia.call(dataExportApi.request), mia.call(dataExportApi.request)]);
  inMidExport(() => both);
  expect(new Set((await both).map(({ id }) => id)).size).toBe(1);

  const jon = await server.signUp('Jon Beck');
  for (let count = 0; count < 5; count++) await packedFor(server, jon);
  await expect(jon.call(dataExportApi.request)).rejects.toMatchObject({ code: 'rateLimited' });
  expect(await storedFor(jon)).toHaveLength(1);
});

test('a leaving runner still gets their runs', async () => {
  const mia = await runnerWithRuns();
  await deleteAccount(server, mia, 'later');
  const zip = await exportOf(server, await signInAgain(server, mia));
  expect([zip.under('runs/').length, zip.json('runs.json').length]).toEqual([1, 1]);
});

test('a run that is deleted meanwhile is left out', async () => {
  const mia = await runnerWithRuns(2);
  inMidExport(() => mia.call(runsApi.remove, { params: { id: mia.runs[0].id } }));
  expect((await exportOf(server, mia)).under('runs/')).toHaveLength(1);
});

test('a failure is reported and leaves no file, and asking again works', async () => {
  const mia = await runnerWithRuns();
  inMidExport(() => Promise.reject(new Error('Out of memory')));
  await packedFor(server, mia);
  expect([(await latestOf(mia)).state, await storedFor(mia)]).toEqual(['failed', []]);
  expect((await exportOf(server, mia)).under('runs/')).toHaveLength(1);
});

test('an export whose process was killed starts again, and its remains go', async () => {
  const mia = await runnerWithRuns();
  const { id } = (await packedFor(server, mia)).params;
  await server.query(`update data_exports set state = 'building' where id = $1`, [id]);
  const remains = { userId: mia.id, store: 'exports', name: `${id}.zip.1.partial` };
  await server.ctx.files.write(remains, Buffer.from('half'));
  await server.skip(3 * MINUTE_MS);
  expect([(await latestOf(mia)).state, await storedFor(mia)]).toEqual(['ready', [`${id}.zip`]]);
});

test('a zip that a restore left out is not offered', async () => {
  const mia = await server.signUp('Mia Kaiser');
  await packedFor(server, mia);
  await server.ctx.files.removeAllOf(mia.id);
  expect(await latestOf(mia)).toBeNull();
});

test('a zip that is newer than the restored database goes at the start, and no other', async () => {
  const [mia, jon] = [await server.signUp('Mia Kaiser'), await server.signUp('Jon Beck')];
  const { id } = (await packedFor(server, jon)).params;
  await packedFor(server, mia);
  await server.query('delete from data_exports where user_id = $1', [mia.id]);
  await exportFeature.prepare(server.ctx);
  expect([await storedFor(mia), await storedFor(jon)]).toEqual([[], [`${id}.zip`]]);
});

async function erase(runner) {
  await deleteAccount(server, runner, 'now');
  const ownRows = () => server.query('select from users where id = $1', [runner.id]);
  await vi.waitUntil(async () => (await ownRows()).length === 0, 10_000);
}

test.each(['before its first byte', 'halfway'])('an erasure %s leaves no file', async (moment) => {
  const mia = await runnerWithRuns(2);
  const { files } = server.ctx;
  const { write } = files;
  if (moment === 'halfway') inMidExport(() => erase(mia));
  else
    vi.spyOn(files, 'write').mockImplementationOnce((...file) =>
      erase(mia).then(() => write(...file)),
    );

  await packedFor(server, mia);
  await expect(latestOf(mia)).rejects.toMatchObject({ code: 'erased' });
  expect(existsSync(path.join(files.root, mia.id))).toBe(false);
});

test.each(['while', 'after'])(
  'a friend who is erased %s it is built leaves the zip',
  async (moment) => {
    const [mia, friend] = [await runnerWithRuns(), await server.signUp(`Zebulon ${moment}`)];
    const { text } = await commentOn(friend, mia.runs[0], `Written ${moment}`);
    if (moment === 'while') inMidExport(() => erase(friend));
    await packedFor(server, mia);
    if (moment === 'after') await erase(friend).then(server.jobsDone);

    expect([(await latestOf(mia)).state, (await storedFor(mia)).length]).toEqual(['ready', 1]);
    const { stored } = await findTraces(server, { id: friend.id, name: friend.name, text });
    expect(stored).toEqual([]);
  },
);

test('one’s own words about a leaver are exported until they are erased with them', async () => {
  const [mia, leaver] = [await server.signUp('Mia Kaiser'), await runnerWithRuns()];
  const words = { comment: 'Under their run', reason: 'About their conduct' };
  await commentOn(mia, leaver.runs[0], words.comment);
  await report(mia, 'runner', leaver, words.reason);
  await deleteAccount(server, leaver, 'later');
  const { everything } = await exportOf(server, mia);
  expect([words.comment, words.reason, leaver.id].map((text) => everything.includes(text))).toEqual(
    [true, true, false],
  );

  await erase(await signInAgain(server, leaver)).then(server.jobsDone);
  expect((await findTraces(server, words)).stored).toEqual([]);
});
