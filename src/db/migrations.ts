import type { SqlDatabase } from '@/src/devices/sqlite';

/** A journal's `user_version` counts the steps it has taken. Add steps, and never edit one. */
const STEPS = [
  `CREATE TABLE runs (
     id TEXT PRIMARY KEY,
     account_id TEXT NOT NULL,
     started_at INTEGER NOT NULL,
     auto_pause INTEGER NOT NULL,
     set_aside INTEGER NOT NULL DEFAULT 0,
     ended_at INTEGER,
     saved_at INTEGER,
     title TEXT,
     visibility TEXT
   );
   CREATE TABLE pauses (
     run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
     started_at INTEGER NOT NULL,
     ended_at INTEGER,
     PRIMARY KEY (run_id, started_at)
   ) WITHOUT ROWID;
   CREATE TABLE fixes (
     run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
     t INTEGER NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     alt_m REAL,
     accuracy_m REAL NOT NULL,
     PRIMARY KEY (run_id, t)
   ) WITHOUT ROWID;
   CREATE TABLE heart_rate (
     run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
     t INTEGER NOT NULL,
     bpm INTEGER NOT NULL,
     PRIMARY KEY (run_id, t)
   ) WITHOUT ROWID;
   CREATE TABLE steps (
     run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
     t INTEGER NOT NULL,
     total INTEGER NOT NULL,
     PRIMARY KEY (run_id, t)
   ) WITHOUT ROWID;`,
];

export async function migrate(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, step] of STEPS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    try {
      await database.execAsync(`BEGIN; ${step} PRAGMA user_version = ${index + 1}; COMMIT;`);
    } catch (error) {
      // After some failures, such as a full disk, SQLite has already rolled back.
      await database.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
