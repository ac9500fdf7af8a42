import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyzeTrack } from '../analysis';
import { whyIneligible } from '../eligibility';
import { anyTrack, at, trackOf, type Part } from './script';

const analyze = (...parts: Part[]) => analyzeTrack(trackOf(parts));
const RUN = { s: 200 };

describe('distance and moving time', () => {
  test.each<[string, Part[], number, number]>([
    [
      'a pause leaves out its time and its walk',
      [RUN, { s: 120, mps: 0.83, paused: true }, RUN],
      1200,
      400,
    ],
    ['movement never ends a manual pause', [RUN, { s: 60, paused: true }], 600, 200],
    ['a traffic light is left out whole', [RUN, { s: 60, mps: 0, jitterM: 0.2 }, RUN], 1200, 400],
    ['so is standing before Finish', [RUN, { s: 40, mps: 0 }], 600, 200],
    ['a short halt is no stop', [RUN, { s: 6, mps: 0 }, RUN], 1200, 406],
    [
      'turning around is no stop',
      [
        { s: 200, mps: 1.5 },
        { s: 200, mps: 1.5, heading: Math.PI },
      ],
      600,
      400,
    ],
    ['walking on ends a stop', [RUN, { s: 60, mps: 0 }, { s: 100, mps: 1.2 }], 720, 300],
    ['shuffling does not', [RUN, { s: 60, mps: 0 }, { s: 100, mps: 0.8 }], 600, 200],
    ['a tunnel is bridged', [RUN, { s: 60, silent: true }, { s: 140 }], 1200, 400],
    ['a longer gap keeps only the clock', [RUN, { s: 120, silent: true }, { s: 201 }], 1200, 521],
    ['a wild fix is dropped', [RUN, { s: 1, offM: 80 }, { s: 199 }], 1200, 400],
    [
      'so is one that ends a tunnel',
      [RUN, { s: 60, silent: true }, { s: 2, offM: 400 }, { s: 138 }],
      1200,
      400,
    ],
    [
      'and one from indoors',
      [RUN, { s: 598, mps: 0, silent: true }, { s: 1, mps: 0, offM: 3000 }, { s: 201 }],
      1200,
      1000,
    ],
    ['bad first fixes are no anchor', [{ s: 5, mps: 0, offM: 900 }, { s: 201 }], 600, 206],
    [
      'vague fixes are left out',
      [RUN, { s: 10, offM: 9, fix: { accuracyM: 31 } }, { s: 190 }],
      1200,
      400,
    ],
    ['a run without GPS has only time', [{ s: 300, fix: { accuracyM: 0 } }], 0, 300],
  ])('%s', (_, parts, distanceM, movingTimeS) => {
    expect(analyze(...parts)).toMatchObject({ distanceM, movingTimeS });
  });

  test('without auto-pause, a stop keeps the clock', () => {
    const track = trackOf([RUN, { s: 60, mps: 0 }, RUN], { autoPause: false });
    expect(analyzeTrack(track)).toMatchObject({ distanceM: 1200, movingTimeS: 460 });
  });

  test('fixes from before Start and after Finish are ignored', () => {
    const track = trackOf([{ s: 400 }], { startedAt: at(100), endedAt: at(300) });
    expect(analyzeTrack(track)).toMatchObject({ distanceM: 600, checkInFix: { t: at(100) } });
  });

  test.each([5, 20, 60])('a fix every %i s measures the same', (interval) => {
    const track = trackOf([{ s: 600 }]);
    const fixes = track.fixes.filter((_, second) => second % interval === 0);
    const run = analyzeTrack({ ...track, fixes });
    expect(run).toMatchObject({ distanceM: 1800, movingTimeS: 600 });
    expect(new Set(run.charts.elevation)).toEqual(new Set([455]));
  });
});

