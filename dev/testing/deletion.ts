import { accountsApi, deletionApi, type AppleProof, type DeletionTiming } from '@lamppost/core';
import type { AppleAccount } from '../protocol';
import type { AppleStandIn } from '../server/apple';
import { createClient, type Reachable, type RunnerClient } from '../server/client';
import type { Site } from './site';

/** Passes over mails without a code, which a deletion sends in its own time. */
export function lastCodeTo({ inbox }: Pick<Site, 'inbox'>, address: string): string {
  return inbox.messages.findLast(({ to, code }) => to === address && code)?.code ?? '';
}

export async function deleteAccount(
  site: Pick<Site, 'inbox'>,
  runner: Pick<RunnerClient, 'call' | 'email'>,
  when: DeletionTiming,
): Promise<{ dueAt: number }> {
  await runner.call(deletionApi.mailCode);
  const code = lastCodeTo(site, runner.email);
  return runner.call(deletionApi.request, { body: { when, proof: { by: 'code', code } } });
}

/** The runner as they are after signing in by mail once more. */
export async function signInAgain(
  site: Pick<Site, 'app' | 'inbox'>,
  { name, email }: Pick<RunnerClient, 'name' | 'email'>,
): Promise<RunnerClient> {
  const { call } = createClient(site);
  await call(accountsApi.mailSignIn, { body: { email } });
  const body = { email, code: lastCodeTo(site, email) };
  const { token, account } = await call(accountsApi.signInWithCode, { body });
  return { ...createClient(site, { token }), id: account.id, name, email, token };
}

export async function appleProof(
  server: Reachable & { apple: AppleStandIn },
  account: AppleAccount,
): Promise<AppleProof> {
  const { nonce } = await createClient(server).call(accountsApi.appleNonce);
  return server.apple.authorize(account, nonce);
}
