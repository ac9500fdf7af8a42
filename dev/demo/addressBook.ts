import type { RawContact } from '@/src/devices/contacts';
import { DEMO_NAMES, type DemoName } from './people';

/** 555-0100 to 555-0199 are set aside for fiction in every North American area code. */
export function demoNumber(name: DemoName): string {
  return `+12025550${100 + DEMO_NAMES.indexOf(name)}`;
}

export const MIA_GMAIL = 'miakaiser.lamppost.demo@gmail.com';

export function savedContact(name: string | null, ...fields: string[]): RawContact {
  return {
    name,
    phones: fields.filter((field) => !field.includes('@')),
    emails: fields.filter((field) => field.includes('@')),
  };
}

/** The demo's runners, saved in the ways in which people really save each other. */
const RUNNERS = [
  savedContact('Me', '+1 202 555 0100', 'nora@example.com'),
  savedContact('Mia (work)', '(202) 555-0101 ext. 12'),
  savedContact('Mia K', 'Mia Kaiser <Mia.Kaiser.LamppostDemo+club@googlemail.com>'),
  savedContact('Jonny', '\u202d+1 (202) 555\u20110102\u202c'),
  savedContact('Ada R.', 'Cell 2: 202.555.0103'),
  savedContact('Leo', '001 202 555 0104'),
  savedContact('Tim & Lina 🏡', '202-555-0106 / 202-555-0107'),
  savedContact('Yuki (Tokyo)', '＋１　２０２　５５５　０１１７'),
  savedContact('Paul next door', '555-0118'),
  savedContact(null, 'mailto:CLARA@example.com '),
  savedContact('Sam from physio', '*67 202 555 0129'),
];

const OTHERS = [
  savedContact('Mom', '202-555-0150', '202-555-0151 (home)'),
  savedContact('Hannah Brunhart', '202 555 0152'),
  savedContact('Marco climbing', '+12025550153', 'marco@example.org'),
  savedContact('Marco climbing', '1-202-555-0153'),
  savedContact('Kim Lampert', 'tel:+1-415-555-0154'),
  savedContact('Dr. Meier (dentist)', '2025550155,,2#'),
  savedContact('Oliver London', '+44 (0) 20 7946 0123'),
  savedContact('Rahel Quaderer', 'Rahel.Q@example.org'),
  savedContact('Landlord DO NOT ANSWER', '202–555–0156'),
  savedContact('Standup dial-in', '1-800-555-0199,,481516#'),
  savedContact('Voicemail', '*86'),
  savedContact('Emergency', '112'),
  savedContact('Chris?', '000-000-0000'),
  savedContact('Imported 17', '2.02556E+09'),
  savedContact('Bike lock code'),
];

export const DEMO_BOOK = [...RUNNERS, ...OTHERS];

/** People in the book whom the panel can make join. */
export const LATECOMERS = [
  { name: 'Hannah Brunhart', identifier: '+12025550152' },
  { name: 'Marco Risch', identifier: '+12025550153' },
  { name: 'Rahel Quaderer', identifier: 'rahel.q@example.org' },
  { name: 'Kim Lampert', identifier: '+14155550154' },
  { name: 'Doris Frick', identifier: '+12025550150' },
];

const SPELLINGS = [
  '(AREA) 555-0LINE',
  '+1 AREA 555 0LINE',
  'AREA.555.0LINE',
  '\u202d+1 (AREA) 555-0LINE\u202c',
];

/** Up to 50,000 people who are not on Lamppost, each with a number, and every third with an address. */
export function madeUpContacts(count: number): RawContact[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Contact ${index + 1}`,
    phones: [
      (SPELLINGS[index % SPELLINGS.length] ?? '')
        .replace('AREA', String(301 + Math.floor(index / 100)))
        .replace('LINE', String(100 + (index % 100))),
    ],
    emails: index % 3 === 0 ? [`contact${index + 1}@example.org`] : [],
  }));
}
