import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/src/hooks/useServices';
import { useBackdrop } from '../useBackdrop';

jest.useFakeTimers();

test('the picker’s copies go with the editor: the replaced, the shown and the refused one', async () => {
  const picks = [
    { kind: 'video', uri: 'replaced.mov', durationMs: 9000 },
    { kind: 'photo', uri: 'shown.jpg' },
    { kind: 'video', uri: 'refused.mov', durationMs: 95_000 },
  ];
  const cache = new Set(picks.map(({ uri }) => uri));
  const services = {
    api: { call: async () => ({ offers: { videoCards: true } }) },
    devices: {
      picker: { pick: async () => picks.shift() },
      files: { remove: (uri) => cache.delete(uri) },
    },
  };
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(useBackdrop, { wrapper });

  while (picks.length > 0) {
    result.current.pick('library');
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
  expect([result.current.media.uri, cache.size]).toEqual(['shown.jpg', 3]);
  unmount();
  expect(cache.size).toBe(0);
});
