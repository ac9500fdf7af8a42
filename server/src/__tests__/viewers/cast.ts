import { deletionApi, followingApi } from '@lamppost/core';
import { checkBook } from '@lamppost/dev/testing/contacts';
import { deleteAccount, signInAgain } from '@lamppost/dev/testing/deletion';
import { follow, tapFollow } from '@lamppost/dev/testing/following';
import { appointModerator, caseAbout, decideOn, report } from '@lamppost/dev/testing/moderation';
import { cheerOn, commentOn } from '@lamppost/dev/testing/reactions';
import { setScene } from '@lamppost/dev/testing/scene';
import { freshSite } from '@lamppost/dev/testing/stations';
import { saveRun } from '@lamppost/dev/testing/tracks';

/** The scene, and a viewer of each kind. Each has every tie to the subject that their kind allows. */
export async function castViewers(server) {
  const scene = await setScene(server);
  const { subject, friend, things } = scene;

  async function acquaintance(name) {
    const viewer = await server.signUp(name);
    await follow(viewer, friend);
    await checkBook(viewer, [subject.email]);
    return viewer;
  }

  async function closeFriend(name) {
    const viewer = await acquaintance(name);
    await follow(viewer, subject);
    await follow(subject, viewer);
    const run = await saveRun(server, viewer, { from: freshSite() });
    await cheerOn(subject, run);
    await commentOn(subject, run, things.comment.text);
    return viewer;
  }

  const viewers = {
    self: subject,
    follower: await closeFriend('Follower'),
    requester: await acquaintance('Requester'),
    stranger: await acquaintance('Stranger'),
    blocked: await closeFriend('Blocked'),
    blocker: await closeFriend('Blocker'),
    signedOut: server.signedOut,
    suspended: await closeFriend('Barred'),
    leaving: await closeFriend('Leaving'),
    moderator: await appointModerator(server),
  };
  const { requester, blocked, blocker, suspended, leaving, moderator } = viewers;

  await tapFollow(requester, subject);
  for (const muter of [requester, blocked])
    await muter.call(followingApi.mute, { params: subject });
  await subject.call(followingApi.block, { params: blocked });
  await blocker.call(followingApi.block, { params: subject });
  await report(friend, 'runner', suspended);
  await decideOn(moderator, suspended, 'hide');
  await deleteAccount(server, leaving, 'later');
  viewers.leaving = await signInAgain(server, leaving);

  for (const thing of [things.subject, things.followersRun, things.comment]) {
    await report(friend, thing.type, thing);
  }
  things.case = await caseAbout(moderator, things.comment);
  [things.deletion] = (await moderator.call(deletionApi.queue, { query: {} })).items;
  await server.jobsDone();
  return { scene, viewers };
}
