import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the token can be read while the iPhone is locked', async () => {
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementation(async (_key, value, options?: SecureStore.SecureStoreOptions) => {
      const readOnLockedPhone = jest.mocked(SecureStore.getItemAsync);
      if (options?.keychainAccessible === SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
        readOnLockedPhone.mockResolvedValue(value);
      else readOnLockedPhone.mockRejectedValue(new Error('User interaction is not allowed'));
    });

  await secureStorage.setItem('sessionToken', 'token');
  expect(await secureStorage.getItem('sessionToken')).toBe('token');
});
