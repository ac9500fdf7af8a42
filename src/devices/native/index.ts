import { systemClock } from '@lamppost/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import type { Devices } from '..';
import { apple } from './apple';
import { capture } from './capture';
import { contacts } from './contacts';
import { files } from './files';
import { observeForeground } from './foreground';
import { heartRate } from './heartRate';
import { location } from './location';
import { map } from './map';
import { observeConnection } from './online';
import { saveToPhotos } from './photoLibrary';
import { picker } from './picker';
import { createSocketPush } from './push';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { createSteps } from './steps';
import { VideoLoop } from './videoLoop';

export function createPhoneDevices(serverUrl: string): Devices {
  return {
    serverUrl,
    clock: systemClock,
    randomId: randomUUID,
    online: observeConnection(),
    foreground: observeForeground(),
    openSystemSettings: () => Linking.openSettings(),
    keyValue: AsyncStorage,
    secureStorage,
    openDatabase: openDatabaseAsync,
    files,
    picker,
    share,
    cards: { capture, saveToPhotos, VideoLoop },
    apple: Platform.OS === 'ios' ? apple : null,
    location,
    heartRate,
    steps: createSteps(),
    map,
    contacts,
    createPushGateway: createSocketPush,
  };
}
