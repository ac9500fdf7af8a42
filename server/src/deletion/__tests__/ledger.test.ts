import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { accountsApi, DAY_MS, deletionApi } from '@lamppost/core';
import { deleteAccount, signInAgain } from '@lamppost/dev/testing/deletion';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { deletionFeature } from '../feature';
import { ledgerPath, readLatest } from '../ledger/ledgerFile';

const server = await startTestServer({ world: { logStream: { write() {} } } });
afterAll(server.stop);
const { ctx } = server;
const file = ledgerPath(ctx.config.LEDGER_DIR);

const events = async () => (await readLatest(ctx.config.LEDGER_DIR, 1)).map(({ event }) => event);
const restart = () => deletionFeature.prepare(ctx);

test('each event is in the ledger when it is acknowledged, also after a torn line', async () => {
  const mia = await server.signUp('Mia');
  await deleteAccount(server, mia, 'later');
  expect(await events()).toEqual(['requested']);

  await appendFile(file, `{"v":1,"number":2,"acc${'\0'.repeat(9000)}`);
  const back = await signInAgain(server, mia);
  await back.call(deletionApi.keep);
  expect(await events()).toEqual(['requested', 'canceled']);

  await deleteAccount(server, back, 'now');
  await server.jobsDone();
  expect(await events()).toEqual(['requested', 'canceled', 'requested', 'erased']);
});

test('a cancellation that reached the ledger stands although its commit failed', async () => {
  const mia = await server.signUp('Mia');
  await deleteAccount(server, mia, 'later');
  const back = await signInAgain(server, mia);
  await server.query(`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'Cut off'; end $$;
    create constraint trigger refuse after delete on deletions initially deferred
      for each row execute function refuse()`);
  await expect(back.call(deletionApi.keep)).rejects.toMatchObject({ code: 'internal' });
  await server.query('drop function refuse cascade');

  await server.skip(15 * DAY_MS);
  expect((await back.call(accountsApi.me)).standing).toBe('active');
});

test('a start removes the folders of those who left, and no others', async () => {
  const [gone, stays] = [await server.signUp('Gone'), await server.signUp('Stays')];
  await deleteAccount(server, gone, 'now');
  await server.jobsDone();
  const unknown = randomUUID();
  for (const userId of [gone.id, stays.id, unknown]) {
    await ctx.files.write({ userId, store: 'avatars', name: 'restored.jpg' }, Buffer.of(1));
  }

  await restart();
  expect((await readdir(ctx.files.root)).sort()).toEqual([stays.id, unknown].sort());
});

test('nothing is acknowledged without the ledger, and a lost or older one stops the start', async () => {
  const mia = await server.signUp('Mia');
  await rename(file, `${file}.kept`);
  await expect(restart()).rejects.toThrow(/^LEDGER_DIR lacks/);

  await mkdir(file);
  await expect(deleteAccount(server, mia, 'now')).rejects.toSatisfy(({ status }) => status >= 500);
  expect((await mia.call(accountsApi.me)).standing).toBe('active');
  await rm(file, { recursive: true });

  await writeFile(file, (await readFile(`${file}.kept`, 'utf8')).split('\n')[0]);
  await expect(restart()).rejects.toThrow(/^LEDGER_DIR lacks/);

  await writeFile(file, '');
  await deleteAccount(server, mia, 'later');
  await restart();
  expect(await events()).toEqual(['requested']);
});

test.each([
  ['inside the data folder', `${ctx.config.DATA_DIR}/ledger`, /^LEDGER_DIR must lie outside/],
  ['that cannot be made', `${import.meta.filename}/ledger`, /^LEDGER_DIR cannot be written to/],
])('a ledger folder %s stops the start', async (_, LEDGER_DIR, line) => {
  const config = { ...ctx.config, LEDGER_DIR };
  await expect(deletionFeature.prepare({ ...ctx, config })).rejects.toThrow(line);
});
