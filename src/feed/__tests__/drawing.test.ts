import { movedBy } from '@lamppost/core';
import fc from 'fast-check';
import { chartScale } from '../chartScale';
import { sketchPath } from '../sketchPath';

const BOX = { width: 300, height: 120, margin: 10 };

test.each([
  ['on the equator', { lat: 0, lon: 9 }],
  ['in Tromsø', { lat: 69.65, lon: 18.96 }],
  ['across the date line', { lat: -16.8, lon: 179.999 }],
])('a route keeps its shape and its breaks %s', (_, corner) => {
  const at = (eastM, northM) => movedBy(corner, eastM, northM);
  const route = [
    [at(0, 0), at(0, 500)],
    [at(500, 500), at(500, 250)],
  ];
  expect(sketchPath(route, BOX)).toBe('M100.0 110.0L100.0 10.0M200.0 10.0L200.0 60.0');
});

test('a route with no extent is still a valid path', () => {
  const spot = { lat: 47, lon: 9 };
  expect(sketchPath([], BOX)).toBe('');
  expect(sketchPath([[spot, spot]], BOX)).toBe('M150.0 60.0L150.0 60.0');
});

test('a chart’s axis holds every value, and each label stands at its own height', () => {
  const anyValues = fc.array(
    fc.integer({ min: -4000, max: 50_000 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(anyValues, fc.boolean(), (values, leastOnTop) => {
      const { ticks, span, heightOf } = chartScale(values, 15, leastOnTop);
      expect(span).toBeGreaterThan(0);
      expect(ticks.map(heightOf)).toEqual([0, span / 2, span]);
      expect(values.map(heightOf).filter((height) => height < 0 || height > span)).toEqual([]);
    }),
  );
});

test('the faster pace is on top', () => {
  expect(chartScale([290, 320], 15, true).ticks).toEqual([345, 315, 285]);
});
