import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import {
  createClient,
  signUp,
  type Client,
  type Profile,
  type RunnerClient,
} from '../server/client';
import { createDevServer, type DevServer, type DevServerOptions } from '../server/devServer';
import { freePort } from '../server/ports';
import { createThrowawayDatabase } from '../server/postgres';
import { addDevRoutes } from '../server/routes';

export interface TestServer extends DevServer {
  signedOut: Client;
  signUp: (name: string, profile?: Profile) => Promise<RunnerClient>;
  /** Every line that the production logger wrote. Errors are printed too. */
  logLines: string[];
  query: <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;
  dump: () => Promise<string>;
  /** Resolves once no job is waiting for its first try or running. */
  jobsDone: () => Promise<void>;
  /** Moves the clock, acts on the deadlines that passed, and waits for the jobs this starts. */
  skip: (milliseconds: number) => Promise<void>;
}

export async function dumpDatabase(url: string): Promise<string> {
  const { stdout } = await promisify(execFile)('pg_dump', ['--no-owner', url], {
    maxBuffer: 2 ** 28,
  });
  return stdout;
}

/** The dev server on a throwaway database and folder, both of which `stop` removes. */
export async function startTestServer({
  settings,
  world,
}: Pick<DevServerOptions, 'settings' | 'world'> = {}): Promise<TestServer> {
  const database = await createThrowawayDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'lamppost-'));
  const logLines: string[] = [];
  const logStream = {
    write(line: string): void {
      logLines.push(line);
      if (line.startsWith('{"level":50')) process.stderr.write(line);
    },
  };

  const server = await createDevServer({
    databaseUrl: database.url,
    folder,
    port: await freePort(),
    settings: { LOG_LEVEL: 'info', ...settings },
    world: { logStream, ...world },
  });
  addDevRoutes(server);
  await server.start();

  const query: TestServer['query'] = async <Row extends object>(text: string, values?: unknown[]) =>
    (await server.ctx.db.$client.query<Row>(text, values)).rows;

  async function jobsDone(): Promise<void> {
    const unfinished = `select from pgboss.job where state in ('created', 'active') limit 1`;
    while ((await query(unfinished)).length > 0) await sleep(20);
  }

  return {
    ...server,
    signedOut: createClient(server),
    signUp: (name, profile) => signUp(server, name, profile),
    logLines,
    query,
    dump: () => dumpDatabase(database.url),
    jobsDone,
    async skip(milliseconds) {
      server.clock.advance(milliseconds);
      await server.sweep();
      await jobsDone();
    },
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}
