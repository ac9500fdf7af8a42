import { createHash } from 'node:crypto';
import { PermissionStatus } from 'expo';
import type {
  ContactField,
  ContactsPermissionResponse,
  PartialContactDetails,
} from 'expo-contacts';
import { requireNativeModule } from 'expo-modules-core';
import { contacts } from '../contacts';

// Only the native halves are replaced. The libraries' own code runs, with its calls that throw.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  const modules = {
    ExpoContactsNext: {
      Contact: class {
        static getAllDetails = jest.fn();
        static presentAccessPicker = jest.fn();
      },
      get ContactNext() {
        return this.Contact;
      },
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      addListener: jest.fn(),
    },
    ExpoCrypto: { digest: jest.fn() },
    ExpoLocalization: { getLocales: jest.fn() },
  };
  return {
    ...actual,
    requireNativeModule: (name) => modules[name] ?? new Proxy({}, { get: () => class {} }),
  };
});

const native = requireNativeModule('ExpoContactsNext');

test.each<[Partial<ContactsPermissionResponse>, string]>([
  [{ status: PermissionStatus.UNDETERMINED, granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: PermissionStatus.GRANTED, granted: true }, 'granted'],
  [{ status: PermissionStatus.GRANTED, granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ status: PermissionStatus.GRANTED, granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ status: PermissionStatus.DENIED, granted: false, canAskAgain: true }, 'denied'],
  [{ status: PermissionStatus.DENIED, granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, access) => {
  native.getPermissionsAsync.mockResolvedValueOnce(response);
  native.requestPermissionsAsync.mockResolvedValueOnce(response);
  expect([await contacts.access(), await contacts.requestAccess()]).toEqual([access, access]);
});

test('reads three fields of the whole book in one call, and skips entries without a value', async () => {
  const saved: PartialContactDetails<
    [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS]
  >[] = [
    {
      id: '1',
      fullName: 'Mia',
      phones: [{ id: 'a', number: '555-0143' }, { id: 'b' }],
      emails: [],
    },
    {
      id: '2',
      fullName: null,
      phones: [],
      emails: [{ id: 'c' }, { id: 'd', address: 'jon@example.com' }],
    },
  ];
  native.Contact.getAllDetails.mockResolvedValue(saved);

  expect(await contacts.readAll()).toEqual([
    { name: 'Mia', phones: ['555-0143'], emails: [] },
    { name: null, phones: [], emails: ['jon@example.com'] },
  ]);
  expect(native.Contact.getAllDetails.mock.calls).toEqual([[['fullName', 'phones', 'emails']]]);
});

test('widens limited access with the system’s picker', async () => {
  await contacts.chooseMore();
  expect(native.Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});

test('listens for changes until told to stop', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  native.addListener.mockReturnValue({ remove });
  const stop = contacts.onChange(listener);
  expect(native.addListener).toHaveBeenCalledWith('contactsDidChange', listener);
  stop();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('takes the phone’s region, not its language’s', () => {
  requireNativeModule('ExpoLocalization').getLocales.mockReturnValue([
    { regionCode: 'LI', languageRegionCode: 'US' },
  ]);
  expect(contacts.region()).toBe('LI');
});

test('hashes UTF-8, as the server does', async () => {
  requireNativeModule('ExpoCrypto').digest.mockImplementation((algorithm, output, data) =>
    output.set(createHash(algorithm).update(data).digest()),
  );
  expect(Buffer.from(await contacts.sha256('zoë@example.com')).toString('hex')).toBe(
    createHash('sha256').update('zoë@example.com').digest('hex'),
  );
});
