import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metersBetween, movedBy, pointBetween, type LatLon } from '../../geo';
import { analyzeTrack } from '../analysis';
import { maskRoute } from '../mask';
import { decodeRoute, encodeRoute, type RouteSegments } from '../route';
import { pairsOf } from '../sorted';
import { anyHeading, HOME, trackOf, type Part } from './script';

const ZONE = { trimM: 200, seed: '3f2b8c1e-9a4d-4e6f-8b7a-5c1de2f3a4b5' };
const masked = (parts: Part[], zone = ZONE) => maskRoute(analyzeTrack(trackOf(parts)), zone);

/** Walks along the lines as they are served, without the mask's own geometry. */
function nearestM(route: RouteSegments, place: LatLon) {
  let nearest = Infinity;
  for (const [from, to] of decodeRoute(encodeRoute(route)).flatMap(pairsOf)) {
    const steps = Math.ceil(metersBetween(from, to) / 10) + 1;
    for (let step = 0; step <= steps; step++) {
      nearest = Math.min(nearest, metersBetween(place, pointBetween(from, to, step / steps)));
    }
  }
  return nearest;
}

test('no line comes within the trim of either end, for any laps, trim, seed and place', () => {
  const home = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.constantFrom(9.5, -70, 179.999),
  });
  const side = fc.record({ heading: anyHeading, meters: fc.integer({ min: 0, max: 1400 }) });
  const sides = fc.array(side, { minLength: 1, maxLength: 6 });
  const zones = fc.record({ trimM: fc.integer({ min: 100, max: 500 }), seed: fc.uuid() });
  fc.assert(
    fc.property(home, sides, fc.integer({ min: 2, max: 16 }), zones, (start, lap, length, zone) => {
      const corners: LatLon[] = [{ ...start }];
      for (const { heading, meters } of lap) {
        corners.push(
          movedBy(corners.at(-1)!, meters * Math.sin(heading), meters * Math.cos(heading)),
        );
      }
      const line = Array.from({ length }, (_, index) => ({ ...corners[index % corners.length] }));
      const trueEnds = [line[0], line.at(-1)!];
      const { routePublic, sketch } = maskRoute({ route: [line], trueEnds, distanceM: 5000 }, zone);
      for (const end of trueEnds) {
        expect(nearestM([...routePublic, ...sketch], end)).toBeGreaterThanOrEqual(zone.trimM);
      }
    }),
  );
});

test('at 200 m the cuts fall 200 to 250 m away, and differently for each runner', () => {
  const analysis = analyzeTrack(trackOf([{ s: 400 }]));
  const cuts = fc.sample(fc.noBias(fc.uuid()), 40).flatMap((seed) => {
    const { routePublic } = maskRoute(analysis, { trimM: 200, seed });
    return analysis.trueEnds.map((end) => nearestM(routePublic, end));
  });
  expect(Math.min(...cuts)).toBeGreaterThan(200);
  expect(Math.max(...cuts)).toBeLessThan(250);
  expect(Math.max(...cuts) - Math.min(...cuts)).toBeGreaterThan(25);
});

test('laps past the door become a segment each', () => {
  const lap = [0, 1, 2, 3].map((side) => ({ s: 160, heading: (side * Math.PI) / 2 }));
  const { routePublic, sketch } = masked([...lap, ...lap, ...lap]);
  expect(routePublic).toHaveLength(3);
  expect(nearestM([...routePublic, ...sketch], HOME)).toBeGreaterThan(200);
  expect(sketch.flat().length).toBeLessThan(30);
});

test('a run under twice the trim plus 200 m shows no route', () => {
  expect(masked([{ s: 199 }])).toEqual({ routePublic: [], sketch: [] });
  expect(masked([{ s: 200 }]).routePublic).toHaveLength(1);
});

const BACK = { heading: Math.PI };
const PAST_HOME = [{ s: 300 }, { ...BACK, s: 900 }];

test.each<[string, Part[]]>([
  ['one far first fix', [{ s: 0, offM: 900 }, { s: 1, mps: 0 }, ...PAST_HOME]],
  ['many far first fixes', [{ s: 30, mps: 0, offM: 900 }, { s: 1, mps: 0 }, ...PAST_HOME]],
  [
    'far first fixes and silence',
    [{ s: 5, mps: 0, offM: 500 }, { s: 60, mps: 0, silent: true }, { s: 1, mps: 0 }, ...PAST_HOME],
  ],
  ['a vague first minute', [{ s: 60, fix: { accuracyM: 65 } }, ...PAST_HOME]],
])('%s never leave the door unmasked, at either end', (_, parts) => {
  const track = trackOf(parts);
  const mirrored = track.fixes.map((fix) => ({
    ...fix,
    t: track.startedAt + track.endedAt - fix.t,
  }));
  for (const fixes of [track.fixes, mirrored]) {
    const { routePublic } = maskRoute(analyzeTrack({ ...track, fixes }), ZONE);
    expect(routePublic).not.toEqual([]);
    expect(nearestM(routePublic, HOME)).toBeGreaterThan(200);
  }
});

test('the place of Finish is hidden after a paused walk to it', () => {
  const { routePublic } = masked([{ s: 600 }, { ...BACK, s: 600, mps: 1.5, paused: true }]);
  expect(routePublic).toHaveLength(2);
  expect(nearestM(routePublic, movedBy(HOME, 0, 900))).toBeGreaterThan(200);
});
