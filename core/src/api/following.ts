import { z } from 'zod';
import { typedText } from '../text';
import { idParams, idSchema, pageOf, pageQuery, runnerSchema } from './common';
import { defineRoute } from './route';

export const FOLLOWS_PER_DAY = 400;

const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.infer<typeof followStateSchema>;

/** A runner, with how they and the viewer stand to each other. */
export const personSchema = runnerSchema.extend({
  approvesFollowers: z.boolean(),
  outgoing: followStateSchema.describe('The viewer’s follow of this runner'),
  incoming: followStateSchema.describe('This runner’s follow of the viewer'),
});
export type Person = z.infer<typeof personSchema>;

const introducedSchema = personSchema.extend({
  followedBy: z
    .object({ name: z.string(), others: z.int() })
    .nullable()
    .describe('Their followers among the runners whom the viewer follows'),
});
export type IntroducedPerson = z.infer<typeof introducedSchema>;

const suggestionSchema = introducedSchema.extend({
  stationName: z.string().nullable().describe('A station of the viewer’s whose board names them'),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const profileSchema = introducedSchema.extend({
  followerCount: z.int(),
  followingCount: z.int(),
  showsLists: z.boolean(),
  muted: z.boolean(),
});
export type RunnerProfile = z.infer<typeof profileSchema>;

const aboutRunner = { access: 'runner', params: idParams } as const;
const pagedList = { method: 'GET', access: 'runner', query: pageQuery } as const;

export const followingApi = {
  follow: defineRoute({
    method: 'POST',
    path: '/follows',
    summary: 'Follow a runner, or ask to if they approve their followers.',
    access: 'runner',
    body: z.object({ runnerId: idSchema }),
    response: z.object({ outgoing: followStateSchema }),
  }),
  unfollow: defineRoute({
    ...aboutRunner,
    method: 'DELETE',
    path: '/follows/:id',
    summary: 'Stop following a runner, or cancel the request.',
  }),
  requests: defineRoute({
    ...pagedList,
    path: '/me/requests',
    summary: 'The runners who wait for approval, newest first.',
    response: pageOf(introducedSchema).extend({ total: z.int() }),
  }),
  approve: defineRoute({
    ...aboutRunner,
    method: 'PUT',
    path: '/me/requests/:id/approval',
    summary: 'Approve a runner’s request, if it still stands.',
  }),
  approveAll: defineRoute({
    method: 'PUT',
    path: '/me/requests/approval',
    summary: 'Approve every request that waits.',
    access: 'runner',
  }),
  decline: defineRoute({
    ...aboutRunner,
    method: 'DELETE',
    path: '/me/requests/:id',
    summary: 'Decline a runner’s request. They are not told.',
  }),
  removeFollower: defineRoute({
    ...aboutRunner,
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Remove a follower. They are not told.',
  }),
  mute: defineRoute({
    ...aboutRunner,
    method: 'PUT',
    path: '/me/mutes/:id',
    summary: 'Keep a runner’s runs out of one’s feed.',
  }),
  unmute: defineRoute({
    ...aboutRunner,
    method: 'DELETE',
    path: '/me/mutes/:id',
    summary: 'Let a runner’s runs back into one’s feed.',
  }),
  muted: defineRoute({
    ...pagedList,
    path: '/me/mutes',
    summary: 'The runners whom one has muted, newest first.',
    response: pageOf(runnerSchema),
  }),
  block: defineRoute({
    ...aboutRunner,
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'End follows and requests both ways, and hide each runner from the other.',
  }),
  unblock: defineRoute({
    ...aboutRunner,
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Lift one’s block. No follow comes back.',
  }),
  blocked: defineRoute({
    ...pagedList,
    path: '/me/blocks',
    summary: 'The runners whom one has blocked, newest first.',
    response: pageOf(runnerSchema),
  }),
  search: defineRoute({
    method: 'GET',
    path: '/runners',
    summary: 'Search runners by name.',
    access: 'runner',
    query: z.object({ name: typedText({ subject: 'The name', min: 0, max: 60 }) }),
    response: z.object({ items: z.array(introducedSchema), hasMore: z.boolean() }),
  }),
  suggestions: defineRoute({
    method: 'GET',
    path: '/me/suggestions',
    summary: 'Runners whom one may know, each with the reason.',
    access: 'runner',
    response: z.object({ items: z.array(suggestionSchema) }),
  }),
  profile: defineRoute({
    ...aboutRunner,
    method: 'GET',
    path: '/runners/:id',
    summary: 'A runner’s profile, or one’s own.',
    response: profileSchema,
  }),
  followers: defineRoute({
    ...pagedList,
    ...aboutRunner,
    path: '/runners/:id/followers',
    summary: 'A runner’s followers, newest first.',
    response: pageOf(personSchema),
  }),
  following: defineRoute({
    ...pagedList,
    ...aboutRunner,
    path: '/runners/:id/following',
    summary: 'The runners whom a runner follows, newest first.',
    response: pageOf(personSchema),
  }),
};
