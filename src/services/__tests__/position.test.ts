import { toRawLocation } from '@/dev/waypoints';
import { watchPosition } from '../position';

const HERE = { lat: 47.14, lon: 9.52 };

function watch() {
  jest.useFakeTimers();
  const [listener, location] = [jest.fn(), { watch: jest.fn(() => jest.fn()) }];
  const stop = watchPosition({ location, clock: { now: () => Date.now() } }, listener);
  const report = (ageMs) =>
    location.watch.mock.calls[0][0](toRawLocation({ ...HERE, t: Date.now() - ageMs, altM: null }));
  return { listener, report, stop };
}

test('a fix that the system remembered is shown, but not trusted', () => {
  const { listener, report } = watch();
  report(20 * 60_000);
  expect(listener).toHaveBeenLastCalledWith({ ...HERE, accuracyM: Infinity });
  report(500);
  expect(listener).toHaveBeenLastCalledWith({ ...HERE, accuracyM: 5 });
});

test('a fix loses its accuracy after 15 s without another', () => {
  const { listener, report, stop } = watch();
  report(0);
  jest.advanceTimersByTime(14_000);
  report(0);
  jest.advanceTimersByTime(14_000);
  expect(listener).toHaveBeenLastCalledWith({ ...HERE, accuracyM: 5 });
  jest.advanceTimersByTime(1000);
  expect(listener).toHaveBeenLastCalledWith({ ...HERE, accuracyM: Infinity });

  report(0);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});
