import type { Remark } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Moment } from '../ui/Moment';
import { Typed } from '../ui/Typed';

export function Remarks({
  remarks,
  reportedId,
}: {
  remarks: Remark[];
  reportedId?: string;
}): ReactNode {
  return (
    <ol className="grid gap-2">
      {remarks.map(({ id, author, text, createdAt }) => (
        <li
          key={id}
          aria-current={id === reportedId}
          className="rounded-control border border-background bg-background px-4 py-2.5 aria-[current=true]:border-lamp aria-[current=true]:bg-glow"
        >
          <p className="text-sm text-muted">
            <b className="font-bold text-text">
              <Typed>{author.displayName}</Typed>
            </b>{' '}
            · <Moment at={createdAt} />
            {id === reportedId && ' · reported'}
          </p>
          <Typed>{text}</Typed>
        </li>
      ))}
    </ol>
  );
}
