import { mapsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { currentArea } from './area/currentArea';
import { serveTile } from './tiles/serveTile';

export const mapsFeature: Feature = {
  endpoints: [
    serve(mapsApi.area, currentArea, { metered: false }),
    serve(mapsApi.tile, (ctx, { params, caller }) => serveTile(ctx, params, caller), {
      metered: false,
    }),
  ],
};
