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

/** Batches come late, twice, side by side and after Finish, and the first fix can be an old one. */
export type LocationReceiver = (batch: RawLocation[]) => Promise<void>;

export interface LocationDevice {
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** The foreground position, for maps. Runs are never recorded from it. */
  watch: (listener: (location: RawLocation) => void) => Unsubscribe;
  /**
   * Starts the updates that go on behind a locked screen, and reach the receiver that the entry
   * defined. It must be called while the app is in front.
   */
  startUpdates: () => Promise<void>;
  /** Does nothing if none are running. */
  stopUpdates: () => Promise<void>;
}
