import { format } from 'date-fns/format';

/** "January 21", by the phone's calendar. */
export const calendarDay = (at: number): string => format(at, 'MMMM d');

export const dayAndTime = (at: number): string => format(at, "MMMM d 'at' p");
