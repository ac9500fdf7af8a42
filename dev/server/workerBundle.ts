import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { packagePath } from '@lamppost/server/platform/packagePath';
import { build } from 'esbuild';

async function bundle(): Promise<URL> {
  const outdir = packagePath('.cache/worker');
  const { outputFiles } = await build({
    entryPoints: [packagePath('src/worker.ts')],
    entryNames: 'entry-[hash]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@lamppost/core': packagePath('../core/src/index.ts') },
    write: false,
  });

  // Files are named by their content and appear whole, so servers that start together share them.
  await mkdir(outdir, { recursive: true });
  for (const file of outputFiles.filter((output) => !existsSync(output.path))) {
    await writeFile(`${file.path}.${process.pid}`, file.contents);
    await rename(`${file.path}.${process.pid}`, file.path);
  }
  const entry = outputFiles.find((file) => path.basename(file.path).startsWith('entry-'));
  if (!entry) throw new Error('The worker’s bundle has no entry');
  return pathToFileURL(entry.path);
}

let bundled: Promise<URL> | undefined;

/** A worker thread does not inherit the loader that runs the server's TypeScript. */
export function workerBundle(): Promise<URL> {
  return (bundled ??= bundle());
}
