import {
  metersBetween,
  movedBy,
  stationsApi,
  toPositionParam,
  wrapLongitude,
} from '@lamppost/core';
import { foundStation, freshSite } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { boxAround } from '../area';
import { checkInAt } from '../checkIn';

const server = await startTestServer();
afterAll(server.stop);
const viewer = await server.signUp('Viewer');

const place = async (name, position) =>
  foundStation(await server.signUp('Founder'), name, position);
const nearby = (near) => viewer.call(stationsApi.nearby, { query: { near } });
const namesNear = async (position) =>
  (await nearby(toPositionParam(position))).stations.map(({ name }) => name);
const checkIn = async (position) =>
  (await checkInAt(server.ctx.db, position, server.clock.now()))?.stationId;

test('stations within 5 km come nearest first, and runs check in within 100 m', async () => {
  const here = freshSite();
  await place('Edge', movedBy(here, -4990, 0));
  await place('Beyond', movedBy(here, 0, 5010));
  await place('Corner of the box', movedBy(here, 4000, 4000));
  const close = await place('Close', movedBy(here, 400, 0));

  expect(await namesNear(here)).toEqual(['Close', 'Edge']);
  expect(await checkIn(movedBy(close, 70, 70))).toBe(close.id);
  expect(await checkIn(movedBy(close, 72, 72))).toBeUndefined();
});

test.each([
  ['the antimeridian', { lat: -16.8, lon: 179.9997 }, { lat: -16.8, lon: -179.9997 }],
  ['the South Pole', { lat: -89.9996, lon: 10 }, { lat: -89.9996, lon: -170 }],
  ['the North Pole', { lat: 90, lon: 0 }, { lat: 89.9995, lon: 123 }],
])('a station is found, checks in and blocks founding across %s', async (name, site, across) => {
  const station = await place(name, site);
  expect(await namesNear(across)).toEqual([name]);
  expect(await checkIn(across)).toBe(station.id);
  await expect(place('Twin', across)).rejects.toMatchObject({ code: 'conflict' });
});

test('the search box holds every point of its circle', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
  fc.assert(
    fc.property(degrees(90), degrees(180), degrees(0.1), degrees(2), (lat, lon, north, east) => {
      const point = {
        lat: Math.max(-90, Math.min(90, lat + north)),
        lon: wrapLongitude(lon + east),
      };
      const box = boxAround({ lat, lon }, metersBetween({ lat, lon }, point));
      return (
        box.south <= point.lat &&
        point.lat <= box.north &&
        box.west <= point.lon &&
        point.lon <= box.east
      );
    }),
    { numRuns: 2000 },
  );
});

test.each(['', '47.1', '47.1,', '91,0', '0,181', 'north,east', '1.2.3,4', '1e999,0', '47,1,9,5'])(
  'near=%s is refused with the form to use',
  async (near) => {
    await expect(nearby(near)).rejects.toThrow('latitude,longitude');
  },
);

test('a position may have spaces and exponents, and is never logged', async () => {
  await place('Null Island', { lat: 0, lon: 0 });
  expect((await nearby(' 1e-7, -0.00123 ')).stations).toHaveLength(1);
  expect(server.logLines.join()).not.toContain('0.00123');
});
