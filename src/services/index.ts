import type { QueryClient } from '@tanstack/query-core';
import type { Devices } from '@/src/devices';
import type { PushGateway } from '@/src/devices/push';
import { createDepartures, type Departures } from './account/departures';
import { createBasics, type Basics } from './basics';
import { createCardOutbox, type CardOutbox } from './cards/cardOutbox';
import { createContactSync, type ContactSync } from './contacts/contactSync';
import { createOfflineMap, type OfflineMap } from './maps/offlineMap';
import { onOpportunity } from './opportunities';
import { createQueryCache } from './queryCache';
import { createRealtime, type Realtime } from './realtime';
import { createRunServices, type RunServices } from './runs';
import { createSensors, type Sensors } from './sensors';
import { createStationCache, type StationCache } from './stations/stationCache';
import { createStationWatch, type WatchStations } from './stations/stationWatch';

export interface Services extends Basics, RunServices {
  sensors: Sensors;
  queryClient: QueryClient;
  realtime: Realtime;
  push: PushGateway;
  stationCache: StationCache;
  watchStations: WatchStations;
  contactSync: ContactSync;
  offlineMap: OfflineMap;
  departures: Departures;
  cardOutbox: CardOutbox;
}

/** Called once by an entry, outside React, since a headless start has no React tree. */
export function startServices(devices: Devices): Services {
  const basics = createBasics(devices);
  const { api, session, storage } = basics;
  const queryClient = createQueryCache(devices, session, storage);
  const departures = createDepartures(basics);
  const realtime = createRealtime(devices, session, api, departures.state);
  const stationCache = createStationCache(basics);
  const runs = createRunServices(basics, stationCache);
  const services: Services = {
    ...basics,
    ...runs,
    sensors: createSensors(basics, runs.recorder),
    queryClient,
    realtime,
    push: devices.createPushGateway(realtime.onPush),
    stationCache,
    offlineMap: createOfflineMap(basics),
    watchStations: createStationWatch(realtime),
    contactSync: createContactSync(basics),
    departures,
    cardOutbox: createCardOutbox(basics, runs.uploads, queryClient),
  };

  // If it fails, the stored account stands until the next opportunity.
  onOpportunity(devices, session, () => void api.refreshAccount().catch(() => undefined));
  void session.restore();
  return services;
}
