import assert from 'node:assert/strict';
import { STEPS } from '@lamppost/server/deletion/erasure/steps';
import { deleteAccount } from '../../dev/testing/deletion';
import { closeGates, killAtCommit } from './deletion/killAtCommit';
import { assertErased, castRunner, openSite } from './deletion/site';

/** Enough rows for several batches. */
const BULK = `insert into deleted_runs select gen_random_uuid(), $1 from generate_series(1, 2500)`;

const killedAt = (stages, commit) => async (deployment) => {
  const site = await openSite(deployment);
  const cast = await castRunner(site);
  await site.query(BULK, [cast.runner.id]);
  await closeGates(site, stages);

  const request = deleteAccount(site, cast.runner, 'now');
  const answered = stages.includes('request') ? assert.rejects(request) : request;
  for (const stage of stages) await killAtCommit(site, stage, commit);
  await answered;
  await assertErased(site, cast);
};

export default {
  'erasure is killed just before it commits the request, the beginning, a batch and the end':
    killedAt(['request', 'beginning', 'runs.user_id', 'users'], 'lost'),
  'erasure is killed just after it commits the request, the beginning and the end': killedAt(
    ['request', 'beginning', 'users'],
    'landed',
  ),
  [`erasure is killed in each of its ${STEPS.length} steps`]: killedAt(
    STEPS.map(({ name }) => name),
    'landed',
  ),
};
