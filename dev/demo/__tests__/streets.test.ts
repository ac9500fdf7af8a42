import { movedBy } from '@lamppost/core';
import { lengthOf } from '@lamppost/server/maps/snapping/legs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streetLoop } from '../streets';

const VADUZ = { lat: 47.141, lon: 9.518 };

test('a loop begins and ends at its start, and is about as long as asked', async () => {
  const offset = fc.integer({ min: -300, max: 300 });
  const town = fc.constantFrom(VADUZ, { lat: 47.165, lon: 9.51 }, { lat: -27.47, lon: 153.02 });
  const property = fc.asyncProperty(
    town,
    offset,
    offset,
    fc.integer({ min: 2000, max: 12_000 }),
    fc.nat(),
    async (center, eastM, northM, distanceM, seed) => {
      const start = movedBy(center, eastM, northM);
      const loop = await streetLoop(start, distanceM, seed);
      expect([loop[0], loop.at(-1)]).toEqual([start, start]);
      expect(Math.abs(lengthOf(loop) / distanceM - 1)).toBeLessThan(0.15);
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

test('the seed decides the way', async () => {
  const loop = await streetLoop(VADUZ, 5000, 1);
  expect(await streetLoop(VADUZ, 5000, 1)).toEqual(loop);
  expect(await streetLoop(VADUZ, 5000, 2)).not.toEqual(loop);
});
