import * as Apple from 'expo-apple-authentication';
import { apple } from '../apple';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const signIn = jest.mocked(Apple.signInAsync);

const credential = (
  givenName: string | null,
  familyName: string | null,
): Apple.AppleAuthenticationCredential => ({
  user: '001234.abc',
  state: null,
  email: null,
  realUserStatus: Apple.AppleAuthenticationUserDetectionStatus.UNKNOWN,
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: {
    givenName,
    familyName,
    namePrefix: null,
    middleName: null,
    nameSuffix: null,
    nickname: null,
  },
});

test('the nonce goes to Apple as it is, and the name comes only the first time', async () => {
  const proof = { identityToken: 'token', authorizationCode: 'code' };
  signIn
    .mockResolvedValueOnce(credential('Mia', 'Kaiser'))
    .mockResolvedValueOnce(credential(null, null));

  expect(await apple.authorize('nonce')).toEqual({ proof, name: 'Mia Kaiser' });
  expect(await apple.authorize('nonce')).toEqual({ proof, name: null });
  expect(signIn).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce' }));
});

test('closing the sheet is no failure, and a failure is not taken for closing it', async () => {
  signIn.mockRejectedValueOnce(
    Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }),
  );
  expect(await apple.authorize('nonce')).toBeNull();

  signIn.mockRejectedValueOnce(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));
  await expect(apple.authorize('nonce')).rejects.toThrow('Failed');
});
