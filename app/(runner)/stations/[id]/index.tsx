import { hasErrorCode } from '@lamppost/core';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StartRunHere } from '@/components/stations/StartRunHere';
import { StationBoards } from '@/components/stations/StationBoards';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback, shownData } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { usePosition } from '@/src/location/usePosition';
import { useNearbyStations } from '@/src/stations/useNearbyStations';
import { useStation } from '@/src/stations/useStation';

export default function StationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStation(id);
  const detail = shownData(query);
  const position = usePosition();
  // The phone's own copy names the station and starts a run there without a connection.
  const kept = useNearbyStations(position).stations.find((station) => station.id === id);
  const station = hasErrorCode(query.error, 'notFound') ? undefined : (detail ?? kept);
  const report = (): void => router.navigate(`/report?type=station&id=${id}`);

  return (
    <Screen
      fixed={detail !== undefined}
      title={station?.name ?? 'Station'}
      actions={detail && <IconButton icon={Flag} label="Report station" onPress={report} />}
      footer={station && <StartRunHere station={station} position={position} />}
    >
      {detail ? <StationBoards station={detail} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
