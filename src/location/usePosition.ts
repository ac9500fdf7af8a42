import type { LatLon } from '@lamppost/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '@/src/hooks/useServices';
import { useLocationAccess } from './useLocationAccess';

export interface Position extends LatLon {
  /** Infinite if the system does not know it. */
  accuracyM: number;
}

/** Where the runner stands. The GPS runs only while the screen is shown. */
export function usePosition(): Position | null {
  const { location } = useServices().devices;
  const isGranted = useLocationAccess().access === 'granted';
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isGranted) return undefined;
      return location.watch(({ coords: { latitude, longitude, accuracy } }) => {
        const next = {
          lat: latitude,
          lon: longitude,
          accuracyM: accuracy !== null && accuracy > 0 ? accuracy : Infinity,
        };
        setPosition((last) => (shallow(last, next) ? last : next));
      });
    }, [isGranted, location]),
  );
  return isGranted ? position : null;
}
