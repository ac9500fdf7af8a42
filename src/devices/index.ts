import type { Clock } from '@lamppost/core';
import type { AppleDevice } from './apple';
import type { CardDevices } from './cards';
import type { ContactsDevice } from './contacts';
import type { FilesDevice } from './files';
import type { HeartRateDevice } from './heartRate';
import type { LocationDevice } from './location';
import type { MapDevice } from './map';
import type { Observable } from './observable';
import type { MediaPicker } from './picker';
import type { PushGateway, PushSource } from './push';
import type { ShareSheet } from './share';
import type { SqlDatabase } from './sqlite';
import type { StepsDevice } from './steps';
import type { KeyValueStorage, TextStorage } from './storage';

/** The world outside the app. An entry point builds it and hands it in. */
export interface Devices {
  serverUrl: string;
  clock: Clock;
  randomId: () => string;
  online: Observable<boolean>;
  foreground: Observable<boolean>;
  openSystemSettings: () => Promise<void>;
  keyValue: KeyValueStorage;
  secureStorage: TextStorage;
  openDatabase: (name: string) => Promise<SqlDatabase>;
  files: FilesDevice;
  picker: MediaPicker;
  share: ShareSheet;
  cards: CardDevices;
  /** Null on Android. */
  apple: AppleDevice | null;
  location: LocationDevice;
  heartRate: HeartRateDevice;
  steps: StepsDevice;
  map: MapDevice;
  contacts: ContactsDevice;
  createPushGateway: (fromServer: PushSource) => PushGateway;
}
