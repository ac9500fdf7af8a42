import { followingApi } from '@lamppost/core';
import { serve, type Feature, type Viewer } from '../../platform/feature';
import { approve } from './approve';
import { block, unblock } from './blocks';
import { decline, removeFollower, unfollow } from './endFollow';
import { follow } from './follow';
import { readFollowList } from './followLists';
import { mute, unmute } from './mutes';
import { readRequests, readShutOut } from './ownLists';
import type { Pair } from './pair';
import { readProfile } from './profile';
import { searchRunners } from './search';
import { suggestRunners } from './suggestions';

function pairOf({ viewer, params }: { viewer: Viewer; params: { id: string } }): Pair {
  return { viewerId: viewer.id, runnerId: params.id };
}

export const followingFeature: Feature = {
  endpoints: [
    serve(followingApi.follow, (ctx, { viewer, body }) => follow(ctx, viewer.id, body.runnerId)),
    serve(followingApi.unfollow, (ctx, call) => unfollow(ctx, pairOf(call))),
    serve(followingApi.requests, (ctx, { viewer, query }) =>
      readRequests(ctx, viewer.id, query.cursor),
    ),
    serve(followingApi.approve, (ctx, { viewer, params }) => approve(ctx, viewer.id, params.id)),
    serve(followingApi.approveAll, (ctx, { viewer }) => approve(ctx, viewer.id)),
    serve(followingApi.decline, (ctx, call) => decline(ctx, pairOf(call))),
    serve(followingApi.removeFollower, (ctx, call) => removeFollower(ctx, pairOf(call))),
    serve(followingApi.mute, (ctx, call) => mute(ctx, pairOf(call))),
    serve(followingApi.unmute, (ctx, call) => unmute(ctx, pairOf(call))),
    serve(followingApi.muted, (ctx, { viewer, query }) =>
      readShutOut(ctx, 'muted', viewer.id, query.cursor),
    ),
    serve(followingApi.block, (ctx, call) => block(ctx, pairOf(call))),
    serve(followingApi.unblock, (ctx, call) => unblock(ctx, pairOf(call))),
    serve(followingApi.blocked, (ctx, { viewer, query }) =>
      readShutOut(ctx, 'blocked', viewer.id, query.cursor),
    ),
    serve(followingApi.search, (ctx, { viewer, query }) =>
      searchRunners(ctx, viewer.id, query.name),
    ),
    serve(followingApi.suggestions, (ctx, { viewer }) => suggestRunners(ctx, viewer.id)),
    serve(followingApi.profile, (ctx, call) => readProfile(ctx, pairOf(call))),
    serve(followingApi.followers, (ctx, call) =>
      readFollowList(ctx, 'followers', pairOf(call), call.query.cursor),
    ),
    serve(followingApi.following, (ctx, call) =>
      readFollowList(ctx, 'following', pairOf(call), call.query.cursor),
    ),
  ],
};
