import { MINUTE_MS } from '@lamppost/core';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The handed-in clock's time, read again at each interval. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useServices().devices;
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
