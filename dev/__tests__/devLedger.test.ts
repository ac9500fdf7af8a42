import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readLatest } from '@lamppost/server/deletion/ledger/ledgerFile';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../server/client';
import { createDevServer } from '../server/devServer';
import { freePort } from '../server/ports';
import { ensureLedgerFits } from '../server/ledger';
import { createThrowawayDatabase } from '../server/postgres';
import { deleteAccount } from '../testing/deletion';

/** Starts as `npm run dev` does, lets a runner leave, and returns the numbers in the ledger. */
async function develop(folder, database) {
  const server = await createDevServer({
    databaseUrl: database.url,
    folder,
    port: await freePort(),
  });
  try {
    await ensureLedgerFits(server.ctx);
    await server.start();
    await deleteAccount(server, await signUp(server, 'Urs'), 'later');
    return (await readLatest(server.ctx.config.LEDGER_DIR, 1)).map(({ number }) => number);
  } finally {
    await server.stop();
  }
}

test('the dev server starts in any clone, on its old database or a new one', async () => {
  const root = await mkdtemp(path.join(tmpdir(), 'lamppost-'));
  const [first, second] = ['first', 'second'].map((clone) => path.join(root, clone));
  const [old, anew] = [await createThrowawayDatabase(), await createThrowawayDatabase()];
  onTestFinished(() => Promise.all([old.drop(), anew.drop(), rm(root, { recursive: true })]));

  expect(await develop(first, old)).toEqual([1]);
  expect(await develop(second, old)).toEqual([2]);
  expect(await develop(second, old)).toEqual([2, 3]);
  expect(await develop(first, old)).toEqual([4]);
  expect(await develop(first, anew)).toEqual([1]);
}, 120_000);
