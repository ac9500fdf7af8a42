import { movedBy, type LatLon } from '@lamppost/core';
import type { LocationAccess, RawLocation } from '@/src/devices/location';
import { DEMO_HOME } from '../../demo/people';
import { toRawLocation, type Waypoint } from '../../waypoints';
import { phoneState } from './phoneState';

export type Signal = 'good' | 'weak' | 'lost';

interface Gps {
  access: LocationAccess;
  /** What the runner will answer the system's prompt. */
  answer: LocationAccess;
  position: LatLon;
  signal: Signal;
  /** As on a phone, updates outlast the app that started them. */
  isUpdating: boolean;
}

export const gps = phoneState<Gps>('gps', {
  access: 'undetermined',
  answer: 'granted',
  position: DEMO_HOME,
  signal: 'good',
  isUpdating: false,
});

const WEAK_ACCURACY_M = 65;

/** What the phone makes of the runner being at this point, which may be nothing. */
export function sense(point: Waypoint): RawLocation[] {
  const { access, signal } = gps.getState();
  if (access !== 'granted' || signal === 'lost') return [];
  if (signal === 'good') return [toRawLocation(point)];
  const strayed = movedBy(point, 40 * Math.sin(point.t), 40 * Math.cos(point.t));
  return [toRawLocation({ ...strayed, t: point.t, altM: null }, WEAK_ACCURACY_M)];
}
