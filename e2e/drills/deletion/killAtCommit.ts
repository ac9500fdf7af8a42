import { until } from '../support';

const AT_THE_GATE = `from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;

/** Holds up the commits of these stages of a deletion, by a trigger that the server knows nothing of. */
export async function closeGates(site, names) {
  await site.query(`
    create table gate (stage text);
    create function wait_at_gate() returns trigger language plpgsql as $$ begin
      while exists (
        select from gate where stage = case tg_op when 'INSERT' then 'request' else coalesce(old.step, 'beginning') end
      ) loop perform pg_sleep(0.05); end loop;
      return null;
    end $$;
    create constraint trigger gate after insert or update on deletions initially deferred
      for each row execute function wait_at_gate()`);
  await site.query('insert into gate select unnest($1::text[])', [names]);
}

/** Kills the server while it commits the named site. That commit is then lost, or lands unheard. */
export async function killAtCommit(site, name, commit) {
  let waiting = [];
  await until(`the server commits ${name}`, async () => {
    waiting = await site.query(`select pid ${AT_THE_GATE}`);
    return waiting.length > 0;
  });
  await site.kill();

  const backend = [waiting[0].pid];
  const isGone = async () =>
    (await site.query('select from pg_stat_activity where pid = $1', backend)).length === 0;
  if (commit === 'lost') await site.query('select pg_terminate_backend($1, 5000)', backend);
  await site.query('delete from gate where stage = $1', [name]);
  await until('its connection has ended', isGone);
  await site.restart();
}
