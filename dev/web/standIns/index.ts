import type { Devices } from '@/src/devices';
import { createSocketPush } from '@/src/devices/native/push';
import { serverUrl } from '../serverUrl';
import { apple } from './apple';
import { cards } from './cards';
import { clock } from './clock';
import { contacts } from './contacts';
import { openDatabase } from './database';
import { files } from './files';
import { location } from './location';
import { map } from './map';
import { picker } from './picker';
import { heartRate, steps } from './sensors';
import { share } from './share';
import { browserStorage, foreground, online, openSystemSettings } from './system';

export const previewDevices: Devices = {
  serverUrl,
  clock,
  randomId: () => crypto.randomUUID(),
  online,
  foreground,
  openSystemSettings,
  keyValue: browserStorage('app.'),
  secureStorage: browserStorage('keychain.'),
  openDatabase,
  files,
  picker,
  share,
  cards,
  apple,
  location,
  heartRate,
  steps,
  map,
  contacts,
  createPushGateway: createSocketPush,
};
