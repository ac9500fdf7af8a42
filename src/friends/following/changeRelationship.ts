import { followingApi, type FollowState, type RunnerProfile } from '@lamppost/core';
import { MutationObserver, type Query, type QueryClient } from '@tanstack/react-query';
import type { Api } from '@/src/services/api';
import { patchQueries } from '@/src/services/patchQueries';
import { applyChange, applyToOwnProfile, type Change } from './applyChange';
import { runnerKeys, SOCIAL_TOPICS } from './keys';

export const CHANGES_KEY = ['relationship'];

/** Refetching these would slide another runner's button under a finger that taps twice. */
const KEPT_IN_PLACE: unknown[] = ['following', 'requests', 'search', 'suggestions'];

const isSocial = ({ queryKey }: Query): boolean => SOCIAL_TOPICS.includes(queryKey[0]);

export function refreshSocialData(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: isSocial });
}

async function send(
  api: Api,
  { viewerId: asAccount, runner: { id }, action }: Change,
): Promise<FollowState | undefined> {
  if (action !== 'follow') return api.call(followingApi[action], { params: { id }, asAccount });
  return (await api.call(followingApi.follow, { body: { runnerId: id }, asAccount })).outgoing;
}

function confirm(queryClient: QueryClient, change: Change): void {
  patchQueries(queryClient, { predicate: isSocial }, (data, queryKey) =>
    applyChange(queryKey, data, change),
  );
  queryClient.setQueryData<RunnerProfile>(
    runnerKeys.profile(change.viewerId),
    (own) => own && applyToOwnProfile(own, change),
  );
  void queryClient.invalidateQueries({ predicate: isSocial, refetchType: 'none' });
  void queryClient.invalidateQueries({
    predicate: (query) => isSocial(query) && !KEPT_IN_PLACE.includes(query.queryKey[1]),
  });
}

/**
 * Sends the taps on one runner in turn. Until the server confirms one, it is only laid over the
 * cached data, so a failure has nothing to undo.
 */
export async function changeRelationship(
  api: Api,
  queryClient: QueryClient,
  change: Change,
): Promise<void> {
  await new MutationObserver(queryClient, {
    mutationKey: CHANGES_KEY,
    scope: { id: `relationship ${change.runner.id}` },
    mutationFn: (sent: Change) => send(api, sent),
    onSuccess: (answer) => confirm(queryClient, { ...change, answer }),
    // The runner may be gone, or only the answer may have been lost.
    onError: () => refreshSocialData(queryClient),
  }).mutate(change);
}
