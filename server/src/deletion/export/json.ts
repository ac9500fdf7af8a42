import { sql, type SQL } from 'drizzle-orm';
import { transaction, type Transaction } from '../../db/database';
import type { Context } from '../../platform/context';
import type { Content } from './zip';

const ROWS_PER_FETCH = 200;

export interface Destination {
  write: (content: Content) => Promise<void>;
  /** Collects every item's `runnerId` and `erasedWith`. */
  named: Set<string>;
}

export type Source = (ctx: Context, userId: string, to: Destination) => Promise<void>;

interface Item {
  /** The other runner whose name or words the item holds. */
  runnerId?: string | null;
  /** A runner whose erasure takes the item along. It is not written out. */
  erasedWith?: string | null;
}

export type Batches = AsyncIterable<Item[]>;

const readable = (value: unknown): string => JSON.stringify(value, null, 2);

export const isoTime = (at: number | null): string | null =>
  at === null ? null : new Date(at).toISOString();

async function* arrayOf(batches: Batches, named: Set<string>): AsyncIterable<string> {
  let lead = '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    const items = batch.map(({ erasedWith, ...item }) => {
      for (const id of [item.runnerId, erasedWith]) if (id) named.add(id);
      return item;
    });
    yield lead + readable(items).slice('['.length, -'\n]'.length);
    lead = ',';
  }
  yield lead === '[' ? '[]\n' : '\n]\n';
}

async function* fetchInBatches(tx: Transaction): Batches {
  const fetch = sql.raw(`fetch ${ROWS_PER_FETCH} from exported`);
  for (;;) {
    const { rows } = await tx.execute<{ item: Item }>(fetch);
    yield rows.map(({ item }) => item);
    if (rows.length < ROWS_PER_FETCH) return;
  }
}

export function fromValue(read: (ctx: Context, userId: string) => Promise<unknown>): Source {
  return async (ctx, userId, { write }) => write(`${readable(await read(ctx, userId))}\n`);
}

export function fromBatches(read: (ctx: Context, userId: string) => Batches): Source {
  return (ctx, userId, { write, named }) => write(arrayOf(read(ctx, userId), named));
}

/** The query's rows as a list, through a cursor, so that their number does not matter. */
export function fromRows(query: (userId: string) => SQL): Source {
  return (ctx, userId, { write, named }) =>
    transaction(ctx.db, async (tx) => {
      await tx.execute(sql`declare exported no scroll cursor for
        select row_to_json(selected) as item from (${query(userId)}) selected`);
      await write(arrayOf(fetchInBatches(tx), named));
    });
}
