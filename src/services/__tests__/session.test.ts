import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createSession } from '../session';

const mia = { token: 'token of mia', account: { id: 'mia' } };
const newPhone = () => ({ keyValue: memoryStorage(), secureStorage: memoryStorage() });

async function launch(devices) {
  const session = createSession(devices);
  await session.restore();
  return session;
}

test('a sign-in outlasts a restart, even while the keychain cannot be read', async () => {
  const devices = newPhone();
  await (await launch(devices)).begin(mia);
  jest.spyOn(devices.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  const session = await launch(devices);
  await expect(session.token()).rejects.toThrow('locked');
  expect(session.accountId()).toBe('mia');
  expect(await session.token()).toBe(mia.token);
});

test('a token that outlived a reinstall signs nobody in', async () => {
  const devices = newPhone();
  await (await launch(devices)).begin(mia);
  const session = await launch({ ...devices, keyValue: memoryStorage() });
  expect(await session.token()).toBeNull();
});

test('a late refusal of an old token does not end a newer sign-in', async () => {
  const session = await launch(newPhone());
  await session.begin(mia);
  await session.begin({ ...mia, token: 'newer' });
  await session.refused(mia.token);
  expect(session.accountId()).toBe('mia');
  await session.refused('newer');
  expect(session.accountId()).toBeNull();
});
