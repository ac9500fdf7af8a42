import initSqlJs from 'sql.js';
import type { SqlDatabase } from '@/src/devices/sqlite';

export interface MemoryDatabase extends SqlDatabase {
  /** The database's file, free pages included. Reading it resets the connection's pragmas. */
  bytes: () => Uint8Array;
}

/** Real SQLite, compiled to WebAssembly, behind the calls that the app makes of expo-sqlite. */
export async function openMemoryDatabase(): Promise<MemoryDatabase> {
  const database = new (await initSqlJs()).Database();
  const later = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

  return {
    bytes: () => database.export(),
    execAsync: (statements) => later(() => void database.exec(statements)),
    runAsync: (statement, values) => later(() => database.run(statement, values)),
    getAllAsync: (query, values) =>
      later(() => {
        const rows: never[] = [];
        database.each(
          query,
          values,
          (row) => rows.push(row as never),
          () => undefined,
        );
        return rows;
      }),
  };
}
