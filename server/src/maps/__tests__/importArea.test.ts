import { mkdir, readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapsApi, tileAt } from '@lamppost/core';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createClient } from '../../../../dev/server/client';
import { startTestServer, type TestServer } from '../../../../dev/testing/testServer';
import { SetupError } from '../../platform/config';
import { BUNDLED_EXTRACT, importsFolder, locateArea } from '../area/location';
import { mapCommands } from '../commands';
import { placeAt } from '../place';
import { snapToStreets } from '../snap';
import { COLD_DRAWS } from '../tiles/serveTile';
import { cacheTile, readCachedTile, SLOTS_ACROSS } from '../tiles/tileCache';
import { recorded, sampled, shareOn } from './lines';
import { encodeExtract, inTown, rectangle, TINY_TOWN } from './tinyTown';

const VADUZ = { lat: 47.141, lon: 9.521 };

let server: TestServer;
let bundledEdition: string;
let summary: string;

/** Like the real command, it shares only the database and the folder with the running server. */
const importFile = (file: string) => mapCommands[0].run({ ...server.ctx }, file);

async function fileOf(content: Buffer | string) {
  const file = path.join(server.ctx.config.DATA_DIR, 'my town.osm.pbf');
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
  return file;
}

const editionNow = async () => (await server.signedOut.call(mapsApi.area)).edition;
const townTile = async (z: number) => ({
  edition: await editionNow(),
  scheme: 'light' as const,
  ...tileAt(inTown(0, 0), z),
});

beforeAll(async () => {
  server = await startTestServer();
  bundledEdition = await editionNow();
  await snapToStreets(server.ctx, recorded([VADUZ, { ...VADUZ, lat: 47.145 }]));
  summary = await importFile(await fileOf(encodeExtract(TINY_TOWN)));
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

test('a running server names the smallest district of the imported area', async () => {
  expect(summary).toBe('Imported 2 streets and 2 neighborhoods.');
  expect(await placeAt(server.ctx, inTown(100, 100))).toEqual({
    neighborhood: 'Old Quarter',
    timezone: 'Australia/Brisbane',
  });
  expect((await placeAt(server.ctx, inTown(900, 900))).neighborhood).toBe('Whole Town');
  expect((await placeAt(server.ctx, VADUZ)).neighborhood).toBeNull();
});

test('tiles get new addresses, and the old ones show the new area without being kept', async () => {
  const tile = await townTile(15);
  const fresh = await server.signedOut.send(mapsApi.tile, { params: tile });
  const stale = await server.signedOut.send(mapsApi.tile, {
    params: { ...tile, edition: bundledEdition },
  });
  expect(tile.edition).not.toBe(bundledEdition);
  expect(fresh.rawPayload.length).toBeGreaterThan(500);
  expect(stale.rawPayload).toEqual(fresh.rawPayload);
  expect(stale.headers['cache-control']).toBe('no-store');
});

test('a tile is drawn once, and only drawing is limited', async () => {
  const run = vi.spyOn(server.ctx.workers, 'run');
  const phone = createClient(server, { address: '192.0.2.7' });
  const statusAt = async (z: number) =>
    (await phone.send(mapsApi.tile, { params: await townTile(z) })).statusCode;
  expect(await Promise.all([16, 16, 16].map(statusAt))).toEqual([200, 200, 200]);

  await server.ctx.limits.charge(COLD_DRAWS, '192.0.2.7', COLD_DRAWS.points).catch(() => undefined);
  expect([await statusAt(16), await statusAt(17)]).toEqual([200, 429]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('tiles that share a slot of the cache are never mistaken for each other', async () => {
  const files = await locateArea(server.ctx);
  const one = await townTile(18);
  const other = { ...one, x: one.x + SLOTS_ACROSS };
  await cacheTile(files, one, Buffer.from('one'));
  expect(await readCachedTile(files, other)).toBeNull();
  await cacheTile(files, other, Buffer.from('other'));
  expect(await readCachedTile(files, one)).toBeNull();
  expect(String(await readCachedTile(files, other))).toBe('other');
});

test('a run is snapped to the new streets, and stays raw from where it leaves them', async () => {
  const street = [inTown(0, 0), inTown(1000, 0)];
  const raw = recorded([inTown(100, 0), inTown(3000, 0)]);
  const snapped = await snapToStreets(server.ctx, raw);
  const beyond = (line) => line.filter(({ lon }) => lon > inTown(1060, 0).lon);
  expect(
    shareOn(
      snapped.filter(({ lon }) => lon < inTown(950, 0).lon),
      street,
    ),
  ).toBe(1);
  expect(beyond(snapped)).toEqual(beyond(raw));
});

test('laps of a track are not pulled onto the path around it', async () => {
  const lap = rectangle(500, 500, 670, 590).map(([east, north]) => inTown(east, north));
  const raw = sampled([...lap, ...lap, ...lap], 3);
  expect(await snapToStreets(server.ctx, raw)).toEqual(raw);
});

async function hugeFile() {
  const file = await fileOf('');
  await truncate(file, 101e6);
  return file;
}

test.each([
  ['There is no such file', async () => '/nowhere/town.osm.pbf'],
  ['It is not a file', async () => server.ctx.config.DATA_DIR],
  ['larger than 100 MB', hugeFile],
  ['not an OpenStreetMap extract', () => fileOf('')],
  ['in the .osm.pbf format', () => fileOf('<?xml version="1.0"?><osm version="0.6"/>')],
  ['cut short', async () => fileOf((await readFile(BUNDLED_EXTRACT)).subarray(0, 100_000))],
  ['damaged', async () => fileOf((await readFile(BUNDLED_EXTRACT)).fill(7, 5000, 6000))],
  ['holds no streets', () => fileOf(encodeExtract(TINY_TOWN.slice(2)))],
])('a bad file changes nothing: %s', async (cause, makeFile) => {
  const state = async () => [await editionNow(), await readdir(importsFolder(server.ctx))];
  const before = await state();
  const error = await importFile(await makeFile()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).toContain(cause);
  expect(await state()).toEqual(before);
});

test('imports take turns, and leave only the last two areas on disk', async () => {
  await importFile(await fileOf(encodeExtract(TINY_TOWN.slice(0, 1))));
  const file = await fileOf(encodeExtract(TINY_TOWN.slice(0, 4)));
  await Promise.all([importFile(file), importFile(file)]);
  expect((await placeAt(server.ctx, inTown(100, 100))).neighborhood).toBe('Whole Town');
  expect((await readdir(importsFolder(server.ctx))).length).toBeLessThanOrEqual(2);
});
