import { z } from 'zod';
import { idSchema, instantSchema, pageOf, pageQuery } from './common';
import { personSchema } from './following';
import { defineRoute } from './route';

export const SWITCHABLE_KINDS = ['follow', 'request', 'approval', 'cheer', 'comment'] as const;
export type SwitchableKind = (typeof SWITCHABLE_KINDS)[number];

/** The last two concern the account itself, and cannot be switched off. */
export const NOTIFICATION_KINDS = [
  ...SWITCHABLE_KINDS,
  'identifierTaken',
  'numberExpiring',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const inboxItemSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  actor: personSchema.nullable(),
  runId: idSchema.nullable(),
  excerpt: z.string().nullable().describe('The comment, or else the run’s title'),
  createdAt: instantSchema,
  unread: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const switchesSchema = z.object({ switchedOff: z.array(z.enum(SWITCHABLE_KINDS)) });

export const notificationsApi = {
  inbox: defineRoute({
    method: 'GET',
    path: '/me/inbox',
    summary: 'One’s notifications, newest first.',
    access: 'runner',
    query: pageQuery,
    response: pageOf(inboxItemSchema),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/me/inbox/unread',
    summary: 'How many notifications are unread, counted up to 100.',
    access: 'runner',
    response: z.object({ count: z.int() }),
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/me/inbox/read',
    summary: 'Mark notifications as read, up to the time of the newest that was shown.',
    access: 'runner',
    body: z.object({ through: instantSchema }),
  }),
  switches: defineRoute({
    method: 'GET',
    path: '/me/inbox/switches',
    summary: 'The kinds of notification that one has switched off.',
    access: 'runner',
    response: switchesSchema,
  }),
  setSwitch: defineRoute({
    method: 'PUT',
    path: '/me/inbox/switches/:kind',
    summary: 'Switch one kind of notification on or off.',
    access: 'runner',
    params: z.object({ kind: z.enum(SWITCHABLE_KINDS) }),
    body: z.object({ on: z.boolean() }),
    response: switchesSchema,
  }),
};
