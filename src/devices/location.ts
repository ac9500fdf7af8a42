import type { Unsubscribe } from './observable';
import type { Permission } from './permission';

/** Only `granted` can record: `approximate` would give 0 km, and `off` gives nothing at all. */
export type LocationAccess = Permission | 'approximate' | 'off';

/** A position as the system reports it, where an unknown value may be null, 0 or negative. */
export interface RawLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
  };
}

export interface LocationDevice {
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** The foreground position, for maps. Runs are never recorded from it. */
  watch: (listener: (location: RawLocation) => void) => Unsubscribe;
}
