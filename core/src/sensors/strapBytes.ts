import { isHumanBpm } from '../run/heartRate';

const WIDE_VALUE = 0b001;
const ON_SKIN = 0b010;
const SENSES_SKIN = 0b100;

/** Reads Bluetooth's Heart Rate Measurement. Null if it holds no reading, as with a zero. */
export function parseHeartRate([flags = 0, low, next]: Uint8Array): number | null {
  const high = flags & WIDE_VALUE ? next : 0;
  const isOffSkin = (flags & (SENSES_SKIN | ON_SKIN)) === SENSES_SKIN;
  if (low === undefined || high === undefined || isOffSkin) return null;
  const bpm = low + high * 256;
  return isHumanBpm(bpm) ? bpm : null;
}

/** Reads Bluetooth's Battery Level, in percent. */
export function parseBatteryLevel([percent]: Uint8Array): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
