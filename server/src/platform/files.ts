import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { notFound } from '@lamppost/core';

export const FILE_STORES = ['avatars', 'cards', 'exports', 'temporary'] as const;
export type FileStore = (typeof FILE_STORES)[number];

/** Every file of a runner's lies under `runners/<id>/<store>/`, so that none can be overlooked. */
export interface FileKey {
  userId: string;
  store: FileStore;
  /** Made by the server, never taken from a request unchecked. */
  name: string;
}

export interface Files {
  /** The folder that holds one folder per runner. */
  root: string;
  pathOf: (key: FileKey) => string;
  /** The ids of the runners who have a folder. */
  owners: () => Promise<string[]>;
  list: (userId: string, store: FileStore) => Promise<FileKey[]>;
  /** The file appears whole or not at all. */
  write: (key: FileKey, content: Buffer | AsyncIterable<Buffer | string>) => Promise<void>;
  /** Throws `notFound` if the file is gone. */
  read: (key: FileKey) => Promise<Readable>;
  remove: (key: FileKey) => Promise<void>;
  removeAllOf: (userId: string) => Promise<void>;
}

export function isMissingFile(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: unknown) => {
    if (isMissingFile(error)) return [];
    throw error;
  });
}

export function createFiles(dataDir: string): Files {
  const root = path.join(dataDir, 'runners');
  const pathOf = ({ userId, store, name }: FileKey): string => path.join(root, userId, store, name);

  return {
    root,
    pathOf,
    owners: () => namesIn(root),
    list: async (userId, store) =>
      (await namesIn(path.join(root, userId, store))).map((name) => ({ userId, store, name })),

    async write(key, content) {
      const target = pathOf(key);
      const partial = `${target}.${randomUUID()}.partial`;
      await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, content);
        await rename(partial, target);
      } finally {
        await rm(partial, { force: true });
      }
    },

    async read(key) {
      try {
        return (await open(pathOf(key))).createReadStream();
      } catch (error) {
        throw isMissingFile(error) ? notFound('file') : error;
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),
    removeAllOf: (userId) =>
      rm(path.join(root, userId), { recursive: true, force: true, maxRetries: 3 }),
  };
}
