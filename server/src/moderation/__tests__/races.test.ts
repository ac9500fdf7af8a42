import { feedApi, followingApi, hasErrorCode, moderationApi, runsApi } from '@lamppost/core';
import { appointModerator, caseAbout, report } from '@lamppost/dev/testing/moderation';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { setScene } from './scene';

const server = await startTestServer();
afterAll(server.stop);

const WRONG_COUNTS = `
  with here as (select id from users where present),
  live as (
    select * from follows
    where state = 'following' and follower_id in (table here) and followee_id in (table here)
  )
  select 'follows' as wrong from users left join follow_counts on user_id = id
  where coalesce(follower_count, 0) <> (select count(*) from live where followee_id = users.id)
    or coalesce(following_count, 0) <> (select count(*) from live where follower_id = users.id)
  union all
  select 'reactions' from runs left join reaction_counts on run_id = id
  where coalesce(cheer_count, 0) <> (select count(*) from cheers where run_id = runs.id and user_id in (table here))
    or coalesce(comment_count, 0) <> (
      select count(*) from comments where run_id = runs.id and not hidden and user_id in (table here)
    )
  union all
  select 'station' from stations where total_distance_m <> (
    select coalesce(sum(credited_m), 0) from runs
    where station_id = stations.id and not hidden and user_id in (table here)
  )`;

async function possibleSteps() {
  const moderator = await appointModerator(server);
  const { mia, jon, eva, site, station, run, comment } = await setScene(server);
  const second = await saveRun(server, jon, { from: site, distanceM: 1000, visibility: 'public' });
  const steps = [() => jon.call(runsApi.remove, { params: { id: second.id } })];

  const targets = {
    station: [station],
    run: [run, second],
    comment: [comment],
    runner: [mia, jon],
  };
  for (const [type, ofType] of Object.entries(targets)) {
    for (const target of ofType) {
      await report(eva, type, target);
      const { id } = await caseAbout(moderator, target);
      for (const decision of ['hide', 'restore', 'restore']) {
        steps.push(() =>
          moderator.call(moderationApi.decide, { params: { id }, body: { decision } }),
        );
      }
    }
  }
  for (const [runner, other, { id }] of [
    [mia, jon, second],
    [jon, mia, run],
    [eva, mia, run],
  ]) {
    steps.push(
      () => runner.call(followingApi.follow, { body: { runnerId: other.id } }),
      () => runner.call(followingApi.unfollow, { params: { id: other.id } }),
      () => runner.call(feedApi.cheer, { params: { id } }),
      () => runner.call(feedApi.uncheer, { params: { id } }),
      () => commentOn(runner, { id }, 'Nice'),
    );
  }
  return steps;
}

function allowRefusal(error) {
  if (!hasErrorCode(error, 'conflict', 'notFound', 'suspended', 'forbidden')) throw error;
}

test('while decisions race with runners, nothing fails and every count equals a recount', async () => {
  const batch = fc.array(fc.noBias(fc.nat()), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 12, maxLength: 12 }), async (batches) => {
      const steps = await possibleSteps();
      for (const picks of batches) {
        await Promise.all(picks.map((pick) => steps[pick % steps.length]().catch(allowRefusal)));
        expect(await server.query(WRONG_COUNTS)).toEqual([]);
      }
    }),
    { numRuns: 3, endOnFailure: true },
  );
});
