import type { ReactNode } from 'react';

export function Stats({ children }: { children: ReactNode }): ReactNode {
  return <dl className="flex flex-wrap gap-x-8 gap-y-3">{children}</dl>;
}

export function Stat({
  label,
  value,
  unit,
}: {
  label: string;
  value: string;
  unit?: string;
}): ReactNode {
  return (
    <div>
      <dt className="caps">{label}</dt>
      <dd className="text-2xl font-black tracking-tight tabular-nums">
        {value}
        {unit && <span className="text-sm font-bold tracking-normal text-muted"> {unit}</span>}
      </dd>
    </div>
  );
}
