import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyInstance } from 'fastify';
import { Server as SocketServer } from 'socket.io';
import { lock, openDatabase, transaction } from './db/database';
import { features } from './features';
import { addRoutes, createApp } from './http/app';
import { acceptSockets } from './http/sockets';
import { SetupError, type Config } from './platform/config';
import type { Context, World } from './platform/context';
import { createFiles } from './platform/files';
import { createJobQueue } from './platform/jobQueue';
import { createLimits } from './platform/limits';
import type { Log } from './platform/log';
import { packagePath } from './platform/packagePath';
import { createSecrets } from './platform/secrets';
import { createSweeper } from './platform/sweeper';
import { createWorkers } from './platform/workers';

export interface Server {
  app: FastifyInstance;
  ctx: Context;
  /** Brings the database up to date, without serving. Safe when several processes start together. */
  prepare: () => Promise<void>;
  /** Prepares, then works on jobs and serves. */
  start: () => Promise<void>;
  sweep: () => Promise<void>;
  /** Finishes the requests and jobs under way. */
  stop: () => Promise<void>;
}

function createContext(
  config: Config,
  { clock, mailer, sms, apple, workerEntry }: World,
  log: Log,
): Context {
  const db = openDatabase(config.DATABASE_URL, (err) =>
    log.warn({ err }, 'database connection lost'),
  );
  const secrets = createSecrets(config.SERVER_SECRET);
  return {
    config,
    clock,
    mailer,
    sms,
    apple,
    db,
    log,
    secrets,
    files: createFiles(config.DATA_DIR),
    jobs: createJobQueue(db, log),
    limits: createLimits(db, (subject) => secrets.hash('limit', subject)),
    sockets: new SocketServer({ serveClient: false }),
    workers: createWorkers(workerEntry),
  };
}

export function createServer(config: Config, world: World): Server {
  const app = createApp(config, world.logStream);
  const ctx = createContext(config, world, app.log);
  const all = Object.values(features);
  const jobs = all.flatMap((feature) => feature.jobs ?? []);
  const sweeper = createSweeper(ctx, all);
  // An operator's command never serves, and Socket.IO cannot close what it never opened.
  let acceptsSockets = false;

  async function prepare(): Promise<void> {
    await ctx.db.$client.query('select').catch((error: unknown) => {
      const { message, code } = error as NodeJS.ErrnoException;
      throw new SetupError(`DATABASE_URL does not work: ${message || String(code)}`);
    });
    await transaction(ctx.db, async (turn) => {
      await lock(turn, 'server start');
      await migrate(ctx.db, { migrationsFolder: packagePath('drizzle') });
      await ctx.jobs.start(jobs);
      for (const feature of all) await feature.prepare?.(ctx);
    });
  }

  return {
    app,
    ctx,
    prepare,
    sweep: sweeper.sweep,

    async start() {
      await prepare();
      addRoutes(app, ctx, features);
      acceptSockets(app.server, ctx, all);
      acceptsSockets = true;
      // Closing the transports, unlike disconnecting, makes the phones reconnect elsewhere.
      app.addHook('preClose', (done) => {
        ctx.sockets.engine.close();
        done();
      });
      for (const job of jobs) await ctx.jobs.work(job, (id) => job.run(ctx, id));
      await app.listen({ host: config.HOST, port: config.PORT });
      sweeper.start();
    },

    async stop() {
      // A connection that is busy now would otherwise be kept alive long after its answer.
      const hangUp = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), sweeper.stop()]);
      clearInterval(hangUp);
      await ctx.jobs.stop();
      await Promise.all([acceptsSockets && ctx.sockets.close(), ctx.workers.stop()]);
      await ctx.db.$client.end();
    },
  };
}
