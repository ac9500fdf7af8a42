import { useFollowRequests } from './useRunnerLists';

export function useFollowRequestCount(): number {
  const first = useFollowRequests().data?.pages[0];
  if (!first) return 0;
  // The rows show an answer at once, while the total waits for the server.
  return first.nextCursor === null ? first.items.length : first.total;
}
