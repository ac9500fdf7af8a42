import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeTrack } from '../analysis';
import { createRunMeter } from '../meter';
import { anyTrack, at, START, trackOf, type Part } from './script';

function readAfter(...parts: Part[]) {
  const { fixes, endedAt } = trackOf(parts);
  const meter = createRunMeter({ startedAt: START, autoPause: true });
  meter.addFixes(fixes);
  return meter.read(endedAt);
}

test('live equals batch, however late, often and out of order the fixes come', () => {
  const delays = fc.array(fc.nat(200), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(anyTrack, delays, fc.integer({ min: 1, max: 40 }), (track, delaysS, size) => {
      const meter = createRunMeter({ startedAt: track.startedAt, autoPause: track.autoPause });
      const events = track.pauses.flatMap(({ from, to }) => [
        { t: from, happen: () => meter.pause(from) },
        { t: to, happen: () => meter.resume(to) },
      ]);
      for (let index = 0; index < track.fixes.length; index += size) {
        const batch = track.fixes.slice(Math.max(0, index - 2), index + size).reverse();
        const t = batch[0].t + delaysS[(index / size) % delaysS.length] * 1000;
        events.push({ t, happen: () => meter.addFixes(batch) });
      }
      for (const { t, happen } of events.sort((a, b) => a.t - b.t)) {
        happen();
        meter.read(t);
      }
      const { distanceM, movingTimeS, elevGainM, checkInFix } = analyzeTrack(track);
      expect(meter.read(track.endedAt)).toMatchObject({
        distanceM,
        movingTimeS,
        elevGainM,
        checkInFix,
      });
    }),
    { numRuns: 50 },
  );
});

test('a pause also holds for fixes that were measured before the meter heard of it', () => {
  const meter = createRunMeter({ startedAt: START, autoPause: true });
  meter.addFixes(trackOf([{ s: 300 }]).fixes);
  expect(meter.read(at(300)).distanceM).toBe(900);
  meter.pause(at(100));
  meter.pause(at(150));
  expect(meter.read(at(300))).toMatchObject({ distanceM: 300, movingTimeS: 100, paused: 'manual' });
  meter.resume(at(200));
  meter.resume(at(250));
  expect(meter.read(at(300))).toMatchObject({ distanceM: 600, movingTimeS: 200, paused: null });
});

test('a late fix in a long run has only the latest fixes measured again', () => {
  const { fixes, endedAt } = trackOf([{ s: 5000 }]);
  const touched = new Set<number>();
  const watched = fixes.map((fix) => ({
    ...fix,
    get lat() {
      touched.add(fix.t);
      return fix.lat;
    },
  }));
  const late = watched.splice(-5, 1);
  const meter = createRunMeter({ startedAt: START, autoPause: true });
  meter.addFixes(watched);
  meter.read(endedAt);
  touched.clear();
  meter.addFixes(late);
  expect(meter.read(endedAt).distanceM).toBe(15_000);
  expect(touched.size).toBeLessThan(40);
});

test('auto-pause shows after 10 s of standing, and ends after 3 s of running', () => {
  const run = { s: 100 };
  expect(readAfter(run, { s: 7, mps: 0 })).toMatchObject({ paused: null, movingTimeS: 107 });
  const stop = { s: 10, mps: 0 };
  expect(readAfter(run, stop)).toMatchObject({
    paused: 'auto',
    movingTimeS: 100,
    currentPaceSPerKm: null,
  });
  expect(readAfter(run, stop, { s: 2 })).toMatchObject({ paused: 'auto', distanceM: 300 });
  expect(readAfter(run, stop, { s: 3 })).toMatchObject({
    paused: null,
    distanceM: 309,
    movingTimeS: 103,
  });
});

test('the current pace is that of the last 20 s', () => {
  expect(readAfter({ s: 200, mps: 2 }, { s: 20, mps: 4 }).currentPaceSPerKm).toBeCloseTo(250);
});

test('says how GPS is doing, and keeps the clock without it', () => {
  expect(readAfter({ s: 20, silent: true }).gps).toBe('searching');
  expect(readAfter({ s: 20 }).gps).toBe('good');
  expect(readAfter({ s: 20 }, { s: 20, fix: { accuracyM: 80 } }).gps).toBe('weak');
  expect(readAfter({ s: 20 }, { s: 20, silent: true })).toMatchObject({
    gps: 'lost',
    paused: null,
    movingTimeS: 40,
    currentPaceSPerKm: null,
  });
});

test('checks in with the first accurate fix of the first minute', () => {
  const vague = (s: number) => ({ s, fix: { accuracyM: 31 } });
  expect(readAfter(vague(30))).toMatchObject({ checkInFix: null, checkInOpen: true });
  expect(readAfter(vague(59), { s: 9 })).toMatchObject({
    checkInFix: { t: at(60) },
    checkInOpen: false,
  });
  expect(readAfter(vague(60), { s: 9 })).toMatchObject({ checkInFix: null, checkInOpen: false });
});
