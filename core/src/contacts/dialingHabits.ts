// What address books hold beyond today's numbering plans, which are all that libphonenumber knows.
import type { CountryCode } from 'libphonenumber-js/max';

/** Dialed before a number, to hide or show the caller's own or to pick a cheaper line. */
const SERVICE_PREFIXES: Partial<Record<CountryCode, RegExp>> = {
  AU: /^183[12](?=0\d{9})/,
  BR: /^9090(?=\d{8,9}$)/,
  CN: /^(?:179\d\d|12593)(?=\d{10})/,
  DE: /^010(?:0\d\d|[1-9]\d)(?=0\d{9})/,
  ES: /^067(?=\d{9}$)/,
  FR: /^3651(?=0\d{9})/,
  GB: /^(?:141|1470)(?=0\d{9})/,
  HK: /^133(?=\d{8}$)/,
  IE: /^14[12](?=0\d{8})/,
  JP: /^18[46](?=0\d{9})/,
  NZ: /^019[67](?=0\d{8})/,
  US: /^(?:1167|1182)(?=\d{10})/,
};

export function withoutServicePrefix(digits: string, region: CountryCode): string {
  const prefix = SERVICE_PREFIXES[region];
  return prefix ? digits.replace(prefix, '') : digits;
}

const RESPELLINGS = Object.values<[saved: RegExp, current: string]>({
  abolishedTrunk0: [/^\+(48|56|420)0(?=\d{9}$)/, '+$1'],
  argentineLocalMobile15: [/^\+549?(?=\d{12}$)(\d{2,4}?)15/, '+549$1'],
  // At home, mobiles are saved without their 9. Landlines get one too, which no mobile shares.
  argentineMobile9: [/^\+54(?=[1-3]\d{9}$)/, '+549'],
  benineseTenDigits: [/^\+229(?=\d{8}$)/, '+22901'],
  brazilianNinthDigit: [/^\+55(\d\d)(?=[6-9]\d{7}$)/, '$&9'],
  cameroonianNineDigits: [/^\+237(?=[5-79]\d{7}$)/, '+2376'],
  chileanNineDigits: [/^\+560?(?=[5-9]\d{7}$)/, '+569'],
  ecuadorianNineDigits: [/^\+593(?=[89]\d{7}$)/, '+5939'],
  georgianMobile5: [/^\+9958(?=[579]\d{7}$)/, '+9955'],
  ivorianMoov: [/^\+225(?=[04-9][0-3]\d{6}$)/, '+22501'],
  ivorianMtn: [/^\+225(?=[04-9][4-6]\d{6}$)/, '+22505'],
  ivorianOrange: [/^\+225(?=[04-9][7-9]\d{6}$)/, '+22507'],
  mauritianEightDigits: [/^\+230(?=[79]\d{6}$)/, '+2305'],
  mexicanAbolishedPrefixes: [/^\+52(?:04[45]|0?1)(?=\d{10}$)/, '+52'],
  ukrainianAbolishedTrunk: [/^\+38080(?=\d{9}$)/, '+380'],
  uzbekAbolishedTrunk: [/^\+9988(?=\d{9}$)/, '+998'],
  vietnameseViettel: [/^\+840?16(?=[2-9]\d{7}$)/, '+843'],
  vietnameseMobifone: [/^\+840?12(?=[068]\d{7}$)/, '+847'],
  vietnameseMobifone121: [/^\+840?121(?=\d{7}$)/, '+8479'],
  vietnameseMobifone122: [/^\+840?122(?=\d{7}$)/, '+8477'],
  vietnameseVinaphone: [/^\+840?12(?=[345]\d{7}$)/, '+848'],
  vietnameseVinaphone127: [/^\+840?127(?=\d{7}$)/, '+8481'],
  vietnameseVinaphone129: [/^\+840?129(?=\d{7}$)/, '+8482'],
  vietnameseOthers: [/^\+840?1(?:8(?=[68])|9(?=9))(?=\d{8}$)/, '+845'],
});

export function inCurrentSpelling(international: string): string {
  return RESPELLINGS.reduce(
    (number, [saved, current]) => number.replace(saved, current),
    international,
  );
}

/** Countries so close that people save each other's mobiles without a country code. */
const NEIGHBORS: Partial<Record<CountryCode, CountryCode[]>> = {
  FR: ['RE', 'GP', 'MQ', 'GF'],
  GF: ['FR'],
  GP: ['MQ', 'FR'],
  LI: ['CH', 'AT'],
  MQ: ['GP', 'FR'],
  PS: ['IL'],
  RE: ['FR'],
  SM: ['IT'],
  YT: ['FR'],
};

export function neighborsOf(region: CountryCode): CountryCode[] {
  return NEIGHBORS[region] ?? [];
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
