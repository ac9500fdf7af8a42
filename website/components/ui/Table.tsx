import type { ReactNode } from 'react';

interface TableProps {
  /** Read out by screen readers. */
  label: string;
  columns: string[];
  /** The rows. */
  children: ReactNode;
}

export function Table({ label, columns, children }: TableProps): ReactNode {
  return (
    <div role="region" aria-label={label} tabIndex={0} className="card overflow-x-auto">
      <table className="w-full text-left text-sm [&_td]:px-5 [&_td]:py-3.5 [&_td]:align-top">
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column} className="caps px-5 py-3.5 whitespace-nowrap">
                {column}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="*:border-t">{children}</tbody>
      </table>
    </div>
  );
}
