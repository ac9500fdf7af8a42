import { notFound } from '@lamppost/core';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { stations } from '../db/schema';
import type { Context } from '../platform/context';
import { announce } from './live';
import { lockSites, requireFreeSite } from './spacing';
import { weekKeyAt } from './weeks';

/** A hidden station keeps its boards. Restoring it is refused if another has taken its site. */
export async function setStationHidden(
  ctx: Context,
  tx: Transaction,
  stationId: string,
  hidden: boolean,
): Promise<void> {
  const status = hidden ? 'hidden' : 'active';
  const weekKey = weekKeyAt(sql.param(new Date(ctx.clock.now()))).mapWith(String);

  await lockSites(tx);
  const [station] = await tx
    .select({ lat: stations.lat, lon: stations.lon, status: stations.status, weekKey })
    .from(stations)
    .where(eq(stations.id, stationId));
  if (!station) throw notFound('station');
  if (station.status === status) return;
  if (!hidden) await requireFreeSite(tx, station);

  await tx.update(stations).set({ status }).where(eq(stations.id, stationId));
  tx.afterCommit(() =>
    announce(ctx, 'leaderboard:update', { stationId, weekKey: station.weekKey }),
  );
}
