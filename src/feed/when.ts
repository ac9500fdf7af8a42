import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday", "Monday", "March 3" or "March 3, 2025", by the phone's calendar. */
export function describeDay(at: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return format(at, 'EEEE');
  return format(at, isSameYear(at, now) ? 'MMMM d' : 'MMMM d, y');
}

export function describeMoment(at: number, now: number): string {
  return `${describeDay(at, now)} at ${format(at, 'p')}`;
}

export function describeAge(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE_MS) return 'Just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  return age < DAY_MS ? `${Math.floor(age / HOUR_MS)} h ago` : describeDay(at, now);
}
