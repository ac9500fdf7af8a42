import { accountsApi, DAY_MS, deletionApi } from '@lamppost/core';
import { strFromU8, unzipSync } from 'fflate';
import { DEMO_HOME } from '../../dev/demo/people';
import { STRAP } from '../../dev/sensors/strap';
import { onboard } from '../../dev/server/client';
import { appleProof, deleteAccount, signInAgain } from '../../dev/testing/deletion';
import { decideOn } from '../../dev/testing/moderation';
import { quartered } from '../../dev/testing/pictures';
import { cheerOn } from '../../dev/testing/reactions';
import { boardSeenBy, foundStation } from '../../dev/testing/stations';
import { findTraces } from '../../dev/testing/traces';
import { saveRun } from '../../dev/testing/tracks';
import { pick, shareWith } from '../support/cards';
import { connectContacts, signUpContact } from '../support/contacts';
import { queueRun, signInAs, suspend, tracesOn, typeDeletionCode } from '../support/leaving';
import { pairStrap } from '../support/sensors';
import { expect, test } from '../support/test';

const dayOf = (at) =>
  new Date(at).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    timeZone: 'Europe/Vaduz',
  });

async function saveZip(phone) {
  await phone.tap(/^Save my data/);
  await expect(phone.button(/^Save it again/)).toBeVisible();
  const bytes = await phone.page.evaluate(async () => {
    const shared = await fetch(preview.lastShared.getState().uri);
    return [...new Uint8Array(await shared.arrayBuffer())];
  });
  const files = unzipSync(Uint8Array.from(bytes));
  return JSON.parse(strFromU8(files['runs.json'])).map(({ title }) => title);
}

test('deletion: the app’s flow leaves no trace on the phone, nor in 14 days on the server', async ({
  server,
  openPhone,
}) => {
  const nora = await server.signUp('Nora Quillfeather');
  const contact = await signUpContact(server, 'Mia Kaiser');
  const station = await foundStation(contact, 'Marker Corner', DEMO_HOME);
  const run = await saveRun(server, nora, { title: 'Uploaded marker' });
  const own = { id: nora.id, name: nora.name, email: nora.email, run: run.title };

  const phone = await openPhone({ runner: nora, position: DEMO_HOME });
  await expect(phone.text(/Marker Corner/)).toBeVisible();
  await phone.openTab('Feed');
  await expect(phone.text(run.title)).toBeVisible();
  await phone.openTab('Friends');
  await connectContacts(phone);
  await expect(phone.text(contact.name).first()).toBeVisible();
  await phone.page.route('**/media?*', (route) => route.abort());
  await phone.go(`/runs/${run.id}`);
  await phone.tap('Run card');
  await pick(phone, 'Library', await quartered(400, 300));
  const card = await shareWith(phone, 'Share');
  await phone.go('/settings/data');
  await phone.tap('Download my data');
  await saveZip(phone);
  await phone.go('/settings/heart-rate');
  await phone.tap('Search for sensors');
  await pairStrap(phone);
  await queueRun(phone, 'Queued marker');
  const openRunId = await phone.page.evaluate(async () => {
    await preview.services.recorder.start();
    return preview.services.recorder.state.getState().run.id;
  });
  const markers = {
    ...own,
    token: nora.token,
    'contact match': contact.id,
    'cached station': station.name,
    'queued run': 'Queued marker',
    'open run, which only the journal holds': openRunId,
    'paired sensor': STRAP.name,
    'run card': card.file,
    'queued run card': 'cardOutbox',
    'downloaded export': 'Uploaded-marker',
    'map tile': '/dark/',
  };
  await expect.poll(() => tracesOn(phone, markers)).toEqual(Object.keys(markers).sort());

  await phone.go('/settings');
  await phone.tap('Delete account');
  await expect(phone.role('group', 'Runs: 1')).toBeVisible();
  await phone.tap('Delete my account');
  await expect(phone.role('dialog')).toContainText(/haven’t saved.*1 run that only this phone has/);
  await phone.answerDialog('Go on anyway');
  await phone.type('6-digit code', '12');
  await phone.tap('Delete my account');
  await expect(phone.role('alert')).toHaveText('Enter the 6-digit code.');
  await typeDeletionCode(phone, server, nora);
  await phone.tap('Delete my account');

  await expect(phone.text('This phone is cleared')).toBeVisible();
  expect(await tracesOn(phone, markers)).toEqual([]);
  const { dueAt } = await (await signInAgain(server, nora)).call(deletionApi.state);
  await expect(phone.text(`will be erased on ${dayOf(dueAt)}`)).toBeVisible();
  expect((await boardSeenBy(contact, station)).items).toEqual([]);
  await phone.tap('Done');
  await expect(phone.button('Send me a sign-in link')).toBeVisible();

  await phone.page.evaluate(() => preview.skipDays(14));
  await expect.poll(() => findTraces(server, own)).toEqual({ stored: [], logged: [] });
  expect(await tracesOn(phone, markers)).toEqual([]);
});

