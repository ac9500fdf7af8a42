import { contactsApi, identifiersApi } from '@lamppost/core';
import { transaction } from '../../db/database';
import { serve, type Feature } from '../../platform/feature';
import { forgetAddressBook } from './addressBooks';
import { removePastCeilings } from './budget';
import { dismissMatch, undoDismissal } from './dismissals';
import { readIdentifiers, removeIdentifier, setAudience } from './identifiers';
import { matchAddressBook, refreshMatches } from './matching';
import { remindOfExpiringNumbers, sendCode, verifyIdentifier } from './verification';

export const contactsFeature: Feature = {
  endpoints: [
    serve(identifiersApi.list, (ctx, { viewer }) => readIdentifiers(ctx, ctx.db, viewer.id)),
    serve(identifiersApi.sendCode, (ctx, { viewer, params, body, caller }) =>
      sendCode(ctx, { userId: viewer.id, caller, ...params, ...body }),
    ),
    serve(identifiersApi.verify, (ctx, { viewer, params, body, caller }) =>
      verifyIdentifier(ctx, { userId: viewer.id, caller, ...params, ...body }),
    ),
    serve(identifiersApi.setAudience, (ctx, { viewer, body }) => setAudience(ctx, viewer.id, body)),
    serve(identifiersApi.remove, (ctx, { viewer, params }) =>
      removeIdentifier(ctx, viewer.id, params.kind),
    ),

    serve(contactsApi.match, (ctx, { viewer, body, caller }) =>
      matchAddressBook(ctx, viewer.id, body.hashes, caller),
    ),
    serve(contactsApi.refresh, (ctx, { viewer, body }) =>
      refreshMatches(ctx, viewer.id, body.hashes),
    ),
    serve(contactsApi.disconnect, (ctx, { viewer }) =>
      transaction(ctx.db, (tx) => forgetAddressBook(tx, viewer.id)),
    ),
    serve(contactsApi.dismiss, (ctx, { viewer, params }) =>
      dismissMatch(ctx, viewer.id, params.id),
    ),
    serve(contactsApi.undoDismissal, (ctx, { viewer, params }) =>
      undoDismissal(ctx, viewer.id, params.id),
    ),
  ],

  async sweep(ctx) {
    await removePastCeilings(ctx);
    await remindOfExpiringNumbers(ctx);
  },
};
