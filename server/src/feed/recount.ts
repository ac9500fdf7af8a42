import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { statement } from '../db/statement';
import { isPresent } from '../visibility';

// An upsert locks the row that it finds, also when it then changes nothing.
const lockCounts = statement<{ runIds: string[] }>(
  ({ runIds }) => sql`
    insert into reaction_counts (run_id)
    select id from runs where id = any(${runIds}::uuid[]) order by id for key share
    on conflict (run_id) do update set cheer_count = 0 where false`,
);

const countAgain = statement<{ runIds: string[] }>(
  ({ runIds }) => sql`
    update reaction_counts counts set
      cheer_count = (
        select count(*) from cheers
        where cheers.run_id = counts.run_id and ${isPresent(sql`cheers.user_id`)}
      ),
      comment_count = (
        select count(*) from comments
        where comments.run_id = counts.run_id and ${isPresent(sql`comments.user_id`)} and not comments.hidden
      )
    where counts.run_id = any(${runIds}::uuid[])`,
);

// Such runs have their counts already. Locking the runs too would rewrite a page for each.
const lockCountsReactedTo = statement<{ userId: string }, { runId: string }>(
  ({ userId }) => sql`
    select run_id as "runId" from reaction_counts where run_id = any(array(
      select run_id from cheers where user_id = ${userId}
      union all select run_id from comments where user_id = ${userId}
    )) order by run_id for no key update`,
);

/**
 * The one recount of cheers and comments. It locks the runs' counts in the order of their ids, makes
 * the change, and counts in a later statement, which therefore sees all that it had to wait for.
 */
export async function recountReactions(
  tx: Transaction,
  runIds: string[],
  change?: () => Promise<unknown>,
): Promise<void> {
  await lockCounts(tx, { runIds });
  await change?.();
  await countAgain(tx, { runIds });
}

/** Call it in the transaction that changes whether the runner is present. */
export async function recountReactionsBy(tx: Transaction, userId: string): Promise<void> {
  const runIds = (await lockCountsReactedTo(tx, { userId })).map(({ runId }) => runId);
  await countAgain(tx, { runIds });
}
