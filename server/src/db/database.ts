import { userInfo } from 'node:os';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** The pool, or a transaction on it. */
export type Queryable = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Queryable & {
  /** Defers what must not happen if the transaction rolls back, such as telling a socket. */
  afterCommit: (effect: () => void) => void;
};

// pg would take $USER, which services and containers leave unset.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string, onError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 15_000,
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c jit=off -c timezone=UTC',
  });
  // A client whose connection is cut while it is checked out would otherwise end the process.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', onError);
  return drizzle(pool, { casing: 'snake_case' });
}

/** Inside `work`, query through `tx` alone: waiting for a second connection can starve the pool. */
export async function transaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const effects: (() => void)[] = [];
  const tx = Object.assign(drizzle(client, { casing: 'snake_case' }), {
    afterCommit: (effect: () => void) => void effects.push(effect),
  });
  const result = await tx.transaction(() => work(tx)).finally(() => client.release());
  for (const effect of effects) effect();
  return result;
}

/** Waits for every other transaction that holds the lock of this name. */
export async function lock(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** For statements that always return a row, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
