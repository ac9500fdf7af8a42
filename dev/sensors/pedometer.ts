import { SECOND_MS, type StepSample } from '@lamppost/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Devices } from '@/src/devices';
import type { MotionAccess, StepsDevice } from '@/src/devices/steps';

const CATCH_UP_MS = 1500;

export interface MotionWorld {
  access: MotionAccess;
  system: 'ios' | 'android';
}

export interface PretendPedometer extends StepsDevice {
  /** The steps taken since the last call, which may be a fraction. */
  feel: (steps: number) => void;
  /** On Android this ends every watch, while the run goes on. */
  swipeAppAway: () => void;
}

/** `record` is the system's own, which outlasts the app. */
export function createPedometer(
  world: StoreApi<MotionWorld>,
  { clock, foreground }: Pick<Devices, 'clock' | 'foreground'>,
  record: StepSample[],
): PretendPedometer {
  const watchers = new Set<() => void>();
  const access = (): Promise<MotionAccess> => Promise.resolve(world.getState().access);
  const isIos = (): boolean => world.getState().system === 'ios';
  const totalAt = (instant: number): number =>
    Math.floor(record.findLast(({ t }) => t <= instant + SECOND_MS / 2)?.total ?? 0);
  const countBetween = (from: number, to: number): Promise<number> =>
    Promise.resolve(totalAt(to) - totalAt(from));

  function report(): void {
    if (foreground.getState() && world.getState().access === 'granted')
      for (const watcher of watchers) watcher();
  }
  foreground.subscribe(() => void setTimeout(report, CATCH_UP_MS));

  return {
    access,
    swipeAppAway: () => watchers.clear(),

    requestAccess() {
      if (world.getState().access === 'undetermined') world.setState({ access: 'granted' });
      return access();
    },

    get countBetween() {
      return isIos() ? countBetween : null;
    },

    watch(listener) {
      let base = isIos() ? totalAt(Infinity) : undefined;
      const watcher = (): void => {
        base ??= totalAt(Infinity) - 1;
        listener(totalAt(Infinity) - base);
      };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    feel(steps) {
      if (steps === 0) return;
      record.push({ t: clock.now(), total: (record.at(-1)?.total ?? 0) + steps });
      report();
    },
  };
}
