import { tz } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, stationsApi } from '@lamppost/core';
import { boardSeenBy, foundStation, stationSeenBy } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { checkInAt } from '../checkIn';

const server = await startTestServer();
afterAll(server.stop);

const place = async (lat, lon) =>
  foundStation(await server.signUp('Founder'), 'Corner', { lat, lon });
const stations = {
  Brisbane: await place(-27.48, 153.02),
  Vaduz: await place(47.14, 9.52),
  Honolulu: await place(21.3, -157.85),
  Kathmandu: await place(27.7, 85.32),
};

const weekAt = async (station, instant) =>
  (await checkInAt(server.ctx.db, station, instant)).weekKey;

function runnerAt(time) {
  vi.spyOn(server.clock, 'now').mockReturnValue(Date.parse(time));
  return server.signUp('Mia');
}

test.each([
  ['Brisbane', 'on Sunday in UTC', '2026-10-25T14:00Z', '2026-W43', '2026-W44'],
  ['Vaduz', 'after clocks went back', '2026-10-25T23:00Z', '2026-W43', '2026-W44'],
  ['Vaduz', 'after clocks went forward', '2027-03-28T22:00Z', '2027-W12', '2027-W13'],
  ['Vaduz', 'after New Year', '2027-01-03T23:00Z', '2026-W53', '2027-W01'],
  ['Honolulu', 'before New Year', '2025-12-29T10:00Z', '2025-W52', '2026-W01'],
])('the week turns in %s %s', async (city, _, time, before, after) => {
  const monday = Date.parse(time);
  expect(await weekAt(stations[city], monday - 1)).toBe(before);
  expect(await weekAt(stations[city], monday)).toBe(after);

  const onFriday = await runnerAt(new Date(monday - 2.5 * DAY_MS).toISOString());
  expect(await stationSeenBy(onFriday, stations[city])).toMatchObject({
    resetsAt: monday,
    thisWeek: { weekKey: before },
  });
});

test('weeks begin and end where date-fns says they do', async () => {
  const days = fc
    .integer({ min: 0, max: 7000 })
    .map((day) => Date.parse('2020-01-01') + day * DAY_MS);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.values(stations)), days, async (station, day) => {
      const zone = { in: tz(station.timezone) };
      const monday = startOfISOWeek(day, zone).getTime();
      for (const instant of [monday - 1, monday]) {
        expect(await weekAt(station, instant)).toBe(format(instant, "RRRR-'W'II", zone));
      }
    }),
  );
});

test('a run over midnight, uploaded late, counts in the week it started', async () => {
  const station = stations.Brisbane;
  const mia = await runnerAt('2027-02-03T00:00Z');
  await saveRun(server, mia, {
    from: station,
    distanceM: 5000,
    startedAt: Date.parse('2027-01-31T23:50+10:00'),
  });

  expect(await boardSeenBy(mia, station)).toMatchObject({
    weekKey: '2027-W05',
    items: [],
    own: null,
  });
  expect((await boardSeenBy(mia, station, { week: '2027-w04' })).own.distanceM).toBe(5000);
  expect(await stationSeenBy(mia, station)).toMatchObject({
    totalDistanceM: 5000,
    thisWeek: { totalDistanceM: 0 },
  });
  await expect(boardSeenBy(mia, station, { week: '2027-W54' })).rejects.toThrow('like 2026-W43');
});

test('neighbors across a time zone border each go by their own week', async () => {
  const mia = await runnerAt('2027-02-07T21:30Z');
  const [tornio, haparanda] = [await place(65.85, 24.17), await place(65.83, 24.12)];
  for (const from of [tornio, haparanda]) await saveRun(server, mia, { from });

  const anHourLater = await runnerAt('2027-02-07T22:30Z');
  expect(
    await anHourLater.call(stationsApi.nearby, { query: { near: '65.85,24.17' } }),
  ).toMatchObject({
    stations: [
      { id: tornio.id, runnerCount: 0, runners: [] },
      { id: haparanda.id, runnerCount: 1, resetsAt: server.clock.now() + 30 * MINUTE_MS },
    ],
  });
});

test('the archive pages through past weeks, newest first, without the current one', async () => {
  const station = stations.Kathmandu;
  const mia = await runnerAt('2027-07-28T12:00Z');
  for (let weeksAgo = 0; weeksAgo < 30; weeksAgo++) {
    await saveRun(server, mia, {
      from: station,
      distanceM: 1000,
      endedAt: server.clock.now() - weeksAgo * 7 * DAY_MS,
    });
  }

  const page = (cursor) =>
    mia.call(stationsApi.pastWeeks, { params: { id: station.id }, query: { cursor } });
  const first = await page(undefined);
  const second = await page(first.nextCursor);
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items]).toEqual(
    Array.from({ length: 29 }, (_, n) => ({
      weekKey: `2027-W${String(29 - n).padStart(2, '0')}`,
      totalDistanceM: 1000,
      runnerCount: 1,
    })),
  );
});
