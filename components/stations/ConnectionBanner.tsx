import { hasErrorCode } from '@lamppost/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { StaleBanner } from '@/components/ui/QueryStates';
import { useOnline } from '@/src/hooks/useOnline';
import type { NearbyStations } from '@/src/stations/useNearbyStations';

export function ConnectionBanner({
  nearby: { stations, error, refetch },
}: {
  nearby: NearbyStations;
}): ReactNode {
  const isOnline = useOnline();
  if (isOnline && !hasErrorCode(error, 'offline'))
    return <StaleBanner query={{ data: stations, error, refetch }} />;
  return (
    <Banner
      icon={WifiOff}
      text={`You’re offline. ${stations.length > 0 ? 'These saved stations still check you in.' : 'You can still record a run.'}`}
      action={isOnline ? { label: 'Retry', onPress: refetch } : undefined}
    />
  );
}
