import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../platform/context';

/** Passes socket events between the server processes, which each listen on one connection. */
export function createFanOut({ db, sockets, log }: Context): ReturnType<typeof createAdapter> {
  const pool = db.$client;
  let hasListened = false;

  async function connect(): Promise<pg.PoolClient> {
    const listener = await pool.connect();
    // The adapter replaces a connection that is cut, but would keep its place in the pool for good.
    listener.once('end', () => listener.release(true));
    // Events were lost meanwhile, sign-outs too. Phones that reconnect are checked anew, and refetch.
    if (hasListened) for (const socket of sockets.sockets.sockets.values()) socket.conn.close();
    hasListened = true;
    return listener;
  }

  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The adapter calls these two alone.
  return createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: (err) => log.error({ err }, 'socket fan-out failed'),
  });
}
