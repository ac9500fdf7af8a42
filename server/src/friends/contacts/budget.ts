// Numbers are few enough to try them all, so checking new ones is rationed.
import { DAY_MS, type HashBacklog } from '@lamppost/core';
import { lte, sql } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../../db/database';
import { contactCeilings } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Context } from '../../platform/context';

const FULL_BUDGET = 15_000;
const REFILL_PER_DAY = 100;
const CEILING_PER_DAY = 100_000;

interface Allowance {
  remaining: number;
  refillsAt: number;
}

interface Balances {
  userId: string;
  budget: number;
  budgetAt: Date;
  callerHash: Buffer;
  ceiling: number;
  ceilingAt: Date;
}

const lockBudget = statement<{ userId: string; tomorrow: Date }, Allowance>(
  ({ userId, tomorrow }) => sql`
    insert into contact_budgets as budget (user_id, remaining, refills_at)
    values (${userId}, ${FULL_BUDGET}, ${tomorrow})
    on conflict (user_id) do update set remaining = budget.remaining
    returning remaining, refills_at as "refillsAt"`,
);

const lockCeiling = statement<{ callerHash: Buffer; tomorrow: Date }, Allowance>(
  ({ callerHash, tomorrow }) => sql`
    insert into contact_ceilings as shared (caller_hash, remaining, refills_at)
    values (${callerHash}, ${CEILING_PER_DAY}, ${tomorrow})
    on conflict (caller_hash) do update set remaining = shared.remaining
    returning remaining, refills_at as "refillsAt"`,
);

const saveBoth = statement<Balances>(
  ({ userId, budget, budgetAt, callerHash, ceiling, ceilingAt }) => sql`
    with budget as (
      update contact_budgets set remaining = ${budget}, refills_at = ${budgetAt} where user_id = ${userId}
    )
    update contact_ceilings set remaining = ${ceiling}, refills_at = ${ceilingAt}
    where caller_hash = ${callerHash}`,
);

function refilledBudget({ remaining, refillsAt }: Allowance, now: number): Allowance {
  const days = Math.max(0, Math.floor((now - refillsAt) / DAY_MS) + 1);
  const room = Math.max(0, FULL_BUDGET - remaining);
  return {
    remaining: remaining + Math.min(room, days * REFILL_PER_DAY),
    refillsAt: refillsAt + days * DAY_MS,
  };
}

function refilledCeiling(ceiling: Allowance, now: number): Allowance {
  return now < ceiling.refillsAt
    ? ceiling
    : { remaining: CEILING_PER_DAY, refillsAt: now + DAY_MS };
}

/** The earliest time by which an allowance will have covered so many hashes. */
function whenCovered(count: number, { remaining, refillsAt }: Allowance, perDay: number): number {
  return count <= remaining
    ? 0
    : refillsAt + (Math.ceil((count - remaining) / perDay) - 1) * DAY_MS;
}

/** Charges as many as both the account's budget and its network's ceiling allow. Returns the rest. */
export async function chargeNewHashes(
  ctx: Context,
  tx: Transaction,
  { userId, caller }: { userId: string; caller: string },
  positions: number[],
): Promise<HashBacklog | null> {
  const wanted = positions.length;
  if (wanted === 0) return null;
  const now = ctx.clock.now();
  const tomorrow = new Date(now + DAY_MS);
  const callerHash = ctx.secrets.hash('contact ceiling', caller);
  const budget = refilledBudget(onlyRow(await lockBudget(tx, { userId, tomorrow })), now);
  const ceiling = refilledCeiling(onlyRow(await lockCeiling(tx, { callerHash, tomorrow })), now);

  const granted = Math.min(wanted, budget.remaining, ceiling.remaining);
  await saveBoth(tx, {
    userId,
    budget: budget.remaining - granted,
    budgetAt: new Date(budget.refillsAt),
    callerHash,
    ceiling: ceiling.remaining - granted,
    ceilingAt: new Date(ceiling.refillsAt),
  });
  if (granted === wanted) return null;

  const whenBothCover = (count: number): number =>
    Math.max(
      whenCovered(count, budget, REFILL_PER_DAY),
      whenCovered(count, ceiling, CEILING_PER_DAY),
    );
  return {
    positions: positions.slice(granted),
    resumesAt: whenBothCover(granted + 1),
    finishesAt: whenBothCover(wanted),
  };
}

export async function removePastCeilings(ctx: Context): Promise<void> {
  await ctx.db.delete(contactCeilings).where(lte(contactCeilings.refillsAt, ctx.clock.now()));
}
