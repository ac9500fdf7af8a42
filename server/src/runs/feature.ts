import { runsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { deleteRun, editRun } from './changes';
import { readRun } from './detail';
import { remaskJob, setPrivacyZone } from './privacyZone';
import { listRunsOf } from './runnerRuns';
import { saveRun } from './saving';
import { snapJob } from './snapping';
import { weeklyTotalsOf } from './weeklyTotals';

export const runsFeature: Feature = {
  endpoints: [
    serve(runsApi.save, (ctx, { viewer, body }) => saveRun(ctx, viewer.id, body)),
    serve(runsApi.detail, (ctx, { viewer, params }) => readRun(ctx.db, viewer.id, params.id)),
    serve(runsApi.edit, (ctx, { viewer, params, body }) =>
      editRun(ctx, viewer.id, params.id, body),
    ),
    serve(runsApi.remove, (ctx, { viewer, params }) => deleteRun(ctx, viewer.id, params.id)),
    serve(runsApi.ofRunner, (ctx, { viewer, params, query }) =>
      listRunsOf(ctx, { viewerId: viewer.id, runnerId: params.id }, query.cursor),
    ),
    serve(runsApi.weeklyTotals, (ctx, { viewer, params, query }) =>
      weeklyTotalsOf(ctx, { viewerId: viewer.id, runnerId: params.id }, query.timezone),
    ),
    serve(runsApi.setPrivacyZone, (ctx, { viewer, body }) =>
      setPrivacyZone(ctx, viewer.id, body.trimM),
    ),
  ],
  jobs: [snapJob, remaskJob],
};
