import { createStore } from 'zustand/vanilla';
import { takeTurns } from '@/src/db/turns';
import type { Devices } from '@/src/devices';
import type { Observable } from '@/src/devices/observable';
import type { MotionAccess } from '@/src/devices/steps';

export interface Motion {
  /** Read again whenever the app returns to the front, as it does from the system settings. */
  access: Observable<MotionAccess>;
  request: () => Promise<void>;
  /** Shows the system's prompt, if the runner is looking and has never answered it. */
  requestFirstTime: () => void;
}

export function createMotion({ steps, foreground }: Pick<Devices, 'steps' | 'foreground'>): Motion {
  const access = createStore<MotionAccess>(() => 'undetermined');
  const inTurn = takeTurns();
  const learn = (ask: () => Promise<MotionAccess>): Promise<void> =>
    inTurn(async () => access.setState(await ask()));
  // If the system does not answer, its last answer stands.
  const unattended = (ask: () => Promise<MotionAccess>): void =>
    void learn(ask).catch(() => undefined);

  unattended(steps.access);
  foreground.subscribe((isInFront) => {
    if (isInFront) unattended(steps.access);
  });

  return {
    access,
    request: () => learn(steps.requestAccess),
    requestFirstTime: () =>
      unattended(async () => {
        const known = await steps.access();
        return known === 'undetermined' && foreground.getState() ? steps.requestAccess() : known;
      }),
  };
}
