import { accountsApi } from '@lamppost/core';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createApi } from '../api';
import { createSession } from '../session';

jest.mock('axios', () => ({ request: jest.fn() }));

async function signedIn() {
  const session = createSession({ keyValue: memoryStorage(), secureStorage: memoryStorage() });
  await session.begin({ token: 'token', account: { id: 'mia' } });
  return { session, api: createApi({ serverUrl: '', online: createStore(() => true) }, session) };
}

test.each([
  [200, '<html>Accept our terms</html>'],
  [200, ''],
  [401, '{"login":"required"}'],
  [502, 'Bad gateway'],
])(
  'a %i from a portal or a proxy counts as no connection, and signs nobody out',
  async (status, data) => {
    const { api, session } = await signedIn();
    axios.request.mockResolvedValue({ status, data });
    await expect(api.call(accountsApi.me)).rejects.toMatchObject({ code: 'offline' });
    expect(session.accountId()).toBe('mia');
  },
);

test('a call made for one account is never sent as another', async () => {
  const { api } = await signedIn();
  axios.request.mockClear();
  await expect(api.call(accountsApi.me, { asAccount: 'jon' })).rejects.toMatchObject({
    code: 'signedOut',
  });
  expect(axios.request).not.toHaveBeenCalled();
});
