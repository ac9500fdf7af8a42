import { QueryObserver } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { createQueryCache } from '../queryCache';

test('a list that first loads while a change is under way ends up with the change', async () => {
  const yes = createStore(() => true);
  const queryClient = createQueryCache(
    { online: yes, foreground: yes },
    { onAccountChange: jest.fn() },
    { onWipe: jest.fn() },
  );
  const queryFn = jest.fn().mockResolvedValueOnce([]).mockResolvedValue(['Jon']);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['blocked'],
    queryFn,
    gcTime: Infinity,
  });
  const close = observer.subscribe(jest.fn());

  await queryClient.invalidateQueries();
  await new Promise((settled) => setTimeout(settled));

  expect(observer.getCurrentResult().data).toEqual(['Jon']);
  expect(queryFn).toHaveBeenCalledTimes(2);
  close();
});
