import { createStore } from 'zustand/vanilla';
import type { Observable, Unsubscribe } from '@/src/devices/observable';
import type { Basics } from '../basics';
import type { Recorder } from '../runs/recorder';
import { createPairing, type Pairing } from './pairing';
import { openStrapLink, type Pulse } from './strapLink';
import { onTick } from './ticks';

export interface HeartRateMonitor extends Omit<Pairing, 'noteBattery'> {
  /** A new object with each measurement. */
  pulse: Observable<Pulse>;
  /** The paired sensor is connected for as long as anyone asks for it. */
  keepConnected: () => Unsubscribe;
}

export function createHeartRateMonitor(
  basics: Basics<'clock' | 'heartRate'>,
  recorder: Recorder,
): HeartRateMonitor {
  const { noteBattery, ...pairing } = createPairing(basics, recorder);
  const pulse = createStore<Pulse>(() => ({ status: 'connecting', bpm: null }));
  let users = 0;
  let linkedId: string | undefined;
  let unlink: Unsubscribe | undefined;

  function linkTo(deviceId: string): Unsubscribe {
    const link = openStrapLink(basics.devices, deviceId, {
      onPulse: pulse.setState,
      // The next connection reads it again.
      onBattery: (percent) => void noteBattery(deviceId, percent).catch(() => undefined),
    });
    const stopTicks = onTick(recorder, link.check);
    return () => {
      stopTicks();
      link.close();
      pulse.setState(pulse.getInitialState());
    };
  }

  function relink(): void {
    const wantedId = users > 0 ? pairing.sensor.getState()?.deviceId : undefined;
    if (wantedId === linkedId) return;
    unlink?.();
    linkedId = wantedId;
    unlink = wantedId === undefined ? undefined : linkTo(wantedId);
  }
  pairing.sensor.subscribe(relink);

  return {
    ...pairing,
    pulse,
    keepConnected() {
      users += 1;
      relink();
      return () => {
        users -= 1;
        relink();
      };
    },
  };
}
