import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PastBoard } from '@/components/stations/PastBoard';
import { shownData } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useStation } from '@/src/stations/useStation';

export default function PastWeekScreen(): ReactNode {
  const { id, week } = useLocalSearchParams<{ id: string; week: string }>();
  const station = shownData(useStation(id));
  return (
    <Screen fixed title={station?.name ?? 'Station'}>
      <PastBoard stationId={id} weekKey={week} />
    </Screen>
  );
}
