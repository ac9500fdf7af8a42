import { emailSchema } from '@lamppost/core';
import { findOrCreateUser, findUserByEmail, updateUser } from '../accounts/account';
import type { Command } from '../platform/command';
import { SetupError } from '../platform/config';

function readAddress(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (email === undefined) throw new SetupError(`“${typed}” is not an e-mail address.`);
  return email;
}

export const grantModerator: Command = {
  name: 'grant-moderator',
  argument: 'EMAIL',
  summary: 'Let this address sign in to the console. It needs no account yet.',
  async run(ctx, typed) {
    const email = readAddress(typed);
    await updateUser(ctx.db, await findOrCreateUser(ctx, ctx.db, email), { isModerator: true });
    return `${email} can now sign in at ${ctx.config.PUBLIC_URL}/console/`;
  },
};

export const revokeModerator: Command = {
  name: 'revoke-moderator',
  argument: 'EMAIL',
  summary: 'Shut this address out of the console at once. Its account stays.',
  async run(ctx, typed) {
    const email = readAddress(typed);
    const user = await findUserByEmail(ctx, ctx.db, email);
    if (!user?.isModerator) throw new SetupError(`${email} is not a moderator.`);
    await updateUser(ctx.db, user.id, { isModerator: false });
    return `${email} is no longer a moderator.`;
  },
};

export const moderationCommands = [grantModerator, revokeModerator];
