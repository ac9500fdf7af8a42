import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { accountsApi } from '@lamppost/core';
import { openDatabase } from '@lamppost/server/db/database';
import type { Settings } from '@lamppost/server/platform/config';
import {
  createClient,
  madeUpEmail,
  onboard,
  type Profile,
  type RunnerClient,
} from '../server/client';
import { devSettings } from '../server/devServer';
import { freePort } from '../server/ports';
import { startInbox, type Inbox } from '../server/inbox';
import { createThrowawayDatabase } from '../server/postgres';
import { REPOSITORY } from '../tools';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** What an operator sets up: a database, folders and a mail server, for any number of built servers. */
export interface Deployment {
  databaseUrl: string;
  /** Holds `data/` and `ledger/`. */
  folder: string;
  settings: Settings;
  inbox: Inbox;
  query: <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;
  /** Name the port of a process that has ended to take its place. */
  start: (env?: Record<string, string>, port?: number) => Promise<ServerProcess>;
  /** Signs in by mail. The servers trust loopback as their proxy, so `address` sets the caller. */
  signUp: (
    server: ServerProcess,
    name: string,
    profile?: Profile & { address?: string },
  ) => Promise<RunnerClient>;
  remove: () => Promise<void>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '-w', 'server'], { cwd: REPOSITORY });
}

export async function deploy(): Promise<Deployment> {
  const database = await createThrowawayDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'lamppost-'));
  const inbox = await startInbox();
  // Drills cut connections on purpose.
  const pool = openDatabase(database.url, () => undefined).$client;
  const servers: ServerProcess[] = [];
  const settings = devSettings(
    {
      databaseUrl: database.url,
      folder,
      port: 0,
      settings: {
        PUBLIC_URL: 'https://lamppost.example',
        TRUSTED_PROXIES: '127.0.0.1',
        LOG_LEVEL: 'info',
      },
    },
    inbox.smtpUrl,
  );

  return {
    databaseUrl: database.url,
    folder,
    settings,
    inbox,
    query: async <Row extends object>(text: string, values?: unknown[]) =>
      (await pool.query<Row>(text, values)).rows,

    async start(env, port) {
      const server = await startServerProcess(port ?? (await freePort()), { ...settings, ...env });
      servers.push(server);
      return server;
    },

    async signUp(server, name, { email = madeUpEmail(), address, ...changes } = {}) {
      const { call } = createClient(server, { address });
      await call(accountsApi.mailSignIn, { body: { email } });
      const code = inbox.lastTo(email)?.code ?? '';
      return onboard(
        server,
        await call(accountsApi.signInWithCode, { body: { email, code } }),
        name,
        changes,
      );
    },

    async remove() {
      await Promise.all([
        ...servers.map((server) => server.stop('SIGKILL')),
        pool.end(),
        inbox.stop(),
      ]);
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}
