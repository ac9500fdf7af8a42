import { MINUTE_MS } from '@lamppost/core';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The handed-in clock's time, read again at each interval and on return to the app. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, foreground } = useServices().devices;
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const read = (): void => setNow(clock.now());
    const timer = setInterval(read, intervalMs);
    const unsubscribe = foreground.subscribe(read);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, foreground, intervalMs]);
  return now;
}
