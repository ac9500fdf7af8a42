import type { LatLon } from '@lamppost/core';
import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useMapArea } from './useMapArea';

/** Keeps the map for 5 km around a position on the phone. */
export function useOfflineMap(position: LatLon | null): void {
  const { offlineMap } = useServices();
  const area = useMapArea().data;
  useEffect(() => {
    if (area) offlineMap.keepAround(position, area);
  }, [offlineMap, position, area]);
}
