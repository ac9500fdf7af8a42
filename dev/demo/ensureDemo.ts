import type { DevServer } from '../server/devServer';
import { signInCast } from './cast';
import { seedReactions } from './reactions';
import { trainSince } from './runs';
import { seedDemo } from './seed';

// One row says up to when the demo's runners have run. It is missing while they are being seeded.
const BEGIN_SEEDING = `
  create schema if not exists demo;
  create table if not exists demo.progress (up_to float8 not null);
  truncate users, stations, rate_limits cascade`;

async function valueOf<Value>({ ctx }: DevServer, expression: string): Promise<Value | null> {
  const { rows } = await ctx.db.$client.query<{ value: Value }>(`select (${expression}) as value`);
  return rows[0]?.value ?? null;
}

async function progressOf(server: DevServer): Promise<number | 'unseeded' | 'noDemo'> {
  if (await valueOf<boolean>(server, `to_regclass('demo.progress') is not null`))
    return (await valueOf<number>(server, 'table demo.progress')) ?? 'unseeded';
  return (await valueOf<boolean>(server, 'exists (select from users)')) ? 'noDemo' : 'unseeded';
}

/** Has the demo's runners run, cheer and comment in the time that has passed or was skipped. */
export async function catchDemoUp(server: DevServer): Promise<void> {
  const since = await progressOf(server);
  if (typeof since !== 'number') return;
  await server.ctx.db.$client.query('update demo.progress set up_to = $1', [server.clock.now()]);
  const cast = await signInCast(server);
  await trainSince(server, cast, since);
  await seedReactions(server, cast, since);
}

/** The database outlives a clone and the days skipped in it, and new runs must not overlap old. */
async function catchClockUp(server: DevServer): Promise<void> {
  const latest = await valueOf<number>(
    server,
    `select greatest(extract(epoch from max(ended_at))::float8 * 1000, (table demo.progress))
     from runs where credited_m > 0`,
  );
  server.clock.advance((latest ?? 0) - server.clock.now());
}

/** Seeds an empty or half-seeded database, and brings a demo up to today. It leaves any other. */
export async function ensureDemo(server: DevServer): Promise<void> {
  const progress = await progressOf(server);
  if (progress === 'noDemo') return;
  if (progress !== 'unseeded') return catchClockUp(server).then(() => catchDemoUp(server));

  console.log('Seeding the demo around Vaduz…');
  const pool = server.ctx.db.$client;
  await pool.query(BEGIN_SEEDING);
  await seedDemo(server);
  await pool.query('insert into demo.progress values ($1)', [server.clock.now()]);
}
