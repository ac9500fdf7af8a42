import { createHash } from 'node:crypto';
import { fillPlaceholders, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Queryable } from './database';

export type Statement<Values, Row> = (db: Queryable, values: Values) => Promise<Row[]>;
export type Placeholders<Values> = { [Name in keyof Values]-?: Placeholder };

const dialect = new PgDialect({ casing: 'snake_case' });

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, Date.parse);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * SQL that is built once and prepared once per connection, which makes a hot query several times
 * cheaper than the query builder does. Pass instants as Dates; they come back as milliseconds.
 */
export function statement<Values extends object, Row extends object = object>(
  build: (values: Placeholders<Values>) => SQL,
): Statement<Values, Row> {
  const placeholders = new Proxy({} as Placeholders<Values>, {
    get: (_, name: string) => sql.placeholder(name),
  });
  const { sql: text, params } = dialect.sqlToQuery(build(placeholders));
  const name = createHash('sha1').update(text).digest('base64url');

  return async (db, given) => {
    const values = fillPlaceholders(params, given as Record<string, unknown>);
    const { rows } = await db.$client.query<Row>({ name, text, values, types });
    return rows;
  };
}