describe('elevation gain', () => {
  const slope = (meters: number): Part[] => [{ s: 40, risePerS: meters / 40 }, { s: 10 }];

  test.each<[string, Part[], number | null]>([
    ['sums whole climbs', [RUN, ...slope(20), ...slope(-10), ...slope(4)], 24],
    ['skips bumps under 3 m', [RUN, ...slope(2), ...slope(-2), ...slope(2)], 0],
    ['skips a dip within a climb', [RUN, ...slope(10), ...slope(-2), ...slope(10)], 18],
    ['smooths a spike away', [RUN, { s: 2, fix: { altM: 600 } }, RUN], 0],
    ['takes no missing altitude for 0', [RUN, { s: 10, fix: { altM: null } }, RUN], 0],
    ['skips impossible altitudes', [RUN, { s: 10, fix: { altM: 1e300 } }, RUN], 0],
    ['skips a lift during a pause', [RUN, { s: 60, mps: 0, risePerS: 1, paused: true }, RUN], 0],
    ['keeps steep stairs', [RUN, { s: 100, mps: 0.3, risePerS: 0.2 }, RUN], 20],
    ['is empty without altitudes', [{ s: 200, fix: { altM: null } }], null],
  ])('%s', (_, parts, gainM) => {
    expect(analyze(...parts).elevGainM).toBe(gainM);
  });
});

describe('splits and charts', () => {
  test('3.4 km has three full splits and a partial one', () => {
    const { splits } = analyze({ s: 250, mps: 4 }, { s: 800, risePerS: 0.03 });
    expect(splits).toMatchObject([
      { index: 1, distanceM: 1000, timeS: 250, elevDeltaM: 0, partial: false },
      { index: 2, distanceM: 1000, timeS: 333, elevDeltaM: 10, partial: false },
      { index: 3, distanceM: 1000, timeS: 334, elevDeltaM: 10, partial: false },
      { index: 4, distanceM: 400, timeS: 133, paceSPerKm: 332.5, avgHr: null, partial: true },
    ]);
  });

  test('splits add up to the totals', () => {
    fc.assert(
      fc.property(anyTrack, (track) => {
        const { splits, distanceM, movingTimeS } = analyzeTrack(track);
        fc.pre(distanceM > 0);
        expect(splits.reduce((sum, split) => sum + split.distanceM, 0)).toBe(distanceM);
        expect(splits.reduce((sum, split) => sum + split.timeS, 0)).toBe(movingTimeS);
        expect(splits.filter((split) => split.timeS < 0)).toEqual([]);
        expect(splits.slice(0, -1).filter((split) => split.partial)).toEqual([]);
      }),
    );
  });

  test('neither a stop nor lost GPS is a spike in the pace chart', () => {
    const { charts } = analyze(RUN, { s: 60, mps: 0 }, RUN, { s: 600, silent: true }, { s: 3000 });
    expect(charts.pace).toEqual(Array(100).fill(333.3));
    expect(charts).toMatchObject({ cadence: [], heartRate: [] });
  });
});

test.each<[string, Part[], string | null]>([
  ['500 m in 3 minutes', [{ s: 180, mps: 500 / 180 }], null],
  ['499 m', [{ s: 200, mps: 499 / 200 }], 'tooShort'],
  ['179 s', [{ s: 179 }], 'tooShort'],
  ['2:30 a kilometer', [{ s: 300, mps: 1000 / 150 }], null],
  ['2:29 a kilometer', [{ s: 298, mps: 1000 / 149 }], 'vehicle'],
  ['one split under 2:00', [{ s: 500, mps: 2 }, { s: 115, mps: 9 }, { s: 900 }], 'vehicle'],
  ['a minute on a train', [{ s: 400 }, { s: 60, mps: 25 }, { s: 400 }], 'vehicle'],
  ['a train during a pause', [{ s: 400 }, { s: 60, mps: 25, paused: true }, { s: 400 }], null],
  [
    'GPS that jumps to and fro',
    [RUN, ...Array.from({ length: 90 }, (_, i) => ({ s: 1, offM: (i % 2) * 70 })), RUN],
    null,
  ],
])('eligibility of %s', (_, parts, reason) => {
  expect(whyIneligible(analyze(...parts))).toBe(reason);
});
