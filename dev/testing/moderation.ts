import { randomUUID } from 'node:crypto';
import {
  CASE_STATES,
  moderationApi,
  type Decision,
  type ModerationCase,
  type TargetType,
} from '@lamppost/core';
import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import { grantModerator } from '@lamppost/server/moderation/commands';
import type { Server } from '@lamppost/server/server';
import { createClient, type Client, type RunnerClient } from '../server/client';

interface Target {
  id: string;
}

/** A moderator who is no runner, as the operator's command makes one. */
export async function appointModerator(
  server: Server,
  email = `moderator-${randomUUID().slice(0, 8)}@example.com`,
): Promise<Omit<RunnerClient, 'name'>> {
  await grantModerator.run(server.ctx, email);
  const { token, account } = await signInVerified(server.ctx, email);
  return { ...createClient(server, { token }), id: account.id, email, token };
}

export function report(
  reporter: Client,
  type: TargetType,
  { id }: Target,
  reason = 'Spam or advertising',
): Promise<void> {
  return reporter.call(moderationApi.report, { body: { type, id, reason } });
}

export async function caseAbout(moderator: Client, { id }: Target): Promise<ModerationCase | null> {
  for (const state of CASE_STATES) {
    let cursor: string | undefined;
    do {
      const page = await moderator.call(moderationApi.cases, { query: { state, cursor } });
      const found = page.items.find(({ target }) => target.id === id);
      if (found) return found;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return null;
}

export async function decideOn(
  moderator: Client,
  target: Target,
  decision: Decision,
): Promise<void> {
  const found = await caseAbout(moderator, target);
  if (!found) throw new Error('Nobody has reported this');
  await moderator.call(moderationApi.decide, { params: { id: found.id }, body: { decision } });
}
