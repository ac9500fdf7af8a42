import { notFound, type RunForm, type Track } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { SqlValue } from '@/src/devices/sqlite';
import { connect } from './connection';
import { insertSamples, selectSamples, type Samples } from './samples';

export interface JournalRun extends Pick<Track, 'startedAt' | 'autoPause'> {
  id: string;
  accountId: string;
  endedAt: number | null;
}

export interface SavedRun extends JournalRun, RunForm {
  endedAt: number;
  savedAt: number;
}

export interface Pause {
  from: number;
  /** Null while it lasts. */
  to: number | null;
}

export interface Recorded extends Samples {
  pauses: Pause[];
}

/** Holds each run from its start until the server has it. */
export interface Journal {
  begin: (run: JournalRun) => Promise<void>;
  append: (runId: string, samples: Partial<Samples>) => Promise<void>;
  setPause: (runId: string, pause: Pause) => Promise<void>;
  end: (runId: string, endedAt: number) => Promise<void>;
  save: (runId: string, form: RunForm, savedAt: number) => Promise<void>;
  remove: (runId: string) => Promise<void>;
  /** Sets aside the unsaved runs of every other account, and takes this one's up again. */
  turnTo: (accountId: string) => Promise<void>;
  /** The run that is under way or awaits its summary. */
  openRun: () => Promise<JournalRun | undefined>;
  savedRuns: (accountId: string) => Promise<SavedRun[]>;
  read: (runId: string) => Promise<Recorded>;
  /** Leaves no byte of the account's runs in the file or its log. */
  erase: (accountId: string) => Promise<void>;
}

export function createJournal({ openDatabase }: Pick<Devices, 'openDatabase'>): Journal {
  const withDatabase = connect(openDatabase);

  async function write(statement: string, ...values: SqlValue[]): Promise<void> {
    await withDatabase((database) => database.runAsync(statement, values));
  }

  async function runsWhere<Run extends JournalRun>(
    condition: string,
    ...values: SqlValue[]
  ): Promise<Run[]> {
    const select = `
      SELECT id, account_id AS accountId, started_at AS startedAt, ended_at AS endedAt,
             auto_pause AS autoPause, saved_at AS savedAt, title, visibility
      FROM runs WHERE ${condition} ORDER BY started_at`;
    const rows = await withDatabase((database) =>
      database.getAllAsync<Omit<Run, 'autoPause'> & { autoPause: number }>(select, values),
    );
    return rows.map((row) => ({ ...row, autoPause: row.autoPause === 1 }) as Run);
  }

  return {
    begin: ({ id, accountId, startedAt, autoPause }) =>
      write(
        'INSERT INTO runs (id, account_id, started_at, auto_pause) VALUES (?, ?, ?, ?)',
        id,
        accountId,
        startedAt,
        Number(autoPause),
      ),
    append: (runId, samples) => withDatabase((database) => insertSamples(database, runId, samples)),
    setPause: (runId, { from, to }) =>
      write('REPLACE INTO pauses VALUES (?, ?, ?)', runId, from, to),
    end: (runId, endedAt) => write('UPDATE runs SET ended_at = ? WHERE id = ?', endedAt, runId),
    save: (runId, { title, visibility }, savedAt) =>
      write(
        'UPDATE runs SET title = ?, visibility = ?, saved_at = ? WHERE id = ?',
        title,
        visibility,
        savedAt,
        runId,
      ),
    remove: (runId) => write('DELETE FROM runs WHERE id = ?', runId),
    turnTo: (accountId) => write('UPDATE runs SET set_aside = (account_id <> ?)', accountId),
    openRun: async () => (await runsWhere('saved_at IS NULL AND NOT set_aside'))[0],
    savedRuns: (accountId) => runsWhere('saved_at IS NOT NULL AND account_id = ?', accountId),

    read: (runId) =>
      withDatabase(async (database) => {
        // A run that was just discarded must not pass for one without fixes.
        const found = await database.getAllAsync('SELECT id FROM runs WHERE id = ?', [runId]);
        if (found.length === 0) throw notFound('run');
        return {
          ...(await selectSamples(database, runId)),
          pauses: await database.getAllAsync<Pause>(
            'SELECT started_at AS "from", ended_at AS "to" FROM pauses WHERE run_id = ? ORDER BY 1',
            [runId],
          ),
        };
      }),

    erase: (accountId) =>
      withDatabase(async (database) => {
        await database.runAsync('DELETE FROM runs WHERE account_id = ?', [accountId]);
        // The log still holds every page as it was before.
        await database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
      }),
  };
}

/** A finished run's track. Where the runner went after its end never leaves the phone. */
export async function readTrack(
  journal: Journal,
  { id, startedAt, endedAt, autoPause }: JournalRun & { endedAt: number },
): Promise<Track> {
  const { pauses, fixes, ...sensors } = await journal.read(id);
  return {
    startedAt,
    endedAt,
    autoPause,
    pauses: pauses.flatMap(({ from, to }) => (to === null ? [] : { from, to })),
    fixes: fixes.filter(({ t }) => t <= endedAt),
    ...sensors,
  };
}
