import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumberType,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import {
  inCurrentSpelling,
  neighborsOf,
  withOwnersAreaCode,
  withoutServicePrefix,
} from './dialingHabits';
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
const MIN_DIGITS_FOR_REPAIR = 9;
const MIN_DIGITS_WITH_LOST_PLUS = 11;
const COMMON_EXIT_CODE = /^(?:0011|00|011)/;
const REPEATED_COUNTRY_CODE = /^(\d{2,3})\1/;

function read(text: string | undefined, defaultCountry?: CountryCode): Reading[] {
  const saved = text && parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!saved) return [];
  const current = inCurrentSpelling(saved.number);
  const phone = current === saved.number ? saved : parsePhoneNumberFromString(current);
  return phone ? [{ phone, type: phone.getType() }] : [];
}

export const isMobile = ({ type }: Reading): boolean => type?.endsWith('MOBILE') ?? false;

function regionOf({ region }: DialingHome): CountryCode | undefined {
  const code = region?.toUpperCase() ?? '';
  return isSupportedCountry(code) ? code : undefined;
}

export function internationalReadings(digits: string): Reading[] {
  return read(`+${digits.replace(COMMON_EXIT_CODE, '')}`);
}

/** The numbers that the digits may stand for, likeliest first. Most callers stop at the first. */
export function* readingsOf({ digits, hasPlus }: Dialed, home: DialingHome): Generator<Reading> {
  if (digits.length < MIN_DIGITS) return;
  const region = regionOf(home);
  const national = region ? withoutServicePrefix(digits, region) : digits;

  if (!hasPlus && region) yield* read(national, region);
  if (!hasPlus && home.ownNumber) yield* read(withOwnersAreaCode(national, home.ownNumber));
  if (hasPlus || digits.length >= MIN_DIGITS_WITH_LOST_PLUS) yield* internationalReadings(digits);
}

/** What may have been meant by digits that cannot be dialed as they stand. */
function* repairsOf({ digits, hasPlus }: Dialed, home: DialingHome): Generator<Reading> {
  if (digits.length < MIN_DIGITS_FOR_REPAIR) return;
  const region = regionOf(home);
  if (hasPlus) {
    // A trunk 0 behind the code of a country that has none.
    for (const { phone } of internationalReadings(digits)) {
      yield* read(`+${phone.countryCallingCode}${phone.nationalNumber.replace(/^0/, '')}`);
    }
    yield* read(`+${digits.replace(REPEATED_COUNTRY_CODE, '$1')}`);
    // Only a trunk prefix tells a stray plus from a foreign number that is out of date.
    yield* read(digits, region).filter(({ phone }) => phone.nationalNumber !== digits);
  } else if (region) {
    for (const neighbor of neighborsOf(region)) yield* read(digits, neighbor);
  }
}

/** Only a mobile can be anyone's identifier, so no repair is worth a guess at a landline. */
export function knownReading(dialed: Dialed, home: DialingHome): Reading | undefined {
  const isShort = dialed.digits.length < MIN_LANDLINE_DIGITS;
  for (const reading of readingsOf(dialed, home)) {
    if (isShort ? isMobile(reading) : reading.type) return reading;
  }
  for (const repair of repairsOf(dialed, home)) if (isMobile(repair)) return repair;
  return undefined;
}
