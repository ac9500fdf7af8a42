import { feedApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { cheer, uncheer } from './cheers';
import { deleteComment } from './commentRemoval';
import { addComment, listComments } from './comments';
import { readFeed } from './feed';

export const feedFeature: Feature = {
  endpoints: [
    serve(feedApi.feed, (ctx, { viewer, query }) => readFeed(ctx, viewer.id, query.cursor)),
    serve(feedApi.cheer, (ctx, { viewer, params }) => cheer(ctx, viewer.id, params.id)),
    serve(feedApi.uncheer, (ctx, { viewer, params }) => uncheer(ctx, viewer.id, params.id)),
    serve(feedApi.comments, (ctx, { viewer, params, query }) =>
      listComments(ctx, viewer.id, params.id, query.cursor),
    ),
    serve(feedApi.comment, (ctx, { viewer, params, body }) =>
      addComment(ctx, viewer.id, params.id, body),
    ),
    serve(feedApi.deleteComment, (ctx, { viewer, params }) =>
      deleteComment(ctx, viewer.id, params.id),
    ),
  ],
};
