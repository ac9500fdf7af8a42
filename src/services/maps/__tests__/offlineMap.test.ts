import { boundsOf, cornersAround, MINUTE_MS, movedBy, tileAt } from '@lamppost/core';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import type { StoredTile, TileStore } from '@/src/devices/map';
import { createOfflineMap } from '../offlineMap';
import { MAX_STORE_BYTES } from '../tileEviction';
import { tilePath } from '../tilePaths';
import { planTiles } from '../tilePlan';

const VADUZ = { lat: 47.141, lon: 9.521 };
const WORLD = { edition: 'a', bounds: { south: -85, west: -180, north: 85, east: 180 } };
const PNG_ENDING = Buffer.from('49454e44ae426082', 'hex');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

function setUp() {
  const tiles = new Map<string, StoredTile>();
  const put = (path: string, changes = {}) =>
    void tiles.set(path, {
      path,
      bytes: 40_000,
      usedAt: Date.now(),
      ending: PNG_ENDING,
      ...changes,
    });
  const download = jest.fn(async (_url: string, path: string) => put(path));
  const tileStore: TileStore = {
    download,
    list: async () => [...tiles.values()],
    remove: async (path) => void tiles.delete(path),
    clear: async () => tiles.clear(),
  };
  const online = createStore(() => true);
  const storage = { onWipe: jest.fn() };
  const { keepAround } = createOfflineMap({
    devices: {
      map: { tileStore },
      serverUrl: 'https://run.example',
      online,
      foreground: createStore(() => true),
    },
    session: { accountId: () => 'mia', onAccountChange: jest.fn() },
    storage,
  } as never);
  return { keepAround, tiles, put, download, online, wipe: storage.onWipe.mock.calls[0][0] };
}

test('the plan covers every spot within 5 km, light and dark, from the tropics to Tromsø', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const scheme = fc.constantFrom('light' as const, 'dark' as const);
  const property = fc.property(
    between(-55, 70),
    between(-179, 179),
    between(0, 6.3),
    scheme,
    (lat, lon, bearing, scheme) => {
      const spot = movedBy({ lat, lon }, 4980 * Math.sin(bearing), 4980 * Math.cos(bearing));
      expect(planTiles({ lat, lon }, WORLD)).toContain(
        tilePath({ edition: 'a', scheme, ...tileAt(spot, 15) }),
      );
    },
  );
  fc.assert(property, { numRuns: 30 });
});

test('nothing is planned outside the map area', () => {
  const area = { edition: 'a', bounds: boundsOf(cornersAround(VADUZ, 9000)) };
  expect(planTiles({ lat: 38.72, lon: -9.14 }, area)).toEqual([]);
  expect(planTiles({ lat: -90, lon: 0 }, area)).toEqual([]);
});

test('each tile is fetched once, through a failure, a lost connection and small moves', async () => {
  const { keepAround, tiles, download, online } = setUp();
  const plan = planTiles(VADUZ, WORLD);
  keepAround(VADUZ, WORLD);
  await jest.advanceTimersByTimeAsync(3000);
  download.mockRejectedValueOnce(new Error('The connection was lost'));
  await settle();
  online.setState(false);
  keepAround(movedBy(VADUZ, 100, 100), WORLD);
  await settle();
  expect(tiles.size).toBeLessThan(30);

  online.setState(true);
  await settle();
  expect([...tiles.keys()]).toEqual(plan);
  expect(download).toHaveBeenCalledTimes(plan.length + 1);
  expect(download.mock.calls[0][0]).toBe(`https://run.example/map/tiles/${plan[0]}`);
});

test('old editions go, and a stored error page is replaced by its tile', async () => {
  const { keepAround, tiles, put } = setUp();
  const [nearest] = planTiles(VADUZ, WORLD);
  put('ab/light/15/1/1');
  put(nearest, { ending: Buffer.from('</html>\n') });
  keepAround(VADUZ, WORLD);
  await jest.advanceTimersByTimeAsync(1000);
  expect(tiles.has('ab/light/15/1/1')).toBe(false);
  expect(tiles.get(nearest).ending).toBe(PNG_ENDING);
});

test('a full store gives up the longest unused tiles, and none of those around the runner', async () => {
  const { keepAround, tiles, put } = setUp();
  for (let usedAt = 0; usedAt < 100; usedAt++)
    put(`a/light/18/0/${usedAt}`, { usedAt, bytes: 1e6 });
  keepAround(VADUZ, WORLD);
  await settle();
  expect([...tiles.values()].reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(
    MAX_STORE_BYTES,
  );
  expect(planTiles(VADUZ, WORLD).filter((path) => !tiles.has(path))).toEqual([]);
  expect([tiles.has('a/light/18/0/30'), tiles.has('a/light/18/0/99')]).toEqual([false, true]);
});

test('the store stays in bounds for a runner who shares no position', async () => {
  const { keepAround, tiles, put, download } = setUp();
  for (let y = 0; y < 100; y++) put(`a/light/18/0/${y}`, { bytes: 1e6 });
  keepAround(null, WORLD);
  await settle();
  expect(tiles.size).toBe(80);
  expect(download).not.toHaveBeenCalled();
});

test('wiping the account leaves no tile, not even one that was on its way', async () => {
  const { keepAround, tiles, put, download, online, wipe } = setUp();
  download.mockImplementation(
    (_url, path) => new Promise((done) => setTimeout(() => done(put(path)), 1000)),
  );
  keepAround(VADUZ, WORLD);
  await jest.advanceTimersByTimeAsync(3000);
  expect(tiles.size).toBe(2);
  await Promise.all([wipe('mia'), settle()]);
  online.setState(false);
  online.setState(true);
  await settle();
  expect(tiles.size).toBe(0);
});
