import type { DevServer } from '../server/devServer';
import { seedDemo } from './seed';

/** Seeds an empty database, or one whose seeding was interrupted. Any other is left as it is. */
export async function ensureDemo(server: DevServer): Promise<void> {
  const pool = server.ctx.db.$client;
  const { rowCount } = await pool.query(
    `select where to_regnamespace('half_seeded') is not null or not exists (select from users)`,
  );
  if (rowCount === 0) return;

  console.log('Seeding the demo around Vaduz…');
  await pool.query(
    'create schema if not exists half_seeded; truncate users, stations, rate_limits cascade',
  );
  await seedDemo(server);
  await pool.query('drop schema half_seeded');
}
