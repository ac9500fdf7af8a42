import { SECOND_MS, type LatLon } from '@lamppost/core';
import type { LocationAccess, LocationDevice } from '@/src/devices/location';
import { dash, runLoop } from './locationPlayback';
import { gps, sense, type Signal } from './locationState';
import { hereAndNow, startUpdates, stopUpdates } from './locationUpdates';
import { inSystemSettings } from './system';

export const gpsControls = {
  state: gps,
  moveTo: ({ lat, lon }: LatLon): void => gps.setState({ position: { lat, lon } }),
  setAccess: (access: LocationAccess): void => inSystemSettings(() => gps.setState({ access })),
  setSignal: (signal: Signal): void => gps.setState({ signal }),
  dash,
  runLoop,
};

export const location: LocationDevice = {
  access: () => Promise.resolve(gps.getState().access),
  startUpdates,
  stopUpdates,

  requestAccess() {
    const { access, answer } = gps.getState();
    if (access === 'undetermined' || access === 'denied') gps.setState({ access: answer });
    return location.access();
  },

  watch(listener) {
    const report = (): void => sense(hereAndNow()).forEach((raw) => listener(raw));
    report();
    const timer = setInterval(report, SECOND_MS);
    const unsubscribe = gps.subscribe(report);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
