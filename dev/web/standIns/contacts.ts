import {
  canReadContacts,
  type ContactsAccess,
  type ContactsDevice,
  type RawContact,
} from '@/src/devices/contacts';
import { DEMO_BOOK, madeUpContacts } from '../../demo/addressBook';
import { phoneState } from './phoneState';
import { inSystemSettings } from './system';

const PICKED_AT_A_TIME = 4;

interface Consent {
  access: ContactsAccess;
  /** What the runner will answer the system's prompt. */
  answer: Exclude<ContactsAccess, 'undetermined'>;
  /** How many contacts limited access shows. */
  picked: number;
}

const consent = phoneState<Consent>('contactsConsent', {
  access: 'undetermined',
  answer: 'granted',
  picked: PICKED_AT_A_TIME,
});

// Made-up contacts are only counted, since 50,000 would not fit the browser's storage.
const book = phoneState<{ saved: RawContact[]; madeUp: number }>('addressBook', {
  saved: DEMO_BOOK,
  madeUp: 0,
});

export const contactControls = {
  consent,
  book,
  setAccess: (access: ContactsAccess): void => inSystemSettings(() => consent.setState({ access })),
  /** Fills the book up to `size` with made-up contacts. */
  setBook: (saved: RawContact[], size = saved.length): void =>
    book.setState({ saved, madeUp: size - saved.length }),
  add: (contact: RawContact): void =>
    book.setState(({ saved }) => ({ saved: [...saved, contact] })),
};

function requireAccess(): void {
  if (!canReadContacts(consent.getState().access)) throw new Error('Missing contacts permission');
}

export const contacts: ContactsDevice = {
  access: () => Promise.resolve(consent.getState().access),

  requestAccess() {
    const { access, answer } = consent.getState();
    if (access === 'undetermined' || access === 'denied') consent.setState({ access: answer });
    return contacts.access();
  },

  chooseMore: () =>
    Promise.resolve(consent.setState(({ picked }) => ({ picked: picked + PICKED_AT_A_TIME }))),

  readAll() {
    requireAccess();
    const [{ access, picked }, { saved, madeUp }] = [consent.getState(), book.getState()];
    return Promise.resolve(
      access === 'limited' ? saved.slice(0, picked) : saved.concat(madeUpContacts(madeUp)),
    );
  },

  // Twice for one edit, as a phone may.
  onChange(listener) {
    requireAccess();
    return book.subscribe(() => {
      listener();
      listener();
    });
  },

  region: () => 'US',
  sha256: (text) => crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)),
};
