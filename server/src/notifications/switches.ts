import type { SwitchableKind } from '@lamppost/core';
import { eq, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { inboxes } from '../db/schema';
import type { Context } from '../platform/context';

interface Switches {
  switchedOff: SwitchableKind[];
}

const columns = { switchedOff: inboxes.switchedOff };

export async function readSwitches(ctx: Context, userId: string): Promise<Switches> {
  const [row] = await ctx.db.select(columns).from(inboxes).where(eq(inboxes.userId, userId));
  return row ?? { switchedOff: [] };
}

export async function setSwitch(
  ctx: Context,
  userId: string,
  kind: SwitchableKind,
  on: boolean,
): Promise<Switches> {
  const rows = await ctx.db
    .insert(inboxes)
    .values({ userId, switchedOff: on ? [] : [kind] })
    .onConflictDoUpdate({
      target: inboxes.userId,
      set: {
        switchedOff: sql`array_remove(inboxes.switched_off, ${kind}) || excluded.switched_off`,
      },
    })
    .returning(columns);
  return onlyRow(rows);
}
