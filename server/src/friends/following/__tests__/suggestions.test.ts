import { contactsApi, DAY_MS, followingApi } from '@lamppost/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundStation } from '../../../../../dev/testing/stations';
import { saveRun } from '../../../../../dev/testing/tracks';
import { act, follow, startTestServer, tapFollow } from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signUpAll = (...names) => Promise.all(names.map((name) => server.signUp(name)));
const suggestedTo = async (viewer) => (await viewer.call(followingApi.suggestions)).items;

test('suggests whom one’s friends follow, most shared first, and nobody who is settled or hidden', async () => {
  const [me, jon, eva, mia, leo, muted, blocker, dismissed, secret] = await signUpAll(
    'Me',
    'Jon',
    'Eva',
    'Mia',
    'Leo',
    'Muted',
    'Blocker',
    'Dismissed',
    'Secret',
  );
  const shy = await server.signUp('Shy', { listed: false });
  const ada = await server.signUp('Ada', { followPolicy: 'approved' });
  const unlisted = await server.signUp('Unlisted', { listed: false });
  await Promise.all([
    ...[jon, eva, shy, ada].map((friend) => tapFollow(me, friend)),
    ...[me, eva, ada, mia, leo, muted, blocker, dismissed, unlisted].map((other) =>
      follow(jon, other),
    ),
    follow(eva, mia),
    follow(shy, secret),
    follow(ada, secret),
    act(me, 'mute', muted),
    act(blocker, 'block', me),
    me.call(contactsApi.dismiss, { params: { id: dismissed.id } }),
  ]);
  expect(await suggestedTo(me)).toMatchObject([
    { displayName: 'Mia', followedBy: { name: 'Eva', others: 1 }, stationName: null },
    { displayName: 'Leo', followedBy: { name: 'Jon', others: 0 } },
  ]);
});

test('suggests only the runners whom a recent board of one’s station names', async () => {
  const from = { lat: 47.1399, lon: 9.5217 };
  const visibilities = ['private', 'public', 'followers', 'private'];
  const runners = await signUpAll('Me', 'Open', 'Reserved', 'Private');
  await foundStation(runners[0], 'Städtle Corner', from);
  await Promise.all(
    runners.map((runner, n) =>
      saveRun(server, runner, { from, distanceM: 1000, visibility: visibilities[n] }),
    ),
  );
  expect(await suggestedTo(runners[0])).toMatchObject([
    { displayName: 'Open', stationName: 'Städtle Corner', followedBy: null },
  ]);

  server.clock.advance(29 * DAY_MS);
  expect(await suggestedTo(runners[0])).toEqual([]);
});
