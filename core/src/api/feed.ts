import { z } from 'zod';
import { typedText } from '../text';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, runnerSchema } from './common';
import { defineRoute } from './route';
import { runViewSchema } from './runs';

export const MAX_COMMENT_CHARACTERS = 500;

const commentTextSchema = typedText({
  subject: 'A comment',
  min: 1,
  max: MAX_COMMENT_CHARACTERS,
  multiline: true,
});

const commentSchema = z.object({
  id: idSchema,
  author: runnerSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type RunComment = z.infer<typeof commentSchema>;

const cheersSchema = runViewSchema.pick({ cheered: true, cheerCount: true });
export type Cheers = z.infer<typeof cheersSchema>;

export const feedApi = {
  feed: defineRoute({
    method: 'GET',
    path: '/feed',
    summary: 'One’s own runs and those of the runners one follows, newest first.',
    access: 'runner',
    query: pageQuery,
    response: pageOf(runViewSchema),
  }),
  cheer: defineRoute({
    method: 'POST',
    path: '/runs/:id/cheer',
    summary: 'Cheer a run. A repeat changes nothing.',
    access: 'runner',
    params: idParams,
    response: cheersSchema,
  }),
  uncheer: defineRoute({
    method: 'DELETE',
    path: '/runs/:id/cheer',
    summary: 'Take a cheer back. A repeat changes nothing.',
    access: 'runner',
    params: idParams,
    response: cheersSchema,
  }),
  comments: defineRoute({
    method: 'GET',
    path: '/runs/:id/comments',
    summary: 'A run’s comments, newest first.',
    access: 'runner',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  }),
  comment: defineRoute({
    method: 'POST',
    path: '/runs/:id/comments',
    summary: 'Comment on a run. The phone makes the comment’s id, so a repeat counts once.',
    access: 'runner',
    params: idParams,
    body: z.object({ id: idSchema, text: commentTextSchema }),
    response: commentSchema,
  }),
  deleteComment: defineRoute({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete one’s own comment, or any comment on one’s own run.',
    access: 'runner',
    params: idParams,
  }),
};
