import { createStationWatch } from '../stationWatch';

jest.useFakeTimers();

function newWatch() {
  const listeners = {};
  const socket = {
    connected: true,
    emit: jest.fn(),
    on: (event, listener) => (listeners[event] = listener),
  };
  return { socket, listeners, watch: createStationWatch({ socket }), onStale: jest.fn() };
}

test('a room is left only when its last watcher goes', () => {
  const { socket, watch, onStale } = newWatch();
  const stopMap = watch(['a', 'b'], onStale);
  watch(['a'], onStale);
  stopMap();
  expect(socket.emit.mock.calls).toEqual([
    ['station:join', 'a'],
    ['station:join', 'b'],
    ['station:leave', 'b'],
  ]);
});

test('a burst of events makes one refetch, by those who watch that station', () => {
  const { listeners, watch, onStale } = newWatch();
  watch(['a'], () => onStale('a'));
  watch(['b'], () => onStale('b'));
  listeners['leaderboard:update']({ stationId: 'a' });
  listeners['runner:active']({ stationId: 'a' });
  jest.advanceTimersByTime(90_000);
  expect(onStale.mock.calls).toEqual([['a']]);
});

test('without a socket it polls, and after the drop it rejoins and refetches', () => {
  const { socket, listeners, watch, onStale } = newWatch();
  watch(['a'], onStale);
  socket.connected = false;
  jest.advanceTimersByTime(61_000);
  expect(onStale).toHaveBeenCalledTimes(2);

  socket.connected = true;
  listeners.connect();
  jest.advanceTimersByTime(61_000);
  expect(onStale).toHaveBeenCalledTimes(3);
  expect(socket.emit.mock.calls).toEqual([
    ['station:join', 'a'],
    ['station:join', 'a'],
  ]);
});
