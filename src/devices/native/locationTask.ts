import { palettes, SECOND_MS } from '@lamppost/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationReceiver } from '../location';

// The system stores this name, so a run under way during an update depends on it.
const TASK = 'lamppost-run';

const OPTIONS: Location.LocationTaskOptions = {
  // On Android, any lower preset reports only every 25 to 100 m.
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  activityType: Location.ActivityType.Fitness,
  // Documented as false by default, but true on iOS, which would end the run at a long stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Lamppost is recording your run',
    notificationBody: 'Tap to pause or finish.',
    notificationColor: palettes.light.lamp,
    killServiceOnDestroy: false,
  },
};

/** An entry calls this before it awaits anything: an event for an undefined task unregisters it. */
export function defineLocationTask(receive: LocationReceiver): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    // An error comes without data. To the recorder that is silence, which it shows as lost GPS.
    if (data?.locations) await receive(data.locations);
  });
}

export function startUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, OPTIONS);
}

export async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}
