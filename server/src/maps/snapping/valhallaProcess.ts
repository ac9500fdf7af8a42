import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@lamppost/core';
import { packagePath } from '../../platform/packagePath';
import { valhallaConfig } from './valhallaConfig';

// Valhalla gets a process of its own: in worker threads that come and go, it crashes the server.

const PATIENCE_MS = 30 * SECOND_MS;

let running: ChildProcess | undefined;
let latestTurn: Promise<unknown> = Promise.resolve();

function valhalla(): ChildProcess {
  if (running?.connected && !running.killed) return running;
  running = fork(packagePath('bin', 'valhalla.js'), { execArgv: [], stdio: 'ignore' });
  running.unref();
  running.channel?.unref();
  return running;
}

async function exchange(message: object): Promise<unknown> {
  const child = valhalla();
  const done = new AbortController();
  const { signal } = done;
  const failWith = (reason: string) => (): never => {
    throw new Error(reason);
  };
  try {
    child.send(message);
    const [answer] = (await Promise.race([
      once(child, 'message', { signal }),
      once(child, 'exit', { signal }).then(failWith('Valhalla stopped')),
      sleep(PATIENCE_MS, null, { signal }).then(failWith('Valhalla did not answer')),
    ])) as [{ trace?: unknown; fault?: string }];
    if (answer.fault !== undefined) throw new Error(answer.fault);
    return answer.trace;
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  } finally {
    done.abort();
  }
}

/** Valhalla's answer, or null if nothing matched. */
export function traceAttributes(graphFolder: string, request: object): Promise<unknown> {
  const config = JSON.stringify(valhallaConfig(graphFolder));
  const answer = latestTurn.then(() => exchange({ config, request }));
  latestTurn = answer.catch(() => undefined);
  return answer;
}
