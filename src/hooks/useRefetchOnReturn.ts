import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Tabs and covered screens stay mounted, so coming back to one would not refetch by itself. */
export function useRefetchOnReturn(refetch: () => Promise<unknown>): void {
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refetch();
      wasShown.current = true;
    }, [refetch]),
  );
}
