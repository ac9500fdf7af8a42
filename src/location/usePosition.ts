import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useServices } from '@/src/hooks/useServices';
import { aged, watchPosition, type Position } from '@/src/services/position';
import { useLocationAccess } from './useLocationAccess';

export type { Position };

/** Where the runner stands. The GPS runs only while the screen is shown. */
export function usePosition(): Position | null {
  const { devices } = useServices();
  const isGranted = useLocationAccess().access === 'granted';
  const isInFront = useStore(devices.foreground);
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isGranted || !isInFront) return undefined;
      setPosition((last) => last && aged(last));
      return watchPosition(devices, (next) =>
        setPosition((last) => (shallow(last, next) ? last : next)),
      );
    }, [isGranted, isInFront, devices]),
  );
  return isGranted ? position : null;
}
