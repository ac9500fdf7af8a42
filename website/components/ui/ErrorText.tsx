import { messageOf } from '@lamppost/core';
import type { ReactNode } from 'react';

export function ErrorText({ id, error }: { id?: string; error?: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <p id={id} role="alert" className="text-sm font-bold text-danger">
      {messageOf(error)}
    </p>
  );
}
