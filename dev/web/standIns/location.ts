import { SECOND_MS, type LatLon } from '@lamppost/core';
import type { LocationAccess, LocationDevice } from '@/src/devices/location';
import { DEMO_HOME } from '../../demo/people';
import { clock } from './clock';
import { phoneState } from './phoneState';
import { inSystemSettings } from './system';

interface Gps {
  access: LocationAccess;
  /** What the runner will answer the system's prompt. */
  answer: LocationAccess;
  position: LatLon;
}

const gps = phoneState<Gps>('gps', {
  access: 'undetermined',
  answer: 'granted',
  position: DEMO_HOME,
});

export const gpsControls = {
  state: gps,
  moveTo: (position: LatLon): void => gps.setState({ position }),
  setAccess: (access: LocationAccess): void => inSystemSettings(() => gps.setState({ access })),
};

export const location: LocationDevice = {
  access: () => Promise.resolve(gps.getState().access),

  requestAccess() {
    const { access, answer } = gps.getState();
    if (access === 'undetermined' || access === 'denied') gps.setState({ access: answer });
    return location.access();
  },

  watch(listener) {
    function report(): void {
      const { lat, lon } = gps.getState().position;
      listener({
        timestamp: clock.now(),
        coords: { latitude: lat, longitude: lon, accuracy: 5, altitude: 0, altitudeAccuracy: -1 },
      });
    }
    report();
    const timer = setInterval(report, SECOND_MS);
    const unsubscribe = gps.subscribe(report);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
