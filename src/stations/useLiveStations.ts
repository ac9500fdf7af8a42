import { MAX_WATCHED_STATIONS } from '@lamppost/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';

/** Two screens watch at once while one takes over from the other. */
const MAX_PER_SCREEN = MAX_WATCHED_STATIONS / 2;

/** Refetches when one of the stations changes while the screen is shown, and on return to it. */
export function useLiveStations(stationIds: string[], refetch: () => Promise<unknown>): void {
  const { watchStations } = useServices();
  const idList = stationIds.slice(0, MAX_PER_SCREEN).join();

  useRefetchOnReturn(refetch);
  useFocusEffect(
    useCallback(
      () => watchStations(idList.split(',').filter(Boolean), () => void refetch()),
      [idList, refetch, watchStations],
    ),
  );
}
