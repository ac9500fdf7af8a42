import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import {
  accountsApi,
  contactsApi,
  deletionApi,
  feedApi,
  followingApi,
  HOUR_MS,
  mediaApi,
  notificationsApi,
  runsApi,
  urlOf,
} from '@lamppost/core';
import { checkBook } from '../../dev/testing/contacts';
import { deleteAccount, signInAgain } from '../../dev/testing/deletion';
import { follow, tapFollow } from '../../dev/testing/following';
import { cheerOn, commentOn } from '../../dev/testing/reactions';
import { saveRun, steadyTrack, uploadOf } from '../../dev/testing/tracks';
import { assertErased, assertNoErrors, castRunner, fansView, openSite } from './deletion/site';
import { until, via } from './support';

const erased = (site, { id }) =>
  until('the account is gone', async () => {
    return (await site.query('select from users where id = $1', [id])).length === 0;
  });

function writesAround(site, { runner, friend, fan, station, run, friendsRun, markers }) {
  const about = ({ id }) => ({ params: { id } });
  return [
    () => saveRun(site, runner, { from: station, title: markers['run title'] }),
    () => runner.call(mediaApi.upload, { query: { kind: 'avatar' }, body: markers.avatar }),
    () => runner.call(runsApi.setPrivacyZone, { body: { trimM: 300 } }),
    () => runner.call(accountsApi.update, { body: { displayName: runner.name } }),
    () => runner.call(notificationsApi.markRead, { body: { through: Date.now() } }),
    () => runner.call(feedApi.uncheer, about(friendsRun)).then(() => cheerOn(runner, friendsRun)),
    () => commentOn(runner, friendsRun, markers.comment),
    () => checkBook(runner, [fan.email]),
    () => fan.call(feedApi.uncheer, about(run)).then(() => cheerOn(fan, run)),
    () => commentOn(friend, run, markers['comment on their run']),
    () => friend.call(followingApi.unfollow, about(runner)).then(() => tapFollow(friend, runner)),
    () => fan.call(contactsApi.dismiss, about(runner)),
    () =>
      fan
        .call(followingApi.unmute, about(runner))
        .then(() => fan.call(followingApi.mute, about(runner))),
  ];
}

/** Repeats each write until `end` settles. Any of them may be refused, but none may fail. */
async function repeatUntil(end, writes) {
  let isOver = false;
  const repeat = async (write) => {
    while (!isOver) await write().catch((error) => assert(error.status < 500, error));
  };
  await Promise.all([end.finally(() => (isOver = true)), ...writes.map(repeat)]);
}

/** Sends all of a request but its last byte. Returns what sends that, and gives the status. */
function stallUpload(server, { token }, url, contentType, body) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const upload = request(server.url + url, { method: 'POST', headers });
  upload.write(body.subarray(0, -1));
  let isAnswered = false;
  const answer = once(upload, 'response').finally(() => (isAnswered = true));
  return async () => {
    assert(!isAnswered, 'The upload was never let in');
    upload.end(body.subarray(-1));
    return (await answer)[0].resume().statusCode;
  };
}

export default {
  async 'writes on another process race an erasure'(deployment) {
    const site = await openSite(deployment);
    const [cast, other] = await Promise.all([castRunner(site), site.startAnother()]);
    const leaving = deleteAccount(site, cast.runner, 'now').then(() => erased(site, cast.runner));
    await repeatUntil(leaving, writesAround(site, { ...cast, runner: via(other, cast.runner) }));
    await assertErased(site, cast);
    assertNoErrors(site);
  },

  async 'uploads begin before a deletion and end after the erasure'(deployment) {
    const site = await openSite(deployment);
    const [cast, other] = await Promise.all([castRunner(site), site.startAnother()]);
    const { runner, markers } = cast;
    const run = uploadOf(steadyTrack(Date.now() - 3 * HOUR_MS), { title: markers['run title'] });
    const avatarUrl = urlOf(mediaApi.upload, { query: { kind: 'avatar' } });
    const stalled = [
      stallUpload(
        other,
        runner,
        runsApi.save.path,
        'application/json',
        Buffer.from(JSON.stringify(run)),
      ),
      stallUpload(other, runner, avatarUrl, 'application/octet-stream', markers.avatar),
    ];

    await deleteAccount(site, runner, 'now');
    await erased(site, runner);
    const statuses = await Promise.all(stalled.map((finish) => finish()));
    await assertErased(site, cast);
    assert.deepEqual(statuses, [410, 410]);
  },

  async 'two friends are deleted at once, on two processes'(deployment) {
    const site = await openSite(deployment);
    const [one, two, other] = await Promise.all([
      castRunner(site),
      castRunner(site),
      site.startAnother(),
    ]);
    for (const [{ runner }, theirs] of [
      [one, two],
      [two, one],
    ]) {
      await saveRun(site, runner, { from: theirs.station });
      for (const followee of [theirs.runner, theirs.friend]) await follow(runner, followee);
      for (const run of [theirs.run, theirs.friendsRun]) {
        await cheerOn(runner, run);
        await commentOn(runner, run, runner.name);
      }
    }

    await Promise.all([
      deleteAccount(site, one.runner, 'now'),
      deleteAccount(site, via(other, two.runner), 'now'),
    ]);
    for (const cast of [one, two]) await assertErased(site, cast);
    assertNoErrors(site);
  },

  async '“Keep my account” races “Erase now”, and one of them wins whole'(deployment) {
    const site = await openSite(deployment);
    const [cast, other] = await Promise.all([castRunner(site), site.startAnother()]);
    const before = await fansView(cast);
    await deleteAccount(site, cast.runner, 'later');
    const back = await signInAgain(site, cast.runner);

    const [kept, erasing] = await Promise.all([
      back.send(deletionApi.keep),
      via(other, back).send(deletionApi.eraseNow),
    ]);
    assert.notEqual(kept.statusCode === 200, erasing.statusCode === 204);
    if (kept.statusCode === 200) assert.deepEqual(await fansView(cast), before);
    else await assertErased(site, cast);
    assertNoErrors(site);
  },
};
