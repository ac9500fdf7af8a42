import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Raise it when anything derived changes, the tiles' look included. All is then derived anew. */
const DERIVED_FORMAT = 1;

export interface AreaFiles {
  /** A hash of the extract. */
  id: string;
  extract: string;
  /** Where all that is derived from the extract goes. Server processes share it. */
  folder: string;
}

export const editionOf = ({ id }: AreaFiles): string => `${id}-${DERIVED_FORMAT}`;

export function derivedPath({ folder }: AreaFiles, ...names: string[]): string {
  return path.join(folder, `derived-${DERIVED_FORMAT}`, ...names);
}

/** Builds a folder unless it is there. It appears whole, and of two builders the first one wins. */
export async function deriveOnce(
  area: AreaFiles,
  name: string,
  build: (folder: string) => Promise<void>,
): Promise<void> {
  const target = derivedPath(area, name);
  if (existsSync(target)) return;
  const partial = `${target}.${randomUUID()}.partial`;
  await mkdir(partial, { recursive: true });
  try {
    await build(partial);
    await rename(partial, target);
  } catch (error) {
    if (!existsSync(target)) throw error;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

/** Other processes see the old file or the new one, never a part. */
export async function replaceFile(target: string, content: string | Uint8Array): Promise<void> {
  const partial = `${target}.${randomUUID()}.partial`;
  await mkdir(path.dirname(target), { recursive: true });
  try {
    await writeFile(partial, content, { flush: true });
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function readJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(file, 'utf8')) as Value;
}

/** Holds what was loaded for the latest area alone, and tries again after a failure. */
export function perArea<Value>(
  load: (area: AreaFiles) => Promise<Value>,
): (area: AreaFiles) => Promise<Value> {
  let held: { folder: string; value: Promise<Value> } | undefined;
  return (area) => {
    if (held?.folder === area.folder) return held.value;
    const value = load(area);
    held = { folder: area.folder, value };
    value.catch(() => {
      if (held?.value === value) held = undefined;
    });
    return value;
  };
}
