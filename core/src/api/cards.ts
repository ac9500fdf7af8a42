import { z } from 'zod';
import { MAX_VIDEO_BYTES } from '../cards/limits';
import { idParams, idSchema, instantSchema } from './common';
import { binary, defineRoute } from './route';

/** A photo card is ready at once. A video card starts as its overlay, and passes through the rest. */
export const CARD_STATES = ['overlay', 'uploading', 'rendering', 'ready', 'failed'] as const;

const runCardSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['photo', 'video']),
    state: z.enum(CARD_STATES),
    progress: z.number().describe('Of the rendering, from 0 to 1'),
    thumbnail: z.string().nullable().describe('A data URL, once the card is ready'),
    createdAt: instantSchema,
  })
  .meta({ id: 'RunCard' });
export type RunCard = z.infer<typeof runCardSchema>;

export const cardsApi = {
  renderVideo: defineRoute({
    method: 'POST',
    path: '/cards/video',
    summary: 'Start rendering an MP4 from a video and the overlay that POST /media stored.',
    access: 'runner',
    query: z.object({ id: idSchema.describe('The overlay’s, which becomes the card’s') }),
    body: binary,
    maxBodyBytes: MAX_VIDEO_BYTES,
    response: runCardSchema,
  }),
  ofRun: defineRoute({
    method: 'GET',
    path: '/runs/:id/cards',
    summary: 'The finished cards of one’s own run, newest first.',
    access: 'runner',
    params: idParams,
    response: z.object({ cards: z.array(runCardSchema) }),
  }),
  detail: defineRoute({
    method: 'GET',
    path: '/cards/:id',
    summary: 'One’s own card, and how far its rendering has come.',
    access: 'runner',
    params: idParams,
    response: runCardSchema,
  }),
  file: defineRoute({
    method: 'GET',
    path: '/cards/:id/file',
    summary: 'The PNG or MP4 of one’s own card.',
    access: 'runner',
    params: idParams,
    response: binary,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Delete one’s own card, or stop its rendering. Safe to repeat.',
    access: 'runner',
    params: idParams,
  }),
};
