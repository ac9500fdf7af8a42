import { useState, type ReactNode } from 'react';
import { RunSummary, type RunDecision } from '@/components/recording/RunSummary';
import { useRunScreen } from '@/src/runs/useRunScreen';

const EXITS = { discard: 'map', save: 'feed', saveForCard: 'card' } as const;

export default function RunSummaryScreen(): ReactNode {
  const [decision, setDecision] = useState<RunDecision>('discard');
  const run = useRunScreen('/run-summary', EXITS[decision]);
  return run && <RunSummary key={run.id} run={run} onDecide={setDecision} />;
}
