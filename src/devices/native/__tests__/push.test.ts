import { createSocketPush } from '../push';

test('messages come from the socket, with no registration, until the listener leaves', async () => {
  const listeners = new Set();
  const push = createSocketPush((listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
  const listener = jest.fn();

  await push.register();
  const leave = push.onMessage(listener);
  expect([...listeners]).toEqual([listener]);
  leave();
  expect(listeners.size).toBe(0);
});
