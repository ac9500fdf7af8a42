import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { accountsApi, deletionApi, followingApi, mediaApi } from '@lamppost/core';
import { deleteAccount, signInAgain } from '../../dev/testing/deletion';
import { assertErased, castRunner, fansView, openSite } from './deletion/site';

const run = promisify(execFile);

/** Copies the database and the data folder. Returns what puts them back, with the server down. */
async function backUp(site) {
  const { DATABASE_URL, DATA_DIR } = site.ctx.config;
  const folder = await mkdtemp(path.join(site.folder, 'backup-'));
  const [dump, files] = ['dump', 'data'].map((name) => path.join(folder, name));
  await run('pg_dump', ['--format=custom', '--file', dump, DATABASE_URL]);
  await cp(DATA_DIR, files, { recursive: true });

  return async () => {
    await site.kill();
    await site.query('drop schema public, pgboss, drizzle cascade; create schema public');
    await run('pg_restore', ['--exit-on-error', '--dbname', DATABASE_URL, dump]);
    await cp(files, DATA_DIR, { recursive: true });
  };
}

async function assertAway({ runner, fan }) {
  assert.equal((await fan.send(followingApi.profile, { params: runner })).statusCode, 404);
  assert.notEqual((await runner.send(accountsApi.me)).statusCode, 200);
}

export default {
  async 'a backup from before the request brings no erased runner back'(deployment) {
    const site = await openSite(deployment);
    const cast = await castRunner(site);
    const restore = await backUp(site);
    await deleteAccount(site, cast.runner, 'now');
    await assertErased(site, cast);

    await restore();
    await Promise.all([site.restart().then(() => assertAway(cast)), site.startAnother()]);
    await assertErased(site, cast);
  },

  async 'a backup from before the request keeps a waiting deletion to its date'(deployment) {
    const site = await openSite(deployment);
    const cast = await castRunner(site);
    const restore = await backUp(site);
    const { dueAt } = await deleteAccount(site, cast.runner, 'later');
    const whileAway = await fansView(cast);

    await restore();
    await site.restart();
    await assertAway(cast);
    assert.deepEqual(await fansView(cast), whileAway);
    const back = await signInAgain(site, cast.runner);
    assert.equal((await back.call(deletionApi.state)).dueAt, dueAt);
    await back.call(deletionApi.eraseNow);
    await assertErased(site, cast);
  },

  async 'a backup from before the cancellation erases nobody who stayed'(deployment) {
    const site = await openSite(deployment);
    const [stays, leaves] = [await castRunner(site), await castRunner(site)];
    const before = await fansView(stays);
    for (const { runner } of [stays, leaves]) await deleteAccount(site, runner, 'later');
    const restore = await backUp(site);
    await (await signInAgain(site, stays.runner)).call(deletionApi.keep);

    await restore();
    await site.query(`update deletions set due_at = due_at - interval '15 days'`);
    await site.restart();
    await assertErased(site, leaves);
    assert.deepEqual(await fansView(stays), before);
    const params = { id: stays.markers['avatar id'] };
    assert.equal((await stays.fan.send(mediaApi.avatar, { params })).statusCode, 200);
  },
};
