import { DEMO_HOME, MODERATOR_EMAIL } from '../../dev/demo/people';
import { appointModerator, caseAbout, report } from '../../dev/testing/moderation';
import { commentOn } from '../../dev/testing/reactions';
import { boardSeenBy, foundStation } from '../../dev/testing/stations';
import { saveRun } from '../../dev/testing/tracks';
import { caseCard, expect, press, signInToConsole, test } from '../support/website';

test('a run is reported in the app, then hidden and restored in the console', async ({
  server,
  openPhone,
  site,
}) => {
  const [mia, eva] = await Promise.all([server.signUp('Mia Kaiser'), server.signUp('Eva Wolf')]);
  const moderator = await appointModerator(server);
  const station = await foundStation(eva, 'Städtle Corner', DEMO_HOME);
  const run = await saveRun(server, mia, { title: 'Personal best' });

  const phone = await openPhone({ runner: eva, path: `/runs/${run.id}` });
  await phone.tap('Run options');
  await phone.answerDialog('Report run');
  await phone.tap('Send report');
  await expect(phone.role('alert')).toHaveText('Choose a reason first.');
  await phone.role('radio', 'Something else').click();
  await phone.type('Your reason', 'On a\0 bike');
  await phone.tap('Send report');
  await expect(phone.role('alert')).toHaveText('Your reason has a character that cannot be saved.');
  await phone.type('Your reason', 'On a bike');
  await phone.tap('Back');
  await phone.answerDialog('Keep editing');
  await phone.setOnline(false);
  await phone.tap('Send report');
  await expect(phone.role('alert')).toContainText('Can’t reach Lamppost');
  await phone.setOnline(true);
  await phone.tap('Send report');
  await phone.tap('Done');
  await expect(phone.text('Personal best')).toBeVisible();

  await signInToConsole(site, server, eva.email);
  await expect(site.getByText('This address isn’t a moderator’s.')).toBeVisible();
  await signInToConsole(site, server, moderator.email);
  const card = caseCard(site, 'run');
  await expect(card).toContainText(/Personal best.*Mia Kaiser.*On a bike.*Eva Wolf/);

  await press(card, 'Hide');
  await press(site.getByRole('dialog'), 'Hide');
  await expect(site.getByText('All clear')).toBeVisible();
  expect((await boardSeenBy(eva, station)).items).toEqual([]);
  await phone.restart();
  await expect(phone.text('This run isn’t available.')).toBeVisible();

  await press(site, 'Hidden');
  await press(card, 'Restore');
  await expect(site.getByText('Nothing is hidden')).toBeVisible();
  await phone.go(`/stations/${station.id}`);
  await expect(phone.text('Mia Kaiser')).toBeVisible();

  await site.getByRole('link', { name: 'Action log' }).click();
  await expect(site.getByRole('row')).toContainText(['Moderator', 'Restored a run', 'Hid a run']);
  await press(site, 'Sign out');
  await expect(site.getByLabel('E-mail')).toBeVisible();
});

test('the console shows whatever runners type as they typed it', async ({ server, site }) => {
  const name = '<b>Zoë</b> 100%_ 🏃‍♀️';
  const reversing = 'רות \u202Eevil';
  const text = `<img src=x onerror="console.error('ran')"> '; -- \\%\nمرحبا 👋🏽`;
  const [author, reporter] = await Promise.all([server.signUp(name), server.signUp(reversing)]);
  const station = await foundStation(author, name, DEMO_HOME);
  const run = await saveRun(server, author, { title: name });
  const comment = await commentOn(author, run, text);
  const targets = { station, run, comment, runner: author };
  for (const [type, target] of Object.entries(targets)) await report(reporter, type, target, text);

  const moderator = await appointModerator(server);
  await signInToConsole(site, server, moderator.email);
  for (const type of Object.keys(targets)) {
    const card = caseCard(site, type);
    await expect(card.getByRole('heading', { level: 2 })).toContainText(name);
    await expect(card.getByRole('listitem').last()).toContainText(text + reversing);
  }

  // Were the name's direction mark to escape, the date would stand reversed before it.
  const byline = caseCard(site, 'run').getByRole('listitem');
  const [nameBox, dateBox] = await Promise.all([
    byline.getByText(reversing).boundingBox(),
    byline.locator('time').boundingBox(),
  ]);
  expect(nameBox.x + nameBox.width).toBeLessThan(dateBox.x);

  // The second half of a double click must not dismiss the case that has moved up meanwhile.
  await press(caseCard(site, 'comment'), 'Dismiss');
  await expect(caseCard(site, 'comment')).toHaveCount(0);
  await caseCard(site, 'runner').getByRole('button', { name: 'Dismiss' }).hover();
  await site.mouse.down({ clickCount: 2 });
  await site.mouse.up({ clickCount: 2 });

  await site.getByRole('link', { name: 'Action log' }).click();
  await expect(site.getByRole('cell').last()).toHaveText(text);
  expect((await caseAbout(moderator, author)).state).toBe('open');
});

test('the preview’s panel opens the console signed in', async ({ openPhone }) => {
  const { page } = await openPhone({ withPanel: true });
  const opened = page.context().waitForEvent('page');
  await press(page, 'Moderators’ console');
  await expect((await opened).getByText(MODERATOR_EMAIL)).toBeVisible();
});
