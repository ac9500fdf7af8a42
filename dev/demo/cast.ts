import { findUserByEmail } from '@lamppost/server/accounts/account';
import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import { createClient, signUp, type RunnerClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import { APPROVE_THEIR_FOLLOWERS, DEMO_NAMES, demoEmail, type DemoName } from './people';

/** The demo's runners, signed in, so that all they do goes through the real routes. */
export type Cast = Record<DemoName, RunnerClient>;

export async function signUpCast(server: DevServer): Promise<Cast> {
  const runners = await Promise.all(
    DEMO_NAMES.map((name) =>
      signUp(server, name, {
        email: demoEmail(name),
        followPolicy: APPROVE_THEIR_FOLLOWERS.includes(name) ? 'approved' : 'anyone',
      }),
    ),
  );
  return Object.fromEntries(runners.map((runner) => [runner.name, runner])) as Cast;
}

/** Those who are still there: a visitor may have deleted or suspended any of them. */
export async function signInCast(server: DevServer): Promise<Partial<Cast>> {
  const cast: Partial<Cast> = {};
  for (const name of DEMO_NAMES) {
    const email = demoEmail(name);
    if (!(await findUserByEmail(server.ctx, server.ctx.db, email))?.present) continue;
    const { token, account } = await signInVerified(server.ctx, email);
    cast[name] = { ...createClient(server, { token }), id: account.id, name, email, token };
  }
  return cast;
}
