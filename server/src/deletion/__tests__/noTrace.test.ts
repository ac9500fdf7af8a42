import { PassThrough } from 'node:stream';
import { accountsApi, DAY_MS, deletionApi, moderationApi, runsApi } from '@lamppost/core';
import { addIdentifier } from '@lamppost/dev/testing/contacts';
import { deleteAccount, signInAgain } from '@lamppost/dev/testing/deletion';
import { markRunner, NO_TRACE } from '@lamppost/dev/testing/markedRunner';
import { appointModerator, caseAbout, decideOn } from '@lamppost/dev/testing/moderation';
import { stationSeenBy } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { findTraces } from '@lamppost/dev/testing/traces';
import { steadyTrack, uploadOf } from '@lamppost/dev/testing/tracks';
import { afterAll, expect, test } from 'vitest';
import { tidyUpIfErased } from '../../accounts/erased';
import { transaction } from '../../db/database';
import { grantModerator } from '../../moderation/commands';
import { snapJob } from '../../runs/snapping';
import { STEPS } from '../erasure/steps';

const server = await startTestServer();
afterAll(server.stop);
const { ctx } = server;

function leaveFailedJob(id) {
  return transaction(ctx.db, async (tx) => {
    await ctx.jobs.send(tx, snapJob, id);
    await tx.$client.query(
      `with failed as (update pgboss.job set state = 'failed' where data->>'id' = $1 returning *)
       insert into pgboss.archive select * from failed`,
      [id],
    );
  });
}

test('no trace: each marker is stored beforehand, and none afterwards but the station’s name', async () => {
  const { runner, friend, station, run, friendsRun, markers } = await markRunner(server);
  await grantModerator.run(ctx, runner.email);
  await decideOn(runner, friendsRun, 'dismiss');
  await deleteAccount(server, await server.signUp('Earlier'), 'later');
  const [params] = (await runner.call(deletionApi.queue, { query: {} })).items;
  await runner.call(deletionApi.processNow, { params, body: { reason: 'runnerAsked' } });
  await server.jobsDone();
  for (const id of [runner.id, run.id, markers['deleted run']]) await leaveFailedJob(id);

  expect(await findTraces(server, markers)).toEqual({
    stored: Object.keys(markers).sort(),
    logged: [],
  });
  // A feature that the marked runner does not use would be missing from this proof.
  for (const { name, table, column } of STEPS.filter(({ action }) => action !== 'deleteWithRun')) {
    const rows = await server.query(`select from ${table} where ${column} = $1`, [runner.id]);
    expect(rows, name).not.toEqual([]);
  }

  await deleteAccount(server, runner, 'later');
  await server.skip(14 * DAY_MS);
  expect(await findTraces(server, markers)).toEqual(NO_TRACE);

  expect(await stationSeenBy(friend, station)).toMatchObject({
    founder: 'former',
    totalDistanceM: friendsRun.distanceM,
  });
  const moderator = await appointModerator(server);
  expect((await caseAbout(moderator, friendsRun)).reports).toMatchObject([{ reporter: null }]);
  expect((await moderator.call(moderationApi.cases, { query: { state: 'open' } })).total).toBe(0);
});

test('erasing now leaves no trace either, and the address and number start an empty account', async () => {
  const { runner, markers } = await markRunner(server);
  await deleteAccount(server, runner, 'now');
  await server.jobsDone();
  expect(await findTraces(server, markers)).toEqual(NO_TRACE);

  const anew = await signInAgain(server, runner);
  expect(anew.id).not.toBe(runner.id);
  expect(await anew.call(accountsApi.me)).toMatchObject({
    standing: 'onboarding',
    hasApple: false,
  });
  await anew.call(accountsApi.update, { body: { displayName: 'Anew' } });
  await addIdentifier(server, anew, markers['added phone']);
  const { goes, stays } = await anew.call(deletionApi.footprint);
  expect(new Set(Object.values({ ...goes, ...stays }))).toEqual(new Set([0]));
});

test('a file that outlasts the erasure goes when its writer ends, or with the next sweep', async () => {
  const runner = await server.signUp('Late');
  await deleteAccount(server, runner, 'now');
  await server.jobsDone();

  for (const tidyUp of [() => tidyUpIfErased(ctx, runner.id), server.sweep]) {
    await ctx.files.write({ userId: runner.id, store: 'temporary', name: 'late' }, Buffer.of(1));
    await tidyUp();
    expect((await findTraces(server, { id: runner.id })).stored).toEqual([]);
  }
});

test('an upload that began before the deletion and ends after the erasure leaves nothing', async () => {
  const { runner, markers } = await markRunner(server);
  const payload = new PassThrough();
  const headers = { authorization: `Bearer ${runner.token}`, 'content-type': 'application/json' };
  const answer = server.app.inject({ method: 'POST', url: runsApi.save.path, headers, payload });
  await deleteAccount(server, runner, 'now');
  await server.jobsDone();
  expect(await Promise.race([answer, 'still open'])).toBe('still open');

  const track = steadyTrack(server.clock.now() - DAY_MS);
  payload.end(JSON.stringify(uploadOf(track, { title: markers['run title'] })));
  expect((await answer).statusCode).toBe(410);
  expect(await findTraces(server, markers)).toEqual(NO_TRACE);
});
