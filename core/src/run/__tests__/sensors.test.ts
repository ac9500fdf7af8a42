import { describe, expect, test } from 'vitest';
import { analyzeTrack } from '../analysis';
import { liveCadence } from '../cadence';
import { at, trackOf } from './script';

const seconds = (from: number, to: number) => Array.from({ length: to - from }, (_, i) => from + i);

describe('heart rate', () => {
  const beats = (from: number, to: number, bpm: number) =>
    seconds(from, to).map((second) => ({ t: at(second), bpm }));

  test('is empty while the sensor is lost', () => {
    const heartRate = [...beats(0, 249, 140), ...beats(300, 400, 0), ...beats(501, 750, 160)];
    const run = analyzeTrack(trackOf([{ s: 750, mps: 4 }], { heartRate }));
    expect(run).toMatchObject({ avgHr: 150, maxHr: 160 });
    expect(run.splits.map((split) => split.avgHr)).toEqual([140, null, 160]);
    expect(new Set(run.charts.heartRate)).toEqual(new Set([140, null, 160]));
  });

  test.each([true, false])('leaves out a rest (manual: %s)', (paused) => {
    const heartRate = [...beats(0, 201, 150), ...beats(201, 300, 90), ...beats(300, 500, 150)];
    const track = trackOf([{ s: 200 }, { s: 100, mps: 0, paused }, { s: 200 }], { heartRate });
    expect(analyzeTrack(track).avgHr).toBe(150);
  });
});

describe('cadence', () => {
  const count = (from: number, to: number, total = (second: number) => second * 3) =>
    seconds(from, to + 1).map((second) => ({ t: at(second), total: total(second) }));

  test('rolls over 15 s, and is empty before and after any steps', () => {
    const steps = [...count(0, 60), ...count(61, 75, (second) => 60 + second * 2)];
    expect(liveCadence([], at(10))).toBeNull();
    expect(liveCadence(steps.slice(0, 61), at(60))).toBe(180);
    expect(liveCadence(steps.slice(0, 66), at(65))).toBe(160);
    expect(liveCadence(steps, at(75))).toBe(120);
    expect(liveCadence(steps, at(95))).toBeNull();
  });

  test.each([
    ['nothing', []],
    ['the old total', count(101, 399, () => 300)],
    ['a stale total just before the new one', [{ t: at(399.9), total: 302 }]],
  ])('a locked screen that sends %s gives the gap’s average', (_, locked) => {
    const steps = [...count(1, 100), ...locked, ...count(400, 600)];
    const run = analyzeTrack(trackOf([{ s: 600 }], { steps }));
    expect(run.avgCadenceSpm).toBe(180);
    expect(new Set(run.charts.cadence)).toEqual(new Set([180]));
    expect(
      liveCadence(
        steps.filter(({ t }) => t <= at(402)),
        at(402),
      ),
    ).toBe(180);
  });

  test('a stretch that nobody counted is empty, and does not lower the average', () => {
    const steps = [...count(1, 100), ...count(400, 600, (second) => (second - 400) * 3)];
    const run = analyzeTrack(trackOf([{ s: 600 }], { steps }));
    expect(run.avgCadenceSpm).toBe(180);
    expect(new Set(run.charts.cadence)).toEqual(new Set([180, null]));
  });

  test('a count that opens with a stale total is no spike', () => {
    const steps = [{ t: at(1), total: 0 }, ...count(2, 600, (second) => 400 + second * 3)];
    expect(analyzeTrack(trackOf([{ s: 600 }], { steps })).avgCadenceSpm).toBe(180);
  });

  test('leaves out the steps of a pause', () => {
    const steps = [...count(1, 200), ...count(300, 500, (second) => second * 3 - 200)];
    const track = trackOf([{ s: 200 }, { s: 100, mps: 1, paused: true }, { s: 200 }], { steps });
    expect(analyzeTrack(track).avgCadenceSpm).toBe(180);
  });
});
