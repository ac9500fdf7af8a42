import { createRequire } from 'node:module';
import path from 'node:path';

const root = path.dirname(createRequire(import.meta.url).resolve('@lamppost/server/package.json'));

/** A path from the server's own folder, alike for the sources and the bundle. */
export function packagePath(...segments: string[]): string {
  return path.join(root, ...segments);
}
