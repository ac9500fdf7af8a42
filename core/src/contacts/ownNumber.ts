import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/max';
import { ApiError } from '../api/errors';
import { phoneMatchKeys } from './phoneKeys';
import { readingsOf, type DialingHome } from './phoneReadings';
import { numberStretches, toDialed } from './phoneText';

const MIN_DIGITS = 7;

export function countryOfNumber(number: string): string | null {
  return parsePhoneNumberFromString(number)?.country ?? null;
}

/** A runner's number says more about how they dial than their phone's locale does. */
export function dialingHomeOf(
  ownNumber: string | undefined,
  localeRegion: string | null,
): DialingHome {
  return { region: (ownNumber && countryOfNumber(ownNumber)) ?? localeRegion, ownNumber };
}

/** "+1 202 555 0143". */
export function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

function whyUnreadable(typed: string, home: DialingHome): string {
  const dialed = toDialed(numberStretches(typed).join(''));
  if (dialed.digits === '') return 'Enter your mobile number.';
  const [likeliest] = readingsOf(dialed, home);
  if (likeliest?.type) return 'That’s a service number. Enter your own mobile number.';

  const length = likeliest && validatePhoneNumberLength(likeliest.phone.number);
  if (length === 'TOO_SHORT' || dialed.digits.length <= MIN_DIGITS) {
    return 'That number is too short. Include its area code.';
  }
  if (!dialed.hasPlus) return 'Check the digits, or start with + and your country code.';
  if (!likeliest) return 'No country has that code. Check the digits after the +.';
  return length === 'TOO_LONG'
    ? 'That number has too many digits.'
    : 'That isn’t a number in its country. Check the digits.';
}

/** The E.164 form of the number that a runner gives as theirs. Otherwise throws what is wrong. */
export function readOwnNumber(typed: string, region: string | null): string {
  const refusal = (message: string): ApiError =>
    new ApiError('invalid', message, { field: 'value' });

  const [number, another] = phoneMatchKeys(typed, { region });
  if (another) throw refusal('Enter one number only, starting with + and its country code.');
  const type = number && parsePhoneNumberFromString(number)?.getType();
  if (!number || !type) throw refusal(whyUnreadable(typed, { region }));
  if (type === 'FIXED_LINE') throw refusal('That’s a landline. Enter a number that gets texts.');
  return number;
}
