import { MINUTE_MS, systemClock } from '@lamppost/core';
import { until } from '../support';

/** Two production processes on the deployment's database. Runners sign up on the first. */
export async function startPair(deployment, env = {}) {
  const [one, two] = await Promise.all([deployment.start(env), deployment.start(env)]);
  const unfinishedJobs = `select from pgboss.job where state <> 'completed'`;
  return {
    ...deployment,
    one,
    two,
    app: one.app,
    clock: systemClock,
    signUp: (name, profile) => deployment.signUp(one, name, profile),
    jobsDone: () =>
      until(
        'every job is done',
        async () => (await deployment.query(unfinishedJobs)).length === 0,
        MINUTE_MS,
      ),
  };
}
