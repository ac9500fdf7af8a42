import { notFound, unreachable } from '@lamppost/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/src/hooks/useServices';
import { FEED_KEY, runDetailKey } from '../runCache';
import { useCheer } from '../useCheer';
import { useRun } from '../useRun';

jest.mock('expo-router', () => ({ useFocusEffect: () => {} }));
jest.useFakeTimers();

const id = '7d1f0c52-3b7e-4c0a-9a55-0d6f2f1f7a11';
const run = {
  id,
  runner: { id, displayName: 'Mia', avatarUrl: null },
  title: 'Morning run',
  visibility: 'public',
  hidden: false,
  startedAt: 1,
  station: null,
  distanceM: 5000,
  movingTimeS: 1500,
  avgPaceSPerKm: 300,
  sketch: [],
  cheerCount: 1,
  commentCount: 1,
  cheered: false,
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(10));

function openOverFeed(useHook, call) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  queryClient.setQueryData(FEED_KEY, { pages: [{ items: [run] }], pageParams: [null] });
  queryClient.setQueryData(runDetailKey(id), { ...run, title: 'From an earlier visit' });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ api: { call }, queryClient }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  return { result, feed: () => queryClient.getQueryData(FEED_KEY).pages[0].items };
}

test.each([
  [
    'its new counts, but not its whole route',
    async () => ({ ...run, commentCount: 3, own: { route: ['home'] } }),
    [{ ...run, commentCount: 3 }],
  ],
  ['that it is gone', () => Promise.reject(notFound('run')), []],
  ['nothing while offline', () => Promise.reject(unreachable()), [run]],
])('opening a run tells the feed %s', async (_, call, expected) => {
  const { feed } = openOverFeed(() => useRun(id), call);
  expect(feed()).toEqual([run]);
  await settle();
  expect(feed()).toEqual(expected);
});

test('cheering a run that is gone takes it out of the feed', async () => {
  const { result, feed } = openOverFeed(
    () => useCheer(run),
    () => Promise.reject(notFound('run')),
  );
  act(() => result.current.toggle());
  await settle();
  expect(feed()).toEqual([]);
});
