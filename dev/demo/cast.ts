import { signUp, type RunnerClient } from '../server/client';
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
