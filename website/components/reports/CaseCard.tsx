import { countOf, type ModerationCase } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Moment } from '../ui/Moment';
import { Typed } from '../ui/Typed';
import { Decisions } from './Decisions';
import { TargetContext } from './TargetContext';

const REPORTS_UNFOLDED = 4;

function Reports({
  reports,
  isOpen,
}: Pick<ModerationCase, 'reports'> & { isOpen: boolean }): ReactNode {
  return (
    <ul className="grid gap-3">
      {reports.map(({ id, reason, reporter, status, createdAt }) => (
        <li key={id}>
          <p className="font-bold">
            <Typed>{reason}</Typed>
          </p>
          <p className="text-sm text-muted">
            <Typed>{reporter?.displayName ?? 'A former runner'}</Typed> · <Moment at={createdAt} />
            {isOpen && status !== 'open' && ' · decided earlier'}
          </p>
        </li>
      ))}
    </ul>
  );
}

export function CaseCard({ item }: { item: ModerationCase }): ReactNode {
  const isOpen = item.state === 'open';
  const folded = item.reports.slice(REPORTS_UNFOLDED);
  return (
    <article
      aria-label={`Reported ${item.target.type}`}
      className="card grid grid-cols-1 md:grid-cols-[minmax(0,1fr)_22rem]"
    >
      <TargetContext target={item.target} />
      <section className="flex flex-col gap-3 p-5 max-md:border-t md:border-l">
        <h3 className="caps">{countOf(item.reportCount, 'report')}</h3>
        <Reports reports={item.reports.slice(0, REPORTS_UNFOLDED)} isOpen={isOpen} />
        {folded.length > 0 && (
          <details>
            <summary className="cursor-pointer py-3 text-sm font-bold text-accent">
              {countOf(folded.length, 'earlier report')}
            </summary>
            <Reports reports={folded} isOpen={isOpen} />
          </details>
        )}
        <Decisions item={item} />
      </section>
    </article>
  );
}
