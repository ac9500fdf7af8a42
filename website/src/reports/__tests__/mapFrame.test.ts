import { movedBy, tileAt, TILE_POINTS } from '@lamppost/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAME, frameAround } from '../mapFrame';

test('a route of up to 30 km across fits the frame, also over the date line', () => {
  const meters = fc.integer({ min: -15_000, max: 15_000 });
  const start = fc.record({
    lat: fc.integer({ min: -65, max: 65 }),
    lon: fc.constantFrom(-180, -77, 9.5, 179.99),
  });
  fc.assert(
    fc.property(start, fc.array(fc.tuple(meters, meters), { minLength: 1 }), (from, moves) => {
      const route = moves.map(([east, north]) => movedBy(from, east, north));
      for (const [x, y] of route.map(frameAround(route).place)) {
        expect(Math.abs(x - FRAME.width / 2)).toBeLessThan(FRAME.width / 2);
        expect(Math.abs(y - FRAME.height / 2)).toBeLessThan(FRAME.height / 2);
      }
    }),
  );
});

test('a pin stands on the tile that holds its position', () => {
  const vaduz = { lat: 47.1399, lon: 9.5217 };
  const { place, tiles } = frameAround([vaduz]);
  const [x, y] = place(vaduz);
  const covers = (edge, at) => at >= edge && at < edge + TILE_POINTS;
  expect(tiles.filter(({ left, top }) => covers(left, x) && covers(top, y))).toMatchObject([
    tileAt(vaduz, 16),
  ]);
});
