import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CardEditor } from '@/components/cards/CardEditor';
import { QueryFallback } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useCardRun } from '@/src/cards/useCardRun';

export default function RunCardScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCardRun(id);
  if (query.data?.id === id) return <CardEditor key={id} run={query.data} />;
  return (
    <Screen title="Run card">
      <QueryFallback query={query} />
    </Screen>
  );
}
