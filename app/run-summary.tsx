import { useState, type ReactNode } from 'react';
import { RunSummary } from '@/components/recording/RunSummary';
import { useRunScreen } from '@/src/runs/useRunScreen';

export default function RunSummaryScreen(): ReactNode {
  const [isKept, setKept] = useState(false);
  const run = useRunScreen('/run-summary', isKept ? '/feed' : '/');
  return run && <RunSummary key={run.id} run={run} onDecide={setKept} />;
}
