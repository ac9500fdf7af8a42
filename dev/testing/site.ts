import type { Clock } from '@lamppost/core';
import type { Context } from '@lamppost/server/platform/context';
import type { AppleStandIn } from '../server/apple';
import type { Profile, Reachable, RunnerClient } from '../server/client';
import type { Inbox } from '../server/inbox';

/** What a test server and a deployment of the built one have in common. */
export interface Site extends Reachable {
  ctx: Pick<Context, 'config' | 'secrets'>;
  clock: Clock;
  inbox: Inbox;
  apple?: AppleStandIn;
  logLines: string[];
  signUp: (name: string, profile?: Profile) => Promise<RunnerClient>;
}
