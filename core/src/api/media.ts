import { z } from 'zod';
import { idParams, idSchema } from './common';
import { binary, defineRoute } from './route';

export const MAX_PICTURE_BYTES = 20_000_000;

const uploadQuery = z.object({
  kind: z
    .enum(['avatar', 'card', 'overlay'])
    .describe('A card is a finished photo card. An overlay is the start of a video card'),
  id: idSchema.optional().describe('Of the card. Made by the phone, so that a repeat counts once'),
  runId: idSchema.optional().describe('Of the card’s run'),
});

export const mediaApi = {
  upload: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Store a picture, re-encoded without its metadata. An avatar replaces the last one.',
    access: 'member',
    query: uploadQuery,
    body: binary,
    maxBodyBytes: MAX_PICTURE_BYTES,
    response: z.object({ id: idSchema, url: z.string() }),
  }),
  avatar: defineRoute({
    method: 'GET',
    path: '/media/:id',
    summary: 'An avatar, for anyone who was given its address.',
    access: 'public',
    params: idParams,
    response: binary,
  }),
  removeAvatar: defineRoute({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove one’s avatar.',
    access: 'member',
  }),
};
