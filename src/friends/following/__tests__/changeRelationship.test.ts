import { unreachable } from '@lamppost/core';
import { QueryClient } from '@tanstack/react-query';
import { applyChange, applyToOwnProfile } from '../applyChange';
import { changeRelationship } from '../changeRelationship';
import { runnerKeys } from '../keys';

const jon = {
  id: 'jon',
  displayName: 'Jon',
  approvesFollowers: false,
  outgoing: 'none',
  incoming: 'following',
};
const profile = { ...jon, followerCount: 3, followingCount: 5, showsLists: true };
const own = { id: 'me', followerCount: 10, followingCount: 20 };
const pagesOf = (...items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });
const onJon = (action) => ({ viewerId: 'me', runner: jon, action });

let queryClient;
beforeEach(() => {
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
});
const tap = (action, call) => changeRelationship({ call }, queryClient, onJon(action));

test('a follow counts once, also over data that shows it already', () => {
  const once = applyChange([], profile, onJon('follow'));
  expect(once).toMatchObject({ outgoing: 'following', followerCount: 4 });
  expect(applyChange([], once, onJon('follow'))).toBe(once);
  expect(applyChange([], once, onJon('unfollow'))).toEqual(profile);
});

test.each([
  ['removeFollower', runnerKeys.followList('followers', 'me'), jon, 0],
  ['removeFollower', runnerKeys.followList('followers', 'ada'), jon, 1],
  ['mute', ['feed'], { id: 'run', runner: { id: 'jon' } }, 0],
  ['mute', ['runs'], { id: 'run', runner: { id: 'jon' } }, 1],
  ['block', ['inbox'], { id: 'notification', actor: jon }, 0],
  ['block', ['inbox'], { id: 'notification', actor: { id: 'ada' } }, 1],
])('%s leaves the right rows in %j', (action, queryKey, row, left) => {
  expect(applyChange(queryKey, pagesOf(row), onJon(action)).pages[0].items).toHaveLength(left);
});

test.each([
  ['follow', {}, [10, 21]],
  ['follow', { approvesFollowers: true }, [10, 20]],
  ['unfollow', { outgoing: 'following' }, [10, 19]],
  ['unfollow', { outgoing: 'requested' }, [10, 20]],
  ['approve', { incoming: 'requested' }, [11, 20]],
  ['decline', { incoming: 'requested' }, [10, 20]],
  ['removeFollower', {}, [9, 20]],
  ['block', { outgoing: 'following' }, [9, 19]],
])('%s on %j moves one’s own counts to %j', (action, state, counts) => {
  const after = applyToOwnProfile(own, { action, runner: { ...jon, ...state } });
  expect([after.followerCount, after.followingCount]).toEqual(counts);
});

test('a removal counts once on both profiles', async () => {
  queryClient.setQueryData(runnerKeys.profile('me'), own);
  queryClient.setQueryData(runnerKeys.profile('jon'), profile);
  await tap('removeFollower', async () => undefined);
  expect(queryClient.getQueryData(runnerKeys.profile('me')).followerCount).toBe(9);
  expect(queryClient.getQueryData(runnerKeys.profile('jon')).followingCount).toBe(4);
});

test('the server’s answer overrules the guess, wherever the runner shows', async () => {
  queryClient.setQueryData(runnerKeys.profile('jon'), profile);
  queryClient.setQueryData(['contacts', 'matches'], [{ person: jon, savedAs: 'Jonny' }]);
  await tap('follow', async () => ({ outgoing: 'requested' }));
  expect(queryClient.getQueryData(runnerKeys.profile('jon'))).toMatchObject({
    outgoing: 'requested',
    followerCount: 3,
  });
  expect(queryClient.getQueryData(['contacts', 'matches'])).toMatchObject([
    { person: { outgoing: 'requested' }, savedAs: 'Jonny' },
  ]);
});

test('an older answer that arrives late does not take the follow back', async () => {
  let answer;
  const queryKey = runnerKeys.search('jon');
  const searching = queryClient.fetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => (answer = resolve)),
  });
  await tap('follow', async () => ({ outgoing: 'following' }));
  answer({ items: [jon] });
  await searching;
  expect(queryClient.getQueryData(queryKey).items[0].outgoing).toBe('following');
});

test('a failed tap changes nothing, and does not hold up the next', async () => {
  queryClient.setQueryData(runnerKeys.profile('jon'), profile);
  const failed = tap('follow', () => Promise.reject(unreachable()));
  const next = tap('mute', async () => undefined);
  await expect(failed).rejects.toMatchObject({ code: 'offline' });
  await next;
  expect(queryClient.getQueryData(runnerKeys.profile('jon'))).toEqual({ ...profile, muted: true });
});
