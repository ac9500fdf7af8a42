import type { StoredTile, TileStore } from '@/src/devices/map';

const CACHE_NAME = 'tiles';
const SAVED_AT = 'x-saved-at';

const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

export async function readTile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${path}`);
}

async function describe({ url }: Request): Promise<StoredTile> {
  const path = new URL(url).pathname.slice(1);
  const response = (await readTile(path)) ?? new Response();
  const content = new Uint8Array(await response.arrayBuffer());
  return {
    path,
    bytes: content.length,
    usedAt: Number(response.headers.get(SAVED_AT)),
    ending: content.slice(-8),
  };
}

export const tileStore: TileStore = {
  list: async () => Promise.all((await (await openCache()).keys()).map(describe)),

  async download(url, path, signal) {
    // Opened first, so that a tile which arrives after `clear` goes down with the old cache.
    const cache = await openCache();
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    const headers = { [SAVED_AT]: String(Date.now()) };
    await cache.put(`/${path}`, new Response(await response.arrayBuffer(), { headers }));
  },

  async remove(path) {
    await (await openCache()).delete(`/${path}`);
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
