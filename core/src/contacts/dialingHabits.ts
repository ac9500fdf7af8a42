// What address books hold beyond today's numbering plans, which are all that libphonenumber knows.
import type { CountryCode } from 'libphonenumber-js/max';

/** Dialed before a number, to hide or show the caller's own or to pick a cheaper line. */
const SERVICE_PREFIXES: Partial<Record<CountryCode, RegExp>> = {
  AU: /^183[12](?=0\d{9})/,
  CN: /^(?:179\d\d|12593)(?=\d{10})/,
  GB: /^(?:141|1470)(?=0\d{9})/,
  IE: /^14[12](?=0\d{8})/,
  JP: /^18[46](?=0\d{9})/,
};

export function withoutServicePrefix(digits: string, region: CountryCode): string {
  const prefix = SERVICE_PREFIXES[region];
  return prefix ? digits.replace(prefix, '') : digits;
}

const RESPELLINGS = Object.values<[saved: RegExp, current: string]>({
  argentineLocalMobile15: [/^\+549?(?=\d{12}$)(\d{2,4}?)15/, '+549$1'],
  // At home, mobiles are saved without their 9. Landlines get one too, which no mobile shares.
  argentineMobile9: [/^\+54(?=[1-3]\d{9}$)/, '+549'],
  benineseTenDigits: [/^\+229(?=\d{8}$)/, '+22901'],
  brazilianNinthDigit: [/^\+55(\d\d)(?=[6-9]\d{7}$)/, '$&9'],
  mexicanAbolishedPrefixes: [/^\+52(?:04[45]|0?1)(?=\d{10}$)/, '+52'],
  polishAbolishedTrunk: [/^\+480(?=\d{9}$)/, '+48'],
  ukrainianAbolishedTrunk: [/^\+38080(?=\d{9}$)/, '+380'],
});

export function inCurrentSpelling(international: string): string {
  return RESPELLINGS.reduce(
    (number, [saved, current]) => number.replace(saved, current),
    international,
  );
}

/** Where mobiles have area codes, neighbors save each other without one. */
const LOCAL_DIALING = Object.values<{ owner: RegExp; local: RegExp; nationalLength?: number }>({
  northAmerica: { owner: /^(\+1)(\d{3})/, local: /^([2-9]\d{6})$/ },
  brazil: { owner: /^(\+55)(\d\d)/, local: /^(\d{8,9})$/ },
  // Here the area code is as long as the local number leaves room for.
  argentina: { owner: /^(\+549?)(\d{4})/, local: /^(?:15)?(\d{6,8})$/, nationalLength: 10 },
  mexico: { owner: /^(\+52)(\d{3})/, local: /^(\d{7,8})$/, nationalLength: 10 },
});

export function withOwnersAreaCode(digits: string, ownNumber: string): string | undefined {
  for (const { owner, local, nationalLength = Infinity } of LOCAL_DIALING) {
    const [, country, area] = owner.exec(ownNumber) ?? [];
    const [, subscriber] = local.exec(digits) ?? [];
    if (country && area && subscriber) {
      return country + area.slice(0, nationalLength - subscriber.length) + subscriber;
    }
  }
  return undefined;
}
