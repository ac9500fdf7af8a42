import { open, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { isMissingFile } from '../../platform/files';

/** Holds dozens of entries, so that it is nearly always all that must be read. */
const TAIL_BYTES = 8192;

const entrySchema = z
  .object({ v: z.literal(1), number: z.int(), account: z.string(), at: z.int() })
  .and(
    z.discriminatedUnion('event', [
      z.object({ event: z.literal('requested'), dueAt: z.int() }),
      z.object({ event: z.enum(['canceled', 'erased']) }),
    ]),
  );
export type LedgerEntry = z.infer<typeof entrySchema>;

export const ledgerPath = (folder: string): string => path.join(folder, 'deletions.jsonl');

async function withFile<Result>(
  name: string,
  flags: string,
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(name, flags, 0o600);
  return work(file).finally(() => file.close());
}

async function readEnd(file: FileHandle, mostBytes: number): Promise<string> {
  const { size } = await file.stat();
  const buffer = Buffer.alloc(Math.min(size, mostBytes));
  await file.read({ buffer, position: size - buffer.length });
  return buffer.toString();
}

/** A torn line was never acknowledged. Damage to any other shows as a gap in the numbers. */
function parseLine(line: string): LedgerEntry[] {
  try {
    return [entrySchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** The latest entries, going back at least to the one numbered `from`. Null if there is no ledger. */
export async function readLatest(folder: string, from: number): Promise<LedgerEntry[] | null> {
  try {
    return await withFile(ledgerPath(folder), 'r', async (file) => {
      const read = async (bytes: number): Promise<LedgerEntry[]> =>
        (await readEnd(file, bytes)).split('\n').flatMap(parseLine);
      const tail = await read(TAIL_BYTES);
      return tail[0] && tail[0].number <= from ? tail : read(Infinity);
    });
  } catch (error) {
    if (isMissingFile(error)) return null;
    throw error;
  }
}

/** Resolves once the entry is on the disk. Callers take turns. */
export async function appendEntry(folder: string, entry: LedgerEntry): Promise<void> {
  await withFile(ledgerPath(folder), 'a+', async (file) => {
    const lastCharacter = await readEnd(file, 1);
    if (lastCharacter === '') await withFile(folder, 'r', (listing) => listing.sync());
    const isTorn = lastCharacter !== '' && lastCharacter !== '\n';
    await file.appendFile(`${isTorn ? '\n' : ''}${JSON.stringify(entry)}\n`);
    await file.sync();
  });
}
