import { DAY_MS, followingApi, feedApi, HOUR_MS, runsApi, VISIBILITIES } from '@lamppost/core';
import { follow, tapFollow } from '@lamppost/dev/testing/following';
import { cheerOn, commentOn } from '@lamppost/dev/testing/reactions';
import { foundStation, freshSite } from '@lamppost/dev/testing/stations';
import { saveRun } from '@lamppost/dev/testing/tracks';
import fc from 'fast-check';
import { transaction } from '../../db/database';
import { setCommentHidden } from '../../feed/commentRemoval';
import { setRunHidden } from '../../runs/changes';

export const LEAVER = 0;

const CAST = { Lea: 'anyone', Ana: 'anyone', Ben: 'approved', Cem: 'anyone' };

const WEIGHTS = { run: 9, cheer: 9, comment: 7, follow: 7 };

const onOther =
  (route) =>
  ({ me, other }) =>
    other && me.call(route, { params: { id: other.id } });
const onRun =
  (route) =>
  ({ me, run }) =>
    run && me.call(route, { params: { id: run.id } });

const DEEDS = {
  run: ({ server, me, plan }) => saveRun(server, me, plan),
  cheer: ({ me, run }) => run && cheerOn(me, run),
  comment: ({ me, run }) => run && commentOn(me, run, 'Nice one'),
  follow: ({ me, other }) => other && follow(me, other),
  ask: ({ me, other }) => other && tapFollow(me, other),
  unfollow: onOther(followingApi.unfollow),
  mute: onOther(followingApi.mute),
  block: onOther(followingApi.block),
  unblock: onOther(followingApi.unblock),
  uncheer: onRun(feedApi.uncheer),
  deleteRun: onRun(runsApi.remove),
};

// A moderator's decision stands whoever reported its target.
const DECISIONS = {
  hideRun: ({ server: { ctx }, run }) =>
    run && transaction(ctx.db, (tx) => setRunHidden(ctx, tx, run.id, true)),
  hideComment: ({ server: { ctx }, comment }) =>
    comment && transaction(ctx.db, (tx) => setCommentHidden(tx, comment.id, true)),
};

const kinds = Object.keys({ ...DEEDS, ...DECISIONS }).flatMap((kind) =>
  Array(WEIGHTS[kind] ?? 1).fill(kind),
);

export const histories = fc.array(
  fc.noBias(
    fc.record({
      kind: fc.constantFrom(...kinds),
      who: fc.nat(3),
      whom: fc.nat(3),
      pick: fc.nat(999),
      station: fc.nat(1),
      weeksAgo: fc.nat(1),
      // Few distances make for ties.
      distanceM: fc.constantFrom(1000, 2000),
      visibility: fc.constantFrom('public', ...VISIBILITIES),
    }),
  ),
  { minLength: 60, maxLength: 60 },
);

/** Plays a history with runners and stations of its own. `made` holds what each step made. */
export async function play(server, history, { withLeaver, endsAt }) {
  const runners = await Promise.all(
    Object.entries(CAST).map(([name, followPolicy], index) =>
      index === LEAVER && !withLeaver ? undefined : server.signUp(name, { followPolicy }),
    ),
  );
  const stations = [
    await foundStation(runners[LEAVER] ?? runners[1], 'Bridge', freshSite()),
    await foundStation(runners[1], 'Market', freshSite()),
  ];
  if (!withLeaver) {
    await server.query('update stations set founder_id = null where id = $1', [stations[0].id]);
  }

  const made = [];
  for (const [index, { kind, who, whom, pick, station, weeksAgo, ...form }] of history.entries()) {
    const earlier = (wanted) => {
      const candidates = made.filter((_, step) => history[step].kind === wanted);
      return candidates[pick % candidates.length];
    };
    const endedAt = endsAt - weeksAgo * 7 * DAY_MS - ((index * 7) % history.length) * HOUR_MS;
    const scene = {
      server,
      me: runners[who],
      other: runners[whom],
      run: earlier('run'),
      comment: earlier('comment'),
      plan: { ...form, from: stations[station], endedAt },
    };
    server.clock.advance(1);
    const act = DECISIONS[kind] ?? (scene.me && DEEDS[kind]);
    made.push(
      await Promise.resolve(act?.(scene)).catch((error) => {
        if (!['notFound', 'invalid'].includes(error.code)) throw error;
      }),
    );
  }
  const runs = made.map((thing, step) => history[step].kind === 'run' && thing);
  return { runners, stations, made, runs };
}
