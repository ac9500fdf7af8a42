import { format } from 'date-fns/format';

/** "January 21", by the phone's calendar, and never split across lines. */
export const calendarDay = (at: number): string => format(at, 'MMMM\u00A0d');

export const dayAndTime = (at: number): string => `${calendarDay(at)} at ${format(at, 'p')}`;
