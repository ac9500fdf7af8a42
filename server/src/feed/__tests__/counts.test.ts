import { ApiError, feedApi, movedBy, runsApi } from '@lamppost/core';
import { DEMO_HOME } from '@lamppost/dev/demo/people';
import { cheerOn, commentOn } from '@lamppost/dev/testing/reactions';
import { foundStation } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun } from '@lamppost/dev/testing/tracks';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { transaction } from '../../db/database';
import { setRunHidden } from '../../runs/changes';
import { changeStanding } from '../../standing/changeStanding';
import { setCommentHidden } from '../commentRemoval';

const server = await startTestServer();
afterAll(server.stop);
const { ctx } = server;

const moderate = (work) => transaction(ctx.db, work);
const suspend = ({ id }, suspendedAt) =>
  moderate((tx) => changeStanding(ctx, tx, id, { suspendedAt }));

const ACTS = {
  cheer: ({ runner, run }) => cheerOn(runner, run),
  uncheer: ({ runner, run }) => runner.call(feedApi.uncheer, { params: { id: run.id } }),
  comment: ({ runner, run }) => commentOn(runner, run, 'Nice'),
  deleteComment: ({ owner, comment }) =>
    owner.call(feedApi.deleteComment, { params: { id: comment.id } }),
  hideComment: ({ comment }) => moderate((tx) => setCommentHidden(tx, comment.id, true)),
  restoreComment: ({ comment }) => moderate((tx) => setCommentHidden(tx, comment.id, false)),
  hideRun: ({ run }) => moderate((tx) => setRunHidden(ctx, tx, run.id, true)),
  restoreRun: ({ run }) => moderate((tx) => setRunHidden(ctx, tx, run.id, false)),
  deleteRun: ({ owner, run }) => owner.call(runsApi.remove, { params: { id: run.id } }),
  suspend: ({ runner }) => suspend(runner, 1),
  restoreRunner: ({ runner }) => suspend(runner, null),
};
const FREQUENT = Array(4).fill(['cheer', 'uncheer', 'comment']).flat();

const anyAct = fc.record({
  act: fc.constantFrom(...Object.keys(ACTS), ...FREQUENT),
  runner: fc.nat(3),
  post: fc.nat(3),
});
const anyBursts = fc.array(fc.array(anyAct, { minLength: 20, maxLength: 30 }), {
  minLength: 3,
  maxLength: 3,
});

let clubCount = 0;

async function foundClub() {
  const from = movedBy(DEMO_HOME, 1000 * clubCount++, 0);
  const runners = await Promise.all(
    ['Nora', 'Mia', 'Jon', 'Ada'].map((name) => server.signUp(name)),
  );
  await foundStation(runners[0], 'Corner', from);
  const posts = runners.map(async (owner, index) => {
    const run = await saveRun(server, owner, { from, distanceM: 700 + 100 * index });
    expect(run.own.creditedM).toBeGreaterThan(0);
    await cheerOn(runners.at(index - 1), run);
    return { owner, run, comment: await commentOn(runners.at(index - 1), run, 'First') };
  });
  return { runners, posts: await Promise.all(posts) };
}

const MISCOUNTS = `
  with here as (select id from users where present),
  counted as (select * from runs where not hidden and credited_m > 0 and user_id in (table here))
  select * from (
    select 'cheers' as figure, coalesce(cheer_count, 0) as stored,
      (select count(*) from cheers where run_id = runs.id and user_id in (table here)) as actual
    from runs left join reaction_counts on run_id = runs.id
    union all select 'comments', coalesce(comment_count, 0),
      (select count(*) from comments c where run_id = runs.id and not c.hidden and c.user_id in (table here))
    from runs left join reaction_counts on run_id = runs.id
    union all select figure, coalesce(stored, 0),
      (select coalesce(sum(credited_m), 0) from counted where station_id = s.id)
    from stations s, lateral (values
      ('station', s.total_distance_m),
      ('weeks', (select sum(w.total_distance_m) from station_weeks w where station_id = s.id)),
      ('boards', (select sum(distance_m) from leaderboard_entries where station_id = s.id))
    ) totals (figure, stored)
  ) figures where stored <> actual`;

function ignoreRefusal(error) {
  if (!(error instanceof ApiError) || error.status >= 500) throw error;
}

test('after any burst of cheers, comments, hides and deletes, every count equals a recount', async () => {
  await fc.assert(
    fc.asyncProperty(anyBursts, async (bursts) => {
      const { runners, posts } = await foundClub();
      for (const burst of bursts) {
        await Promise.all(
          burst.map(({ act, runner, post }) =>
            ACTS[act]({ runner: runners[runner], ...posts[post] }).catch(ignoreRefusal),
          ),
        );
        expect(await server.query(MISCOUNTS)).toEqual([]);
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