test('deletion: a second phone is signed out, and wipes itself only after the erasure', async ({
  server,
  openPhone,
}) => {
  const nora = await server.signUp('Nora Frick');
  const phone = await openPhone({ runner: nora, path: '/settings' });
  await queueRun(phone, 'Queued marker');
  const markers = { id: nora.id, run: 'Queued marker', token: nora.token };

  await deleteAccount(server, await signInAgain(server, nora), 'later');
  await expect(phone.button('Send me a sign-in link')).toBeVisible();
  await phone.page.evaluate(() => preview.skipDays(13).then(preview.services.departures.catchUp));
  expect(await tracesOn(phone, markers)).toEqual(['id', 'run', 'token']);

  await server.skip(2 * DAY_MS);
  await phone.restart();
  await expect.poll(() => tracesOn(phone, markers)).toEqual([]);
});

test('deletion: signing in cancels nothing, and “Keep my account” does', async ({
  server,
  openPhone,
}) => {
  const [nora, mia] = [
    await server.signUp('Nora Frick'),
    await signUpContact(server, 'Mia Kaiser'),
  ];
  const station = await foundStation(mia, 'Städtle Corner', DEMO_HOME);
  await saveRun(server, nora);
  const board = await boardSeenBy(mia, station);
  const { dueAt } = await deleteAccount(server, nora, 'later');

  const phone = await openPhone();
  await signInAs(phone, nora);
  await phone.go('/feed');
  await expect(
    phone.role('heading', `Your account will be erased on ${dayOf(dueAt)}`),
  ).toBeVisible();
  await expect(phone.role('button')).toHaveText([
    'Download my data',
    'Keep my account',
    'Erase now',
    'Sign out',
  ]);
  expect((await boardSeenBy(mia, station)).items).toEqual([]);

  await phone.tap('Keep my account');
  await expect(phone.button(/^Pair a heart rate sensor/)).toBeVisible();
  expect((await boardSeenBy(mia, station)).items).toEqual(board.items);
  await connectContacts(phone, 'granted', /^Reconnect contacts/);
  await expect(phone.text(/Saved as Mia/)).toBeVisible();
});

test('deletion: “Erase now” takes a fresh sign-in, or else a code', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  for (const isFresh of [true, false]) {
    const runner = await server.signUp('Nora Frick');
    await deleteAccount(server, runner, 'later');
    await signInAs(phone, runner);
    if (!isFresh) await phone.page.evaluate(() => preview.skipDays(1));
    await phone.tap('Erase now');
    await phone.answerDialog('Erase now');
    if (!isFresh) {
      await typeDeletionCode(phone, server, runner);
      await phone.tap('Erase my account now');
    }
    await expect(phone.text('This phone is cleared')).toBeVisible();
    await expect.poll(async () => (await runner.send(accountsApi.me)).statusCode).toBe(410);
  }
});

