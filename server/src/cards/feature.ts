import { cardsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { offersVideoCards } from './availability';
import { deleteCard, listCards, readCard, readCardFile, removeAbandonedCards } from './ownCards';
import { renderJob } from './renderJob';
import { receiveVideo } from './videoUpload';

export const cardsFeature: Feature = {
  endpoints: [
    serve(cardsApi.renderVideo, (ctx, { viewer, query, body }) =>
      receiveVideo(ctx, { id: query.id, userId: viewer.id }, body),
    ),
    serve(cardsApi.ofRun, (ctx, { viewer, params }) => listCards(ctx, viewer.id, params.id)),
    serve(cardsApi.detail, (ctx, { viewer, params }) =>
      readCard(ctx, { id: params.id, userId: viewer.id }),
    ),
    serve(cardsApi.file, (ctx, { viewer, params }) =>
      readCardFile(ctx, { id: params.id, userId: viewer.id }),
    ),
    serve(cardsApi.remove, (ctx, { viewer, params }) =>
      deleteCard(ctx, { id: params.id, userId: viewer.id }),
    ),
  ],
  jobs: [renderJob],
  sweep: removeAbandonedCards,

  async prepare(ctx) {
    if (await offersVideoCards(ctx)) return;
    ctx.log.warn('Video cards are off: FFMPEG_PATH and FFPROBE_PATH must both name a program.');
  },
};
