import type { StoreApi } from 'zustand/vanilla';
import type { BluetoothAccess, ConnectionListener, HeartRateDevice } from '@/src/devices/heartRate';

export const STRAP = { deviceId: 'C4:7A:1E:52:4F:21', name: 'Chest strap 4F21' };
const BATTERY_PCT = 82;
const ADVERTISE_MS = 200;

export interface StrapWorld {
  access: BluetoothAccess | 'undetermined';
  /** `silent` connects and sends nothing. `loose` sends, but has no skin contact. */
  strap: 'on' | 'off' | 'silent' | 'loose';
}

export interface PretendStrap extends HeartRateDevice {
  /** One second of the wearer's pulse. */
  feel: (bpm: number) => void;
}

/** Takes turns among the shapes that sensors send. A loose one repeats its value or sends zero. */
function measurement(bpm: number, isLoose: boolean, turn: number): Uint8Array {
  const interval = Math.round((60 / bpm) * 1024);
  const shapes = isLoose
    ? [
        [0b100, bpm],
        [0, 0],
      ]
    : [
        [0, bpm],
        [0b111, bpm, 0],
        [0b10110, bpm, interval % 256, interval >> 8],
      ];
  return Uint8Array.from(shapes[turn % shapes.length] ?? []);
}

export function createStrap(world: StoreApi<StrapWorld>): PretendStrap {
  // An attempt on a strap that is off waits for good, as on iOS.
  const waiting = new Set<ConnectionListener>();
  const open = new Set<ConnectionListener>();
  let turn = 0;

  function settle(): void {
    const { access, strap } = world.getState();
    for (const listener of [...open, ...waiting]) {
      if (access !== 'granted' || (strap === 'off' && open.has(listener))) {
        drop(listener);
        listener.onEnd();
      } else if (strap !== 'off' && waiting.delete(listener)) {
        open.add(listener);
        listener.onOpen();
        listener.onBattery(Uint8Array.of(BATTERY_PCT));
      }
    }
  }
  world.subscribe(settle);

  function drop(listener: ConnectionListener): void {
    waiting.delete(listener);
    open.delete(listener);
  }

  function currentAccess(): Promise<BluetoothAccess> {
    const { access } = world.getState();
    return Promise.resolve(access === 'undetermined' ? 'denied' : access);
  }

  return {
    access: currentAccess,
    onRadioChange: world.subscribe,

    requestAccess() {
      if (world.getState().access === 'undetermined') world.setState({ access: 'granted' });
      return currentAccess();
    },

    scan({ onFound }) {
      const timer = setInterval(() => {
        if (world.getState().strap === 'off') return;
        for (const name of [null, STRAP.name, null]) onFound({ ...STRAP, name });
      }, ADVERTISE_MS);
      return () => clearInterval(timer);
    },

    connect(_deviceId, listener) {
      waiting.add(listener);
      void Promise.resolve().then(settle);
      return () => drop(listener);
    },

    feel(bpm) {
      const { strap } = world.getState();
      if (strap === 'silent') return;
      turn += 1;
      for (const listener of open)
        listener.onMeasurement(measurement(bpm, strap === 'loose', turn));
    },
  };
}
