import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { decodeTrack, encodeTrack } from '../trackBlob';
import { at, START, trackOf } from './script';

const STORED_V1 = {
  version: 1,
  startedAt: START,
  endedAt: at(9),
  autoPause: true,
  pauses: [[2000, 3000]],
  fixes: [
    [1000, 47.1234567, -9.5, 455.25, 5],
    [4000, 47.2, -9.6, null, 31],
  ],
  heartRate: [[1000, 150]],
  steps: [[5000, 14]],
};

const TRACK = {
  startedAt: START,
  endedAt: at(9),
  autoPause: true,
  pauses: [{ from: at(2), to: at(3) }],
  fixes: [
    { t: at(1), lat: 47.1234567, lon: -9.5, altM: 455.25, accuracyM: 5 },
    { t: at(4), lat: 47.2, lon: -9.6, altM: null, accuracyM: 31 },
  ],
  heartRate: [{ t: at(1), bpm: 150 }],
  steps: [{ t: at(5), total: 14 }],
};

test('version 1 is plain gzip, both ways', () => {
  expect(decodeTrack(gzipSync(JSON.stringify(STORED_V1)).toString('base64'))).toEqual(TRACK);
  const written = gunzipSync(Buffer.from(encodeTrack(TRACK), 'base64'));
  expect(JSON.parse(written.toString())).toEqual(STORED_V1);
});

test('a long run comes back whole', () => {
  const track = trackOf([{ s: 5000, jitterM: 1 }]);
  expect(decodeTrack(encodeTrack(track)).fixes.map(({ t }) => t)).toEqual(
    track.fixes.map(({ t }) => t),
  );
});

test('a phone’s quirks never make a track that the server refuses', () => {
  const fixes = [{ t: at(1) + 0.4, lat: 47, lon: 9, altM: NaN, accuracyM: NaN }];
  const track = { ...TRACK, fixes, pauses: [{ from: at(2), to: Infinity }] };
  expect(decodeTrack(encodeTrack(track))).toMatchObject({
    fixes: [{ t: at(1), altM: null, accuracyM: 0 }],
    pauses: [{ from: at(2), to: at(9) }],
  });
});

test('any changed or missing byte is noticed', () => {
  const HEADER_BYTES = 10;
  const gzip = Buffer.from(encodeTrack(TRACK), 'base64');
  for (let index = HEADER_BYTES; index < gzip.length; index++) {
    const changed = Buffer.from(gzip);
    changed[index] ^= 0xff;
    for (const broken of [changed, gzip.subarray(0, index)]) {
      expect(() => decodeTrack(broken.toString('base64'))).toThrow('isn’t whole gzip data');
    }
  }
});
