import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { openDatabase } from '@lamppost/server/db/database';
import { SetupError } from '@lamppost/server/platform/config';
import { existsSync } from 'node:fs';
import pg from 'pg';

const DEV_DATABASE = 'lamppost_dev';
const ALREADY_EXISTS = '42P04';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or the local server as the OS user, whom its socket lets in without a password. */
export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) =>
    existsSync(`${folder}/.s.PGSQL.5432`),
  );
  return `postgres://localhost/${DEV_DATABASE}${socketFolder ? `?host=${socketFolder}` : ''}`;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

const codeOf = (error: unknown): string | undefined => (error as { code?: string }).code;

function explain(error: unknown, url: string): SetupError {
  const { host, username } = new URL(url);
  const role = decodeURIComponent(username) || process.env.PGUSER || userInfo().username;
  const { message } = error as Error;
  if (codeOf(error) === '42501') {
    return new SetupError(
      `PostgreSQL won't let "${role}" create a database. Run: sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`,
    );
  }
  if (codeOf(error) === '28000' && message.includes('does not exist')) {
    return new SetupError(
      `PostgreSQL has no role "${role}". Run: sudo -u postgres createuser --createdb ${role}`,
    );
  }
  if (codeOf(error)?.startsWith('28') || message.includes('password')) {
    return new SetupError(
      `PostgreSQL wants the password of "${role}". Set DATABASE_URL=postgres://${role}:PASSWORD@${host}/${DEV_DATABASE}`,
    );
  }
  return new SetupError(
    `PostgreSQL is unreachable at ${host} (${codeOf(error) ?? message}). Start it, or set DATABASE_URL to its address.`,
  );
}

async function execute(url: string, command: string): Promise<void> {
  const pool = openDatabase(url, console.error).$client;
  await pool.query(command).finally(() => pool.end());
}

async function createDatabase(url: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  try {
    await execute(
      withDatabase(url, 'postgres'),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (codeOf(error) !== ALREADY_EXISTS) throw explain(error, url);
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await execute(url, 'select');
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw explain(error, url);
    await createDatabase(url);
  }
}

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `lamppost_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await createDatabase(url);
  return {
    url,
    drop: () => execute(withDatabase(url, 'postgres'), `drop database ${name} with (force)`),
  };
}
