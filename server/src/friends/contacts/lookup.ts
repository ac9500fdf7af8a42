import { CONTACT_HASH_BYTES, type Audience, type HashMatch, type Person } from '@lamppost/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';
import { personJson, runnerVisible } from '../../visibility';
import { ownersHolding } from './addressBooks';

interface Hit {
  nth: number;
  audience: Audience;
  person: Person;
}

const KEY_BYTES = sql.raw(String(CONTACT_HASH_BYTES));

const unexpired = (now: SQLWrapper): SQL => sql`(expires_at is null or expires_at > ${now})`;

// The keys travel as one value. `offset 0` keeps the planner from scanning a table in their stead.
const selectHits = statement<{ viewerId: string; keys: Buffer; now: Date }, Hit>(
  ({ viewerId, keys, now }) => sql`
    select nth, hit.audience, runner.person
    from (select ${keys}::bytea as keys) book,
      generate_series(0, length(book.keys) / ${KEY_BYTES} - 1) nth,
      lateral (
        select user_id, audience from identifiers
        where lookup_key = substr(book.keys, nth * ${KEY_BYTES} + 1, ${KEY_BYTES})
          and audience <> 'nobody' and ${unexpired(now)}
        offset 0
      ) hit,
      lateral (
        select ${personJson(viewerId)} as person from users
        where users.id = hit.user_id and users.id <> ${viewerId}
          and users.follow_policy is not null and ${runnerVisible(viewerId)}
          and not exists (
            select from contact_dismissals where user_id = ${viewerId} and dismissed_id = users.id
          )
        offset 0
      ) runner
    order by nth`,
);

const selectOwnKeys = statement<{ viewerId: string; now: Date }, { key: Buffer }>(
  ({ viewerId, now }) =>
    sql`select lookup_key as key from identifiers where user_id = ${viewerId} and ${unexpired(now)}`,
);

/** Those of the runners who have any of the viewer's identifiers in their own contacts. */
async function runnersWhoKnow(
  ctx: Context,
  viewerId: string,
  runnerIds: string[],
): Promise<Set<string>> {
  if (runnerIds.length === 0) return new Set();
  const own = await selectOwnKeys(ctx.db, { viewerId, now: new Date(ctx.clock.now()) });
  return ownersHolding(ctx, [...new Set(runnerIds)], Buffer.concat(own.map(({ key }) => key)));
}

/** Unpaid keys never reach the database, where even the time taken would tell of a hit. */
function withoutUnpaid(
  keys: Buffer,
  unpaidPositions: number[],
): { paidKeys: Buffer; positions?: number[] } {
  if (unpaidPositions.length === 0) return { paidKeys: keys };
  const unpaid = new Set(unpaidPositions);
  const positions = [...Array(keys.length / CONTACT_HASH_BYTES).keys()].filter(
    (at) => !unpaid.has(at),
  );
  const keyAt = (at: number): Buffer =>
    keys.subarray(at * CONTACT_HASH_BYTES, (at + 1) * CONTACT_HASH_BYTES);
  return { paidKeys: Buffer.concat(positions.map(keyAt)), positions };
}

/**
 * The runners whom the viewer may find by these keys, once each. Each identifier is judged by
 * itself, so finding someone by their address does not tell which number is theirs.
 */
export async function lookUp(
  ctx: Context,
  viewerId: string,
  keys: Buffer,
  unpaidPositions: number[],
): Promise<HashMatch[]> {
  const { paidKeys, positions } = withoutUnpaid(keys, unpaidPositions);
  const hits = await selectHits(ctx.db, {
    viewerId,
    keys: paidKeys,
    now: new Date(ctx.clock.now()),
  });
  const guarded = hits
    .filter(({ audience }) => audience === 'contacts')
    .map(({ person }) => person.id);
  const knowViewer = await runnersWhoKnow(ctx, viewerId, guarded);

  const matches = new Map<string, HashMatch>();
  for (const { nth, audience, person } of hits) {
    if (audience === 'contacts' && !knowViewer.has(person.id)) continue;
    const match = matches.get(person.id) ?? { person, positions: [] };
    match.positions.push(positions?.[nth] ?? nth);
    matches.set(person.id, match);
  }
  return [...matches.values()];
}
