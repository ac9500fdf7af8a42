import { SECOND_MS } from '@lamppost/core';
import type { Unsubscribe } from '@/src/devices/observable';
import type { Recorder } from '../runs/recorder';

/** Calls back every second or so. Behind a locked screen Android stops timers, but not batches. */
export function onTick(recorder: Recorder, listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  const unsubscribe = recorder.onBatch(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
