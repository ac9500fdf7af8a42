import { DAY_MS } from '@lamppost/core';
import { withLedger } from '@lamppost/server/deletion/ledger/ledger';
import { scheduleDeletion } from '@lamppost/server/deletion/schedule';
import { signUp } from '../server/client';
import type { DevServer } from '../server/devServer';
import { follow } from '../testing/following';
import { cheerOn, commentOn } from '../testing/reactions';
import { saveRun } from '../testing/tracks';
import type { Cast } from './cast';

/** One more runner, who is leaving: the console lists them, and skipping 14 days erases them. */
export async function seedDeletion(
  server: DevServer,
  cast: Pick<Cast, 'Felix Oehri'>,
): Promise<void> {
  const { ctx, clock } = server;
  const leaver = await signUp(server, 'Urs Marxer', { email: 'urs@example.com' });
  const friend = cast['Felix Oehri'];
  await follow(friend, leaver);
  await follow(leaver, friend);
  for (const daysAgo of [9, 5, 2]) {
    const run = await saveRun(server, leaver, {
      distanceM: 4000,
      laps: 2,
      endedAt: clock.now() - daysAgo * DAY_MS,
    });
    await cheerOn(friend, run);
    if (daysAgo === 2) await commentOn(friend, run, 'We’ll miss you at the station!');
  }
  // Not through the route, whose code would lie in the panel's inbox as if it were the visitor's.
  await withLedger(ctx, (tx) => scheduleDeletion(ctx, tx, leaver.id, 'later'));
}
