import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { TABLE_RULES } from '../rules/tables';

const server = await startTestServer();
afterAll(server.stop);

const COLUMNS = `
  select attrelid::regclass::text as "table", attname::text as "column",
    format_type(atttypid, null) as type, confrelid::regclass::text as parent, confdeltype as "onDelete",
    exists (select from pg_index where indrelid = attrelid and indkey[0] = attnum) as indexed
  from pg_attribute join pg_class on pg_class.oid = attrelid
  left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
  where relkind in ('r', 'p', 'm') and not relispartition and attnum > 0 and not attisdropped
    and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`;

const CASCADE = 'c';
const SET_NULL = 'n';
const SOUNDS_PERSONAL = /_ids?$|_by$|user|runner$|owner|author|mail|phone/;

const columnRulesOf = (table) =>
  typeof TABLE_RULES[table]?.erasure === 'object' ? TABLE_RULES[table].erasure : {};

function outliving(table) {
  const { keeps = [], overwrites = {} } = TABLE_RULES[table];
  return [...keeps, ...Object.keys(overwrites)];
}

function problemsWith(columns) {
  const losesRows = (table) =>
    table === 'users' ||
    columns.some((key) => key.table === table && key.onDelete === CASCADE && losesRows(key.parent));
  const keepsRows = (table) =>
    columns.some(
      (key) => key.table === table && key.onDelete === SET_NULL && key.parent === 'users',
    );

  function problemWith({ table, column, type, parent, onDelete, indexed }) {
    if (!TABLE_RULES[table]) return `${table} has no rule`;
    const name = `${table}.${column}`;
    const rule = columnRulesOf(table)[column];
    if (!rule) {
      const isId = losesRows(parent) || (type.startsWith('uuid') && column !== 'id');
      if (isId || (table !== 'users' && SOUNDS_PERSONAL.test(column))) return `${name} has no rule`;
      const isKept = !keepsRows(table) || outliving(table).includes(column);
      return isKept ? [] : `${name} outlives its runner`;
    }
    const fits = {
      delete: parent === 'users' && onDelete === CASCADE,
      unlink: parent === 'users' && onDelete === SET_NULL,
      deleteWithRun: parent === 'runs' && onDelete === CASCADE,
      followsKey: losesRows(parent) && [CASCADE, SET_NULL].includes(onDelete),
      rebuild: name === 'data_exports.named',
      namesNobody: !losesRows(parent),
    };
    if (!fits[rule]) return `${name} has a key that does not fit its rule`;
    return indexed || !losesRows(parent) ? [] : `${name} needs an index`;
  }

  const real = new Set(columns.flatMap(({ table, column }) => [table, `${table}.${column}`]));
  const declared = Object.keys(TABLE_RULES).flatMap((table) => [
    table,
    ...[...Object.keys(columnRulesOf(table)), ...outliving(table)].map(
      (column) => `${table}.${column}`,
    ),
  ]);
  const stale = declared.filter((name) => !real.has(name)).map((name) => `${name} does not exist`);
  return [...new Set(columns.flatMap(problemWith)), ...stale];
}

async function problemsAfter(change) {
  const [, , { rows }] = await server.ctx.db.$client.query(
    `begin; ${change}; ${COLUMNS}; rollback`,
  );
  return problemsWith(rows);
}

test('every table and id in PostgreSQL’s catalog has a rule that fits its key', async () => {
  expect(problemsWith(await server.query(COLUMNS))).toEqual([]);
});

test.each([
  ['create table shoes (size int)', 'shoes has no rule'],
  ['create table pgboss.extra (data jsonb)', 'pgboss.extra has no rule'],
  ['alter table cheers add pacer uuid', 'cheers.pacer has no rule'],
  ['alter table station_weeks add winner_id text', 'station_weeks.winner_id has no rule'],
  ['alter table stations add greeting text', 'stations.greeting outlives its runner'],
  ['drop index mutes_muted_id_index', 'mutes.muted_id needs an index'],
  [
    'alter table mutes drop constraint mutes_muted_id_users_id_fk',
    'mutes.muted_id has a key that does not fit its rule',
  ],
  ['alter table stations drop timezone', 'stations.timezone does not exist'],
])('“%s” is caught', async (change, problem) => {
  expect(await problemsAfter(change)).toContain(problem);
});
