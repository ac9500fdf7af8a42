import { metersBetween, type LatLon } from '@lamppost/core';
import { useState } from 'react';

/** Stays the same object through GPS jitter and lost fixes, until the runner has really moved. */
export function useSettledPosition(position: LatLon | null, slackM: number): LatLon | null {
  const [settled, setSettled] = useState<LatLon | null>(null);
  if (position && (!settled || metersBetween(settled, position) > slackM)) {
    setSettled({ lat: position.lat, lon: position.lon });
  }
  return settled;
}
