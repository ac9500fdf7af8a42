import { followingApi, type FollowState } from '@lamppost/core';
import type { RunnerClient } from '../server/client';

/** Taps Follow, which leaves a request if the followee approves their followers. */
export async function tapFollow(
  follower: RunnerClient,
  { id }: { id: string },
): Promise<FollowState> {
  return (await follower.call(followingApi.follow, { body: { runnerId: id } })).outgoing;
}

/** Ends in a follow, approved if need be. */
export async function follow(follower: RunnerClient, followee: RunnerClient): Promise<void> {
  if ((await tapFollow(follower, followee)) === 'requested') {
    await followee.call(followingApi.approve, { params: { id: follower.id } });
  }
}
