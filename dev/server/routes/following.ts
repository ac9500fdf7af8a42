import { followingApi, hasErrorCode, type FollowState } from '@lamppost/core';
import { findUserByEmail } from '@lamppost/server/accounts/account';
import { startSession } from '@lamppost/server/accounts/sessions';
import { DEMO_NAMES, demoEmail } from '../../demo/people';
import { createClient, signUp, type Client } from '../client';
import type { DevServer } from '../devServer';

async function couldFollow(client: Client, id: string): Promise<boolean> {
  try {
    return (await client.call(followingApi.profile, { params: { id } })).outgoing === 'none';
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return false;
    throw error;
  }
}

/** One of the demo's runners who does not follow this one yet, or else someone new. */
async function nextAdmirer(
  server: DevServer,
  runnerId: string,
): Promise<Client & { name: string }> {
  const { ctx } = server;
  for (const name of DEMO_NAMES.toReversed()) {
    const user = await findUserByEmail(ctx, ctx.db, demoEmail(name));
    if (!user?.present || user.id === runnerId) continue;
    const client = createClient(server, await startSession(ctx, ctx.db, user.id));
    if (await couldFollow(client, runnerId)) return { ...client, name };
  }
  return signUp(server, 'Kim Frommelt');
}

export function addFollowingRoutes(server: DevServer): void {
  server.app.post<{ Body: { runnerId: string } }>(
    '/dev/followers',
    async ({ body }): Promise<{ name: string; outgoing: FollowState }> => {
      const admirer = await nextAdmirer(server, body.runnerId);
      return { name: admirer.name, ...(await admirer.call(followingApi.follow, { body })) };
    },
  );
}
