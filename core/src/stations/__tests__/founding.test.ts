import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metersBetween, movedBy } from '../../geo';
import { pinWithinReach } from '../founding';

test('a pin goes as far toward where it was dragged as 30 m allow', () => {
  const runners = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const meters = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(runners, meters, meters, (runner, eastM, northM) => {
      const dragged = movedBy(runner, eastM, northM);
      const draggedM = metersBetween(runner, dragged);
      const pin = pinWithinReach(runner, dragged);
      expect(metersBetween(runner, pin)).toBeCloseTo(Math.min(30, draggedM), 1);
      expect(metersBetween(pin, dragged)).toBeCloseTo(Math.max(0, draggedM - 30), 1);
    }),
  );
});
