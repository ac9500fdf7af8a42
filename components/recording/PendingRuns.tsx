import type { ReactNode } from 'react';

export function PendingRuns(): ReactNode {
  return null;
}
