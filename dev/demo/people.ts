import { foldForSearch, type LatLon } from '@lamppost/core';
import type { TestLogin } from '../protocol';

/** Where the preview's runner stands at first: on Städtle in Vaduz, within a station's reach. */
export const DEMO_HOME: LatLon = { lat: 47.1399, lon: 9.5217 };

/** The demo's runners, all made up. The first is the one whose life the demo shows. */
export const DEMO_NAMES = [
  'Nora Frick',
  'Mia Kaiser',
  'Jon Beck',
  'Ada Ritter',
  'Leo Sele',
  'Eva Wolf',
  'Tim Ospelt',
  'Lina Marxer',
  'Noah Büchel',
  'Zoë Hasler',
  'Elias Vogt',
  'Sara Nigg',
  'David Gassner',
  'Inès Moreau',
  'Luca Ferrari',
  'Amara Okafor',
  'Jonas Kindle',
  'Yuki Tanaka',
  'Paul Wanger',
  'Clara Hilti',
  'Mateo García',
  'Anna Beck',
  'Felix Oehri',
  'Priya Nair',
  'Emil Schädler',
  'Selin Yılmaz',
  'Ben Walser',
  'Olena Koval',
  'Maximiliane Batliner-Hohenberg',
  'Sam Lee',
] as const;

export type DemoName = (typeof DEMO_NAMES)[number];

export const APPROVE_THEIR_FOLLOWERS: DemoName[] = ['Ada Ritter', 'Zoë Hasler', 'Priya Nair'];

export const MODERATOR_EMAIL = 'moderator@example.com';

export function demoEmail(name: DemoName): string {
  return `${foldForSearch(name).split(' ')[0] ?? ''}@example.com`;
}

const login = (name: DemoName, note: string): TestLogin => ({ name, note, email: demoEmail(name) });

export const TEST_LOGINS = [
  login('Nora Frick', 'A regular, with friends and weeks of runs'),
  login('Mia Kaiser', 'One of Nora’s contacts'),
  login('Ada Ritter', 'Approves her followers'),
];
