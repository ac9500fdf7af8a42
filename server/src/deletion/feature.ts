import { deletionApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { hearFromApple } from './appleNotifications';
import { mailPublicCode, requestByMail } from './byMail';
import { processNow, retryErasure } from './console/actions';
import { readQueue, readReceipts } from './console/lists';
import { erasureJob, startDueErasures } from './erasure/erasureJob';
import { errandJob, retryErrands } from './errands';
import { readFootprint } from './footprint';
import { prepareLedgerFolder } from './ledger/folder';
import { catchUp } from './ledger/ledger';
import { removeLateFiles, removeRevivedFiles } from './ledger/revivedFiles';
import {
  eraseNow,
  keepAccount,
  mailOwnCode,
  readOwnDeletion,
  requestOwnDeletion,
} from './ownDeletion';

export const deletionFeature: Feature = {
  endpoints: [
    serve(deletionApi.footprint, (ctx, { viewer }) => readFootprint(ctx.db, viewer.id)),
    serve(deletionApi.mailCode, (ctx, { viewer, caller }) => mailOwnCode(ctx, viewer.id, caller)),
    serve(deletionApi.request, (ctx, { viewer, body, caller }) =>
      requestOwnDeletion(ctx, viewer.id, body, caller),
    ),
    serve(deletionApi.state, (ctx, { viewer }) => readOwnDeletion(ctx, ctx.db, viewer)),
    serve(deletionApi.eraseNow, (ctx, { viewer }) => eraseNow(ctx, viewer)),
    serve(deletionApi.keep, (ctx, { viewer }) => keepAccount(ctx, viewer.id)),

    serve(deletionApi.mailPublicCode, (ctx, { body, caller }) =>
      mailPublicCode(ctx, body.email, caller),
    ),
    serve(deletionApi.requestByMail, (ctx, { body, caller }) => requestByMail(ctx, body, caller)),
    serve(deletionApi.appleNotification, (ctx, { body }) =>
      hearFromApple(ctx, body.payload).then(() => ({})),
    ),

    serve(deletionApi.queue, (ctx, { query }) => readQueue(ctx, query.cursor)),
    serve(deletionApi.receipts, (ctx, { query }) => readReceipts(ctx, query.cursor)),
    serve(deletionApi.retry, (ctx, { viewer, params }) => retryErasure(ctx, viewer.id, params.id)),
    serve(deletionApi.processNow, (ctx, { viewer, params, body }) =>
      processNow(ctx, viewer.id, params.id, body.reason),
    ),
  ],
  jobs: [erasureJob, errandJob],

  async prepare(ctx) {
    await prepareLedgerFolder(ctx.config);
    await catchUp(ctx);
    await removeRevivedFiles(ctx);
  },

  async sweep(ctx) {
    await retryErrands(ctx);
    await catchUp(ctx);
    await startDueErasures(ctx);
    await removeLateFiles(ctx);
  },
};
