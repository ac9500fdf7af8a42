import fc from 'fast-check';
import { movedBy } from '../../geo';
import type { Fix, Track } from '../track';

export const HOME = { lat: 47.14, lon: 9.52 };
export const START = Date.UTC(2027, 0, 4, 7);
export const at = (seconds: number) => START + seconds * 1000;

export interface Part {
  s: number;
  mps?: number;
  /** Radians from north. */
  heading?: number;
  risePerS?: number;
  paused?: boolean;
  silent?: boolean;
  /** How far east of the runner the fixes lie. */
  offM?: number;
  jitterM?: number;
  fix?: Partial<Fix>;
}

/** A run from home, told part by part, with a fix each second. */
export function trackOf(parts: Part[], rest: Partial<Track> = {}): Track {
  const track: Track = {
    startedAt: START,
    endedAt: START,
    autoPause: true,
    pauses: [],
    fixes: [],
    heartRate: [],
    steps: [],
  };
  let [second, east, north, altM] = [0, 0, 0, 455];

  function report({ silent, offM = 0, jitterM = 0, fix }: Part) {
    const [jitterEast, jitterNorth] = [Math.sin(second * 12.9), Math.cos(second * 78.2)];
    const place = movedBy(HOME, east + offM + jitterM * jitterEast, north + jitterM * jitterNorth);
    if (!silent) track.fixes.push({ ...place, t: at(second), altM, accuracyM: 5, ...fix });
  }

  report(parts[0]);
  for (const part of parts) {
    const { s, mps = 3, heading = 0, risePerS = 0 } = part;
    if (part.paused) track.pauses.push({ from: at(second), to: at(second + s) });
    for (let step = 0; step < s; step++) {
      second++;
      east += mps * Math.sin(heading);
      north += mps * Math.cos(heading);
      altM += risePerS;
      report(part);
    }
  }
  return { ...track, endedAt: at(second), ...rest };
}

const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, value);

export const anyHeading = fc.integer({ min: 0, max: 62 }).map((tenths) => tenths / 10);

/** Runs with stops, pauses, tunnels, jumps, hills and poor fixes. */
export const anyTrack = fc
  .tuple(
    fc.array(
      fc.record({
        s: fc.integer({ min: 1, max: 150 }),
        mps: fc.constantFrom(0, 0.7, 1.4, 3, 3.7, 5, 20),
        heading: anyHeading,
        risePerS: fc.constantFrom(0, 0.2, -0.2),
        paused: sometimes(fc.constant(true)),
        silent: sometimes(fc.constant(true)),
        offM: sometimes(fc.integer({ min: 10, max: 900 })),
        jitterM: sometimes(fc.constant(1)),
        fix: sometimes(fc.constantFrom({ accuracyM: 60 }, { altM: null })),
      }),
      { minLength: 1, maxLength: 10 },
    ),
    fc.boolean(),
  )
  .map(([parts, autoPause]) => trackOf(parts, { autoPause }));
