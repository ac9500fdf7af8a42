import { expect, test } from 'vitest';
import { dialingHomeOf, readOwnNumber } from '../ownNumber';

test.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['\u202d+1 202 555 0143\u202c', null, '+12025550143'],
  ['0044 (0)7400 123456', 'US', '+447400123456'],
  ['660 234 567', 'LI', '+423660234567'],
  ['079 123 45 67', 'LI', '+41791234567'],
  ['11 2345-6789', 'AR', '+5491123456789'],
])('takes %j in %s', (typed, region, number) => {
  expect(readOwnNumber(typed, region)).toBe(number);
});

test.each([
  ['', 'Enter your mobile number.'],
  ['555-0143', 'too short'],
  ['202 555 014', 'too short'],
  ['+1 202 555 01433', 'too many digits'],
  ['+999 202 555 0143', 'No country has that code'],
  ['07400 123456', 'start with + and your country code'],
  ['+1 123 555 0143', 'isn’t a number in its country'],
  ['1-800-555-0199', 'service number'],
  ['+44 20 7946 0123', 'landline'],
  ['202-555-0143 / 415-555-0132', 'one number only'],
])('says what is wrong with %j', (typed, problem) => {
  expect(() => readOwnNumber(typed, 'US')).toThrow(problem);
});

test('the region comes from the runner’s number, else from the phone', () => {
  expect(dialingHomeOf('+447400123456', 'US').region).toBe('GB');
  expect(dialingHomeOf(undefined, 'US').region).toBe('US');
});
