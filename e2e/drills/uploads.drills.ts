import assert from 'node:assert/strict';
import { accountsApi, HOUR_MS, MINUTE_MS, VISIBILITIES } from '@lamppost/core';
import { createNodePhone } from '../../dev/testing/nodePhone';
import { foundStation, freshSite } from '../../dev/testing/stations';
import { steadyTrack } from '../../dev/testing/tracks';
import { cutConnections } from './faults/database';
import { startPair } from './faults/pair';
import { until } from './support';

const PHONES = 200;
const HOURS_AGO = [2, 1];
const RUNS = PHONES * HOURS_AGO.length;

/** A phone that has failed several times waits up to a minute. */
const PATIENCE_MS = 3 * MINUTE_MS;

const TOTALS = {
  leaderboard: [
    'select station_id, week_key, user_id, distance_m, run_count from leaderboard_entries',
    'select station_id, week_key, user_id, sum(distance_m), count(*) from runs group by 1, 2, 3',
  ],
  weeks: [
    'select station_id, week_key, total_distance_m, runner_count from station_weeks',
    'select station_id, week_key, sum(distance_m), count(distinct user_id) from runs group by 1, 2',
  ],
  stations: [
    'select id, total_distance_m from stations',
    'select station_id, sum(distance_m) from runs group by 1',
  ],
};

/** A phone that has recorded its runs offline, and holds them in its queue. */
async function phoneWithRuns(deployment, server, station, number) {
  const runner = await deployment.signUp(server, `Runner ${number}`, {
    address: `192.0.2.${number}`,
  });
  const phone = await createNodePhone(server.url);
  phone.online.setState(false);
  const app = await phone.launch();
  await app.session.begin({ token: runner.token, account: await runner.call(accountsApi.me) });

  const runIds = [];
  for (const hours of HOURS_AGO) {
    const plan = { from: station, distanceM: 800 + number };
    await app.record([steadyTrack(Date.now() - hours * HOUR_MS, plan).fixes]);
    const visibility = VISIBILITIES[(number + hours) % VISIBILITIES.length];
    runIds.push(await app.saveRun({ title: 'Club run', visibility }));
  }
  return { ...phone, app, runIds };
}

export default {
  async [`${PHONES} phones upload while a process is killed and the connections are cut`](
    deployment,
  ) {
    const { one, two, query, signUp } = await startPair(deployment);
    const founder = await signUp('Founder');
    const stations = [];
    for (const name of ['North', 'East', 'West'])
      stations.push(await foundStation(founder, name, freshSite()));
    const phones = await Promise.all(
      Array.from({ length: PHONES }, (_, number) =>
        phoneWithRuns(deployment, [one, two][number % 2], stations[number % 3], number),
      ),
    );

    const storedIds = async () => (await query('select id from runs')).map(({ id }) => id).sort();
    const stored = (share) =>
      until(
        `${share * RUNS} runs are stored`,
        async () => {
          return (await storedIds().catch(() => [])).length >= share * RUNS;
        },
        PATIENCE_MS,
      );
    const queued = () => phones.flatMap(({ app }) => app.uploads.pending.getState());
    const reasons = new Set();
    for (const { app, online } of phones) {
      online.setState(true);
      app.uploads.pending.subscribe((entries) =>
        entries.forEach(({ reason }) => reasons.add(reason)),
      );
    }

    try {
      await stored(0.05);
      await one.stop('SIGKILL');
      await stored(0.15);
      await cutConnections(deployment);
      await deployment.start({}, one.port);
      await stored(0.7);
      await cutConnections(deployment);
      await until('every queue has emptied by itself', () => queued().length === 0, PATIENCE_MS);
    } finally {
      for (const { app } of phones) app.kill();
    }

    assert.deepEqual([...reasons].filter(Boolean).sort(), [
      'Can’t reach Lamppost. Check your connection and try again.',
      'Lamppost is unavailable right now. Please try again in a moment.',
    ]);
    assert.deepEqual(await storedIds(), phones.flatMap(({ runIds }) => runIds).sort());
    assert.equal((await query('select from run_details')).length, RUNS);
    for (const [name, [kept, recounted]] of Object.entries(TOTALS)) {
      const differences = await query(
        `(${kept} except ${recounted}) union all (${recounted} except ${kept})`,
      );
      assert.deepEqual({ [name]: differences }, { [name]: [] });
    }
  },
};
