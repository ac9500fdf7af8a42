import path from 'node:path';
import cors from '@fastify/cors';
import { readConfig, type Settings } from '@lamppost/server/platform/config';
import type { World } from '@lamppost/server/platform/context';
import { createSmtpMailer } from '@lamppost/server/platform/mail';
import { createServer, type Server } from '@lamppost/server/server';
import { startApple, type AppleStandIn } from './apple';
import { createDevClock, type DevClock } from './clock';
import { startInbox, type Inbox } from './inbox';
import { workerBundle } from './workerBundle';

export interface DevServerOptions {
  databaseUrl: string;
  /** Holds the data folder and the ledger's. */
  folder: string;
  port: number;
  clockOffsetMs?: number;
  settings?: Settings;
  world?: Partial<World>;
}

/** The real server, with stand-ins for the world outside it. */
export interface DevServer extends Server {
  url: string;
  clock: DevClock;
  inbox: Inbox;
  apple: AppleStandIn;
}

export function devSettings(
  { databaseUrl, folder, port, settings }: DevServerOptions,
  smtpUrl: string,
): Settings {
  return {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SERVER_SECRET: 'this secret is for development only',
    DATA_DIR: path.join(folder, 'data'),
    LEDGER_DIR: path.join(folder, 'ledger'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'hello@lamppost.example',
    OPERATOR_EMAIL: 'team@lamppost.example',
    SMS_COUNTRIES: 'US,CA,GB,LI,CH,AT,DE',
    LOG_LEVEL: 'warn',
    ...settings,
  };
}

export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const clock = createDevClock(options.clockOffsetMs);
  const [inbox, apple] = await Promise.all([startInbox(), startApple(clock)]);
  const config = readConfig(devSettings(options, inbox.smtpUrl));
  const server = createServer(config, {
    clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    sms: inbox.sms,
    apple: apple.gateway,
    logStream: process.stderr,
    workerEntry: await workerBundle(),
    ...options.world,
  });

  // Unlike a phone, the preview is a page from another port.
  server.app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });

  return {
    ...server,
    url: config.PUBLIC_URL,
    clock,
    inbox,
    apple,
    async stop() {
      await server.stop();
      await Promise.all([inbox.stop(), apple.stop()]);
    },
  };
}
