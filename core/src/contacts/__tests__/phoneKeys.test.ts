import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { phoneMatchKeys } from '../phoneKeys';
// Model-labelled, with the keys' form checked against libphonenumber. Never text these numbers.
import cases from './phone-cases.json';

test.each(cases)('$why: $typed in $region', ({ typed, region, ownNumber, keys }) => {
  expect(phoneMatchKeys(typed, { region, ownNumber })).toEqual(keys);
});

test.each([
  ['202-555-0143, 415-555-0132', 'US', ['+12025550143', '+14155550132']],
  ['202 555 0143 415 555 0132', 'US', ['+12025550143', '+14155550132']],
  ['+12025550143+14155550132', 'DE', ['+12025550143', '+14155550132']],
  ['home 202-555-0143\nfax 415-555-0132', 'US', ['+12025550143', '+14155550132']],
  ['0151/23456789 / 0171/2345678', 'DE', ['+4915123456789', '+491712345678']],
  ['1-800-555-0199 or 202-555-0143', 'US', ['+12025550143']],
  ['1-800-555-0199,,2025550143#', 'US', []],
  ['Mobile+1 202 555 0143', 'GB', ['+12025550143']],
  ['Cell2 415-555-0132', 'US', ['+14155550132']],
  ['*822025550143', 'us', ['+12025550143']],
  ['090ー1234ー5678', 'JP', ['+819012345678']],
  ['๐๘๑ ๒๓๔ ๕๖๗๘', 'TH', ['+66812345678']],
  ['۰۹۱۲ ۳۴۵ ۶۷۸۹', 'IR', ['+989123456789']],
  ['0351 15 234 5678', 'AR', ['+5493512345678']],
  ['+54 9 351 15 234 5678', 'US', ['+5493512345678']],
  ['+55 21 8123-4567', 'US', ['+5521981234567']],
  ['045 55 1234 5678', 'MX', ['+525512345678']],
  ['41781234567', 'DE', ['+4941781234567', '+41781234567']],
  ['+44 7400 123456', null, ['+447400123456']],
  ['07400 123456', '419', []],
])('%j in %s', (typed, region, keys) => {
  expect(phoneMatchKeys(typed, { region })).toEqual(keys);
});

test.each([
  ['15 234 5678', 'AR', '+5493517654321', '+5493512345678'],
  ['1234 5678', 'MX', '+525587654321', '+525512345678'],
  ['8123-4567', 'BR', '+5521987654321', '+5521981234567'],
  ['555-0178', 'CA', '+14165550100', '+14165550178'],
])('%s in %s borrows the area code of %s', (typed, region, ownNumber, key) => {
  expect(phoneMatchKeys(typed, { region, ownNumber })).toEqual([key]);
});

describe('for a mobile of any country', () => {
  const mobiles = getCountries().map((region) => ({
    region,
    phone: getExampleNumber(region, examples),
  }));
  const anyRegion = fc.constantFrom(...getCountries());

  test('its national and international spellings give its E.164 form', () => {
    for (const { region, phone } of mobiles) {
      for (const typed of [phone.formatNational(), phone.formatInternational(), phone.getURI()]) {
        expect(phoneMatchKeys(typed, { region }), `${typed} in ${region}`).toEqual([phone.number]);
      }
    }
  });

  test('00 reads as a plus, also where it begins a carrier’s exit code', () => {
    for (const region of ['US', 'DE', 'SG', 'TH', 'KR', 'HK']) {
      for (const { phone } of mobiles.filter((mobile) => mobile.phone.number.length > 10)) {
        expect(phoneMatchKeys(phone.number.replace('+', '00'), { region })).toContain(phone.number);
      }
    }
  });

  test('labels, separators, scripts and the reader’s region change nothing', () => {
    const spelling = fc.record({
      before: fc.constantFrom('', 'tel:', 'Cell 2: ', '\u202a', '#31#', '☎ '),
      after: fc.constantFrom('', ' (work)', ' x12', ',,4711#', ';9', '\u202c'),
      gap: fc.constantFrom('', ' ', '.', '–', '\u00a0', '/'),
      zero: fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...mobiles),
        anyRegion,
        spelling,
        ({ phone }, region, { before, after, gap, zero }) => {
          const number = phone
            .formatInternational()
            .replaceAll(' ', gap)
            .replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
          expect(phoneMatchKeys(before + number + after, { region })).toEqual([phone.number]);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('any text gives at most three keys, each of which is its own key', () => {
    const dialish = fc.string({
      unit: fc.constantFrom(...'00112233445566778899+ -/,x#('),
      size: 'medium',
    });
    fc.assert(
      fc.property(fc.oneof(dialish, fc.string({ unit: 'binary' })), anyRegion, (typed, region) => {
        const keys = phoneMatchKeys(typed, { region });
        expect(keys.length).toBeLessThanOrEqual(3);
        for (const key of keys) expect(phoneMatchKeys(key, { region: null })).toEqual([key]);
      }),
      { numRuns: 1000 },
    );
  });
});
