import type { Page, Runner } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Placeholders } from '../../db/statement';
import { toPage, type TimeBound } from '../../platform/paging';

const PAGE_SIZE = 20;

export interface ListRow<Item extends Runner> {
  person: Item;
  since: number;
}

/** Ends a `where` clause over `link`, a table that has `created_at` and names a runner by `column`. */
export function newestFirst(column: string, { boundAt, boundId }: Placeholders<TimeBound>): SQL {
  const runnerId = sql`link.${sql.identifier(column)}`;
  return sql`(link.created_at, ${runnerId}) < (${boundAt}, ${boundId})
    order by link.created_at desc, ${runnerId} desc limit ${sql.raw(String(PAGE_SIZE + 1))}`;
}

export function pageOfRunners<Row extends ListRow<Runner>, Item>(
  rows: Row[],
  itemOf: (row: Row) => Item,
): Page<Item> {
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ since, person }) => [since, person.id]);
  return { items: items.map(itemOf), nextCursor };
}
