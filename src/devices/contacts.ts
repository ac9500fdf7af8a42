import type { Unsubscribe } from './observable';
import type { Permission } from './permission';

/** With `limited`, iOS shows the app only the contacts that the runner picked. */
export type ContactsAccess = Permission | 'limited';

export function canReadContacts(access: ContactsAccess | null): boolean {
  return access === 'granted' || access === 'limited';
}

/** Numbers and addresses are as they were saved. */
export interface RawContact {
  name: string | null;
  phones: string[];
  emails: string[];
}

export interface ContactsDevice {
  access: () => Promise<ContactsAccess>;
  requestAccess: () => Promise<ContactsAccess>;
  /** Lets the runner widen limited access. */
  chooseMore: () => Promise<void>;
  readAll: () => Promise<RawContact[]>;
  /** Needs access. It does not say what changed, and may fire several times for one edit. */
  onChange: (listener: () => void) => Unsubscribe;
  /** The country of the phone's locale. */
  region: () => string | null;
  /** Of the text in UTF-8. On a phone it does its work before it returns. */
  sha256: (text: string) => Promise<ArrayBuffer>;
}
