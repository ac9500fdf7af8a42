import { HOUR_MS, SECOND_MS } from '@lamppost/core';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

/** "Jan 4 – 10, 2027", or "Dec 28 – Jan 3, 2027". */
export function formatWeek(weekKey: string): string {
  const monday = parseISO(weekKey);
  const sunday = addDays(monday, 6);
  return `${format(monday, 'MMM d')} – ${format(sunday, isSameMonth(monday, sunday) ? 'd, y' : 'MMM d, y')}`;
}

/**
 * When to fetch again, so that an open screen rolls over at Monday 00:00. A phone whose clock is
 * ahead keeps asking until the server's week has turned too.
 */
export function untilRollover(resetsAt: number, now: number): number {
  return resetsAt > now ? Math.min(resetsAt - now, HOUR_MS) : 5 * SECOND_MS;
}
