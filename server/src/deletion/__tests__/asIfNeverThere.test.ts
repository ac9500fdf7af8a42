import { deletionApi, followingApi } from '@lamppost/core';
import { deleteAccount, signInAgain } from '@lamppost/dev/testing/deletion';
import { skipToMidweek } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { histories, LEAVER, play } from './history';
import { viewsOf } from './views';

const server = await startTestServer();
afterAll(server.stop);
skipToMidweek(server);

const othersViews = (world) => viewsOf(world.runners.slice(LEAVER + 1), world);

test('others see a history as if the runner had never joined, and keeping the account undoes that', async () => {
  const holds = fc.asyncProperty(histories, async (history) => {
    const endsAt = server.clock.now();
    const world = await play(server, history, { withLeaver: true, endsAt });
    const neverJoined = await othersViews(
      await play(server, history, { withLeaver: false, endsAt }),
    );
    const [leaver, , guarded] = world.runners;
    const before = await viewsOf(world.runners, world);
    expect(before.slice(LEAVER + 1)).not.toEqual(neverJoined);

    await deleteAccount(server, leaver, 'later');
    expect(await othersViews(world)).toEqual(neverJoined);

    const back = await signInAgain(server, leaver);
    await back.call(deletionApi.keep);
    if (before[LEAVER].runners[2].profile.outgoing === 'following') {
      const params = { id: back.id };
      expect((await guarded.call(followingApi.profile, { params })).incoming).toBe('requested');
      await guarded.call(followingApi.approve, { params });
    }
    expect(await viewsOf(world.runners.with(LEAVER, back), world)).toEqual(before);

    await deleteAccount(server, back, 'now');
    await server.jobsDone();
    expect(await server.query('select from users where id = $1', [leaver.id])).toEqual([]);
    expect(await othersViews(world)).toEqual(neverJoined);
  });

  await fc.assert(holds, { numRuns: 3, endOnFailure: true });
}, 240_000);
