import type { SignIn } from '@lamppost/core';
import type { Basics } from '@/src/services/basics';
import { callDevServer } from './protocol';

/** Signs in without the mail. An unknown address starts a new account. */
export async function signInAs(
  { devices, session }: Basics<'serverUrl'>,
  email: string,
): Promise<void> {
  await session.end();
  await session.begin(await callDevServer<SignIn>(devices.serverUrl, '/logins', { email }));
}

export function newcomerEmail(): string {
  return `newcomer-${Date.now()}@example.com`;
}