test('deletion: Apple confirms it, and the same Apple ID then starts afresh', async ({
  server,
  openPhone,
}) => {
  const body = await appleProof(server, {
    subject: '001234.preview',
    email: 'robin@privaterelay.appleid.com',
  });
  const signIn = await server.signedOut.call(accountsApi.signInWithApple, { body });
  const robin = await onboard(server, signIn, 'Robin Before', {});
  const phone = await openPhone({ runner: robin, path: '/delete-account' });
  const switchAppleId = (subject) =>
    phone.page.evaluate((id) => preview.appleAccount.setState({ subject: id }), subject);

  await phone.role('radio', /^Now/).click();
  await phone.tap('Delete my account');
  await switchAppleId('someone.else');
  await phone.tap('Sign in with Apple');
  await expect(phone.role('alert')).toHaveCount(2);
  await switchAppleId('001234.preview');
  await phone.tap('Sign in with Apple');
  await expect(phone.text('Your account is being erased')).toBeVisible();
  await expect.poll(async () => (await robin.send(accountsApi.me)).statusCode).toBe(410);

  await phone.tap('Done');
  await phone.tap('Sign in with Apple');
  await expect(phone.role('textbox', 'Your name')).toHaveValue('');
});

test('deletion: it offers to upload a waiting run and to save the export first', async ({
  server,
  openPhone,
}) => {
  const nora = await server.signUp('Nora Frick');
  const run = await saveRun(server, nora, { title: 'Yesterday' });
  await cheerOn(await server.signUp('Mia Kaiser'), run);
  const phone = await openPhone({ runner: nora, path: '/delete-account' });
  await queueRun(phone, 'Today');
  await phone.tap('Upload now');
  await expect(phone.role('alert')).toContainText('Can’t reach Lamppost');
  await phone.page.unrouteAll();
  await phone.page.evaluate(() => preview.services.uploads.flush());
  await expect(phone.role('group', 'Runs: 2')).toBeVisible();
  await expect(phone.text('Also the 1 cheer you were given.')).toBeVisible();

  await phone.tap('Download my data first');
  await expect(phone.button(/^Save my data/)).toBeVisible();
  await phone.tap('Delete my account');
  await expect(phone.role('dialog')).toContainText('haven’t saved the copy of your data');
  await phone.answerDialog('Finish first');
  expect(await saveZip(phone)).toEqual(['Yesterday', 'Today']);
  await phone.tap('Delete my account');
  await expect(phone.text('Confirm it’s you')).toBeVisible();
});

test('deletion: an account that has no name yet can be deleted too', async ({
  server,
  openPhone,
}) => {
  const newcomer = { email: 'newcomer@example.com' };
  const phone = await openPhone();
  await signInAs(phone, newcomer);
  await phone.tap('Delete this account');
  await phone.role('radio', /^Now/).click();
  await phone.tap('Delete my account');
  await typeDeletionCode(phone, server, newcomer);
  await phone.tap('Erase my account now');
  await expect(phone.text('This phone is cleared')).toBeVisible();
  await expect.poll(() => server.query('select from users')).toEqual([]);
});

test('a suspended runner sees whom to write to, and can still export and delete', async ({
  server,
  openPhone,
}) => {
  const sam = await server.signUp('Sam Lee');
  await saveRun(server, sam, { title: 'Still mine' });
  const phone = await openPhone({ runner: sam, path: '/settings' });
  await phone.tap(/^Download my data/);
  await expect(phone.text('Every run as GPX')).toBeVisible();

  const moderator = await suspend(server, sam);
  await expect(phone.text(server.ctx.config.OPERATOR_EMAIL)).toBeVisible();
  await phone.tap('Download my data');
  expect(await saveZip(phone)).toEqual(['Still mine']);
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await typeDeletionCode(phone, server, sam);
  await phone.tap('Delete my account');
  await expect(phone.text('This phone is cleared')).toBeVisible();

  await signInAs(phone, sam);
  await phone.tap('Keep my account');
  await expect(phone.text('Your account is suspended')).toBeVisible();
  await decideOn(moderator, sam, 'restore');
  await phone.page.evaluate(() => preview.skipTime(0));
  await expect(phone.text('Welcome back')).toBeVisible();
});
