import { mediaApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { readAvatar, removeAvatar, saveAvatar } from './avatars';
import { saveCardPicture } from './cardPictures';

export const mediaFeature: Feature = {
  endpoints: [
    serve(mediaApi.upload, (ctx, { viewer, query: { kind, ...ids }, body }) =>
      kind === 'avatar'
        ? saveAvatar(ctx, viewer.id, body)
        : saveCardPicture(ctx, viewer.id, { kind, ...ids }, body),
    ),
    serve(mediaApi.avatar, (ctx, { params }) => readAvatar(ctx, params.id)),
    serve(mediaApi.removeAvatar, (ctx, { viewer }) => removeAvatar(ctx, viewer.id)),
  ],
};
