import { accountsApi } from '@lamppost/core';
import { lte } from 'drizzle-orm';
import { appleNonces, codes, freshSignIns, sessions } from '../db/schema';
import { serve, type Feature } from '../platform/feature';
import { changeAccount, readAccount } from './account';
import { issueAppleNonce, signInWithApple } from './appleSignIn';
import { mailSignIn, signInWithCode, signInWithLink } from './mailSignIn';
import { endSession } from './sessions';

export const accountsFeature: Feature = {
  endpoints: [
    serve(accountsApi.mailSignIn, (ctx, { body, caller }) => mailSignIn(ctx, body.email, caller)),
    serve(accountsApi.signInWithCode, (ctx, { body, caller }) => signInWithCode(ctx, body, caller)),
    serve(accountsApi.signInWithLink, (ctx, { body }) => signInWithLink(ctx, body.linkToken)),
    serve(accountsApi.appleNonce, issueAppleNonce),
    serve(accountsApi.signInWithApple, (ctx, { body }) => signInWithApple(ctx, body)),
    // An ended sign-in must not be able to use up its account's requests.
    serve(accountsApi.signOut, (ctx, { viewer }) => endSession(ctx, viewer), { metered: false }),
    serve(accountsApi.me, (ctx, { viewer }) => readAccount(ctx, ctx.db, viewer.id)),
    serve(accountsApi.update, (ctx, { viewer, body }) => changeAccount(ctx, viewer.id, body)),
    serve(accountsApi.finishOnboarding, (ctx, { viewer }) =>
      changeAccount(ctx, viewer.id, { onboardedAt: ctx.clock.now() }),
    ),
  ],

  async sweep(ctx) {
    for (const table of [codes, appleNonces, freshSignIns, sessions]) {
      await ctx.db.delete(table).where(lte(table.expiresAt, ctx.clock.now()));
    }
  },
};
