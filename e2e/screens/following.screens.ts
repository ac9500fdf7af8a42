import { randomUUID } from 'node:crypto';
import { feedApi, followingApi } from '@lamppost/core';
import { signUpCast } from '../../dev/demo/cast';
import { seedFollows } from '../../dev/demo/follows';
import { tapFollow } from '../../dev/testing/following';
import { saveRun } from '../../dev/testing/tracks';
import { capture } from '../support/capture';
import { expect, test } from '../support/test';

const LONG_NAME = 'Maximiliane Batliner-Hohenberg';

async function startClub(server) {
  const cast = await signUpCast(server);
  await seedFollows(server, cast);
  return cast;
}

async function visit(phone, path, awaited, name) {
  await phone.go(path);
  await phone.text(awaited).first().scrollIntoViewIfNeeded();
  await capture(phone, name);
}

test('profiles and their lists', async ({ server, openPhone }) => {
  const cast = await startClub(server);
  const nora = cast['Nora Frick'];
  await saveRun(server, nora, { title: 'Along the Rhine' });
  await nora.call(followingApi.mute, { params: { id: cast[LONG_NAME].id } });
  const phone = await openPhone({ runner: nora, path: '/profile' });

  await visit(phone, '/profile', 'Along the Rhine', 'profile-own');
  await visit(phone, `/runners/${nora.id}/followers`, 'Leo Sele', 'profile-followers');
  await visit(phone, `/runners/${cast['Sam Lee'].id}/following`, LONG_NAME, 'profile-following');
  await visit(phone, `/runners/${cast['Ada Ritter'].id}`, 'No runs to show', 'profile-requested');
  await visit(phone, `/runners/${cast[LONG_NAME].id}`, 'Unmute', 'profile-muted');
  await phone.tap('More about this runner');
  await capture(phone, 'profile-menu');
  await phone.answerDialog('Block');
  await capture(phone, 'profile-block');
});

test('requests, the inbox, search and suggestions', async ({ server, openPhone }) => {
  const cast = await startClub(server);
  const ada = cast['Ada Ritter'];
  for (const name of ['Yuki Tanaka', LONG_NAME]) await tapFollow(cast[name], ada);
  const params = {
    id: (await saveRun(server, ada, { title: 'Castle hill', visibility: 'public' })).id,
  };
  await cast['Jon Beck'].call(feedApi.cheer, { params });
  await cast['Mia Kaiser'].call(feedApi.comment, {
    params,
    body: { id: randomUUID(), text: 'Same time next week?' },
  });
  const phone = await openPhone({ runner: ada, path: '/friends' });

  await visit(phone, '/friends', /^See all/, 'friends-requests');
  await phone.tap('Decline Yuki Tanaka');
  await phone.role('group', 'Eva Wolf').getByRole('button', { name: 'Approve' }).click();
  await capture(phone, 'friends-requests-answered');
  await phone.text('Runners you may know').evaluate((heading) => heading.scrollIntoView());
  await capture(phone, 'friends-suggestions');
  await phone.type('Search by name', 'be');
  await expect(phone.text('Anna Beck')).toBeVisible();
  await capture(phone, 'search-results');
  await phone.type('Search by name', 'Quirina');
  await visit(phone, '/friends', 'Nobody by that name', 'search-nobody');
  await visit(phone, '/runners/requests', LONG_NAME, 'requests');
  await visit(phone, '/inbox', 'Same time next week?', 'inbox');
  await visit(phone, `/runners/${cast[LONG_NAME].id}`, 'wants to follow you', 'profile-asking');
});

test('following’s settings', async ({ server, openPhone }) => {
  const cast = await startClub(server);
  const ada = cast['Ada Ritter'];
  await ada.call(followingApi.mute, { params: { id: cast['Leo Sele'].id } });
  await ada.call(followingApi.block, { params: { id: cast[LONG_NAME].id } });
  const phone = await openPhone({ runner: ada, path: '/profile' });

  await visit(phone, '/settings/profile', 'Edit profile', 'profile-edit');
  await visit(phone, '/settings/muted', 'Leo Sele', 'settings-muted');
  await visit(phone, '/settings/blocked', LONG_NAME, 'settings-blocked');
  await visit(phone, '/settings', 'Blocked runners', 'settings-following');
  await phone.role('radio', /^Anyone Any runner/).click();
  await expect(phone.role('dialog')).toBeVisible();
  await capture(phone, 'settings-waiting');
});

test('a newcomer’s empty and offline states', async ({ server, openPhone }) => {
  const runner = await server.signUp('Kim Frommelt');
  const phone = await openPhone({ runner, path: '/profile' });
  await visit(phone, '/profile', 'No runs yet', 'profile-empty');
  await visit(phone, `/runners/${runner.id}/followers`, 'No followers yet', 'profile-no-followers');
  await visit(phone, '/inbox', 'All quiet', 'inbox-empty');
  await visit(phone, `/runners/${randomUUID()}`, 'Nothing here', 'profile-gone');
  await phone.setOnline(false);
  await visit(phone, `/runners/${randomUUID()}`, 'You’re offline', 'profile-offline');
});
