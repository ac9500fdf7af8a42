import { createStore } from 'zustand/vanilla';
import { takeTurns } from '@/src/db/turns';
import type { Observable } from '@/src/devices/observable';
import type { Basics } from '../basics';
import type { Recorder } from '../runs/recorder';

const STORED_AS = 'heartRateSensor.v1';

export interface HrSensor {
  deviceId: string;
  name: string;
  lastBatteryPct: number | null;
}

export interface Pairing {
  sensor: Observable<HrSensor | null>;
  pair: (sensor: HrSensor) => Promise<void>;
  forget: () => Promise<void>;
  noteBattery: (deviceId: string, percent: number) => Promise<void>;
}

/** The sensor of the signed-in runner, or of the one whose run outlasts their sign-in. */
export function createPairing({ session, storage }: Basics<never>, recorder: Recorder): Pairing {
  const sensor = createStore<HrSensor | null>(() => null);
  const inTurn = takeTurns();
  let ownerId: string | null = null;

  function followOwner(): void {
    const accountId = session.accountId() ?? recorder.state.getState().run?.accountId ?? null;
    if (accountId === ownerId) return;
    ownerId = accountId;
    sensor.setState(null, true);
    if (accountId === null) return;
    void inTurn(async () => {
      // A sensor that cannot be read is paired again.
      const stored = await storage.read<HrSensor>(accountId, STORED_AS).catch(() => undefined);
      if (accountId === ownerId) sensor.setState(stored ?? null, true);
    });
  }

  function change(edit: (paired: HrSensor | null) => HrSensor | null): Promise<void> {
    const accountId = ownerId;
    return inTurn(async () => {
      if (accountId === null || accountId !== ownerId) return;
      const edited = edit(sensor.getState());
      if (edited) await storage.write(accountId, STORED_AS, edited);
      else await storage.remove(accountId, STORED_AS);
      if (accountId === ownerId) sensor.setState(edited, true);
    });
  }

  const forget = (): Promise<void> => change(() => null);
  session.onAccountChange(followOwner);
  recorder.state.subscribe(followOwner);
  storage.onWipe((accountId) => (accountId === ownerId ? forget() : Promise.resolve()));
  followOwner();

  return {
    sensor,
    forget,
    pair: (chosen) => change(() => chosen),
    noteBattery: (deviceId, lastBatteryPct) =>
      change((paired) => (paired?.deviceId === deviceId ? { ...paired, lastBatteryPct } : paired)),
  };
}
