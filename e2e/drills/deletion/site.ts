import assert from 'node:assert/strict';
import { accountsApi, feedApi, followingApi, runsApi, systemClock } from '@lamppost/core';
import { readConfig } from '@lamppost/server/platform/config';
import { createSecrets } from '@lamppost/server/platform/secrets';
import { follow } from '../../../dev/testing/following';
import { markRunner, NO_TRACE } from '../../../dev/testing/markedRunner';
import { cheerOn, commentOn } from '../../../dev/testing/reactions';
import { stationSeenBy } from '../../../dev/testing/stations';
import { findTraces } from '../../../dev/testing/traces';
import { until } from '../support';

/** A deployment with one server that can be killed and started again at the same address. */
export async function openSite(deployment) {
  const servers = [await deployment.start()];
  const config = readConfig(deployment.settings);
  return {
    ...deployment,
    app: servers[0].app,
    clock: systemClock,
    ctx: { config, secrets: createSecrets(config.SERVER_SECRET) },
    get logLines() {
      return servers.flatMap(({ logLines }) => logLines);
    },
    signUp: (name, profile) => deployment.signUp(servers[0], name, profile),
    kill: () => servers[0].stop('SIGKILL'),
    restart: async () => servers.unshift(await deployment.start({}, servers[0].port)),
    async startAnother() {
      servers.push(await deployment.start());
      return servers.at(-1);
    },
  };
}

/** A marked runner, and a fan of their friend's whose doings must outlast them. */
export async function castRunner(site) {
  const cast = { ...(await markRunner(site)), fan: await site.signUp('Fan') };
  await follow(cast.fan, cast.friend);
  await cheerOn(cast.fan, cast.friendsRun);
  await commentOn(cast.fan, cast.friendsRun, 'Still here');
  assert.deepEqual((await findTraces(site, cast.markers)).stored, Object.keys(cast.markers).sort());
  return cast;
}

export async function fansView({ fan, friend, friendsRun, station }) {
  const params = { id: friendsRun.id };
  const { cheerCount, commentCount } = await fan.call(runsApi.detail, { params });
  const { followerCount, followingCount } = await fan.call(followingApi.profile, {
    params: friend,
  });
  const { founder, totalDistanceM } = await stationSeenBy(fan, station);
  return {
    counts: { cheerCount, commentCount, followerCount, followingCount },
    comments: (await fan.call(feedApi.comments, { params })).items.map(({ text }) => text),
    founder,
    totalDistanceM,
  };
}

export async function assertErased(site, cast) {
  const { runner, friendsRun, markers } = cast;
  const unfinished = `select from deletions where erased_at is null
    union all select from deletion_errands`;
  await until('the erasure is done', async () => (await site.query(unfinished)).length === 0);

  assert.deepEqual(await findTraces(site, markers), NO_TRACE);
  assert.equal((await runner.send(accountsApi.me)).statusCode, 410);
  const farewells = site.inbox.messages.filter(
    ({ to, subject }) => to === runner.email && subject.endsWith('is erased'),
  );
  assert.equal(farewells.length, 1);
  assert.deepEqual(await fansView(cast), {
    counts: { cheerCount: 1, commentCount: 1, followerCount: 1, followingCount: 0 },
    comments: ['Still here'],
    founder: 'former',
    totalDistanceM: friendsRun.distanceM,
  });
}

export function assertNoErrors({ logLines }) {
  assert.deepEqual(
    logLines.filter((line) => line.startsWith('{"level":50')),
    [],
  );
}
