import { ApiError, DAY_MS, notFound, unreachable } from '@lamppost/core';
import { QueryClient } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createAccountStorage } from '../../accountStorage';
import { createCardOutbox } from '../cardOutbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp() {
  const keyValue = memoryStorage();
  const signedIn = createStore(() => 'mia');
  const api = { call: jest.fn(), upload: jest.fn() };
  const devices = {
    clock: { now: () => Date.now() },
    randomId: () => String(Math.random()),
    online: createStore(() => true),
    foreground: createStore(() => true),
  };
  const session = { accountId: signedIn.getState, onAccountChange: signedIn.subscribe };
  const storage = createAccountStorage({ keyValue });
  const outbox = createCardOutbox(
    { api, session, storage, devices },
    { onConfirmed: jest.fn() },
    new QueryClient(),
  );
  return {
    api,
    storage,
    keys: keyValue.getAllKeys,
    add: () => outbox.add('run', 'file:///card.png').then(jest.runAllTimersAsync),
    async signIn(accountId) {
      signedIn.setState(null);
      signedIn.setState(accountId);
      await jest.runAllTimersAsync();
    },
  };
}

test('a card whose answer was lost is sent again under the same id, and by its own account alone', async () => {
  const { api, add, signIn, keys } = setUp();
  api.upload.mockRejectedValueOnce(unreachable());
  await add();
  await signIn('jon');
  expect(api.upload).toHaveBeenCalledTimes(1);

  await signIn('mia');
  expect(api.upload.mock.calls[1]).toEqual(api.upload.mock.calls[0]);
  expect(await keys()).toEqual([]);
});

test('a card waits for its run without being sent, but not forever', async () => {
  const { api, add, signIn, keys } = setUp();
  api.call.mockRejectedValue(notFound('run'));
  await add();
  expect(await keys()).toHaveLength(1);

  jest.advanceTimersByTime(14 * DAY_MS);
  await signIn('mia');
  expect(await keys()).toEqual([]);
  expect(api.upload).not.toHaveBeenCalled();
});

test('a refused card is not tried again', async () => {
  const { api, add, keys } = setUp();
  api.upload.mockRejectedValue(new ApiError('unsupported', 'No picture.'));
  await add();
  expect(await keys()).toEqual([]);
});

test('an upload that ends after the wipe writes nothing back', async () => {
  const { api, add, signIn, storage, keys } = setUp();
  let finish;
  api.upload.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await add();
  await add();
  await signIn(null);
  await storage.wipe('mia');

  finish();
  await jest.runAllTimersAsync();
  expect(await keys()).toEqual([]);
});
