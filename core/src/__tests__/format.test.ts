import { expect, test } from 'vitest';
import { countOf, formatDuration, formatKm, formatPace } from '..';

test('times round as a whole, so that no part shows 60', () => {
  expect(formatPace(299.6)).toBe('5:00');
  expect(formatDuration(3599.5)).toBe('1:00:00');
  expect(formatDuration(61)).toBe('1:01');
});

test('large figures are grouped', () => {
  expect(formatKm(3_912_340, 1)).toBe('3,912.3');
  expect([countOf(1, 'run'), countOf(1200, 'run')]).toEqual(['1 run', '1,200 runs']);
});
