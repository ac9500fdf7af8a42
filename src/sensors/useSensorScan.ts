import { SECOND_MS, tidyLine } from '@lamppost/core';
import { useEffect, useState } from 'react';
import type { Advertisement, ScanFailure } from '@/src/devices/heartRate';
import { useServices } from '@/src/hooks/useServices';
import type { HrSensor } from '@/src/services/sensors/pairing';

const SCAN_MS = 30 * SECOND_MS;

export interface SensorScan {
  /** In the order in which they were found, so that no row moves under a thumb. */
  found: HrSensor[];
  status: 'searching' | 'done' | ScanFailure;
  searchAgain: () => void;
}

type Names = ReadonlyMap<string, string>;

function withSeen(names: Names, { deviceId, name }: Advertisement): Names {
  return names.get(deviceId) ? names : new Map(names).set(deviceId, tidyLine(name ?? ''));
}

/** Searches for half a minute. */
export function useSensorScan(): SensorScan {
  const { heartRate } = useServices().devices;
  const [names, setNames] = useState<Names>(new Map());
  const [status, setStatus] = useState<SensorScan['status']>('searching');

  useEffect(() => {
    if (status !== 'searching') return undefined;
    const timer = setTimeout(() => setStatus('done'), SCAN_MS);
    const stop = heartRate.scan({
      onFound: (seen) => setNames((known) => withSeen(known, seen)),
      onFailure: setStatus,
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [heartRate, status]);

  return {
    status,
    found: [...names].map(([deviceId, name]) => ({
      deviceId,
      name: name || 'Unnamed sensor',
      lastBatteryPct: null,
    })),
    searchAgain() {
      setNames(new Map());
      setStatus('searching');
    },
  };
}
