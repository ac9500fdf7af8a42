import type { ReactNode } from 'react';
import { StartPanel } from '@/components/stations/StartPanel';
import { StationsMap } from '@/components/stations/StationsMap';
import { usePosition } from '@/src/location/usePosition';
import { useOfflineMap } from '@/src/maps/useOfflineMap';
import { useLiveStations } from '@/src/stations/useLiveStations';
import { useNearbyStations } from '@/src/stations/useNearbyStations';

export default function MapScreen(): ReactNode {
  const position = usePosition();
  const nearby = useNearbyStations(position);
  useOfflineMap(position);
  useLiveStations(
    nearby.stations.map((station) => station.id),
    nearby.refetch,
  );

  return (
    <StationsMap nearby={nearby} position={position}>
      <StartPanel nearby={nearby} position={position} />
    </StationsMap>
  );
}
