import { QueryClient } from '@tanstack/react-query';
import { changeRun, dropRun, FEED_KEY } from '../runCache';

const feedOf = (...items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

test('an answer that left the server before a change does not undo it', async () => {
  const queryClient = new QueryClient();
  const before = feedOf({ id: 'a', cheerCount: 0 }, { id: 'b', cheerCount: 0 });
  let answer;
  const fetching = queryClient.fetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => new Promise((resolve) => (answer = resolve)),
  });

  changeRun(queryClient, 'a', { cheerCount: 2 });
  changeRun(queryClient, 'a', { cheerCount: 1 });
  dropRun(queryClient, 'b');
  answer(before);
  await fetching;

  expect(queryClient.getQueryData(FEED_KEY)).toEqual(feedOf({ id: 'a', cheerCount: 1 }));
  queryClient.clear();
});
