import pg from 'pg';

/** A database cannot be closed from inside, so this works from PostgreSQL's own. */
async function fromOutside({ databaseUrl }, work) {
  const url = new URL(databaseUrl);
  const name = url.pathname.slice(1);
  const client = new pg.Client(Object.assign(url, { pathname: '/postgres' }).href);
  await client.connect();
  await work(client, name).finally(() => client.end());
}

const allowConnections = (deployment, allowed) =>
  fromOutside(deployment, (client, name) =>
    client.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${allowed}`),
  );

/** Ends the connections to the deployment's throwaway database, and no others. */
export const cutConnections = (deployment) =>
  fromOutside(deployment, (client, name) =>
    client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      name,
    ]),
  );

export async function whileDatabaseIsDown(deployment, work) {
  await allowConnections(deployment, false);
  await cutConnections(deployment);
  await work().finally(() => allowConnections(deployment, true));
}

/** Makes whatever reads the table wait. Returns what lets it go on. */
export async function holdTable({ databaseUrl }, table) {
  const holder = new pg.Client(databaseUrl);
  holder.on('error', () => undefined);
  await holder.connect();
  await holder.query(`begin; lock ${table}`);
  return () => holder.end();
}

export async function isWaitedFor({ query }, table) {
  const waiting = await query(
    `select from pg_locks join pg_database on pg_database.oid = database
     where datname = current_database() and relation = $1::regclass and not granted`,
    [table],
  );
  return waiting.length > 0;
}
