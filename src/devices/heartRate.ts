import type { Unsubscribe } from './observable';
import type { Permission } from './permission';

export type BluetoothAccess = Exclude<Permission, 'undetermined'> | 'off' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  name: string | null;
}

/** Android finds nothing while location is turned off. */
export type ScanFailure = 'locationOff' | 'other';

export interface ScanListener {
  /** A sensor is reported many times, and not always with its name. */
  onFound: (sensor: Advertisement) => void;
  onFailure: (failure: ScanFailure) => void;
}

export interface ConnectionListener {
  onOpen: () => void;
  onMeasurement: (bytes: Uint8Array) => void;
  /** Once a connection, if the sensor tells. */
  onBattery: (bytes: Uint8Array) => void;
  /** The attempt failed or the connection broke. Nothing follows. */
  onEnd: () => void;
}

/** The first call of any of these makes iOS ask for Bluetooth. */
export interface HeartRateDevice {
  access: () => Promise<BluetoothAccess>;
  requestAccess: () => Promise<BluetoothAccess>;
  onRadioChange: (listener: () => void) => Unsubscribe;
  scan: (listener: ScanListener) => Unsubscribe;
  /** An attempt on a sensor out of reach may never end, and an open connection may fall silent. */
  connect: (deviceId: string, listener: ConnectionListener) => Unsubscribe;
}
