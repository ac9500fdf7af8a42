import { knownReading, readingsOf, type DialingHome, type Reading } from './phoneReadings';
import { numberStretches, toDialed, type Dialed } from './phoneText';

export type { DialingHome };

const MAX_KEYS = 3;

const SERVICE_TYPES: Reading['type'][] = [
  'TOLL_FREE',
  'PREMIUM_RATE',
  'SHARED_COST',
  'UAN',
  'VOICEMAIL',
];

const SEPARATORS_CLEAREST_FIRST = [/(?=\+)/, / \/ /, /\//];
const FULL_NATIONAL_NUMBER = /^[1-9]\d{7,}$/;
const ONE_DIGIT_REPEATED = /^(\d)\1+$/;

/** New ranges open faster than phones update their apps, so a number of the right shape counts. */
function looksLikeNewRange({ phone }: Reading): boolean {
  const digits = phone.nationalNumber;
  return (
    phone.isPossible() && FULL_NATIONAL_NUMBER.test(digits) && !ONE_DIGIT_REPEATED.test(digits)
  );
}

/**
 * A foreign mobile that has lost its plus can pass for a long landline, and one saved with 00 for
 * another number behind a carrier's exit code. Such digits get both keys.
 */
function mobilesInDisguise({ type }: Reading, dialed: Dialed, home: DialingHome): Reading[] {
  const { digits, hasPlus } = dialed;
  const isBareLandline = type === 'FIXED_LINE' && !digits.startsWith('0');
  if (hasPlus || !(isBareLandline || digits.startsWith('00'))) return [];
  return [...readingsOf(dialed, home)].filter((other) => other.type?.endsWith('MOBILE'));
}

function twoNumbersSideBySide(stretch: string, home: DialingHome): Reading[] | undefined {
  for (const { index } of stretch.matchAll(/ +/g)) {
    const first = knownReading(toDialed(stretch.slice(0, index)), home);
    const second = first && knownReading(toDialed(stretch.slice(index)), home);
    if (second) return [first, second];
  }
  return undefined;
}

/** A slash or a space may stand inside a number or between two, so the whole is tried first. */
function numbersIn(stretch: string, home: DialingHome): Reading[] {
  const dialed = toDialed(stretch);
  const whole = knownReading(dialed, home);
  if (whole) return [whole, ...mobilesInDisguise(whole, dialed, home)];

  for (const separator of SEPARATORS_CLEAREST_FIRST) {
    const parts = stretch.split(separator);
    const several = parts.length > 1 ? parts.flatMap((part) => numbersIn(part, home)) : [];
    if (several.length > 0) return several;
  }

  return (
    twoNumbersSideBySide(stretch, home) ??
    [...readingsOf(dialed, home)].filter(looksLikeNewRange).slice(0, 1)
  );
}

/** The personal numbers in a phone field, however it was saved, as at most three E.164 keys. */
export function phoneMatchKeys(typed: string, home: DialingHome): string[] {
  const keys = numberStretches(typed)
    .flatMap((stretch) => numbersIn(stretch, home))
    .filter(({ type }) => !SERVICE_TYPES.includes(type))
    .map(({ phone }) => phone.number);
  return [...new Set(keys)].slice(0, MAX_KEYS);
}
