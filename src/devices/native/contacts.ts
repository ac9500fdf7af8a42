import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { ContactsAccess, ContactsDevice } from '../contacts';
import { toPermission } from './permission';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

function toAccess(response: ContactsPermissionResponse): ContactsAccess {
  return response.granted && response.accessPrivileges === 'limited'
    ? 'limited'
    : toPermission(response);
}

export const contacts: ContactsDevice = {
  access: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),

  async chooseMore() {
    await Contact.presentAccessPicker();
  },

  // Not in pages: iOS would go through the whole book again for each.
  async readAll() {
    return (await Contact.getAllDetails(FIELDS)).map(({ fullName, phones, emails }) => ({
      name: fullName,
      phones: phones.flatMap(({ number }) => number ?? []),
      emails: emails.flatMap(({ address }) => address ?? []),
    }));
  },

  onChange(listener) {
    const subscription = addContactsChangeListener(listener);
    return () => subscription.remove();
  },

  region: () => getLocales()[0].regionCode,
  sha256: (text) => digest(CryptoDigestAlgorithm.SHA256, new TextEncoder().encode(text)),
};
