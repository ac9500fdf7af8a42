import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { derivedPath, deriveOnce, type AreaFiles } from '../area/derived';
import { valhallaConfig } from './valhallaConfig';

const run = promisify(execFile);

/** The package's launcher reports a killed build as a success, so it is only asked for the way. */
async function findBuilder(): Promise<string> {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const launcher = path.join(path.dirname(entry), 'bin', 'valhalla-cli.js');
  const { stdout } = await run(process.execPath, [launcher, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

/** The folder of Valhalla's graph of an area's streets, which is built if it is not there. */
export async function buildStreetGraph(files: AreaFiles): Promise<string> {
  await deriveOnce(files, 'graph', async (folder) => {
    const config = JSON.stringify(valhallaConfig(folder));
    const builder = await findBuilder().catch((cause: unknown) => {
      throw new Error('Valhalla is not installed, or has no binary for this system.', { cause });
    });
    await run(builder, ['--inline-config', config, files.extract]);
  });
  return derivedPath(files, 'graph');
}
