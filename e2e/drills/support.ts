import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '../../dev/server/client';

/** Well short of the sweep's minute and a job's expiry, so a drill cannot pass by waiting for them. */
const PATIENCE_MS = 20_000;

export async function until(what, holds, patienceMs = PATIENCE_MS) {
  const deadline = Date.now() + patienceMs;
  while (!(await holds())) {
    assert(Date.now() < deadline, `Waited in vain until ${what}`);
    await sleep(25);
  }
}

/** The same runner, calling another process. */
export const via = (server, runner) => ({ ...runner, ...createClient(server, runner) });
