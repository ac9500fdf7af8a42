import { randomUUID } from 'node:crypto';
import type { Clock } from '@lamppost/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FilesDevice } from '@/src/devices/files';
import type { LocationAccess, LocationDevice } from '@/src/devices/location';
import type { KeyValueStorage } from '@/src/devices/storage';
import { createDepartures, type Departures } from '@/src/services/account/departures';
import { createBasics, type Basics } from '@/src/services/basics';
import { createRunServices, type RunServices } from '@/src/services/runs';
import { createStationCache } from '@/src/services/stations/stationCache';
import { toRawLocation, type Waypoint } from '../waypoints';
import { memoryStorage } from './memoryStorage';
import { openMemoryDatabase, type MemoryDatabase } from './nodeSqlite';

const FIXES_PER_BATCH = 20;

/** What outlasts a kill of the app. */
export interface NodePhone {
  /** Stands still unless it is set. */
  clock: Clock & { set: (instant: number) => void };
  online: StoreApi<boolean>;
  foreground: StoreApi<boolean>;
  gps: { access: LocationAccess; isUpdating: boolean };
  keyValue: KeyValueStorage;
  keychain: KeyValueStorage;
  database: MemoryDatabase;
  launch: () => Promise<NodeApp>;
}

/** The app's real services, on devices that live in memory. */
export interface NodeApp extends Basics<never>, RunServices {
  departures: Departures;
  /** Delivers the points in batches, and sets the clock to each batch's end. */
  move: (points: Waypoint[]) => Promise<void>;
  /** From Start at the first point to Finish at the last, with a pause between two segments. */
  record: (segments: Waypoint[][]) => Promise<void>;
  /** Nothing of this launch reaches the phone's storage again, and its timers end. */
  kill: () => void;
}

const noFile = (): Promise<never> => Promise.reject(new Error('This phone has no files'));
const files: FilesDevice = {
  upload: noFile,
  download: noFile,
  remove: () => undefined,
  clear: () => Promise.resolve(),
};

function locationOf(gps: NodePhone['gps']): LocationDevice {
  const access = (): Promise<LocationAccess> => Promise.resolve(gps.access);
  return {
    access,
    requestAccess: access,
    watch: () => () => undefined,
    startUpdates: () => Promise.resolve(void (gps.isUpdating = true)),
    stopUpdates: () => Promise.resolve(void (gps.isUpdating = false)),
  };
}

/** After the kill, a call to the device does nothing and never answers. */
function until<Device extends object>(killed: AbortSignal, device: Device): Device {
  return new Proxy(device, {
    get: (target, name): unknown =>
      killed.aborted && name in target
        ? () => new Promise(() => undefined)
        : Reflect.get(target, name),
  });
}

export async function createNodePhone(serverUrl: string, now = Date.now()): Promise<NodePhone> {
  const phone: NodePhone = {
    clock: { now: () => now, set: (instant) => void (now = instant) },
    online: createStore<boolean>(() => true),
    foreground: createStore<boolean>(() => true),
    gps: { access: 'granted', isUpdating: false },
    keyValue: memoryStorage(),
    keychain: memoryStorage(),
    database: await openMemoryDatabase(),
    launch: () => launch(phone, serverUrl),
  };
  return phone;
}

async function launch(phone: NodePhone, serverUrl: string): Promise<NodeApp> {
  const { clock, online, foreground } = phone;
  const life = new AbortController();
  const basics = createBasics({
    serverUrl,
    clock,
    online,
    foreground,
    files,
    randomId: randomUUID,
    keyValue: until(life.signal, phone.keyValue),
    secureStorage: until(life.signal, phone.keychain),
    location: until(life.signal, locationOf(phone.gps)),
    openDatabase: () => Promise.resolve(until(life.signal, phone.database)),
  });
  const services = createRunServices(basics, createStationCache(basics));
  const departures = createDepartures(basics);
  const { recorder } = services;
  await basics.session.restore();

  async function move(points: Waypoint[]): Promise<void> {
    for (let from = 0; from < points.length; from += FIXES_PER_BATCH) {
      const batch = points.slice(from, from + FIXES_PER_BATCH);
      clock.set(Math.max(clock.now(), ...batch.map(({ t }) => t)));
      await recorder.receive(batch.map((point) => toRawLocation(point)));
    }
  }

  return {
    ...basics,
    ...services,
    departures,
    move,
    async record(segments) {
      for (const [index, points] of segments.entries()) {
        if (index > 0) await recorder.pause();
        clock.set(points[0]?.t ?? clock.now());
        await (index > 0 ? recorder.resume() : recorder.start());
        await move(points);
      }
      await recorder.finish();
    },
    kill() {
      life.abort();
      // This no longer reaches storage, but it does stop the upload queue.
      void basics.session.end();
    },
  };
}
