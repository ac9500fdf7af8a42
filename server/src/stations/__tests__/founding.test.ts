import {
  DAY_MS,
  followingApi,
  HOUR_MS,
  movedBy,
  stationsApi,
  toPositionParam,
} from '@lamppost/core';
import {
  boardSeenBy,
  foundStation,
  freshSite,
  stationSeenBy,
} from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { afterAll, expect, test } from 'vitest';
import { updateUser } from '../../accounts/account';
import { transaction } from '../../db/database';
import { checkInAt } from '../checkIn';
import { setStationHidden } from '../hiding';

const server = await startTestServer();
afterAll(server.stop);
const { ctx } = server;

const setHidden = ({ id }, hidden) =>
  transaction(ctx.db, (tx) => setStationHidden(ctx, tx, id, hidden));
const preview = (runner, at) =>
  runner.call(stationsApi.preview, { query: { at: toPositionParam(at) } });
const rename = (runner, { id }, name) =>
  runner.call(stationsApi.rename, { params: { id }, body: { name } });
const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.code ?? 'ok').sort();

test('a station takes its neighborhood and time zone from where it stands', async () => {
  const jon = await server.signUp('Jon');
  const vaduz = { lat: 47.1392, lon: 9.5222 };
  expect(await preview(jon, vaduz)).toEqual({ neighborhood: 'Vaduz', inTheWay: null });
  expect(await foundStation(jon, '  Städtle   Corner ', vaduz)).toMatchObject({
    name: 'Städtle Corner',
    neighborhood: 'Vaduz',
    timezone: 'Europe/Vaduz',
    founder: { displayName: 'Jon' },
  });
  expect(await foundStation(jon, 'South Bank', { lat: -27.48, lon: 153.02 })).toMatchObject({
    neighborhood: null,
    timezone: 'Australia/Brisbane',
  });
});

test('a station within 300 m is in the way, and one just beyond is not', async () => {
  const jon = await server.signUp('Jon');
  const first = await foundStation(jon, 'First', freshSite());
  const tooClose = movedBy(first, 299, 0);

  expect((await preview(jon, tooClose)).inTheWay.id).toBe(first.id);
  await expect(foundStation(jon, 'Second', tooClose)).rejects.toThrow('First is 299 m away.');
  expect((await foundStation(jon, 'Second', movedBy(first, 301, 0))).name).toBe('Second');
});

test('of twenty founders at one spot, one succeeds', async () => {
  const founders = await Promise.all(
    Array.from({ length: 20 }, (_, n) => server.signUp(`Founder ${n}`)),
  );
  const site = freshSite();
  const outcomes = await outcomesOf(
    founders.map((founder, n) => foundStation(founder, 'Mine', movedBy(site, n, 0))),
  );
  expect(outcomes).toEqual([...Array(19).fill('conflict'), 'ok']);
});

test('a runner founds 3 stations in 7 days, also when asking all at once', async () => {
  const jon = await server.signUp('Jon');
  const found = () => foundStation(jon, 'Another', freshSite());
  await setHidden(await found(), true);
  await server.skip(2 * DAY_MS);
  expect(await outcomesOf([found(), found(), found(), found()])).toEqual([
    'ok',
    'ok',
    'rateLimited',
    'rateLimited',
  ]);
  await expect(found()).rejects.toThrow('You can found 3 stations in 7 days. Try again in 5 days.');

  await server.skip(5 * DAY_MS);
  expect(await outcomesOf([found(), found()])).toEqual(['ok', 'rateLimited']);
});

test.each([
  [{ name: ' ab ' }, 'at least 3'],
  [{ name: 'x'.repeat(41) }, 'at most 40'],
  [{ name: 'Cor\0ner' }, 'cannot be saved'],
  [{ lat: 91 }, 'lat'],
])('founding with %j is refused', async (fault, cause) => {
  const jon = await server.signUp('Jon');
  const body = { name: 'Corner', ...freshSite(), ...fault };
  await expect(jon.call(stationsApi.found, { body })).rejects.toThrow(cause);
});

test('only the founder renames a station, and only for 24 hours', async () => {
  const [jon, mia] = [await server.signUp('Jon'), await server.signUp('Mia')];
  const station = await foundStation(jon, 'Corner', freshSite());
  await expect(rename(mia, station, 'Mia’s')).rejects.toMatchObject({ code: 'forbidden' });

  await server.skip(23.9 * HOUR_MS);
  await rename(jon, station, '<b>100%</b> 🏃 ركن');
  await server.skip(0.1 * HOUR_MS);
  await expect(rename(jon, station, 'Too late')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await stationSeenBy(jon, station)).toMatchObject({
    name: '<b>100%</b> 🏃 ركن',
    renameUntil: null,
  });
});

test('the founder is left out across a block, and is a former runner once leaving or gone', async () => {
  const [jon, mia] = [await server.signUp('Jon'), await server.signUp('Mia')];
  const station = await foundStation(jon, 'Corner', freshSite());
  const founder = async () => (await stationSeenBy(mia, station)).founder;

  await jon.call(followingApi.block, { params: { id: mia.id } });
  expect(await founder()).toBeNull();
  await updateUser(ctx.db, jon.id, { deletionRequestedAt: server.clock.now() });
  expect(await founder()).toBe('former');
  await server.query('delete from users where id = $1', [jon.id]);
  expect(await founder()).toBe('former');
});

test('a hidden station takes no check-ins, blocks nothing, and returns only to a free site', async () => {
  const jon = await server.signUp('Jon');
  const old = await foundStation(jon, 'Old', freshSite());
  await saveRun(server, jon, { from: old, distanceM: 2000 });
  await setHidden(old, true);

  expect(await checkInAt(ctx.db, old, server.clock.now())).toBeNull();
  expect(await jon.call(stationsApi.nearby, { query: { near: toPositionParam(old) } })).toEqual({
    stations: [],
  });
  expect(
    await outcomesOf([
      stationSeenBy(jon, old),
      boardSeenBy(jon, old),
      rename(jon, old, 'Renamed'),
      jon.call(stationsApi.pastWeeks, { params: { id: old.id }, query: {} }),
    ]),
  ).toEqual(Array(4).fill('notFound'));

  const successor = await foundStation(jon, 'New', movedBy(old, 0, 50));
  await expect(setHidden(old, false)).rejects.toThrow('New is 50 m away.');
  await setHidden(successor, true);
  await setHidden(old, false);
  await setHidden(old, false);
  expect((await stationSeenBy(jon, old)).totalDistanceM).toBe(2000);
});
