import {
  internationalReadings,
  isMobile,
  knownReading,
  readingsOf,
  type DialingHome,
  type Reading,
} from './phoneReadings';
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

const GAP_AFTER_DIGIT = /(?<=\d)[ /-]/g;
const MAX_NUMBER_LENGTH = 30;
const MIN_INTERNATIONAL_DIGITS = 10;
const FULL_NATIONAL_NUMBER = /^[1-9]\d{7,}$/;
const PLACEHOLDER = /^(?:(\d)\1+|12345678(?:90?)?)$/;

/** New ranges open faster than phones update their apps, so a number of the right shape counts. */
function looksLikeNewRange({ phone }: Reading): boolean {
  const digits = phone.nationalNumber;
  return phone.isPossible() && FULL_NATIONAL_NUMBER.test(digits) && !PLACEHOLDER.test(digits);
}

/**
 * A foreign mobile that has lost its plus can pass for a landline or a new range, and one saved
 * with 00 for another number behind a carrier's exit code. Such digits get both keys.
 */
function mobilesInDisguise({ digits, hasPlus }: Dialed, known?: Reading): Reading[] {
  if (hasPlus || digits.length < MIN_INTERNATIONAL_DIGITS) return [];
  const isBareLandline = known?.type === 'FIXED_LINE' && known.phone.nationalNumber === digits;
  const mayBeForeign = !known || isBareLandline || digits.startsWith('00');
  return mayBeForeign ? internationalReadings(digits).filter(isMobile) : [];
}

/** Undefined unless the whole stretch is made of known numbers, and of at most so many. */
function sideBySide(stretch: string, home: DialingHome, most = MAX_KEYS): Reading[] | undefined {
  if (most < 2) return undefined;
  for (const { index } of stretch.slice(0, MAX_NUMBER_LENGTH).matchAll(GAP_AFTER_DIGIT)) {
    const first = knownReading(toDialed(stretch.slice(0, index)), home);
    if (!first) continue;
    const last = knownReading(toDialed(stretch.slice(index)), home);
    const rest = last ? [last] : sideBySide(stretch.slice(index), home, most - 1);
    if (rest) return [first, ...rest];
  }
  return undefined;
}

function separatedBy(separator: RegExp, stretch: string, home: DialingHome): Reading[] | undefined {
  const parts = stretch.split(separator);
  const numbers = parts.length > 1 ? parts.flatMap((part) => numbersIn(part, home)) : [];
  return numbers.length > 0 ? numbers : undefined;
}

/** A slash or a space may stand inside a number or between two, so the whole is tried first. */
function numbersIn(stretch: string, home: DialingHome): Reading[] {
  const dialed = toDialed(stretch);
  const whole = knownReading(dialed, home);
  if (whole) return [whole, ...mobilesInDisguise(dialed, whole)];

  return (
    separatedBy(/(?=\+)/, stretch, home) ??
    separatedBy(/ \/ /, stretch, home) ??
    sideBySide(stretch, home) ??
    separatedBy(/\//, stretch, home) ?? [
      ...[...readingsOf(dialed, home)].filter(looksLikeNewRange).slice(0, 1),
      ...mobilesInDisguise(dialed),
    ]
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
