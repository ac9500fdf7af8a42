import { moderationApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { readActionLog } from './actionLog';
import { mailConsoleCode, signInModerator } from './consoleSignIn';
import { decide } from './decisions';
import { readQueue } from './queue';
import { fileReport } from './reports';

export const moderationFeature: Feature = {
  endpoints: [
    serve(moderationApi.report, (ctx, { viewer, body }) => fileReport(ctx, viewer.id, body)),
    serve(moderationApi.mailCode, (ctx, { body, caller }) =>
      mailConsoleCode(ctx, body.email, caller),
    ),
    serve(moderationApi.signIn, (ctx, { body, caller }) => signInModerator(ctx, body, caller)),
    serve(moderationApi.cases, (ctx, { query }) => readQueue(ctx, query.state, query.cursor)),
    serve(moderationApi.decide, (ctx, { viewer, params, body }) =>
      decide(ctx, viewer.id, params.id, body.decision),
    ),
    serve(moderationApi.log, (ctx, { query }) => readActionLog(ctx, query.cursor)),
  ],
};
