import { useFollowRequests } from './useRunnerLists';

export function useFollowRequestCount(): number {
  const pages = useFollowRequests().data?.pages ?? [];
  const answered = pages
    .flatMap(({ items }) => items)
    .filter(({ incoming }) => incoming !== 'requested');
  return (pages[0]?.total ?? 0) - answered.length;
}
