import { mediaApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { readAvatar, removeAvatar, saveAvatar } from './avatars';

export const mediaFeature: Feature = {
  endpoints: [
    serve(mediaApi.upload, (ctx, { viewer, body }) => saveAvatar(ctx, viewer.id, body)),
    serve(mediaApi.avatar, (ctx, { params }) => readAvatar(ctx, params.id)),
    serve(mediaApi.removeAvatar, (ctx, { viewer }) => removeAvatar(ctx, viewer.id)),
  ],
};
