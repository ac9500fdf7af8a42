import { notFound, type Cheers } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { statement, type Placeholders } from '../db/statement';
import { notifying, pushNotice, type Notice } from '../notifications/notify';
import type { Context } from '../platform/context';
import { heldPresent } from '../visibility';
import { visibleRun, type RunAndViewer } from './visibleRun';

// Cheering is too frequent for a recount, so it moves the stored count by one. The two agree since
// the runner is held present, and since a recount takes the count's lock before it looks.

function heldRun({ viewerId, runId }: Placeholders<RunAndViewer>): SQL {
  return sql`${visibleRun(viewerId, runId)} and ${heldPresent(viewerId)} for key share of runs`;
}

/** The viewer's own cheer is left out, as a repeat of this very call may be changing it. */
function cheersByOthers({ viewerId }: Placeholders<RunAndViewer>): SQL {
  return sql`coalesce((select cheer_count from reaction_counts where run_id = run.id), 0)
    - (select count(*) from cheers where run_id = run.id and user_id = ${viewerId})`;
}

const addCheer = statement<RunAndViewer & { now: Date }, { others: number; notice: Notice | null }>(
  (values) => {
    const { viewerId, runId, now } = values;
    const occasion = {
      kind: 'cheer',
      userId: sql`run."ownerId"`,
      actorId: viewerId,
      runId,
    } as const;
    return sql`
      with run as (${heldRun(values)}),
      added as (
        insert into cheers (run_id, user_id, created_at)
        select id, ${viewerId}::uuid, ${now}::timestamptz from run
        on conflict do nothing returning run_id
      ),
      counted as (
        insert into reaction_counts (run_id, cheer_count) select run_id, 1 from added
        on conflict (run_id) do update set cheer_count = reaction_counts.cheer_count + 1
      ),
      told as (${notifying(sql`added, run`, occasion, now)})
      select ${cheersByOthers(values)} as others, (select notice from told) as notice from run`;
  },
);

const removeCheer = statement<RunAndViewer, { others: number }>(
  (values) => sql`
    with run as (${heldRun(values)}),
    removed as (
      delete from cheers where run_id = (select id from run) and user_id = ${values.viewerId}
      returning run_id
    ),
    counted as (
      update reaction_counts set cheer_count = cheer_count - 1
      where run_id = (select run_id from removed)
    )
    select ${cheersByOthers(values)} as others from run`,
);

export async function cheer(ctx: Context, viewerId: string, runId: string): Promise<Cheers> {
  const [run] = await addCheer(ctx.db, { viewerId, runId, now: new Date(ctx.clock.now()) });
  if (!run) throw notFound('run');
  pushNotice(ctx, run.notice);
  return { cheered: true, cheerCount: run.others + 1 };
}

export async function uncheer(ctx: Context, viewerId: string, runId: string): Promise<Cheers> {
  const [run] = await removeCheer(ctx.db, { viewerId, runId });
  if (!run) throw notFound('run');
  return { cheered: false, cheerCount: run.others };
}
