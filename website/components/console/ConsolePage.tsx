import type { ReactNode } from 'react';

interface ConsolePageProps {
  title: string;
  summary: string;
  /** Filters, beside the title. */
  controls?: ReactNode;
  children: ReactNode;
}

export function ConsolePage({ title, summary, controls, children }: ConsolePageProps): ReactNode {
  return (
    <div className="grid grid-cols-1 gap-5">
      <div className="flex flex-wrap items-center justify-between gap-4">
        <div className="grid gap-1">
          <h1 className="heading text-3xl">{title}</h1>
          <p className="min-h-6 text-muted">{summary}</p>
        </div>
        {controls}
      </div>
      {children}
    </div>
  );
}
