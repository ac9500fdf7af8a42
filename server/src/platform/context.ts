import type { Clock } from '@lamppost/core';
import type { Database } from '../db/database';
import type { AppleGateway } from './apple';
import type { Config } from './config';
import type { Files } from './files';
import type { JobQueue } from './jobQueue';
import type { Limits } from './limits';
import type { Log, LogStream } from './log';
import type { Mailer } from './mail';
import type { Secrets } from './secrets';
import type { SmsSender } from './sms';
import type { Sockets } from './sockets';
import type { Workers } from './workers';

/** What an entry point hands in. A service that the operator has not set up is null. */
export interface World {
  clock: Clock;
  mailer: Mailer;
  sms: SmsSender | null;
  apple: AppleGateway | null;
  logStream: LogStream;
  workerEntry: URL;
}

/** All that a feature's logic works with. */
export interface Context extends Omit<World, 'logStream' | 'workerEntry'> {
  config: Config;
  db: Database;
  files: Files;
  jobs: JobQueue;
  limits: Limits;
  log: Log;
  secrets: Secrets;
  sockets: Sockets;
  workers: Workers;
}

/** State that a feature builds on first use and keeps for as long as its server lives. */
export function perServer<State extends object>(
  build: (ctx: Context) => State,
): (ctx: Context) => State {
  const built = new WeakMap<Context, State>();
  return (ctx) => {
    const state = built.get(ctx) ?? build(ctx);
    built.set(ctx, state);
    return state;
  };
}
