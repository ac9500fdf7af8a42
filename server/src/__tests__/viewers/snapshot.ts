import { cp, rm } from 'node:fs/promises';

const TABLES = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema = 'public' and is_generated = 'NEVER'
  group by table_name`;

// As one statement, so that foreign keys are checked at its end and no order of tables is needed.
const together = (writes) =>
  `with ${writes.map((write, index) => `write${index} as (${write})`).join(', ')} select;`;

/** Copies the server's rows and files. Returns what puts them back. */
export async function takeSnapshot({ ctx, query, jobsDone }) {
  const tables = await query(TABLES);
  const folders = [ctx.files.root, ctx.config.LEDGER_DIR];
  await query('create schema copy');
  for (const { name, columns } of tables) {
    await query(`create table copy.${name} as select ${columns} from ${name}`);
  }
  for (const folder of folders) await cp(folder, `${folder}.copy`, { recursive: true });

  const empty = together(tables.map(({ name }) => `delete from ${name}`));
  const fill = together(
    tables.map(({ name, columns }) => `insert into ${name} (${columns}) table copy.${name}`),
  );
  async function restoreFolder(folder) {
    await rm(folder, { recursive: true });
    await cp(`${folder}.copy`, folder, { recursive: true });
  }
  return async () => {
    await jobsDone();
    await Promise.all([query(empty + fill), ...folders.map(restoreFolder)]);
  };
}
