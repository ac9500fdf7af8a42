import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RunEditor } from '@/components/feed/RunEditor';
import { QueryFallback, shownData } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useRun } from '@/src/feed/useRun';

export default function EditRunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRun(id);
  const run = shownData(query);
  if (run) return run.own ? <RunEditor run={run} /> : <Redirect href={`/runs/${id}`} />;
  return (
    <Screen title="Edit run">
      <QueryFallback query={query} />
    </Screen>
  );
}
