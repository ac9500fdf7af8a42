import { nearestWithin, STATION_SPACING_M } from '@lamppost/core';
import { router } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { Position } from '@/src/location/usePosition';
import { checkInOutlook } from '@/src/stations/checkInOutlook';
import type { NearbyStations } from '@/src/stations/useNearbyStations';

export interface CheckInBannerProps {
  nearby: NearbyStations;
  position: Position | null;
}

export function CheckInBanner({ nearby, position }: CheckInBannerProps): ReactNode {
  if (!position)
    return <ListRow icon={Locate} title="Finding you…" detail="GPS is quickest under open sky" />;

  const station = nearestWithin(nearby.stations, position, STATION_SPACING_M)?.place;
  if (station) {
    const { checksIn, ...words } = checkInOutlook(station, position);
    return (
      <ListRow
        icon={checksIn ? MapPin : Navigation}
        {...words}
        onPress={() => router.navigate(`/stations/${station.id}`)}
      />
    );
  }
  if (nearby.coversRunner) {
    return (
      <ListRow
        icon={MapPinPlus}
        title="No station nearby – found one"
        detail="Put this spot on the map"
        onPress={() => router.navigate('/stations/found')}
      />
    );
  }
  return nearby.error ? (
    <ListRow
      icon={MapPinOff}
      title="No stations saved for here"
      detail="If one is in range, your run checks in when it uploads"
    />
  ) : (
    <ListRow icon={Locate} title="Looking for stations…" />
  );
}
