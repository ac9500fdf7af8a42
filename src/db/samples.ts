import type { Track } from '@lamppost/core';
import type { SqlDatabase } from '@/src/devices/sqlite';

export type Samples = Pick<Track, 'fixes' | 'heartRate' | 'steps'>;

// A batch of any size is one statement, and the primary keys drop what was delivered before.
const INSERTS = [
  [
    'fixes',
    `INSERT OR IGNORE INTO fixes
     SELECT ?, value ->> 't', value ->> 'lat', value ->> 'lon', value ->> 'altM', value ->> 'accuracyM'
     FROM json_each(?)`,
  ],
  [
    'heartRate',
    `INSERT OR IGNORE INTO heart_rate SELECT ?, value ->> 't', value ->> 'bpm' FROM json_each(?)`,
  ],
  [
    'steps',
    `INSERT OR IGNORE INTO steps SELECT ?, value ->> 't', value ->> 'total' FROM json_each(?)`,
  ],
] as const;

export async function insertSamples(
  database: SqlDatabase,
  runId: string,
  samples: Partial<Samples>,
): Promise<void> {
  for (const [kind, insert] of INSERTS) {
    if (samples[kind]?.length)
      await database.runAsync(insert, [runId, JSON.stringify(samples[kind])]);
  }
}

export async function selectSamples(database: SqlDatabase, runId: string): Promise<Samples> {
  const inOrder = <Row>(select: string): Promise<Row[]> =>
    database.getAllAsync<Row>(`${select} WHERE run_id = ? ORDER BY t`, [runId]);
  return {
    fixes: await inOrder('SELECT t, lat, lon, alt_m AS altM, accuracy_m AS accuracyM FROM fixes'),
    heartRate: await inOrder('SELECT t, bpm FROM heart_rate'),
    steps: await inOrder('SELECT t, total FROM steps'),
  };
}
