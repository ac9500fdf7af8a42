import { accountsApi, followingApi, notificationsApi } from '@lamppost/core';
import { follow, tapFollow } from '../../dev/testing/following';
import { expect, test } from '../support/test';

const profileOf = (viewer, { id }) => viewer.call(followingApi.profile, { params: { id } });

test('two runners go from a request to approval, removal and a block', async ({
  server,
  openPhone,
}) => {
  const ada = await server.signUp('Ada Ritter', { followPolicy: 'approved' });
  const jon = await server.signUp('Jon Beck');
  const [hers, his] = await Promise.all([
    openPhone({ runner: ada, path: '/profile' }),
    openPhone({ runner: jon, path: '/friends' }),
  ]);

  await his.type('Search by name', 'RITER');
  await his.tap('Follow');
  await his.tap('Ada Ritter');
  await expect(his.button('Requested')).toBeVisible();

  await hers.tap('Inbox, 1 unread');
  await hers.tap('Approve');
  await expect(hers.button('Follow back')).toBeVisible();
  await expect(his.text('Ada Ritter approved your request')).toBeVisible();
  await expect(his.button('Following')).toBeVisible();

  await hers.tap('Back');
  await expect(hers.button('Inbox')).toBeVisible();
  await hers.tap('Followers: 1');
  await hers.tap('Remove Jon Beck');
  await hers.answerDialog('Remove follower');
  await expect(hers.text('No followers yet')).toBeVisible();
  await expect.poll(() => profileOf(jon, ada)).toMatchObject({ outgoing: 'none' });

  await hers.go(`/runners/${jon.id}`);
  await hers.tap('More about this runner');
  await hers.answerDialog('Block');
  await expect(hers.text('Block Jon Beck?')).toBeVisible();
  await hers.answerDialog('Block');
  await hers.go('/settings/blocked');
  await expect(hers.button('Unblock')).toBeVisible();
  await his.tap('Back');
  await expect(his.text('Nobody by that name')).toBeVisible();
  await his.go(`/runners/${ada.id}`);
  await expect(his.text('This runner isn’t available.')).toBeVisible();

  await hers.tap('Unblock');
  await hers.answerDialog('Unblock');
  await expect(hers.text('Nobody is blocked')).toBeVisible();
  await expect(() => profileOf(jon, ada)).toPass();
});

test('taps show at once on every screen, survive fast repeats, and roll back', async ({
  server,
  openPhone,
}) => {
  const [nora, leo] = await Promise.all([server.signUp('Nora Frick'), server.signUp('Leo Sele')]);
  await follow(leo, nora);
  const phone = await openPhone({ runner: nora, path: `/runners/${nora.id}/followers` });
  const sent = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.page.route(/\/follows/, async (route) => {
    await released;
    await route.fulfill({ response: await route.fetch() });
    sent.push(route.request().method());
  });

  for (const label of ['Follow back', 'Following', 'Follow back']) await phone.tap(label);
  await phone.tap('Leo Sele');
  await expect(phone.button('Followers: 1')).toBeVisible();
  await expect(phone.button('Following')).toBeVisible();
  release();
  await expect.poll(() => sent).toEqual(['POST', 'DELETE', 'POST']);
  expect(await profileOf(nora, leo)).toMatchObject({ outgoing: 'following', followerCount: 1 });

  await phone.setOnline(false);
  await phone.tap('Following');
  await expect(phone.role('alert')).toContainText(
    'Couldn’t unfollow Leo Sele. Can’t reach Lamppost.',
  );
  await expect(phone.button('Following')).toBeVisible();
  await expect(phone.button('Followers: 1')).toBeVisible();
});

test('a shared link opens the profile after a restart, sign-in and onboarding, and at once when signed in', async ({
  server,
  openPhone,
}) => {
  const [nora, mia] = await Promise.all([server.signUp('Nora Frick'), server.signUp('Mia Kaiser')]);
  await server.query('update users set onboarded_at = null where id = $1', [mia.id]);
  const path = `/runner/?id=${nora.id}`;
  const phone = await openPhone({ path });
  await expect(phone.button('Send me a sign-in link')).toBeVisible();
  await phone.restart();
  await phone.type('E-mail', mia.email);
  await phone.tap('Send me a sign-in link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
  await phone.type('6-digit code', server.inbox.lastTo(mia.email).code);
  await phone.tap('Sign in');
  await expect(phone.role('textbox', 'Your name')).toBeVisible();
  await mia.call(accountsApi.finishOnboarding);
  await phone.page.evaluate(() => preview.services.api.refreshAccount());

  await phone.tap('More about this runner');
  await phone.answerDialog('Share profile');
  expect(await phone.page.evaluate(() => preview.lastShared.getState().text)).toBe(
    `Follow Nora Frick on Lamppost: ${server.url}${path}`,
  );
  await phone.tap('Back');
  await expect(phone.role('tab', 'Map')).toBeVisible();

  await phone.go(path);
  await expect(phone.role('heading', 'Nora Frick')).toBeVisible();
  await phone.page.goto(path.slice(0, -4));
  await expect(phone.text('This runner isn’t available.')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.role('tab', 'Map')).toBeVisible();
});

test('neither a double tap nor changed settings approve a runner who waits, until asked to', async ({
  server,
  openPhone,
}) => {
  const ada = await server.signUp('Ada Ritter', { followPolicy: 'approved' });
  const eva = await server.signUp('Eva Wolf');
  await tapFollow(eva, ada);
  const phone = await openPhone({ runner: ada, path: '/friends', withPanel: true });
  await expect(phone.button('Approve')).toHaveCount(1);
  await phone.page.getByRole('button', { name: 'Someone asks to follow' }).click();
  await expect(phone.button('Approve')).toHaveCount(2);
  await phone.button('Approve').first().dblclick({ delay: 50 });
  await expect(phone.role('tab', 'Friends, 1 new')).toBeVisible();

  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.type('Your name', 'Ada Ritter-Frick');
  await phone.tap('Back');
  await phone.answerDialog('Keep editing');
  await phone.tap('Save');
  await expect(phone.role('heading', 'Ada Ritter-Frick')).toBeVisible();

  await phone.tap('Settings');
  await phone.role('radio', /^Anyone Any runner/).click();
  await phone.answerDialog('Decide later');
  await expect
    .poll(() => profileOf(eva, ada))
    .toMatchObject({ approvesFollowers: false, outgoing: 'requested' });
  await phone.role('radio', /^Only people I approve/).click();
  await phone.role('radio', /^Anyone Any runner/).click();
  await phone.answerDialog('Approve it');
  await expect.poll(() => profileOf(eva, ada)).toMatchObject({ outgoing: 'following' });

  await phone.role('switch', /^Show me in search/).click();
  await phone.role('switch', 'Cheers').click();
  await expect
    .poll(() => eva.call(followingApi.search, { query: { name: 'ada' } }))
    .toMatchObject({ items: [] });
  await expect.poll(() => ada.call(notificationsApi.switches)).toEqual({ switchedOff: ['cheer'] });
});
