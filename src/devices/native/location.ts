import * as Location from 'expo-location';
import type { LocationAccess, LocationDevice } from '../location';
import { startUpdates, stopUpdates } from './locationTask';
import { toPermission } from './permission';

async function toAccess(response: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const approximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && approximate ? 'approximate' : toPermission(response);
}

export const location: LocationDevice = {
  access: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),
  startUpdates,
  stopUpdates,

  watch(listener) {
    const options = {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 2000,
      // Android would ask for Google's network location at each watch, and refuse GPS without it.
      mayShowUserSettingsDialog: false,
    };
    // It fails if access was just withdrawn, which `access` reports.
    const watching = Location.watchPositionAsync(options, listener).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
