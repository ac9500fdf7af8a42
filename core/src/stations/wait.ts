import { countOf } from '../format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** "2 days", "30 hours" or "1 minute". */
export function formatWait(waitMs: number): string {
  if (waitMs >= 2 * DAY_MS) return countOf(Math.round(waitMs / DAY_MS), 'day');
  if (waitMs >= 1.5 * HOUR_MS) return countOf(Math.round(waitMs / HOUR_MS), 'hour');
  return countOf(Math.max(1, Math.ceil(waitMs / MINUTE_MS)), 'minute');
}
