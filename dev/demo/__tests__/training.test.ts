import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEMO_NAMES } from '../people';
import { outingsOf } from '../training';

const FIRST_MONDAY = Date.UTC(2027, 0, 3, 23);
const WEEK_MS = 7 * DAY_MS;

const anyMonday = fc.nat(200).map((weeks) => FIRST_MONDAY + weeks * WEEK_MS);
const outingsBetween = (monday, since, now) =>
  DEMO_NAMES.flatMap((name) => outingsOf(name, { monday, since, now }));

test('after a break, this week’s boards are lit again, by runs that lie within the break', () => {
  const intoWeek = fc.integer({ min: 10 * MINUTE_MS, max: WEEK_MS - 1 });
  fc.assert(
    fc.property(anyMonday, fc.integer({ min: 1, max: 2000 }), intoWeek, (monday, hours, into) => {
      const [since, now] = [monday - hours * HOUR_MS, monday + into];
      const outings = outingsBetween(monday, since, now);
      expect(outings.filter(({ startedAt }) => startedAt < since || startedAt > now)).toEqual([]);
      const thisWeek = outings.filter(({ startedAt }) => startedAt >= monday);
      expect(new Set(thisWeek.map(({ station }) => station)).size).toBe(7);
    }),
  );
});

test('somebody runs on every day of the week, and nobody twice for a restart', () => {
  for (let day = 0; day < 7; day++) {
    const [morning, night] = [4, 22].map((hour) => FIRST_MONDAY + day * DAY_MS + hour * HOUR_MS);
    expect(outingsBetween(FIRST_MONDAY, morning, night).length).toBeGreaterThan(2);
    expect(outingsBetween(FIRST_MONDAY, night, night + MINUTE_MS)).toEqual([]);
  }
});
