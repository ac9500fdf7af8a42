import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkVideoLength } from '../limits';
import { placeAfterDrag } from '../place';

test('the stats follow the finger until they meet an edge', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const distance = fc.integer({ min: -500, max: 500 });
  fc.assert(
    fc.property(share, distance, fc.integer({ min: 1, max: 400 }), (x, dragged, width) => {
      const place = placeAfterDrag({ x, y: 0.3 }, { x: dragged, y: dragged }, { width, height: 0 });
      expect(place.x * width).toBeCloseTo(Math.min(width, Math.max(0, x * width + dragged)));
      expect(place.y).toBe(0.3);
    }),
  );
});

test('a camera’s few frames over 30 seconds pass, and a refusal never reads as 0:30', () => {
  expect(() => checkVideoLength(30.4)).not.toThrow();
  expect(() => checkVideoLength(31)).toThrow('This video is 0:31 long');
});
