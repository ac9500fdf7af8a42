import { formatWeek, untilRollover } from '../weeks';

test.each([
  ['2027-W01', 'Jan 4 – 10, 2027'],
  ['2026-W53', 'Dec 28 – Jan 3, 2027'],
  ['2027-W13', 'Mar 29 – Apr 4, 2027'],
])('%s reads %s', (weekKey, words) => {
  expect(formatWeek(weekKey)).toBe(words);
});

test('a screen refetches at the reset, and keeps asking while the server’s week lags', () => {
  expect(untilRollover(100_000, 99_000)).toBe(1000);
  expect(untilRollover(100_000, 100_000)).toBe(5000);
  expect(untilRollover(Infinity, 0)).toBe(3_600_000);
});
