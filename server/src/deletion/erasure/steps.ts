import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { Context } from '../../platform/context';
import type { ColumnRule, TableRule } from '../rules/rule';
import { TABLE_RULES } from '../rules/tables';

/** Clears one column of one table. */
export interface Step {
  name: string;
  table: string;
  column: string;
  action: ColumnRule;
  rule: TableRule;
}

const BATCHED: ColumnRule[] = ['delete', 'deleteWithRun', 'unlink'];

export const STEPS: Step[] = Object.entries(TABLE_RULES).flatMap(([table, rule]) =>
  Object.entries(typeof rule.erasure === 'string' ? {} : rule.erasure)
    .filter(([, action]) => BATCHED.includes(action))
    .map(([column, action]) => ({ name: `${table}.${column}`, table, column, action, rule })),
);

const LAST_STEP = 'users';

const STEP_NAMES = [...STEPS.map(({ name }) => name), LAST_STEP];

/** A name that this release does not know starts the erasure over, which is safe. */
export const indexOfStep = (name: string | null): number =>
  Math.max(0, STEP_NAMES.indexOf(name ?? ''));

export const nameOfStep = (index: number): string => STEP_NAMES[index] ?? LAST_STEP;

export const progressAt = (name: string | null): number => indexOfStep(name) / STEP_NAMES.length;

function changeOf({ table, column, action, rule }: Step): SQL {
  if (action !== 'unlink') return sql`delete from ${sql.identifier(table)}`;
  const values = Object.entries({ [column]: null, ...rule.overwrites }).map(
    ([name, value]) => sql`${sql.identifier(name)} = ${value}`,
  );
  return sql`update ${sql.identifier(table)} set ${sql.join(values, sql`, `)}`;
}

function rowsOf({ table, column, action }: Step, userId: string, most?: number): SQL {
  const theirs =
    action === 'deleteWithRun'
      ? sql`${sql.identifier(column)} = any(array(select id from runs where user_id = ${userId}))`
      : sql`${sql.identifier(column)} = ${userId}`;
  if (most === undefined) return theirs;
  // The order keeps the planner on the index, where a bare limit would tempt it to read the table.
  return sql`ctid = any(array(
    select ctid from ${sql.identifier(table)} where ${theirs}
    order by ${sql.identifier(column)} limit ${most} for update skip locked
  ))`;
}

/**
 * Returns how many rows it cleared. With `most`, it passes over those that others are working on,
 * so that it never deadlocks with them. Without, it waits and takes all.
 */
export async function clearRows(
  ctx: Context,
  tx: Transaction,
  step: Step,
  { userId, most }: { userId: string; most?: number },
): Promise<number> {
  const { rows, rowCount } = await tx.execute<{ id: string }>(
    sql`${changeOf(step)} where ${rowsOf(step, userId, most)} ${step.rule.hasJobs && sql`returning id`}`,
  );
  const jobSubjects = rows.map(({ id }) => id);
  if (jobSubjects.length > 0) await ctx.jobs.forget(tx, jobSubjects);
  return rowCount ?? 0;
}
