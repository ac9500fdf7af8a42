import { dataExportApi } from '@lamppost/core';
import { serve, type Feature } from '../../platform/feature';
import { exportJob, restartSilentExports } from './exportJob';
import {
  discardExpiredExports,
  markDownloaded,
  readExportFile,
  readLatestExport,
  requestExport,
} from './ownExport';
import { removeStrayZips } from './storedFiles';

export const exportFeature: Feature = {
  endpoints: [
    serve(dataExportApi.request, (ctx, { viewer }) => requestExport(ctx, viewer.id)),
    serve(dataExportApi.latest, (ctx, { viewer }) => readLatestExport(ctx, viewer.id)),
    serve(dataExportApi.file, (ctx, { viewer, params }) =>
      readExportFile(ctx, viewer.id, params.id),
    ),
    serve(dataExportApi.markDownloaded, (ctx, { viewer, params }) =>
      markDownloaded(ctx, viewer.id, params.id),
    ),
  ],
  jobs: [exportJob],
  prepare: removeStrayZips,

  async sweep(ctx) {
    await discardExpiredExports(ctx);
    await restartSilentExports(ctx);
  },
};
