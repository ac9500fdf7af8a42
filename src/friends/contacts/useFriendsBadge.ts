import { useFollowRequestCount } from '@/src/friends/following/useFollowRequestCount';
import { useShownMatches } from './useContactMatches';

/** Friends who have just joined, and runners who wait for approval. */
export function useFriendsBadge(): number {
  return useShownMatches().filter(({ isNew }) => isNew).length + useFollowRequestCount();
}
