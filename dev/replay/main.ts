import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readGpx } from '../gpx';
import { startTestServer } from '../testing/testServer';
import { replay } from './replay';

function complain(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function replayAll(files: string[]): Promise<void> {
  const server = await startTestServer();
  for (const file of files) {
    try {
      // npm runs a script in the project's root, and names the caller's folder in INIT_CWD.
      const text = await readFile(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8');
      const replayed = await replay(server, readGpx(text));
      console.log(JSON.stringify({ file: path.basename(file), ...replayed }));
    } catch (error) {
      complain(file, error);
    }
  }
  await server.stop();
}

const files = process.argv.slice(2);
if (files.length === 0) complain('Usage', 'npm run -s replay -- FILE.gpx...');
else await replayAll(files).catch((error: unknown) => complain('Replay', error));
