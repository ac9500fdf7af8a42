import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import { PendingRunCard } from './PendingRunCard';

export function PendingRuns(): ReactNode {
  const newestFirst = [...usePendingRuns()].reverse();
  if (newestFirst.length === 0) return null;
  return (
    <Column gap="md">
      {newestFirst.map((run) => (
        <PendingRunCard key={run.id} run={run} />
      ))}
    </Column>
  );
}
