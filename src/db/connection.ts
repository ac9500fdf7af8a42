import type { Devices } from '@/src/devices';
import type { SqlDatabase } from '@/src/devices/sqlite';
import { migrate } from './migrations';
import { takeTurns } from './turns';

export type WithDatabase = <Result>(
  work: (database: SqlDatabase) => Promise<Result>,
) => Promise<Result>;

/** Opens the journal at its first use, and lends it to one piece of work at a time. */
export function connect(openDatabase: Devices['openDatabase']): WithDatabase {
  const inTurn = takeTurns();
  let opened: SqlDatabase | undefined;

  async function open(): Promise<SqlDatabase> {
    const database = await openDatabase('journal.db');
    await database.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    await migrate(database);
    return database;
  }

  return (work) => inTurn(async () => work((opened ??= await open())));
}
