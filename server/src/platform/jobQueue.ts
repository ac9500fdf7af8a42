import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@lamppost/core';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Database, Queryable, Transaction } from '../db/database';
import { isDatabaseOutage } from '../db/outage';
import { describeError, type Log } from './log';

export interface JobKind {
  name: string;
  /** After this long, a job counts as killed and runs again, so jobs must be safe to repeat. */
  expireInSeconds: number;
  retryLimit: number;
  /** How many run at once in each server process. One by default. */
  concurrency?: number;
}

export interface JobQueue {
  start: (kinds: JobKind[]) => Promise<void>;
  work: (kind: JobKind, run: (id: string) => Promise<void>) => Promise<void>;
  /** A job carries one row's id, and exists only if the transaction commits. */
  send: (tx: Transaction, kind: JobKind, id: string) => Promise<void>;
  /** Removes the waiting, failed and archived jobs about these rows. */
  forget: (db: Queryable, ids: string[]) => Promise<void>;
  stop: () => Promise<void>;
}

const asBossDb = (db: Queryable): PgBoss.Db => ({
  executeSql: (text, values) => db.$client.query(text, values),
});

export function createJobQueue(database: Database, log: Log): JobQueue {
  const ownQueries = new Set<Promise<unknown>>();
  let isRunning = false;

  // pg-boss records a job's end without awaiting it, so a failure there would end the process.
  const outlastOutage: PgBoss.Db['executeSql'] = async (text, values) => {
    for (;;) {
      try {
        return await database.$client.query(text, values);
      } catch (error) {
        if (!isRunning || !isDatabaseOutage(error)) throw error;
        await sleep(SECOND_MS);
      }
    }
  };

  const boss = new PgBoss({
    db: {
      executeSql(text, values) {
        const query = outlastOutage(text, values);
        ownQueries.add(query);
        return query.finally(() => ownQueries.delete(query));
      },
    },
    schedule: false,
    maintenanceIntervalSeconds: 15,
    deleteAfterHours: 12,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));

  const workerIds = new Map<string, string[]>();
  const wake = (kind: JobKind): void =>
    workerIds.get(kind.name)?.forEach((id) => boss.notifyWorker(id));

  return {
    async start(kinds) {
      await boss.start();
      for (const { name } of kinds) await boss.createQueue(name);
      isRunning = true;
    },

    async work(kind, run) {
      const handle = async ([job]: PgBoss.Job<{ id: string }>[]): Promise<void> => {
        if (!job) return;
        try {
          await run(job.data.id);
          await boss.deleteJob(kind.name, job.id);
        } catch (err) {
          log.error({ err, job: kind.name }, 'job failed');
          // pg-boss stores what is thrown.
          throw new Error(describeError(err).message);
        } finally {
          // A worker would otherwise sleep out its polling interval between any two jobs.
          wake(kind);
        }
      };
      const workers = Array.from({ length: kind.concurrency ?? 1 }, () =>
        boss.work(kind.name, handle),
      );
      workerIds.set(kind.name, await Promise.all(workers));
    },

    async send(tx, kind, id) {
      const { name, expireInSeconds, retryLimit } = kind;
      const jobId = await boss.send(
        name,
        { id },
        { db: asBossDb(tx), expireInSeconds, retryLimit, retryDelay: 2, retryBackoff: true },
      );
      if (jobId === null) throw new Error(`No feature lists the job ${name}`);
      tx.afterCommit(() => wake(kind));
    },

    async forget(db, ids) {
      for (const table of [sql`pgboss.job`, sql`pgboss.archive`]) {
        await db.execute(sql`delete from ${table} where data->>'id' = any(${sql.param(ids)})`);
      }
    },

    // pg-boss waits for the jobs that it has fetched, but not for one that it is just fetching.
    async stop() {
      isRunning = false;
      await Promise.all([...workerIds.keys()].map((name) => boss.offWork(name)));
      await Promise.allSettled(ownQueries);
      await setImmediate();
      await boss.stop({ graceful: true, wait: true });
    },
  };
}
