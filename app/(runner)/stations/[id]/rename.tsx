import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RenameForm } from '@/components/stations/RenameForm';
import { QueryFallback, shownData } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useStation } from '@/src/stations/useStation';

export default function RenameStationScreen(): ReactNode {
  const query = useStation(useLocalSearchParams<{ id: string }>().id);
  const station = shownData(query);
  if (station) return <RenameForm station={station} />;
  return (
    <Screen title="Rename station">
      <QueryFallback query={query} />
    </Screen>
  );
}
