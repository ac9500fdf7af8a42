import { DAY_MS, HOUR_MS, runsApi } from '@lamppost/core';
import { foundStation, freshSite, stationSeenBy } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { updateUser } from '../../accounts/account';
import { transaction } from '../../db/database';
import { setRunHidden } from '../../runs/changes';
import { recountBoards } from '../recount';

const server = await startTestServer();
afterAll(server.stop);
const { ctx } = server;

const setPresent = (runner, isPresent) =>
  transaction(ctx.db, async (tx) => {
    await updateUser(tx, runner.id, { suspendedAt: isPresent ? null : server.clock.now() });
    await recountBoards(ctx, tx, runner.id);
  });

async function expectTotalsToEqualRuns() {
  const counted = `runs join users on users.id = user_id and present and not hidden and credited_m > 0`;
  for (const [stored, fresh] of [
    [
      `select station_id, week_key, user_id, distance_m::int8, run_count::int8, reached_at from leaderboard_entries`,
      `select station_id, week_key, user_id, sum(credited_m), count(*), max(ended_at) from ${counted} group by 1, 2, 3`,
    ],
    [
      `select station_id, week_key, total_distance_m, runner_count::int8 from station_weeks`,
      `select station_id, week_key, sum(credited_m), count(distinct user_id) from ${counted} group by 1, 2`,
    ],
    [
      `select id, total_distance_m from stations where total_distance_m <> 0`,
      `select station_id, sum(credited_m) from ${counted} group by 1`,
    ],
  ]) {
    expect(
      await server.query(`(${stored} except ${fresh}) union all (${fresh} except ${stored})`),
    ).toEqual([]);
  }
}

test('totals equal the runs after concurrent saves, deletes, hides and suspensions', async () => {
  const runners = await Promise.all(
    ['Mia', 'Jon', 'Ada', 'Leo', 'Eva'].map((name) => server.signUp(name)),
  );
  const stations = await Promise.all(
    [1, 2, 3].map(() => foundStation(runners[0], 'Corner', freshSite())),
  );
  const saved = [];
  let endedAt = server.clock.now();

  async function save(runner, from) {
    endedAt -= 3 * HOUR_MS;
    saved.push({
      runner,
      id: (await saveRun(server, runner, { from, endedAt, distanceM: 1000 })).id,
    });
  }
  const pick = (list, n) => list[n % list.length];
  const hide = (n, hidden) =>
    transaction(ctx.db, (tx) => setRunHidden(ctx, tx, pick(saved, n).id, hidden));
  const actions = {
    save: (n) => save(pick(runners, n), pick(stations, n)),
    remove: (n) =>
      pick(saved, n).runner.call(runsApi.remove, { params: { id: pick(saved, n).id } }),
    hide: (n) => hide(n, true),
    restore: (n) => hide(n, false),
    presence: (n) => setPresent(pick(runners, n), n % 3 > 0),
  };
  const unlessRefused = (error) => {
    if (!['suspended', 'forbidden', 'notFound'].includes(error.code)) throw error;
  };

  await Promise.all(runners.flatMap((runner) => stations.map((station) => save(runner, station))));
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.noBias(fc.nat(999)));
  for (const round of fc.sample(fc.array(step, { minLength: 16, maxLength: 16 }), 10)) {
    await Promise.all(round.map(([action, n]) => actions[action](n).catch(unlessRefused)));
    await expectTotalsToEqualRuns();
  }
  await Promise.all(runners.map((runner) => setPresent(runner, true)));
  await expectTotalsToEqualRuns();
  expect((await server.query('select from leaderboard_entries')).length).toBeGreaterThan(5);
});

test('a runner with 2,000 runs is recounted in five statements, with one event a station', async () => {
  const mia = await server.signUp('Mia');
  const station = await foundStation(mia, 'Corner', freshSite());
  const { id } = await saveRun(server, mia, {
    from: station,
    distanceM: 1000,
    endedAt: server.clock.now() - DAY_MS,
  });
  await server.query(
    `insert into runs select copy.* from runs, generate_series(1, 1999) n,
      lateral (select started_at - n * interval '1 day' as day) earlier,
      jsonb_populate_record(runs, jsonb_build_object(
        'id', gen_random_uuid(), 'started_at', day, 'week_key', to_char(day, 'IYYY-"W"IW'))) copy
    where runs.id = $1`,
    [id],
  );

  await transaction(ctx.db, async (tx) => {
    const query = vi.spyOn(tx.$client, 'query');
    await recountBoards(ctx, tx, mia.id);
    expect(query).toHaveBeenCalledTimes(5);
    query.mockRestore();
  });
  expect((await stationSeenBy(mia, station)).totalDistanceM).toBe(2_000_000);
  await expectTotalsToEqualRuns();

  const toRoom = vi.spyOn(ctx.sockets, 'to');
  await setPresent(mia, false);
  expect(toRoom.mock.calls).toEqual([[`station:${station.id}`]]);
  await expectTotalsToEqualRuns();
});
