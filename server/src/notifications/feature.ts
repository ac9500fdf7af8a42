import { notificationsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { countUnread, markRead, readInbox } from './inbox';
import { readSwitches, setSwitch } from './switches';

export const notificationsFeature: Feature = {
  endpoints: [
    serve(notificationsApi.inbox, (ctx, { viewer, query }) =>
      readInbox(ctx, viewer.id, query.cursor),
    ),
    serve(notificationsApi.unread, (ctx, { viewer }) => countUnread(ctx, viewer.id)),
    serve(notificationsApi.markRead, (ctx, { viewer, body }) =>
      markRead(ctx, viewer.id, body.through),
    ),
    serve(notificationsApi.switches, (ctx, { viewer }) => readSwitches(ctx, viewer.id)),
    serve(notificationsApi.setSwitch, (ctx, { viewer, params, body }) =>
      setSwitch(ctx, viewer.id, params.kind, body.on),
    ),
  ],
};
