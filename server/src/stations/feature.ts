import { stationsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { listPastWeeks } from './archive';
import { readStation } from './detail';
import { foundStation, previewFounding, renameStation } from './founding';
import { readLeaderboard } from './leaderboard';
import { serveStationRooms } from './live';
import { listNearby } from './nearby';

export const stationsFeature: Feature = {
  endpoints: [
    serve(stationsApi.nearby, (ctx, { viewer, query }) => listNearby(ctx, viewer.id, query.near)),
    serve(stationsApi.preview, (ctx, { query }) => previewFounding(ctx, query.at)),
    serve(stationsApi.found, (ctx, { viewer, body }) => foundStation(ctx, viewer.id, body)),
    serve(stationsApi.detail, (ctx, { viewer, params }) =>
      readStation(ctx, ctx.db, viewer.id, params.id),
    ),
    serve(stationsApi.rename, (ctx, { viewer, params, body }) =>
      renameStation(ctx, viewer.id, params.id, body.name),
    ),
    serve(stationsApi.leaderboard, (ctx, { viewer, params, query }) =>
      readLeaderboard(ctx, viewer.id, params.id, query),
    ),
    serve(stationsApi.pastWeeks, (ctx, { viewer, params, query }) =>
      listPastWeeks(ctx, viewer.id, params.id, query.cursor),
    ),
  ],
  onSocket: (_ctx, socket) => serveStationRooms(socket),
};
