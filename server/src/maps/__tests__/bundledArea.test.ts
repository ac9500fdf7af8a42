import { existsSync } from 'node:fs';
import { isInBounds, LAND_COLORS, mapsApi, tileAt } from '@lamppost/core';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { streetLoop } from '../../../../dev/demo/streets';
import { startTestServer, type TestServer } from '../../../../dev/testing/testServer';
import { placeAt } from '../place';
import { snapToStreets } from '../snap';
import { lengthOf } from '../snapping/legs';
import * as settings from '../snapping/valhallaConfig';
import { recorded, shareOn } from './lines';

const VADUZ = { lat: 47.141, lon: 9.521 };
const LISBON = { lat: 38.72, lon: -9.14 };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

async function fetchTile(position, changes = {}) {
  const { edition } = await server.signedOut.call(mapsApi.area);
  return server.signedOut.send(mapsApi.tile, {
    params: { edition, scheme: 'light', ...tileAt(position, 15), ...changes },
  });
}

async function colorsOf(png: Buffer) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return [...new Set(pixels.toString('hex').toUpperCase().match(/.{6}/g))].map((hex) => `#${hex}`);
}

test.each([
  [VADUZ, 'Vaduz', 'Europe/Vaduz'],
  [{ lat: 47.165, lon: 9.51 }, 'Schaan', 'Europe/Vaduz'],
  [{ lat: 47.167, lon: 9.477 }, null, 'Europe/Zurich'],
  [LISBON, null, 'Europe/Lisbon'],
  [{ lat: 0, lon: -30 }, null, 'Etc/GMT+2'],
])('%o lies in %s, %s', async (position, neighborhood, timezone) => {
  expect(await placeAt(server.ctx, position)).toEqual({ neighborhood, timezone });
});

test('the area needs no import, and puts nothing in the data folder', async () => {
  const area = await server.signedOut.call(mapsApi.area);
  expect(Object.keys(area)).toEqual(['edition', 'bounds']);
  expect(isInBounds(VADUZ, area.bounds)).toBe(true);
  expect(existsSync(`${server.ctx.config.DATA_DIR}/map`)).toBe(false);
});

test.each(['light', 'dark'])('anyone gets a %s tile to keep for good', async (scheme) => {
  const { headers, rawPayload } = await fetchTile(VADUZ, { scheme });
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect(await sharp(rawPayload).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 512,
  });
  const colors = await colorsOf(rawPayload);
  expect(colors.length).toBeGreaterThan(50);
  // Exactly, or seams would show between tiles.
  expect(colors).toContain(LAND_COLORS[scheme]);
});

test('outside the area, a tile is bare land that is neither drawn nor counted', async () => {
  const [run, charge] = [
    vi.spyOn(server.ctx.workers, 'run'),
    vi.spyOn(server.ctx.limits, 'charge'),
  ];
  const { rawPayload } = await fetchTile(LISBON, { scheme: 'dark' });
  expect(await colorsOf(rawPayload)).toEqual([LAND_COLORS.dark]);
  expect(run).not.toHaveBeenCalled();
  expect(charge).not.toHaveBeenCalled();
});

test.each([{ z: 19 }, { x: -1 }, { y: 1.5 }, { scheme: 'sepia' }])(
  'a tile with %o is refused',
  async (changes) => {
    expect((await fetchTile(VADUZ, changes)).json().error).toMatchObject({
      code: 'invalid',
      field: Object.keys(changes)[0],
    });
  },
);

test('drifting loops are drawn along the streets that they followed', async () => {
  const seeds = [1, 2, 3, 4];
  let meanShare = 0;
  for (const seed of seeds) {
    const streets = await streetLoop(VADUZ, 4000, seed);
    const raw = recorded(streets);
    expect(shareOn(raw, streets)).toBeLessThan(0.4);
    meanShare += shareOn(await snapToStreets(server.ctx, raw), streets) / seeds.length;
  }
  // One loop takes a farm track that is closed to the public, which Valhalla's graph leaves out.
  expect(meanShare).toBeGreaterThan(0.85);
});

test('a marathon of 15,000 points is snapped from end to end', async () => {
  const streets = await streetLoop(VADUZ, 42_000, 3);
  const raw = recorded(streets, lengthOf(streets) / 15_000);
  const snapped = await snapToStreets(server.ctx, raw);
  expect(snapped.length).toBeLessThan(raw.length / 3);
  expect(lengthOf(snapped) / lengthOf(streets)).toBeCloseTo(1, 1);
});

test('lines with nothing to snap come back as they are', async () => {
  const acrossTheForest = recorded([
    { lat: 47.15, lon: 9.545 },
    { lat: 47.16, lon: 9.56 },
  ]);
  const abroad = recorded([LISBON, { ...LISBON, lat: 38.73 }]);
  for (const line of [
    [],
    [VADUZ],
    [VADUZ, VADUZ],
    [VADUZ, LISBON, VADUZ],
    acrossTheForest,
    abroad,
  ]) {
    expect(await snapToStreets(server.ctx, line)).toEqual(line);
  }
  expect(server.logLines.join()).not.toContain('snapping failed');
});

test('when Valhalla fails, the raw line stands, and the next one is snapped again', async () => {
  const raw = recorded(await streetLoop(VADUZ, 2000, 1));
  vi.spyOn(settings, 'valhallaConfig').mockReturnValueOnce({});
  expect(await snapToStreets(server.ctx, raw)).toBe(raw);
  expect(server.logLines.join()).toContain('snapping failed');
  expect((await snapToStreets(server.ctx, raw)).length).toBeLessThan(raw.length / 2);
});
