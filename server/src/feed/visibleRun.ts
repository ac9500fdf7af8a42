import { notFound } from '@lamppost/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { statement } from '../db/statement';
import { runVisible, type RunnerId } from '../visibility';

export interface RunAndViewer {
  runId: string;
  viewerId: string;
}

/** Selects the run's `id` and `"ownerId"` if the viewer may see it. It ends in its conditions. */
export function visibleRun(viewerId: RunnerId, runId: SQLWrapper): SQL {
  return sql`
    select runs.id, runs.user_id as "ownerId"
    from runs join users on users.id = runs.user_id
    where runs.id = ${runId} and ${runVisible(viewerId)}`;
}

const findRun = statement<RunAndViewer, { ownerId: string }>(({ viewerId, runId }) =>
  visibleRun(viewerId, runId),
);

export async function ownerOfVisibleRun(db: Queryable, ids: RunAndViewer): Promise<string> {
  const [run] = await findRun(db, ids);
  if (!run) throw notFound('run');
  return run.ownerId;
}
