import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Reachable } from '../server/client';
import { REPOSITORY } from '../tools';
import { overHttp } from './overHttp';

export interface ServerProcess extends Reachable {
  url: string;
  port: number;
  pid: number;
  logLines: string[];
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop: (signal?: 'SIGTERM' | 'SIGKILL') => Promise<number | null>;
}

/** Runs the built server as `npm start` does. Rejects with what it printed if it does not start. */
export async function startServerProcess(
  port: number,
  env: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [path.join(REPOSITORY, 'server/dist/main.js')], {
    env: { ...process.env, ...env, PORT: String(port) },
  });
  const kill = (): void => void child.kill('SIGKILL');
  process.on('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.includes('Server listening')) resolve();
        logLines.push(line);
      });
    }
    void closed.then(() => reject(new Error(logLines.join('\n'))));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    ...overHttp(url),
    url,
    port,
    pid: Number(child.pid),
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
