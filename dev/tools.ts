import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY = path.resolve(import.meta.dirname, '..');

// These keep the tools off the network, and stop Expo from opening its DevTools shell.
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  NEXT_TELEMETRY_DISABLED: '1',
};

export interface Tool {
  process: ChildProcess;
  /** Resolves to what the tool printed, and rejects with it if the tool fails. */
  finished: Promise<string>;
}

/** Starts one of the project's own command-line tools in a folder of the repository. */
export function startTool(
  folder: string,
  [name, ...args]: [string, ...string[]],
  env: Record<string, string> = {},
): Tool {
  const child = spawn(
    process.execPath,
    [path.join(REPOSITORY, 'node_modules/.bin', name), ...args],
    {
      cwd: path.join(REPOSITORY, folder),
      env: { ...process.env, ...OFFLINE, ...env },
    },
  );
  const stop = (): void => void child.kill();
  process.on('exit', stop);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const finished = once(child, 'close').then(([code]) => {
    process.off('exit', stop);
    if (code !== 0) throw new Error(`${name} ${args.join(' ')} failed:\n${output}`);
    return output;
  });
  return { process: child, finished };
}
