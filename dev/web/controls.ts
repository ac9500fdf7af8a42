import { DAY_MS } from '@lamppost/core';
import { router } from 'expo-router';
import type { Services } from '@/src/services';
import { signInAs } from '../testLogin';
import { appleAccount } from './standIns/apple';
import { clock } from './standIns/clock';
import { contactControls } from './standIns/contacts';
import { cachedFiles } from './standIns/files';
import { gpsControls } from './standIns/location';
import { sensorControls } from './standIns/sensors';
import { lastShared } from './standIns/share';
import { foreground, online } from './standIns/system';

export async function skipTime(milliseconds: number): Promise<void> {
  foreground.setState(false);
  await clock.sync();
  clock.advance(milliseconds);
  await clock.sync({ sweep: true });
  foreground.setState(true);
}

/** Gives browser tests, as `window.preview`, what the panel gives a person. */
export function exposeControls(services: Services): void {
  const preview = {
    services,
    router,
    signInAs: (email: string) => signInAs(services, email),
    skipTime,
    skipDays: (days: number) => skipTime(days * DAY_MS),
    clock,
    online,
    foreground,
    lastShared,
    cachedFiles,
    appleAccount,
    gps: gpsControls,
    sensors: sensorControls,
    contacts: contactControls,
  };
  Object.assign(window, { preview });
}
