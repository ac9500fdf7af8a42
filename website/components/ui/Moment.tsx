import type { ReactNode } from 'react';

const DAY = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium' });
const DAY_AND_TIME = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });

export function Moment({ at, dayOnly = false }: { at: number; dayOnly?: boolean }): ReactNode {
  return (
    <time dateTime={new Date(at).toISOString()} className="whitespace-nowrap">
      {(dayOnly ? DAY : DAY_AND_TIME).format(at)}
    </time>
  );
}
