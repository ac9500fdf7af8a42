import { unreachable } from '@lamppost/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { ServicesContext } from '@/src/hooks/useServices';
import { useNearbyStations } from '@/src/stations/useNearbyStations';
import { useMapTiles } from '../useMapTiles';

jest.mock('@/src/store/accountStore', () => ({ useAccount: () => ({ id: 'mia' }) }));
jest.useFakeTimers();

const VADUZ = { lat: 47.141, lon: 9.521 };

test('with a signal but no answer, the tiles stay offline through the retries', async () => {
  const kept = { version: 1, center: VADUZ, stations: [] };
  let answer;
  const refresh = jest
    .fn(() => new Promise((resolve) => (answer = resolve)))
    .mockRejectedValueOnce(unreachable());
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const services = {
    queryClient,
    api: { call: async () => ({ edition: 'a' }) },
    stationCache: { read: async () => kept, refresh },
    devices: { serverUrl: '', clock: Date, online: createStore(() => true) },
  };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => {
      const { isCutOff, refetch } = useNearbyStations(VADUZ);
      return { refetch, tiles: useMapTiles('light', isCutOff) };
    },
    { wrapper },
  );
  async function isOffline() {
    await act(() => jest.advanceTimersByTimeAsync(10));
    return result.current.tiles.offline;
  }

  expect(await isOffline()).toBe(true);
  result.current.refetch();
  expect(await isOffline()).toBe(true);
  answer(kept);
  expect(await isOffline()).toBe(false);
});
