import type { Page, StationWeek } from '@lamppost/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { stationWeeks } from '../db/schema';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { readStation } from './detail';

const PAGE_SIZE = 26;
const cursorSchema = z.tuple([z.string().regex(/^\d{4}-W\d\d$/)]);

export async function listPastWeeks(
  ctx: Context,
  viewerId: string,
  stationId: string,
  cursor: string | undefined,
): Promise<Page<StationWeek>> {
  const { thisWeek } = await readStation(ctx, ctx.db, viewerId, stationId);
  const [before] = cursor === undefined ? [thisWeek.weekKey] : readCursor(cursorSchema, cursor);
  const weeks = await ctx.db
    .select()
    .from(stationWeeks)
    .where(and(eq(stationWeeks.stationId, stationId), lt(stationWeeks.weekKey, before)))
    .orderBy(desc(stationWeeks.weekKey))
    .limit(PAGE_SIZE + 1);
  return toPage(weeks, PAGE_SIZE, (last) => [last.weekKey]);
}
