import { ApiError } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { statement } from '../db/statement';
import type { RunnerId } from './conditions';

/**
 * True if the runner is present, and keeps them so until the transaction ends. Leaving and
 * suspension wait for it, so a write in flight lands before their recount or not at all.
 */
export function heldPresent(runner: RunnerId): SQL {
  return sql`exists (select from users _held where _held.id = ${runner} and _held.present for share)`;
}

const hold = statement<{ userId: string }>(
  ({ userId }) => sql`select where ${heldPresent(userId)}`,
);

/** `heldPresent` as the first step of a transaction that writes for a runner. */
export async function holdRunner(tx: Transaction, userId: string): Promise<void> {
  const rows = await hold(tx, { userId });
  if (rows.length === 0) throw new ApiError('forbidden', 'This account can’t make changes now.');
}
