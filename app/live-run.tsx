import type { ReactNode } from 'react';
import { LiveRun } from '@/components/recording/LiveRun';
import { useRunScreen } from '@/src/runs/useRunScreen';

export default function LiveRunScreen(): ReactNode {
  const run = useRunScreen('/live-run');
  return run && <LiveRun run={run} />;
}
