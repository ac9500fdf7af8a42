import { movedBy } from '@lamppost/core';
import { expect, test } from 'vitest';
import { joinLegs, toLegs } from '../snapping/legs';

const START = { lat: 47.14, lon: 9.52 };
const line = (eastM) =>
  Array.from({ length: 60 }, (_, step) => movedBy(START, eastM(step), step * 10));
const swerve = (step) => (step % 2) * 12;

function matchedTo(recorded, street) {
  return toLegs(recorded).map((leg) => ({
    ...leg,
    street: leg.raw.map((point) => street[recorded.indexOf(point)]),
  }));
}

test('a run up switchbacks is snapped, although its legs cut the bends', () => {
  const street = line(swerve);
  const recorded = line((step) => swerve(step) + 4);
  expect(joinLegs(matchedTo(recorded, street))).toEqual(street);
});

test('a straight run beside a winding path stays as it was recorded', () => {
  const street = line(swerve);
  const recorded = line(() => 4);
  expect(joinLegs(matchedTo(recorded, street))).toEqual(recorded);
});
