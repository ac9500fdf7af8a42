import {
  ApiError,
  DAY_MS,
  formatWait,
  FOUNDING_LIMIT,
  RENAME_RULE,
  SECOND_MS,
  type FoundingPreview,
  type LatLon,
  type NewStation,
  type StationDetail,
} from '@lamppost/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import { onlyRow, transaction, type Transaction } from '../db/database';
import { stations } from '../db/schema';
import { placeAt } from '../maps/place';
import type { Context } from '../platform/context';
import { holdRunner } from '../visibility';
import { readStation } from './detail';
import { announce } from './live';
import { lockSites, requireFreeSite, stationInTheWay } from './spacing';

export async function previewFounding(ctx: Context, position: LatLon): Promise<FoundingPreview> {
  const [place, other] = await Promise.all([
    placeAt(ctx, position),
    stationInTheWay(ctx.db, position),
  ]);
  return { neighborhood: place.neighborhood, inTheWay: other?.place ?? null };
}

/** Hidden stations count too, so that being moderated earns no new ones. */
async function requireAllowance(tx: Transaction, founderId: string, now: number): Promise<void> {
  const windowStart = now - FOUNDING_LIMIT.days * DAY_MS;
  const [nextToLapse] = await tx
    .select({ createdAt: stations.createdAt })
    .from(stations)
    .where(and(eq(stations.founderId, founderId), gt(stations.createdAt, windowStart)))
    .orderBy(desc(stations.createdAt))
    .offset(FOUNDING_LIMIT.stations - 1);
  if (!nextToLapse) return;
  const waitMs = nextToLapse.createdAt - windowStart;
  throw new ApiError(
    'rateLimited',
    `You can found ${FOUNDING_LIMIT.stations} stations in ${FOUNDING_LIMIT.days} days. Try again in ${formatWait(waitMs)}.`,
    { retryAfterS: Math.ceil(waitMs / SECOND_MS) },
  );
}

export async function foundStation(
  ctx: Context,
  founderId: string,
  { name, ...position }: NewStation,
): Promise<StationDetail> {
  const { neighborhood, timezone } = await placeAt(ctx, position);
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, founderId);
    await lockSites(tx);
    const createdAt = ctx.clock.now();
    await requireFreeSite(tx, position);
    await requireAllowance(tx, founderId, createdAt);
    const inserted = await tx
      .insert(stations)
      .values({ ...position, name, neighborhood, timezone, founderId, createdAt })
      .returning({ id: stations.id });
    return readStation(ctx, tx, founderId, onlyRow(inserted).id);
  });
}

export function renameStation(
  ctx: Context,
  viewerId: string,
  stationId: string,
  name: string,
): Promise<StationDetail> {
  return transaction(ctx.db, async (tx) => {
    await holdRunner(tx, viewerId);
    const station = await readStation(ctx, tx, viewerId, stationId);
    if (station.renameUntil === null) {
      throw new ApiError('forbidden', RENAME_RULE);
    }
    await tx.update(stations).set({ name }).where(eq(stations.id, stationId));
    const { weekKey } = station.thisWeek;
    tx.afterCommit(() => announce(ctx, 'leaderboard:update', { stationId, weekKey }));
    return { ...station, name };
  });
}
