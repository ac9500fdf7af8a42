import { Directory, File, Paths } from 'expo-file-system';
import type { StoredTile, TileStore } from '../map';

const ENDING_BYTES = 8;

/** UrlTile keeps `{z}/{x}/{y}` under a folder like this, and touches a file whenever it shows it. */
export const tileDirectory = (...folders: string[]): Directory =>
  new Directory(Paths.cache, 'tiles', ...folders);

/** File calls are synchronous, and thousands in a row would freeze the screen. */
const letScreenDraw = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

function describe(file: File, path: string): StoredTile {
  const bytes = file.size;
  const handle = file.open();
  try {
    handle.offset = Math.max(0, bytes - ENDING_BYTES);
    const ending = handle.readBytes(Math.min(bytes, ENDING_BYTES));
    return { path, bytes, usedAt: file.lastModified ?? 0, ending };
  } finally {
    handle.close();
  }
}

async function listUnder(directory: Directory, prefix: string): Promise<StoredTile[]> {
  await letScreenDraw();
  const tiles: StoredTile[] = [];
  for (const entry of directory.exists ? directory.list() : []) {
    if (entry instanceof File) tiles.push(describe(entry, prefix + entry.name));
    else tiles.push(...(await listUnder(entry, `${prefix}${entry.name}/`)));
  }
  return tiles;
}

export const tileStore: TileStore = {
  list: () => listUnder(tileDirectory(), ''),

  async download(url, path, signal) {
    const file = new File(tileDirectory(), path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { idempotent: true, signal });
  },

  async remove(path) {
    const file = new File(tileDirectory(), path);
    file.delete();
    if (file.parentDirectory.list().length === 0) file.parentDirectory.delete();
    await letScreenDraw();
  },

  clear() {
    if (tileDirectory().exists) tileDirectory().delete();
    return Promise.resolve();
  },
};
