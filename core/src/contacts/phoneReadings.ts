import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumberType,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { inCurrentSpelling, withOwnersAreaCode, withoutServicePrefix } from './dialingHabits';
import type { Dialed } from './phoneText';

/** Where the book's owner dials from. */
export interface DialingHome {
  /** An ISO 3166 code. Without a known one, only international numbers can be read. */
  region: string | null;
  /** In E.164 form. */
  ownNumber?: string;
}

export interface Reading {
  phone: PhoneNumber;
  /** Undefined if the number lies in no range that libphonenumber knows. */
  type: PhoneNumberType | undefined;
}

const MIN_DIGITS = 4;
// Anything shorter is an extension or a short code, except the mobiles of a few small islands.
const MIN_LANDLINE_DIGITS = 6;
const MIN_DIGITS_WITH_LOST_PLUS = 11;
const COMMON_EXIT_CODE = /^(?:00|011)/;

function read(text: string | undefined, defaultCountry?: CountryCode): Reading[] {
  const saved = text && parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!saved) return [];
  const current = inCurrentSpelling(saved.number);
  const phone = current === saved.number ? saved : parsePhoneNumberFromString(current);
  return phone ? [{ phone, type: phone.getType() }] : [];
}

/** The numbers that the digits may stand for, likeliest first. Most callers stop at the first. */
export function* readingsOf({ digits, hasPlus }: Dialed, home: DialingHome): Generator<Reading> {
  if (digits.length < MIN_DIGITS) return;
  const region = home.region?.toUpperCase() ?? '';

  if (!hasPlus && isSupportedCountry(region)) {
    yield* read(withoutServicePrefix(digits, region), region);
  }
  if (!hasPlus && home.ownNumber) yield* read(withOwnersAreaCode(digits, home.ownNumber));
  if (hasPlus || digits.length >= MIN_DIGITS_WITH_LOST_PLUS) {
    yield* read(`+${digits.replace(COMMON_EXIT_CODE, '')}`);
  }
}

export function knownReading(dialed: Dialed, home: DialingHome): Reading | undefined {
  const isShort = dialed.digits.length < MIN_LANDLINE_DIGITS;
  for (const reading of readingsOf(dialed, home)) {
    if (isShort ? reading.type?.endsWith('MOBILE') : reading.type) return reading;
  }
  return undefined;
}
