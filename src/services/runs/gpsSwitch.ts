import { ApiError } from '@lamppost/core';
import type { LocationDevice } from '@/src/devices/location';

export interface GpsSwitch {
  turnOn: () => Promise<void>;
  turnOff: () => Promise<void>;
}

export function createGpsSwitch(location: LocationDevice): GpsSwitch {
  let isOn = false;
  return {
    async turnOn() {
      if (isOn) return;
      // With location off or approximate, updates would start without an error and measure nothing.
      if ((await location.access()) !== 'granted')
        throw new ApiError('forbidden', 'Lamppost needs your precise location to record a run.');
      await location.startUpdates();
      isOn = true;
    },

    async turnOff() {
      isOn = false;
      // Updates that fail to stop deliver another batch, which finds no run and stops them again.
      await location.stopUpdates().catch(() => undefined);
    },
  };
}
