import fc from 'fast-check';
import { openMemoryDatabase } from '@/dev/testing/nodeSqlite';
import { createJournal, readTrack } from '../journal';

const START = 1_800_000_000_000;
const runOf = (accountId) => ({
  id: `run of ${accountId}`,
  accountId,
  startedAt: START,
  endedAt: null,
  autoPause: true,
});
const fixAt = (second) => ({
  t: START + second * 1000,
  lat: 47.1412345,
  lon: 9.5212345,
  altM: second % 2 ? null : 455.5,
  accuracyM: 4.5,
});
const secondsUpTo = (length) => Array.from({ length }, (_, second) => second);

async function setUp() {
  const database = await openMemoryDatabase();
  const reopen = () => createJournal({ openDatabase: async () => database });
  return { database, reopen, journal: reopen() };
}

test('each fix comes back once and in order, however batches repeat and overtake each other', async () => {
  const { journal } = await setUp();
  const run = runOf('mia');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(fc.nat(40))), async (batches) => {
      await journal.begin(run);
      await Promise.all(
        batches.map((batch) => journal.append(run.id, { fixes: batch.map(fixAt) })),
      );
      const seconds = [...new Set(batches.flat())].sort((a, b) => a - b);
      expect((await journal.read(run.id)).fixes).toEqual(seconds.map(fixAt));
      await journal.remove(run.id);
    }),
    { numRuns: 30 },
  );
});

test('a track opens whole at the next launch, without what followed its end', async () => {
  const { journal, reopen } = await setUp();
  const run = runOf('mia');
  const sensors = { heartRate: [{ t: START + 1, bpm: 150 }], steps: [{ t: START + 2, total: 9 }] };
  await journal.begin(run);
  await journal.append(run.id, { fixes: [0, 9, 10].map(fixAt), ...sensors });
  await journal.setPause(run.id, { from: START + 2000, to: null });
  await journal.setPause(run.id, { from: START + 2000, to: START + 5000 });
  await journal.setPause(run.id, { from: START + 9000, to: null });
  await journal.end(run.id, START + 9000);
  await journal.save(run.id, { title: `'); DROP TABLE runs; -- 🏃`, visibility: 'private' }, START);

  const next = reopen();
  const [saved] = await next.savedRuns('mia');
  expect(saved).toMatchObject({ title: `'); DROP TABLE runs; -- 🏃`, visibility: 'private' });
  expect(await readTrack(next, saved)).toEqual({
    startedAt: START,
    endedAt: START + 9000,
    autoPause: true,
    pauses: [{ from: START + 2000, to: START + 5000 }],
    fixes: [0, 9].map(fixAt),
    ...sensors,
  });
  expect(await next.openRun()).toBeUndefined();
  expect(await next.savedRuns('jon')).toEqual([]);
});

test('a migration that fails leaves nothing half done, and is tried again', async () => {
  const { database, journal } = await setUp();
  await database.execAsync('CREATE TABLE steps (in_the_way)');
  await expect(journal.openRun()).rejects.toThrow('steps already exists');
  await database.execAsync('DROP TABLE steps');
  await journal.begin(runOf('mia'));
  expect(await journal.openRun()).toMatchObject(runOf('mia'));
});

test('erasing an account leaves no byte of its runs, and all of another’s', async () => {
  const { database, reopen } = await setUp();
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(47.1412345);
  const traces = () =>
    ['marked-mia', latitude].map((trace) => Buffer.from(database.bytes()).includes(trace));

  await reopen().begin(runOf('marked-mia'));
  await reopen().append('run of marked-mia', { fixes: secondsUpTo(2000).map(fixAt) });
  await reopen().begin(runOf('jon'));
  await reopen().append('run of jon', { fixes: [{ ...fixAt(1), lat: 12 }] });
  expect(traces()).toEqual([true, true]);

  await reopen().erase('marked-mia');
  expect(traces()).toEqual([false, false]);
  expect((await reopen().read('run of jon')).fixes).toHaveLength(1);
});

test('erasing empties the write-ahead log, which holds the pages as they were', async () => {
  const { database, journal } = await setUp();
  const loggedPages = async () => (await database.getAllAsync('PRAGMA wal_checkpoint', []))[0].log;
  await journal.begin(runOf('mia'));
  await journal.append('run of mia', { fixes: secondsUpTo(200).map(fixAt) });
  expect(await loggedPages()).toBeGreaterThan(0);

  await journal.erase('mia');
  expect(await loggedPages()).toBe(0);
});
