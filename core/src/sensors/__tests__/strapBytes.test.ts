import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBatteryLevel, parseHeartRate } from '../strapBytes';

test.each([
  ['one byte', [0b0, 151], 151],
  ['two bytes, the low one first', [0b1, 151, 0], 151],
  ['skin contact', [0b110, 151], 151],
  ['energy and beat intervals after the value', [0b11110, 151, 9, 1, 150, 1], 151],
  ['a contact bit that the sensor does not support', [0b10, 151], 151],
  ['no skin contact', [0b100, 151], null],
  ['zero', [0b110, 0], null],
  ['more than a heart can do', [0b1, 151, 1], null],
  ['half of a wide value', [0b1, 151], null],
  ['nothing', [], null],
])('a measurement with %s', (_, bytes, bpm) => {
  expect(parseHeartRate(Uint8Array.from(bytes))).toBe(bpm);
});

test('any bytes give a human heart rate or none', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20 }), (bytes) => {
      const bpm = parseHeartRate(bytes);
      expect(bpm === null || (Number.isInteger(bpm) && bpm >= 25 && bpm <= 250)).toBe(true);
    }),
  );
});

test('a battery level is a percentage or unknown', () => {
  const levels = [[0], [100], [255], []].map((bytes) => parseBatteryLevel(Uint8Array.from(bytes)));
  expect(levels).toEqual([0, 100, null, null]);
});
