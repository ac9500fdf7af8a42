import { expect, test } from 'vitest';
import { movedBy } from '../../geo';
import { analyzeTrack } from '../analysis';
import { trackOf, type Part } from './script';

const SEEDS = [1, 2, 3, 4, 5];

/** The mean moving time, with each fix off by a normal error of its own. */
function movingTimeS(parts: Part[], deviationM: number) {
  const track = trackOf(parts);
  const times = SEEDS.map((seed) => {
    let state = seed;
    const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
    const error = () =>
      deviationM * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    const fixes = track.fixes.map((fix) => ({ ...fix, ...movedBy(fix, error(), error()) }));
    return analyzeTrack({ ...track, fixes }).movingTimeS;
  });
  return times.reduce((sum, time) => sum + time) / SEEDS.length;
}

test.each([1, 2, 3])('five minutes of standing are left out where fixes scatter by %i m', (m) => {
  const timeS = movingTimeS([{ s: 200 }, { s: 300, mps: 0 }, { s: 200 }], m);
  expect(Math.abs(timeS - 400)).toBeLessThan(5 * m);
});

test.each([1, 2, 3])('a walk is no stop where fixes scatter by %i m', (m) => {
  expect(movingTimeS([{ s: 400, mps: 1.5 }], m)).toBeGreaterThan(400 - 5 * m);
});

test('the switchbacks of a slow climb are no stops', () => {
  const bends = Array.from({ length: 10 }, (_, index) => ({
    s: 50,
    mps: 0.7,
    heading: index % 2 ? 1.4 : -1.4,
  }));
  expect(analyzeTrack(trackOf(bends))).toMatchObject({ distanceM: 350, movingTimeS: 500 });
});
