import { ApiError, idSchema, instantSchema, type Page } from '@lamppost/core';
import { z } from 'zod';

const timeCursorSchema = z.tuple([instantSchema, idSchema]);

export function readCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid', 'This list has lost its place. Refresh it.', { field: 'cursor' });
  }
}

export interface TimeBound {
  boundAt: string;
  boundId: string;
}

/** The bound of a list ordered by (time, id). Without a cursor, it lies before the first row. */
export function timeBound(
  cursor: string | undefined,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): TimeBound {
  if (cursor === undefined) {
    const boundAt = order === 'newestFirst' ? 'infinity' : '-infinity';
    return { boundAt, boundId: '00000000-0000-0000-0000-000000000000' };
  }
  const [at, boundId] = readCursor(timeCursorSchema, cursor);
  return { boundAt: new Date(at).toISOString(), boundId };
}

/** Makes a page of rows that were fetched with a limit of `size + 1`. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  cursorOf: (last: Row) => unknown[],
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor:
      last === undefined ? null : Buffer.from(JSON.stringify(cursorOf(last))).toString('base64url'),
  };
}
